import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useSecretCheck } from '../../hooks/Pin/useSecretCheck';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useContainer } from '../../hooks/useContainer';
import { closeDialog } from '../../stores/dialogStore';
import { LoadFailure } from '../Caregiver/LoadFailure';
import { Button } from '../Common/Button';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';
import { LockoutCard } from './LockoutCard';
import { PinPad } from './PinPad';

export function UnlockForm() {
  const { pin } = useContainer();
  const navigation = useAppNavigation();
  const pinState = useAsyncValue(pin.loadPinState);
  const { errorMessage, lockedOutUntilMs, checkSecret } = useSecretCheck('PIN', pin.unlockWithPin);
  const openResetPin = () => navigation.navigate('ResetPin');

  // An idle lock must not leave the hidden screen's keyboard or confirmation usable.
  useEffect(() => {
    Keyboard.dismiss();
    closeDialog();
  }, []);

  if (pinState.status === 'failed') {
    return <LoadFailure title="The PIN could not be checked" onRetry={pinState.reloadValue} />;
  }
  if (pinState.value?.hasPin === false) {
    return (
      <ScrollContent isCentered>
        <StateCard
          icon="keypad"
          title="This phone has no PIN"
          message="Caregiver: create one to change trips, helpers and settings."
        >
          <Button label="Create a PIN" onPress={openResetPin} />
        </StateCard>
      </ScrollContent>
    );
  }
  if (lockedOutUntilMs !== null) return <LockoutCard untilMs={lockedOutUntilMs} />;
  return (
    <PinPad
      title="Enter the PIN"
      hint="This part is for your caregiver."
      errorMessage={errorMessage}
      extraKey={{ label: 'Forgot PIN?', onPress: openResetPin }}
      onSubmit={checkSecret}
    />
  );
}

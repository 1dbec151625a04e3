import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { LoadFailure } from '../components/Caregiver/LoadFailure';
import { Header } from '../components/Common/Header';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { NewPinPad } from '../components/Pin/NewPinPad';
import { RecoveryCodeCard } from '../components/Pin/RecoveryCodeCard';
import { RecoveryCodeForm } from '../components/Pin/RecoveryCodeForm';
import { FooterButton } from '../components/Common/FooterButton';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useContainer } from '../hooks/useContainer';
import { requestConfirmation } from '../stores/dialogStore';
import type { ScreenProps } from '../types/navigation';

const LEAVE_CONFIRMATION = {
  title: 'Did you write the code down?',
  message: 'It will not be shown again. Any older code no longer works.',
  confirmLabel: 'Yes, I wrote it down',
  cancelLabel: 'Show it again',
};

/** Sets a new PIN after the recovery code, or without it when the phone holds no PIN. */
export function ResetPinScreen({ navigation }: ScreenProps<'ResetPin'>) {
  const { pin } = useContainer();
  const pinState = useAsyncValue(pin.loadPinState);
  const [isCodeAccepted, setIsCodeAccepted] = useState(false);
  const [newRecoveryCode, setNewRecoveryCode] = useState<string | null>(null);

  usePreventRemove(newRecoveryCode !== null, async ({ data }) => {
    if (await requestConfirmation(LEAVE_CONFIRMATION)) navigation.dispatch(data.action);
  });

  if (newRecoveryCode !== null) {
    return (
      <Screen
        header={
          <Header title="New PIN saved" subtitle="It has a new recovery code" icon="checkmark-circle" />
        }
        footer={<FooterButton label="Done" onPress={navigation.goBack} />}
      >
        <ScrollContent isCentered>
          <RecoveryCodeCard recoveryCode={newRecoveryCode} />
        </ScrollContent>
      </Screen>
    );
  }

  function renderContent() {
    if (isCodeAccepted || pinState.value?.hasPin === false) {
      return <NewPinPad onSave={async (newPin) => setNewRecoveryCode(await pin.createPin(newPin))} />;
    }
    if (pinState.status === 'failed') {
      return <LoadFailure title="The PIN could not be checked" onRetry={pinState.reloadValue} />;
    }
    return pinState.status === 'ready' && <RecoveryCodeForm onAccepted={() => setIsCodeAccepted(true)} />;
  }

  return (
    <Screen header={<Header title="Set a new PIN" onBack={navigation.goBack} />}>{renderContent()}</Screen>
  );
}

import { useState } from 'react';

import { Button } from '../components/Common/Button';
import { Header } from '../components/Common/Header';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { NewPinPad } from '../components/Pin/NewPinPad';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContainer } from '../hooks/useContainer';
import type { ScreenProps } from '../types/navigation';

const SUCCESS_TITLE = 'The PIN is changed';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const { pin } = useContainer();
  const [isChanged, setIsChanged] = useState(false);
  useAnnouncement(isChanged ? SUCCESS_TITLE : undefined);

  async function savePin(newPin: string) {
    await pin.changePin(newPin);
    setIsChanged(true);
  }

  return (
    <Screen header={<Header title="Change PIN" onBack={navigation.goBack} />}>
      {isChanged ? (
        <ScrollContent isCentered>
          <StateCard icon="checkmark" title={SUCCESS_TITLE} message="Your recovery code stays the same.">
            <Button label="Done" onPress={() => navigation.popTo('Settings')} />
          </StateCard>
        </ScrollContent>
      ) : (
        <NewPinPad onSave={savePin} />
      )}
    </Screen>
  );
}

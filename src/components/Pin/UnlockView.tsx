import { useIsFocused } from '@react-navigation/native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { Header } from '../Common/Header';
import { HelpButton } from '../Common/HelpButton';
import { Screen } from '../Common/Screen';
import { UnlockForm } from './UnlockForm';

type UnlockViewProps = { onBack?(): void };

/** Every locked screen in the stack mounts one, so only the focused one renders. */
export function UnlockView({ onBack }: UnlockViewProps) {
  const isFocused = useIsFocused();
  useBackHandler(isFocused && onBack ? onBack : null);

  if (!isFocused) return null;
  return (
    <Screen
      header={
        <Header
          title="Caregiver"
          subtitle={onBack ? undefined : 'Locked'}
          icon={onBack ? undefined : 'lock-closed'}
          onBack={onBack}
          action={<HelpButton />}
        />
      }
    >
      <UnlockForm />
    </Screen>
  );
}

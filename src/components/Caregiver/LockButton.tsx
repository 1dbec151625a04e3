import { useContainer } from '../../hooks/useContainer';
import { PillButton } from '../Common/PillButton';

export function LockButton() {
  const { pin } = useContainer();
  return <PillButton label="Lock" icon="lock-closed" onPress={pin.lockCaregiverMode} />;
}

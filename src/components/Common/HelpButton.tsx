import { openHelp } from '../../stores/helpStore';
import { PillButton } from './PillButton';

export function HelpButton() {
  return <PillButton label="Help" icon="hand-left" onPress={openHelp} />;
}

import { colors } from '../../constants/theme';
import { closeHelp } from '../../stores/helpStore';
import { PillButton } from '../Common/PillButton';

export function CloseHelpButton() {
  return (
    <PillButton
      label="Close"
      icon="close"
      color={colors.ink}
      backgroundColor={colors.fill}
      onPress={closeHelp}
    />
  );
}

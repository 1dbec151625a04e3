import { CITY } from '../../constants/city';
import { colors } from '../../constants/theme';
import { useHelperContact } from '../../hooks/Help/useHelperContact';
import { FooterButton } from '../Common/FooterButton';

export function EmergencyButton() {
  const { callEmergencyNumber } = useHelperContact();
  return (
    <FooterButton
      label={`Emergency: call ${CITY.emergencyNumber}`}
      icon="warning"
      variant="outlined"
      color={colors.red}
      onPress={callEmergencyNumber}
    />
  );
}

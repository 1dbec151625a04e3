import { CITY } from '../../constants/city';
import { colors } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { useHelperContact } from '../../hooks/Help/useHelperContact';
import { Button } from '../Common/Button';

export function EmergencyButton() {
  const { callEmergencyNumber } = useHelperContact();
  return (
    <Button
      label={`Emergency: call ${CITY.emergencyNumber}`}
      icon="warning"
      variant="outlined"
      color={colors.red}
      size="large"
      maxTextScale={FIXED_BAR_MAX_TEXT_SCALE}
      onPress={callEmergencyNumber}
    />
  );
}

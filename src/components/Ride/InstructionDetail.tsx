import { StyleSheet } from 'react-native';

import { getScaledTextStyle } from '../../constants/typography';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from '../Common/AppText';
import { getBalancedWidth } from '../../utils/textFitting';

type InstructionDetailProps = { detail: string; color: string };

export function InstructionDetail({ detail, color }: InstructionDetailProps) {
  const { width, detailVariant } = useStepArea();
  const { fontSize } = getScaledTextStyle(detailVariant, useTextScale());
  // The estimated widths are upper bounds, so balancing could add a line to a stop's name.
  const maxWidth = detail.includes('\n') ? width : getBalancedWidth(detail, fontSize, width);

  return (
    <AppText variant={detailVariant} color={color} align="center" style={[styles.detail, { maxWidth }]}>
      {detail}
    </AppText>
  );
}

const styles = StyleSheet.create({
  detail: { alignSelf: 'center' },
});

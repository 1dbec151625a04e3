import { StyleSheet, View } from 'react-native';

import { PIN_LENGTH } from '../../constants/limits';
import { borderWidths, colors, radii, spacing } from '../../constants/theme';

const DOT_SIZE = 20;

type PinDotsProps = { digitCount: number };

export function PinDots({ digitCount }: PinDotsProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
      style={styles.row}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: borderWidths.thick,
    borderColor: colors.outline,
    borderRadius: radii.full,
  },
  filled: { borderColor: colors.brand, backgroundColor: colors.brand },
});

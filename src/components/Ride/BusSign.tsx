import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, targetSizes } from '../../constants/theme';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { AppText } from '../Common/AppText';

type BusSignProps = { number: string; destination: string };

export function BusSign({ number, destination }: BusSignProps) {
  const { isDense, figureVariant } = useStepArea();
  return (
    <View
      accessible
      role="img"
      aria-label={`The sign on the bus says ${number} ${destination}`}
      style={styles.block}
    >
      {!isDense && (
        <AppText variant="caption" color={colors.textSecondary}>
          The sign on the bus says
        </AppText>
      )}
      <View style={[styles.sign, !isDense && styles.tallSign]}>
        <AppText variant={figureVariant} color={colors.amber}>
          {number}
        </AppText>
        <AppText
          variant={isDense ? 'captionStrong' : 'heading'}
          color={colors.amber}
          style={styles.destination}
        >
          {destination}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.ink,
  },
  tallSign: { minHeight: targetSizes.rider },
  destination: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { circleSizes, spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/Ride/useMeasuredSize';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import type { IconName } from '../../types/icon';
import { IconCircle } from '../Common/IconCircle';
import type { StepPalette } from './stepPalettes';

type StepIconProps = { name: IconName; palette: StepPalette };

/** Takes only the height that the text leaves, so it shrinks or disappears before anything else. */
export function StepIcon({ name, palette }: StepIconProps) {
  const { size, onLayout } = useMeasuredSize();
  const { isDense } = useStepArea();
  const diameter = Math.min(size.height - spacing.sm, circleSizes.hero);

  return (
    <View onLayout={onLayout} style={[styles.slot, isDense && styles.denseSlot]}>
      {diameter >= circleSizes.sm && (
        <View style={styles.icon}>
          <IconCircle
            name={name}
            size={diameter}
            color={palette.text}
            backgroundColor={palette.iconBackground}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The detail below grows by 1, so these are the icon's shares of the spare height.
  slot: { flex: 3, overflow: 'hidden' },
  denseSlot: { flex: 12 },
  icon: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { circleSizes, spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/Ride/useMeasuredSize';
import type { IconName } from '../../types/icon';
import { IconCircle } from '../Common/IconCircle';
import type { StepPalette } from './stepPalettes';

type StepIconProps = { name: IconName; palette: StepPalette };

/** Takes only the height that the text leaves, so it shrinks or disappears before anything else. */
export function StepIcon({ name, palette }: StepIconProps) {
  const { size, onLayout } = useMeasuredSize();
  const diameter = Math.min(size.height - spacing.md, circleSizes.hero);

  return (
    <View onLayout={onLayout} style={styles.slot}>
      {diameter >= circleSizes.md && (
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
  slot: { flex: 4, overflow: 'hidden' },
  icon: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});

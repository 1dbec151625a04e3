import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { CHECKPOINT_RADIUS_M } from '../../constants/limits';
import { colors, spacing, targetSizes } from '../../constants/theme';
import { formatDistance } from '../../controllers/Transit/formatTransit';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';

const RADIUS_STEP_M = 10;

type RadiusSliderProps = { radiusM: number; onChange(radiusM: number): void };

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps) {
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="label">Alert distance</AppText>
        <Chip label={formatDistance(radiusM)} tone="brand" />
      </View>
      <Slider
        // The native slider does not translate `aria-*` props.
        accessibilityLabel="Alert distance"
        accessibilityValue={{ text: formatDistance(radiusM) }}
        aria-label="Alert distance"
        aria-valuemin={CHECKPOINT_RADIUS_M.min}
        aria-valuemax={CHECKPOINT_RADIUS_M.max}
        aria-valuenow={radiusM}
        aria-valuetext={formatDistance(radiusM)}
        value={radiusM}
        minimumValue={CHECKPOINT_RADIUS_M.min}
        maximumValue={CHECKPOINT_RADIUS_M.max}
        step={RADIUS_STEP_M}
        tapToSeek
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.brandStrong}
        onValueChange={(value) => onChange(Math.round(value))}
        style={styles.slider}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        The alert comes when the bus is this close.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  slider: { minHeight: targetSizes.minimum },
});

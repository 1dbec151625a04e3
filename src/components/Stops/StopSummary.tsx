import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { describeStopDirection } from '../../controllers/Transit/boardingOptions';
import { useSchedule } from '../../hooks/useAppData';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Stop } from '../../types/transit';
import { AppText } from '../Common/AppText';
import { StopMap } from './StopMap';

type StopSummaryProps = { stop: Stop };

/** Memoized, because its board renders every second. */
export const StopSummary = memo(function StopSummary({ stop }: StopSummaryProps) {
  const direction = describeStopDirection(useSchedule(), stop.id);
  const nameVariant = useIsCompactLayout() ? 'label' : 'title';
  return (
    <>
      <StopMap stops={[stop]} />
      <View accessible style={styles.texts}>
        <AppText variant={nameVariant}>{stop.name}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          Stop {stop.code} · {direction}
        </AppText>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

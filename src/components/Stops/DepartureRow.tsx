import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { DepartureText } from '../../controllers/Stops/describeDeparture';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AppText } from '../Common/AppText';
import { LiveChip } from '../Common/LiveChip';
import { RouteBadge } from '../Common/RouteBadge';

type DepartureRowProps = DepartureText;

/** Memoized, because its board renders every second. */
export const DepartureRow = memo(function DepartureRow({
  routeId,
  number,
  destination,
  time,
  hasDayName,
  isLive,
}: DepartureRowProps) {
  const isStacked = useIsCompactLayout() || hasDayName;
  return (
    <View style={styles.row}>
      <RouteBadge routeId={routeId} number={number} />
      <View style={isStacked ? styles.stackedTexts : styles.inlineTexts}>
        <AppText style={!isStacked && styles.inlineDestination}>{destination}</AppText>
        <View style={isStacked ? styles.stackedTime : styles.inlineTime}>
          <AppText variant="label">{time}</AppText>
          <LiveChip isLive={isLive} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineTexts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineDestination: { flex: 1 },
  inlineTime: { alignItems: 'flex-end' },
  stackedTexts: { flex: 1 },
  stackedTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

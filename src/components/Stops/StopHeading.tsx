import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { describeStopDirection } from '../../controllers/Transit/boardingOptions';
import { getWalkMinutes } from '../../controllers/Transit/formatTransit';
import { useSchedule } from '../../hooks/useAppData';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { NearbyStop } from '../../types/transit';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { Touchable } from '../Common/Touchable';

type StopHeadingProps = NearbyStop & { onPress(): void };

export function StopHeading({ stop, distanceM, onPress }: StopHeadingProps) {
  const schedule = useSchedule();
  const isCompact = useIsCompactLayout();
  const direction = useMemo(() => describeStopDirection(schedule, stop.id), [schedule, stop.id]);
  const walkTime = `${getWalkMinutes(distanceM)} min walk`;

  return (
    <Touchable
      label={`${stop.name}, ${walkTime}. Stop ${stop.code}, ${direction}`}
      onPress={onPress}
      style={styles.heading}
    >
      <View style={isCompact ? styles.column : styles.row}>
        <AppText variant="label" style={styles.name}>
          {stop.name}
        </AppText>
        <Chip label={walkTime} icon="walk" tone="brand" />
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        Stop {stop.code} · {direction}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  column: { alignItems: 'flex-start', gap: spacing.xs },
  name: { flexShrink: 1 },
});

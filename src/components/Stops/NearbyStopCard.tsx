import { StyleSheet } from 'react-native';

import { borderWidths, colors, spacing } from '../../constants/theme';
import { selectNextDepartures, type FeedSnapshot } from '../../controllers/Stops/departureBoard';
import { describeDeparture, describeNoDepartures } from '../../controllers/Stops/describeDeparture';
import { getDepartureKey } from '../../controllers/Transit/tripRef';
import { useBoardClock } from '../../hooks/Stops/useBoardClock';
import { useSchedule } from '../../hooks/useAppData';
import type { NearbyStop } from '../../types/transit';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Touchable } from '../Common/Touchable';
import { DepartureRow } from './DepartureRow';
import { StopHeading } from './StopHeading';

type NearbyStopCardProps = NearbyStop & { snapshot: FeedSnapshot | null; onPress(): void };

export function NearbyStopCard({ stop, distanceM, snapshot, onPress }: NearbyStopCardProps) {
  const schedule = useSchedule();
  const { nowMs, isScheduleExpired } = useBoardClock();
  const departures = isScheduleExpired ? [] : selectNextDepartures(schedule, snapshot, stop.id, nowMs);

  return (
    <Card testID="stop-card" style={styles.card}>
      <StopHeading stop={stop} distanceM={distanceM} onPress={onPress} />
      {departures.map((departure) => {
        const text = describeDeparture(schedule, departure, nowMs);
        return (
          <Touchable
            key={getDepartureKey(departure)}
            label={text.sentence}
            onPress={onPress}
            style={styles.row}
          >
            <DepartureRow {...text} />
          </Touchable>
        );
      })}
      {departures.length === 0 && !isScheduleExpired && (
        <AppText style={styles.row}>{describeNoDepartures(schedule, stop.id)}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  row: { paddingVertical: spacing.sm, borderTopWidth: borderWidths.thin, borderTopColor: colors.line },
});

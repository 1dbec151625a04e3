import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, spacing } from '../../constants/theme';
import {
  getDepartureKey,
  selectNextDepartures,
  type FeedSnapshot,
} from '../../controllers/Stops/departureBoard';
import { describeDeparture, describeNoDepartures } from '../../controllers/Stops/describeDeparture';
import { describeStopDirection } from '../../controllers/Transit/boardingOptions';
import { getWalkMinutes } from '../../controllers/Transit/formatTransit';
import { useBoardClock } from '../../hooks/Stops/useBoardClock';
import { useSchedule } from '../../hooks/useAppData';
import type { NearbyStop } from '../../types/transit';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Touchable } from '../Common/Touchable';
import { DepartureRow } from './DepartureRow';
import { StopHeading } from './StopHeading';

type NearbyStopCardProps = NearbyStop & { snapshot: FeedSnapshot | null; onPress(): void };

export function NearbyStopCard({ stop, distanceM, snapshot, onPress }: NearbyStopCardProps) {
  const schedule = useSchedule();
  const { nowMs, isScheduleExpired } = useBoardClock();
  const direction = useMemo(() => describeStopDirection(schedule, stop.id), [schedule, stop.id]);
  const walkMinutes = getWalkMinutes(distanceM);

  const departures = isScheduleExpired ? [] : selectNextDepartures(schedule, snapshot, stop.id, nowMs);
  const rows = departures.map((departure) => ({
    key: getDepartureKey(departure),
    text: describeDeparture(schedule, departure, nowMs),
  }));
  const emptyMessage =
    rows.length === 0 && !isScheduleExpired ? describeNoDepartures(schedule, stop.id) : null;
  const label = [
    `${stop.name}, stop ${stop.code}, ${direction}, ${formatCount(walkMinutes, 'minute')} away.`,
    emptyMessage ?? rows.map(({ text }) => text.sentence).join(' '),
  ].join(' ');

  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <Card style={styles.card}>
        <StopHeading name={stop.name} detail={`Stop ${stop.code} · ${direction}`} walkMinutes={walkMinutes} />
        {rows.map(({ key, text }) => (
          <View key={key} style={styles.row}>
            <DepartureRow {...text} />
          </View>
        ))}
        {emptyMessage !== null && <AppText style={styles.row}>{emptyMessage}</AppText>}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  card: { gap: spacing.sm },
  row: { paddingTop: spacing.sm, borderTopWidth: borderWidths.thin, borderTopColor: colors.line },
});

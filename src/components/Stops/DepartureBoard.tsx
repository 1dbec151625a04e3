import { FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { selectBoardDepartures } from '../../controllers/Stops/departureBoard';
import { getDepartureKey } from '../../controllers/Transit/tripRef';
import { describeDeparture, describeNoDepartures } from '../../controllers/Stops/describeDeparture';
import { useBoardClock } from '../../hooks/Stops/useBoardClock';
import { useFeedSnapshot } from '../../hooks/Stops/useFeedSnapshot';
import { useSchedule } from '../../hooks/useAppData';
import type { Stop } from '../../types/transit';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { StateCard } from '../Common/StateCard';
import { BoardNotice } from './BoardNotice';
import { DepartureRow } from './DepartureRow';
import { StopSummary } from './StopSummary';

type DepartureBoardProps = { stop: Stop };

export function DepartureBoard({ stop }: DepartureBoardProps) {
  const schedule = useSchedule();
  const { nowMs, isScheduleExpired } = useBoardClock();
  const snapshot = useFeedSnapshot([stop.id]);
  const board = selectBoardDepartures(schedule, snapshot, stop.id, nowMs);
  const departures = isScheduleExpired ? [] : board.departures;

  const header = (
    <>
      <StopSummary stop={stop} />
      <BoardNotice snapshot={snapshot} />
      {departures.length > 0 && (
        <AppText role="heading" variant="label" color={colors.brandStrong} style={styles.item}>
          {board.isWindowEmpty ? 'No bus in the next hour. After that:' : 'Buses in the next hour'}
        </AppText>
      )}
    </>
  );

  return (
    <FlatList
      // A detached Android map ignores changes to its pins.
      removeClippedSubviews={false}
      data={departures}
      keyExtractor={getDepartureKey}
      // Lets a hardware keyboard scroll a list that has no control in it.
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isScheduleExpired ? null : (
          <View style={styles.item}>
            <StateCard
              icon="bus"
              title="No buses leave from here"
              message={describeNoDepartures(schedule, stop.id)}
            />
          </View>
        )
      }
      renderItem={({ item }) => {
        const text = describeDeparture(schedule, item, nowMs);
        return (
          <Card accessible role="group" aria-label={text.sentence} style={[styles.item, styles.card]}>
            <DepartureRow {...text} />
          </Card>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  item: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  card: { padding: spacing.md },
});

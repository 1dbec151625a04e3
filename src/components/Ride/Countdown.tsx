import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatDepartureTime, getDepartureTimeMs } from '../../controllers/Transit/formatTransit';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { useSchedule } from '../../hooks/useAppData';
import { useNowMs } from '../../hooks/useNowMs';
import type { Departure } from '../../types/transit';
import { formatCount } from '../../utils/formatCount';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { AppText } from '../Common/AppText';
import { LiveChip } from '../Common/LiveChip';

/** `formatDepartureTime` gives a day and a time only from a full hour ahead. */
const MAX_COUNTDOWN_MINUTES = HOUR_MS / MINUTE_MS;

type CountdownProps = { departure: Departure; minutesLeft: number; isLate: boolean };

export function Countdown({ departure, minutesLeft, isLate }: CountdownProps) {
  const { figureVariant } = useStepArea();
  const schedule = useSchedule();
  const nowMs = useNowMs(MINUTE_MS);

  function formatWait(): string {
    if (isLate) return 'Not here yet';
    if (minutesLeft === 0) return 'Due now';
    if (minutesLeft <= MAX_COUNTDOWN_MINUTES) return formatCount(minutesLeft, 'minute');
    return formatDepartureTime(schedule, getDepartureTimeMs(departure), nowMs);
  }

  return (
    <View accessible style={styles.row}>
      <AppText variant={figureVariant} style={styles.wait}>
        {formatWait()}
      </AppText>
      <LiveChip isLive={departure.isLive} maxTextScale={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  wait: { flexGrow: 1, maxWidth: '100%' },
});

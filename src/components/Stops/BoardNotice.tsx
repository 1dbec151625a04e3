import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { FeedSnapshot } from '../../controllers/Stops/departureBoard';
import { useBoardClock } from '../../hooks/Stops/useBoardClock';
import { Notice } from '../Common/Notice';

const EXPIRED_NOTICE = {
  icon: 'calendar',
  title: 'Bus times are out of date',
  message: 'Ask your helper to update NextBell.',
} as const;

const NO_LIVE_DATA_NOTICE = {
  icon: 'cloud-offline',
  title: 'No live data',
  message: 'These times are from the schedule.',
} as const;

type BoardNoticeProps = { snapshot: FeedSnapshot | null };

export function BoardNotice({ snapshot }: BoardNoticeProps) {
  const { isScheduleExpired } = useBoardClock();
  if (!isScheduleExpired && !snapshot?.isLiveDataMissing) return null;
  return (
    <View style={styles.notice}>
      <Notice {...(isScheduleExpired ? EXPIRED_NOTICE : NO_LIVE_DATA_NOTICE)} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

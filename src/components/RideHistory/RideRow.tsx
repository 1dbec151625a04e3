import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { describeRide } from '../../controllers/RideLog/describeRide';
import { useSchedule } from '../../hooks/useAppData';
import type { RideLog } from '../../types/records';
import { Card } from '../Common/Card';
import { ListRow } from '../Common/ListRow';
import { OUTCOME_ICONS, TONE_COLORS } from './toneStyles';

type RideRowProps = { rideLog: RideLog; onPress(): void };

export function RideRow({ rideLog, onPress }: RideRowProps) {
  const { outcomeText, tone, helpText, startText } = describeRide(useSchedule(), rideLog);
  const resultText = helpText === null ? outcomeText : `${outcomeText}. ${helpText}`;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={OUTCOME_ICONS[rideLog.outcome]}
        iconColor={TONE_COLORS[tone]}
        title={rideLog.tripName}
        detail={`${resultText}.\n${startText}`}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});

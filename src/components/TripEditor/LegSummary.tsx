import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { TripLeg } from '../../types/transit';
import { AppText } from '../Common/AppText';
import { RouteBadge } from '../Common/RouteBadge';

type LegSummaryProps = { leg: TripLeg };

export function LegSummary({ leg }: LegSummaryProps) {
  const { routeId, routeShortName, boardStop, alightStop } = leg;
  return (
    <View
      accessible
      role="group"
      aria-label={`Bus ${routeShortName} from ${boardStop.name} to ${alightStop.name}`}
      style={styles.row}
    >
      <RouteBadge routeId={routeId} number={routeShortName} />
      <View style={styles.stops}>
        <AppText variant="caption" color={colors.textSecondary}>
          From <AppText variant="captionStrong">{boardStop.name}</AppText>
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          To <AppText variant="captionStrong">{alightStop.name}</AppText>
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stops: { flex: 1, gap: spacing.xs },
});

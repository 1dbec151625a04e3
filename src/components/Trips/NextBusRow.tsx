import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { describeNextBus } from '../../controllers/TripCard/describeNextBus';
import { useGoAction } from '../../hooks/Trips/useGoAction';
import { useSchedule } from '../../hooks/useAppData';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useNowMs } from '../../hooks/useNowMs';
import type { SavedTrip } from '../../types/records';
import { SECOND_MS } from '../../utils/time';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { RouteBadge } from '../Common/RouteBadge';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

type NextBusRowProps = { trip: SavedTrip };

export function NextBusRow({ trip }: NextBusRowProps) {
  const { busNumber, title, detail } = describeNextBus(useSchedule(), trip, useNowMs(REFRESH_INTERVAL_MS));
  const { isStarting, handleGo } = useGoAction(trip);
  const isCompact = useIsCompactLayout();

  return (
    <View style={isCompact ? styles.column : styles.row}>
      <View
        accessible
        role="group"
        aria-label={`Bus ${busNumber}. ${title}, ${detail}.`}
        style={[styles.row, styles.bus]}
      >
        <RouteBadge routeId={trip.routeId} number={busNumber} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        </View>
      </View>
      <Button
        label="Go"
        accessibilityLabel={`Go to ${trip.name}`}
        icon="arrow-forward"
        size="large"
        isBusy={isStarting}
        onPress={handleGo}
        style={styles.goButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.md },
  bus: { flexGrow: 1, flexShrink: 1 },
  texts: { flex: 1 },
  goButton: { paddingHorizontal: spacing.xl },
});

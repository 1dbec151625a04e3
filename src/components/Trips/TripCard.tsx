import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, shadows, spacing } from '../../constants/theme';
import { doesLegMatchSchedule } from '../../controllers/Transit/tripLegs';
import { useIsCaregiverMode, useSchedule } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SavedTrip } from '../../types/records';
import { Button } from '../Common/Button';
import { Notice } from '../Common/Notice';
import { NextBusRow } from './NextBusRow';
import { TripCover } from './TripCover';

type TripCardProps = { trip: SavedTrip };

export function TripCard({ trip }: TripCardProps) {
  const navigation = useAppNavigation();
  const isCaregiverMode = useIsCaregiverMode();
  const canRide = doesLegMatchSchedule(useSchedule(), trip);

  return (
    <View style={styles.card}>
      <TripCover trip={trip} />
      <View style={styles.body}>
        {canRide ? (
          <NextBusRow trip={trip} />
        ) : (
          <Notice
            icon="alert-circle"
            title="Ask your helper to check this trip"
            message="The bus route has changed."
          />
        )}
      </View>
      <View style={styles.actions}>
        {canRide && (
          <Button
            label="Practice"
            accessibilityLabel={`Practice ${trip.name}`}
            icon="school-outline"
            variant="text"
            color={colors.textSecondary}
            onPress={() => navigation.navigate('Practice', { tripId: trip.id })}
            style={styles.action}
          />
        )}
        {isCaregiverMode && (
          <Button
            label="Edit"
            accessibilityLabel={`Edit ${trip.name}`}
            icon="create-outline"
            variant="text"
            onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
    boxShadow: shadows.panel,
  },
  body: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.line,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});

import { StyleSheet, View } from 'react-native';

import { circleSizes, colors, radii, spacing } from '../../constants/theme';
import { doesLegMatchSchedule } from '../../controllers/Transit/tripLegs';
import { useSchedule } from '../../hooks/useAppData';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { SavedTrip } from '../../types/records';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Notice } from '../Common/Notice';
import { Photo } from '../Common/Photo';
import { LegSummary } from '../TripEditor/LegSummary';

type ManagedTripCardProps = {
  trip: SavedTrip;
  canAddReturnTrip: boolean;
  onEdit(): void;
  onDelete(): void;
  onAddReturnTrip(): void;
};

export function ManagedTripCard({
  trip,
  canAddReturnTrip,
  onEdit,
  onDelete,
  onAddReturnTrip,
}: ManagedTripCardProps) {
  const needsRepair = !doesLegMatchSchedule(useSchedule(), trip);
  const isCompact = useIsCompactLayout();
  const editLabel = needsRepair ? 'Fix' : 'Edit';
  const checkpointText =
    trip.checkpoints.length === 0 ? 'No checkpoints' : formatCount(trip.checkpoints.length, 'checkpoint');

  return (
    <Card>
      <View style={isCompact ? styles.titleColumn : styles.titleRow}>
        <Photo photoFile={trip.destinationPhotoFile} subject="destination" style={styles.photo} />
        <View style={styles.titles}>
          <AppText role="heading" variant="label">
            {trip.name}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {trip.outboundTripId === null ? checkpointText : `Trip home · ${checkpointText}`}
          </AppText>
        </View>
      </View>
      <LegSummary leg={trip} />
      {needsRepair && (
        <Notice
          icon="warning"
          title="Check this trip"
          message="The bus schedule changed. The rider cannot start this trip until you fix it."
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={editLabel}
          accessibilityLabel={`${editLabel} ${trip.name}`}
          icon={needsRepair ? 'build' : 'pencil'}
          variant={needsRepair ? 'filled' : 'outlined'}
          onPress={onEdit}
          style={styles.button}
        />
        <Button
          label="Delete"
          accessibilityLabel={`Delete ${trip.name}`}
          icon="trash"
          variant="outlined"
          color={colors.red}
          onPress={onDelete}
          style={styles.button}
        />
      </View>
      {canAddReturnTrip && !needsRepair && (
        <Button
          label="Add the trip home"
          accessibilityLabel={`Add the trip home from ${trip.name}`}
          icon={isCompact ? undefined : 'home'}
          variant="text"
          onPress={onAddReturnTrip}
          style={styles.returnButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: circleSizes.xl, height: circleSizes.lg, borderRadius: radii.control },
  titleColumn: { gap: spacing.sm },
  titles: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  returnButton: { backgroundColor: colors.brandTint },
});

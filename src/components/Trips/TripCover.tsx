import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, spacing } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { SavedTrip } from '../../types/records';
import { AppText } from '../Common/AppText';
import { Photo } from '../Common/Photo';

const COVER_MIN_HEIGHT = 184;
const COMPACT_PHOTO_HEIGHT = 128;

type TripCoverProps = { trip: SavedTrip };

/** Large text goes below the photo, because a rider who cannot read knows the trip by its photo. */
export function TripCover({ trip }: TripCoverProps) {
  const subject = trip.outboundTripId === null ? 'destination' : 'home';
  if (useIsCompactLayout()) {
    return (
      <View>
        <Photo photoFile={trip.destinationPhotoFile} subject={subject} style={styles.compactPhoto} />
        <AppText role="heading" variant="heading" style={styles.compactName}>
          {trip.name}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.cover}>
      <Photo photoFile={trip.destinationPhotoFile} subject={subject} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={gradients.photoShade} style={styles.shadeEdge} />
      <AppText role="heading" variant="title" color={colors.white} style={styles.name}>
        {trip.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: COVER_MIN_HEIGHT, justifyContent: 'flex-end' },
  shadeEdge: { height: 2 * spacing.xxl },
  name: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, backgroundColor: colors.photoShade },
  compactPhoto: { height: COMPACT_PHOTO_HEIGHT },
  compactName: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

import { StyleSheet, View } from 'react-native';

import { circleSizes, colors, radii, spacing } from '../../constants/theme';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { AppText } from '../Common/AppText';
import { Photo } from '../Common/Photo';

const PHOTO_HEIGHT = 130;

type StopPhotoPanelProps = {
  photoFile: string | null;
  caption: string;
  text: string;
  hasThumbnail?: boolean;
};

/** A stop's photo with one line about it. The photo becomes a thumbnail where height is short. */
export function StopPhotoPanel({ photoFile, caption, text, hasThumbnail = false }: StopPhotoPanelProps) {
  const { isDense } = useStepArea();
  const isRow = isDense || hasThumbnail;

  return (
    <View style={[styles.panel, isRow && styles.row]}>
      <Photo photoFile={photoFile} subject="stop" style={isRow ? styles.thumbnail : styles.photo} />
      <View accessible style={styles.texts}>
        <AppText variant="caption" color={colors.textSecondary}>
          {caption}
        </AppText>
        <AppText variant={isDense ? 'captionStrong' : 'heading'}>{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  photo: { height: PHOTO_HEIGHT, borderRadius: radii.card },
  thumbnail: { width: circleSizes.lg, height: circleSizes.lg, borderRadius: radii.control },
  texts: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { circleSizes, colors, radii, spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/Ride/useMeasuredSize';
import type { IconName } from '../../types/icon';
import type { PictureSubject } from '../Common/DrawnPicture';
import { IconCircle } from '../Common/IconCircle';
import { Photo } from '../Common/Photo';

const PHOTO_HEIGHT = { min: 104, max: 250 };

type StepPictureProps = {
  photoFile: string | null;
  subject: PictureSubject;
  medallion?: { icon: IconName; color: string };
};

/** The top of a picture card. It takes only the height that the text leaves, down to its rounded edge. */
export function StepPicture({ photoFile, subject, medallion }: StepPictureProps) {
  const { size, onLayout } = useMeasuredSize({ width: 0, height: PHOTO_HEIGHT.max });
  const hasPhoto = size.height >= PHOTO_HEIGHT.min;

  return (
    <View onLayout={onLayout} style={styles.slot}>
      <View style={[styles.frame, hasPhoto ? styles.fullFrame : styles.emptyFrame]}>
        {hasPhoto && (
          <Photo
            photoFile={photoFile}
            subject={subject}
            style={[styles.photo, medallion && styles.photoAboveMedallion]}
          />
        )}
        {hasPhoto && medallion && (
          <View style={styles.medallion}>
            <IconCircle
              name={medallion.icon}
              size={circleSizes.lg - spacing.sm}
              backgroundColor={medallion.color}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, justifyContent: 'flex-end', minHeight: radii.sheet, maxHeight: PHOTO_HEIGHT.max },
  fullFrame: { flex: 1 },
  emptyFrame: { height: radii.sheet },
  frame: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  photo: { position: 'absolute', top: 0, right: 0, bottom: spacing.md, left: 0 },
  photoAboveMedallion: { bottom: circleSizes.lg / 2 },
  medallion: {
    position: 'absolute',
    bottom: 0,
    left: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
});

import { StyleSheet } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { StopPhoto } from '../../controllers/TripEditor/tripDetails';
import type { Stop } from '../../types/transit';
import { Button } from '../Common/Button';
import { Notice } from '../Common/Notice';
import { Photo } from '../Common/Photo';

type StalePhotoNoticeProps = { photo: StopPhoto; currentStop: Stop; onKeep(): void; onRemove(): void };

export function StalePhotoNotice({ photo, currentStop, onKeep, onRemove }: StalePhotoNoticeProps) {
  return (
    <Notice
      icon="image"
      title="Is this photo still right?"
      message={
        `It was taken for ${photo.stop.name} (stop ${photo.stop.code}). ` +
        `The trip now uses ${currentStop.name} (stop ${currentStop.code}).`
      }
      isAnnounced
    >
      <Photo photoFile={photo.photoFile} subject="stop" style={styles.photo} />
      <Button
        label="No, remove it"
        accessibilityLabel={`No, remove it: photo of ${photo.stop.name}`}
        variant="outlined"
        color={colors.red}
        onPress={onRemove}
      />
      <Button
        label="Yes, keep it"
        accessibilityLabel={`Yes, keep it: photo of ${photo.stop.name}`}
        variant="outlined"
        onPress={onKeep}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: radii.control },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { AppText } from './AppText';
import { Button } from './Button';
import { CameraModal } from './CameraModal';
import { Photo } from './Photo';

type PhotoFieldProps = {
  label: string;
  hint?: string;
  photoFile: string | null;
  onChange(photoFile: string | null): void;
  /** Replaces the rectangular preview. */
  preview?: ReactNode;
};

export function PhotoField({ label, hint, photoFile, onChange, preview }: PhotoFieldProps) {
  const capture = usePhotoCapture(onChange);

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" color={colors.textSecondary}>
          {hint}
        </AppText>
      )}
      {preview ??
        (photoFile !== null && <Photo photoFile={photoFile} subject="destination" style={styles.photo} />)}
      <View style={styles.buttons}>
        <Button
          label="Camera"
          accessibilityLabel={`${label}: camera`}
          icon="camera"
          variant="outlined"
          isBusy={capture.stage === 'saving'}
          onPress={capture.openCamera}
          style={styles.button}
        />
        <Button
          label="Library"
          accessibilityLabel={`${label}: library`}
          icon="images"
          variant="outlined"
          isBusy={capture.stage === 'saving'}
          onPress={capture.pickFromLibrary}
          style={styles.button}
        />
      </View>
      {photoFile !== null && (
        <Button
          label="Remove photo"
          accessibilityLabel={`${label}: remove photo`}
          icon="trash"
          variant="text"
          color={colors.red}
          onPress={() => onChange(null)}
        />
      )}
      {capture.stage === 'camera' && (
        <CameraModal title={label} onCapture={capture.saveCameraPhoto} onClose={capture.closeCamera} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  photo: { aspectRatio: 16 / 9, borderRadius: radii.card },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

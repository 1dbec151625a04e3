import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useContainer } from '../../hooks/useContainer';

type StoredImageProps = { photoFile: string | null; fallback: ReactNode };

/** Fills its parent with a stored photo, or shows `fallback` when there is none or its file is missing. */
export function StoredImage({ photoFile, fallback }: StoredImageProps) {
  const { photoStore } = useContainer().services;
  const [failedFile, setFailedFile] = useState<string | null>(null);

  if (photoFile === null || photoFile === failedFile) return fallback;
  return (
    <Image
      testID="stored-image"
      source={{ uri: photoStore.getPhotoUri(photoFile) }}
      accessibilityLabel=""
      contentFit="cover"
      // A disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      onError={() => setFailedFile(photoFile)}
      style={StyleSheet.absoluteFill}
    />
  );
}

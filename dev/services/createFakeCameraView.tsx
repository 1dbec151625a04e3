import { Image } from 'expo-image';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps } from '../../src/types/services';
import { getPictureUri } from '../pictures/samplePictures';
import { type DevStore, getSwitches } from '../state/devStore';

/** The camera always points at the water tower. */
export function createFakeCameraView(store: DevStore) {
  return function FakeCameraView({ ref, onReady, onError }: CameraProps) {
    const uri = getPictureUri('waterTower');
    useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));

    return (
      <Image
        source={{ uri }}
        accessibilityLabel="Camera preview"
        onLoad={() => (getSwitches(store).camera === 'failing' ? onError() : onReady())}
        style={StyleSheet.absoluteFill}
      />
    );
  };
}

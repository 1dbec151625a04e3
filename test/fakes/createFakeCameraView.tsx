import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraProps } from '../../src/types/services';

/** The component reports ready on mount. Its switches are properties: `CameraView.shouldFailCapture = true`. */
export function createFakeCameraView() {
  const switches = { photoUri: 'file:///cache/camera.jpg', shouldFailStart: false, shouldFailCapture: false };

  async function takePhoto(): Promise<string> {
    if (camera.shouldFailCapture) throw new Error('takePhoto failed because shouldFailCapture is true.');
    return camera.photoUri;
  }

  function FakeCameraView({ ref, onReady, onError }: CameraProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      if (camera.shouldFailStart) onError();
      else onReady();
    }, [onReady, onError]);
    return <View testID="camera" />;
  }

  const camera: typeof FakeCameraView & typeof switches = Object.assign(FakeCameraView, switches);
  return camera;
}

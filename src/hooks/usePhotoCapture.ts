import { useEffect, useState } from 'react';

import { requestConfirmation, showMessage } from '../stores/dialogStore';
import { useContainer } from './useContainer';

type CaptureStage = 'idle' | 'library' | 'camera' | 'saving';

/** Gets a photo from the camera or the library, stores it, and passes its file name to `onSaved`. */
export function usePhotoCapture(onSaved: (photoFile: string) => void) {
  const { pin, services } = useContainer();
  const [stage, setStage] = useState<CaptureStage>('idle');
  const isCapturing = stage !== 'idle';

  useEffect(() => (isCapturing ? pin.suspendIdleTimeout() : undefined), [isCapturing, pin]);

  async function savePhoto(getSourceUri: () => Promise<string | null>) {
    try {
      const sourceUri = await getSourceUri();
      if (sourceUri === null) return;
      setStage('saving');
      onSaved(await services.photoStore.savePhoto(sourceUri));
    } catch {
      showMessage({
        title: 'The photo was not added',
        message: 'The phone may be out of space. Free some space, or try another photo.',
      });
    } finally {
      setStage('idle');
    }
  }

  async function pickFromLibrary() {
    setStage('library');
    await savePhoto(() => services.photoPicker.pickFromLibrary());
  }

  async function openCamera() {
    if ((await services.photoPicker.requestCameraPermission()) === 'granted') {
      setStage('camera');
      return;
    }
    const shouldOpenSettings = await requestConfirmation({
      title: 'The camera is not allowed',
      message: 'Allow the camera in Settings, or choose a photo from the library.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await services.appLauncher.openAppSettings();
  }

  return {
    stage,
    pickFromLibrary,
    openCamera,
    closeCamera: () => setStage('idle'),
    saveCameraPhoto: (sourceUri: string) => savePhoto(async () => sourceUri),
  };
}

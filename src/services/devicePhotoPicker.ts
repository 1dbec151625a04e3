import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../types/services';
import { toPermissionStatus } from './permissionStatus';

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    // The system picker needs no library permission.
    async pickFromLibrary() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      return assets?.[0]?.uri ?? null;
    },
    requestCameraPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  };
}

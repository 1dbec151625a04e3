import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { AppLauncher } from '../types/services';

export function createDeviceAppLauncher(): AppLauncher {
  return {
    async openDialer(phone) {
      await Linking.openURL(`tel:${phone}`);
    },
    async openTextComposer(phone, body) {
      const separator = Platform.OS === 'ios' ? '&' : '?';
      await Linking.openURL(`sms:${phone}${separator}body=${encodeURIComponent(body)}`);
    },
    openAppSettings: () => Linking.openSettings(),
    // iOS has no public link to the phone's location switch.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}

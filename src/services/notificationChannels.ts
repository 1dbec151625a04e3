import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { VIBRATION_PATTERNS_MS } from '../constants/alertSignals';
import type { AlertSignal, NotificationKind } from '../types/services';

/** The `sounds` list in app.config.ts copies these files into the native projects. */
export const SOUND_FILE_NAMES: Record<AlertSignal, string> = {
  step: 'step.wav',
  bell: 'bell.wav',
  getOff: 'get_off.wav',
  warning: 'warning.wav',
};

/** Shown in Android's settings. The kind is the channel ID. */
const CHANNEL_NAMES: Record<NotificationKind, string> = {
  progress: 'Trip progress',
  step: 'Next step',
  bell: 'Ring the bell',
  getOff: 'Get off the bus',
  warning: 'Trip problems',
};

function getChannelBehavior(kind: NotificationKind) {
  if (kind === 'progress') {
    // Android can hide lower importances from the lock screen.
    return { importance: Notifications.AndroidImportance.DEFAULT, sound: null, enableVibrate: false };
  }
  return {
    importance: Notifications.AndroidImportance.HIGH,
    sound: SOUND_FILE_NAMES[kind],
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERNS_MS[kind],
  };
}

/** Idempotent. Android fixes a channel's behavior at creation, so a changed behavior needs a new ID. */
export async function createChannel(kind: NotificationKind): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(kind, {
    name: CHANNEL_NAMES[kind],
    showBadge: false,
    ...getChannelBehavior(kind),
  });
}

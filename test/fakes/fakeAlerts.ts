import type { AlertSignal, NotificationKind, PermissionStatus } from '../../src/types/services';
import { throwIfFailing } from './throwIfFailing';

type Notification = { kind: NotificationKind; title: string; body: string };

export function createFakeNotifier() {
  const notifier = {
    permission: 'granted' as PermissionStatus,
    /** What the user answers to the system prompt. */
    permissionAnswer: 'granted' as PermissionStatus,
    permissionRequestCount: 0,
    /** Every `sendNotification` call, whatever the permission. */
    notifications: [] as Notification[],
    scheduledNotification: null as (Notification & { delayS: number; dueMs: number }) | null,
    shouldFail: false,

    getPermission: async (): Promise<PermissionStatus> => notifier.permission,
    async requestPermission() {
      notifier.permissionRequestCount += 1;
      if (notifier.permission !== 'blocked') notifier.permission = notifier.permissionAnswer;
    },
    async sendNotification(kind: NotificationKind, title: string, body: string) {
      throwIfFailing(notifier, 'sendNotification');
      notifier.notifications.push({ kind, title, body });
    },
    async scheduleNotification(kind: NotificationKind, title: string, body: string, delayS: number) {
      throwIfFailing(notifier, 'scheduleNotification');
      notifier.scheduledNotification = { kind, title, body, delayS, dueMs: Date.now() + delayS * 1000 };
    },
    async cancelScheduledNotification() {
      throwIfFailing(notifier, 'cancelScheduledNotification');
      notifier.scheduledNotification = null;
    },
    async cancelAllNotifications() {
      throwIfFailing(notifier, 'cancelAllNotifications');
      notifier.scheduledNotification = null;
    },
  };
  return notifier;
}

export function createFakeSoundPlayer() {
  const soundPlayer = {
    sounds: [] as AlertSignal[],
    shouldFail: false,
    async playSound(signal: AlertSignal) {
      throwIfFailing(soundPlayer, 'playSound');
      soundPlayer.sounds.push(signal);
    },
  };
  return soundPlayer;
}

export function createFakeVibrator() {
  const vibrator = {
    alerts: [] as AlertSignal[],
    shouldFail: false,
    async vibrateAlert(signal: AlertSignal) {
      throwIfFailing(vibrator, 'vibrateAlert');
      vibrator.alerts.push(signal);
    },
    async vibrateTap() {
      throwIfFailing(vibrator, 'vibrateTap');
    },
  };
  return vibrator;
}

export function createFakeSpeaker() {
  const speaker = {
    spokenTexts: [] as string[],
    shouldFail: false,
    async speakText(text: string) {
      throwIfFailing(speaker, 'speakText');
      speaker.spokenTexts.push(text);
    },
    async stopSpeech() {
      throwIfFailing(speaker, 'stopSpeech');
    },
  };
  return speaker;
}

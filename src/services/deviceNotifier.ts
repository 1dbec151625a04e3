import * as Notifications from 'expo-notifications';

import type { NotificationKind, Notifier } from '../types/services';
import { createSerialQueue } from '../utils/async';
import { createChannel, SOUND_FILE_NAMES } from './notificationChannels';
import { toPermissionStatus } from './permissionStatus';

// A notification replaces the previous one with the same identifier.
const IDENTIFIERS = { progress: 'ride-progress', alert: 'ride-alert', scheduled: 'ride-scheduled' };

/**
 * In the foreground the app shows and sounds each alert itself, so the notification only joins the list.
 * No app code runs for a scheduled notification, so that one keeps its banner and sound.
 */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isScheduled = request.identifier === IDENTIFIERS.scheduled;
  return {
    shouldShowBanner: isScheduled,
    shouldPlaySound: isScheduled,
    shouldShowList: true,
    shouldSetBadge: false,
  };
}

function createContent(
  kind: NotificationKind,
  title: string,
  body: string,
): Notifications.NotificationContentInput {
  return kind === 'progress'
    ? { title, body, sound: false, interruptionLevel: 'passive', autoDismiss: false }
    : { title, body, sound: SOUND_FILE_NAMES[kind], interruptionLevel: 'timeSensitive' };
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  // Each operation makes several native calls, so an unqueued cancellation could overtake an earlier send.
  const enqueueOperation = createSerialQueue();

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createChannel('bell');
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    sendNotification: (kind, title, body) =>
      enqueueOperation(async () => {
        await createChannel(kind);
        await Notifications.scheduleNotificationAsync({
          identifier: kind === 'progress' ? IDENTIFIERS.progress : IDENTIFIERS.alert,
          content: createContent(kind, title, body),
          trigger: { channelId: kind },
        });
      }),
    scheduleNotification: (kind, title, body, delayS) =>
      enqueueOperation(async () => {
        await createChannel(kind);
        // If the previous one has been delivered, its message is now out of date.
        await Notifications.dismissNotificationAsync(IDENTIFIERS.scheduled);
        await Notifications.scheduleNotificationAsync({
          identifier: IDENTIFIERS.scheduled,
          content: createContent(kind, title, body),
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: delayS,
            channelId: kind,
          },
        });
      }),
    cancelScheduledNotification: () =>
      enqueueOperation(async () => {
        await Notifications.cancelScheduledNotificationAsync(IDENTIFIERS.scheduled);
        await Notifications.dismissNotificationAsync(IDENTIFIERS.scheduled);
      }),
    cancelAllNotifications: () =>
      enqueueOperation(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
  };
}

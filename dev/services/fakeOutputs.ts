import { Platform } from 'react-native';

import type { AppLauncher, Clock, FileSharer, NotificationKind, Notifier } from '../../src/types/services';
import { SECOND_MS } from '../../src/utils/time';
import { appendLogEntry, type DevStore, getSwitches, type LogEntry, updateSwitches } from '../state/devStore';

function showNotification(store: DevStore, kind: NotificationKind, title: string, body: string): void {
  if (getSwitches(store).notifications === 'granted') {
    appendLogEntry(store, { type: kind === 'progress' ? 'progress' : 'notification', title, body });
  }
}

export function createFakeNotifier(store: DevStore, clock: Clock): Notifier {
  const cancelScheduledNotification = async () => store.setState({ scheduledNotification: null });

  // A simulated ride moves the clock through the store, so the store's changes stand in for a timer.
  store.subscribe(({ scheduledNotification }) => {
    if (!scheduledNotification || scheduledNotification.dueMs > clock.getNowMs()) return;
    const { kind, title, body } = scheduledNotification;
    void cancelScheduledNotification();
    showNotification(store, kind, title, body);
  });

  return {
    getPermission: async () => getSwitches(store).notifications,
    async requestPermission() {
      const { notifications, notificationAnswer } = getSwitches(store);
      if (notifications === 'undetermined' || notifications === 'denied') {
        updateSwitches(store, { notifications: notificationAnswer });
      }
    },
    sendNotification: async (kind, title, body) => showNotification(store, kind, title, body),
    async scheduleNotification(kind, title, body, delayS) {
      const dueMs = clock.getNowMs() + delayS * SECOND_MS;
      store.setState({ scheduledNotification: { kind, title, body, dueMs } });
    },
    cancelScheduledNotification,
    cancelAllNotifications: cancelScheduledNotification,
  };
}

async function openOtherApp(store: DevStore, entry: LogEntry): Promise<void> {
  if (getSwitches(store).otherApps === 'unavailable') {
    throw new Error(`No app handles "${entry.type}": the otherApps switch is set to unavailable.`);
  }
  appendLogEntry(store, entry);
}

export function createFakeAppLauncher(store: DevStore): AppLauncher {
  return {
    openDialer: (phone) => openOtherApp(store, { type: 'call', title: phone, body: '' }),
    openTextComposer: (phone, body) => openOtherApp(store, { type: 'text', title: phone, body }),
    openAppSettings: () => openOtherApp(store, { type: 'settings', title: 'App settings', body: '' }),
    openLocationSettings: () =>
      openOtherApp(store, { type: 'settings', title: 'Location settings', body: '' }),
  };
}

function downloadCsvFile(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
}

export function createFakeFileSharer(store: DevStore): FileSharer {
  return {
    async shareCsvFile(fileName, content) {
      await openOtherApp(store, { type: 'share', title: fileName, body: content });
      if (Platform.OS === 'web') downloadCsvFile(fileName, content);
    },
    async deleteSharedFiles() {
      store.setState(({ log }) => ({ log: log.filter(({ type }) => type !== 'share') }));
    },
  };
}

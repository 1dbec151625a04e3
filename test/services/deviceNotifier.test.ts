import { existsSync } from 'node:fs';
import * as Notifications from 'expo-notifications';

import { VIBRATION_PATTERNS_MS } from '../../src/constants/alertSignals';
import { createDeviceNotifier } from '../../src/services/deviceNotifier';
import { setPlatform } from '../harness/setPlatform';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const SIGNALS = Object.keys(VIBRATION_PATTERNS_MS);

let notifier;

async function sendRequest(kind) {
  await notifier.sendNotification(kind, 'Title', 'Body');
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

async function scheduleRequest() {
  await notifier.scheduleNotification('warning', 'Title', 'Body', 90);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

async function readChannel(kind) {
  const { trigger } = await sendRequest(kind);
  return Notifications.setNotificationChannelAsync.mock.calls.find(([id]) => id === trigger.channelId)[1];
}

function getForegroundBehavior(request) {
  return Notifications.setNotificationHandler.mock.lastCall[0].handleNotification({ request });
}

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('android');
  notifier = createDeviceNotifier();
});

describe('alerts', () => {
  it.each(SIGNALS)(
    'sends %s on a high-importance channel with its own vibration and sound',
    async (signal) => {
      expect(await readChannel(signal)).toMatchObject({
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
        vibrationPattern: VIBRATION_PATTERNS_MS[signal],
        sound: (await sendRequest(signal)).content.sound,
      });
    },
  );

  it.each(SIGNALS)('names a sound file that exists for %s', async (signal) => {
    const { content } = await sendRequest(signal);
    expect(existsSync(`assets/sounds/${content.sound}`)).toBe(true);
  });

  it('carries the title and body', async () => {
    expect((await sendRequest('bell')).content).toMatchObject({ title: 'Title', body: 'Body' });
  });

  it('is time sensitive', async () => {
    expect((await sendRequest('bell')).content.interruptionLevel).toBe('timeSensitive');
  });

  it('replaces the previous alert', async () => {
    const { identifier } = await sendRequest('bell');

    expect(identifier).toEqual(expect.any(String));
    expect((await sendRequest('getOff')).identifier).toBe(identifier);
  });

  it('creates no channel on iOS', async () => {
    setPlatform('ios');
    await sendRequest('bell');
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('progress', () => {
  it('uses a channel without sound or vibration', async () => {
    expect(await readChannel('progress')).toMatchObject({ sound: null, enableVibrate: false });
  });

  it('is silent and does not wake the screen', async () => {
    expect((await sendRequest('progress')).content).toMatchObject({
      sound: false,
      interruptionLevel: 'passive',
    });
  });

  it('replaces itself', async () => {
    const { identifier } = await sendRequest('progress');

    expect(identifier).toEqual(expect.any(String));
    expect((await sendRequest('progress')).identifier).toBe(identifier);
  });

  it('has an identifier distinct from those of an alert and the scheduled notification', async () => {
    const requests = [await sendRequest('progress'), await sendRequest('bell'), await scheduleRequest()];

    expect(new Set(requests.map((request) => request.identifier)).size).toBe(3);
  });
});

describe('scheduled notification', () => {
  it('fires after delayS on its channel', async () => {
    expect((await scheduleRequest()).trigger).toEqual({
      type: 'timeInterval',
      seconds: 90,
      channelId: 'warning',
    });
  });

  it('dismisses the one already delivered', async () => {
    const { identifier } = await scheduleRequest();
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
  });

  it('can be canceled after a restart', async () => {
    const { identifier } = await scheduleRequest();
    await createDeviceNotifier().cancelScheduledNotification();
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
  });
});

describe('in the foreground', () => {
  it('lists an alert without a banner or a second sound', async () => {
    expect(await getForegroundBehavior(await sendRequest('bell'))).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });

  it('shows and sounds the scheduled notification', async () => {
    expect(await getForegroundBehavior(await scheduleRequest())).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

it.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', canAskAgain: false }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifier.getPermission()).toBe(expected);
});

it('creates a channel before it requests the permission', async () => {
  await notifier.requestPermission();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('cancels both pending and delivered notifications', async () => {
  await notifier.cancelAllNotifications();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('runs a cancellation after an earlier send', async () => {
  await Promise.all([
    notifier.scheduleNotification('warning', 'Title', 'Body', 90),
    notifier.cancelAllNotifications(),
  ]);
  expect(Notifications.scheduleNotificationAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder[0],
  );
});

it('sends the next notification after a failed one', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not allowed'));
  await expect(sendRequest('bell')).rejects.toThrow('Not allowed');
  expect((await sendRequest('getOff')).trigger).toEqual({ channelId: 'getOff' });
});

import { impactAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { VIBRATION_PATTERNS_MS } from '../../src/constants/alertSignals';
import { createDeviceVibrator } from '../../src/services/deviceVibrator';
import { setPlatform } from '../harness/setPlatform';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
}));

const vibrator = createDeviceVibrator();
const vibrate = jest.spyOn(Vibration, 'vibrate');
const cancel = jest.spyOn(Vibration, 'cancel');

beforeEach(() => jest.resetAllMocks());

it('passes the pattern unchanged on Android', async () => {
  setPlatform('android');
  await vibrator.vibrateAlert('bell');
  expect(vibrate).toHaveBeenCalledWith(VIBRATION_PATTERNS_MS.bell);
});

it.each([
  ['step', [0]],
  ['bell', [0, 550, 550, 550]],
  ['getOff', [0, 400, 400, 800, 400, 400]],
  ['warning', [0, 400, 600, 600, 400]],
])('keeps the rhythm of %s with fixed-length pulses on iOS', async (signal, expectedDelaysMs) => {
  setPlatform('ios');
  await vibrator.vibrateAlert(signal);
  expect(vibrate).toHaveBeenCalledWith(expectedDelaysMs);
});

it('cancels a running pattern first', async () => {
  await vibrator.vibrateAlert('getOff');
  expect(cancel.mock.invocationCallOrder[0]).toBeLessThan(vibrate.mock.invocationCallOrder[0]);
});

it('uses a haptic impact for a tap', async () => {
  await vibrator.vibrateTap('medium');
  expect(impactAsync).toHaveBeenCalledWith('medium');
});

import * as Linking from 'expo-linking';

import { createDeviceAppLauncher } from '../../src/services/deviceAppLauncher';
import { setPlatform } from '../harness/setPlatform';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn(), sendIntent: jest.fn() }));

const PHONE = '+13605550142';
const launcher = createDeviceAppLauncher();

beforeEach(() => jest.resetAllMocks());

it('opens the dialer', async () => {
  await launcher.openDialer(PHONE);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+13605550142');
});

it.each([
  ['ios', 'sms:+13605550142&body=I%20am%20lost'],
  ['android', 'sms:+13605550142?body=I%20am%20lost'],
])('opens the composer on %s', async (os, expectedUrl) => {
  setPlatform(os);
  await launcher.openTextComposer(PHONE, 'I am lost');
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('keeps URL syntax in the body as text', async () => {
  setPlatform('android');
  const body = 'Café & Oak #2, 100%\nhttps://maps.example/?q=1+2';
  await launcher.openTextComposer(PHONE, body);
  expect([...new URLSearchParams(Linking.openURL.mock.lastCall[0].split('?')[1])]).toEqual([['body', body]]);
});

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await expect(launcher.openDialer(PHONE)).rejects.toThrow('No activity found');
});

it('opens the location switch on Android', async () => {
  setPlatform('android');
  await launcher.openLocationSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

it('opens the app settings in place of the location switch on iOS', async () => {
  setPlatform('ios');
  await launcher.openLocationSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

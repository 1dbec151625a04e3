import * as Speech from 'expo-speech';

import { createDeviceSpeaker } from '../../src/services/deviceSpeaker';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it('stops earlier speech before it speaks', async () => {
  await createDeviceSpeaker().speakText('Get off now');
  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(Speech.speak.mock.invocationCallOrder[0]);
});

it('speaks outside the audio session that a finished sound deactivates', async () => {
  await createDeviceSpeaker().speakText('Get off now');
  expect(Speech.speak).toHaveBeenCalledWith(
    'Get off now',
    expect.objectContaining({ useApplicationAudioSession: false }),
  );
});

it('stops speech on request', async () => {
  await createDeviceSpeaker().stopSpeech();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

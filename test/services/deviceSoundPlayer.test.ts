import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceSoundPlayer } from '../../src/services/deviceSoundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

async function startSound() {
  const player = { addListener: jest.fn(), play: jest.fn(), release: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  const playback = createDeviceSoundPlayer().playSound('bell');
  await jest.advanceTimersByTimeAsync(0);
  return { player, playback, emitStatus: player.addListener.mock.lastCall[1] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('plays in silent mode and in the background, over other audio', async () => {
  await startSound();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

it('keeps the player while the sound plays', async () => {
  const { player, emitStatus } = await startSound();
  emitStatus({ didJustFinish: false, error: null });
  await jest.advanceTimersByTimeAsync(1000);
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.release).not.toHaveBeenCalled();
});

it('releases the player when the sound has finished', async () => {
  const { player, playback, emitStatus } = await startSound();
  emitStatus({ didJustFinish: true, error: null });
  await playback;
  expect(player.release).toHaveBeenCalledTimes(1);
});

it('rejects on a playback error', async () => {
  const { playback, emitStatus } = await startSound();
  emitStatus({ didJustFinish: false, error: 'Decoder failed' });
  await expect(playback).rejects.toThrow('Decoder failed');
});

it('times out when the sound never finishes', async () => {
  const { playback } = await startSound();
  jest.runAllTimers();
  await expect(playback).rejects.toThrow('Timed out');
});

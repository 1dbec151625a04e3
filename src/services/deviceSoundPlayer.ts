import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AlertSignal, SoundPlayer } from '../types/services';
import { applyTimeout } from '../utils/async';

const SOUND_ASSETS: Record<AlertSignal, number> = {
  step: require('../../assets/sounds/step.wav'),
  bell: require('../../assets/sounds/bell.wav'),
  getOff: require('../../assets/sounds/get_off.wav'),
  warning: require('../../assets/sounds/warning.wav'),
};

// Longer than every sound. A sound that a phone call interrupts never reports its end.
const PLAYBACK_TIMEOUT_MS = 3000;

function playToEnd(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) reject(new Error(error));
      else if (didJustFinish) resolve();
    });
    player.play();
  });
}

export function createDeviceSoundPlayer(): SoundPlayer {
  return {
    async playSound(signal) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      const player = createAudioPlayer(SOUND_ASSETS[signal]);
      try {
        await applyTimeout(playToEnd(player), PLAYBACK_TIMEOUT_MS);
      } finally {
        player.release();
      }
    },
  };
}

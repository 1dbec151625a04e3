import * as Speech from 'expo-speech';

import type { Speaker } from '../types/services';

const SPEECH_OPTIONS: Speech.SpeechOptions = {
  language: 'en-US',
  rate: 0.9,
  // On iOS, expo-audio deactivates the app's session 100 ms after a sound, which would cut the speech off.
  useApplicationAudioSession: false,
};

export function createDeviceSpeaker(): Speaker {
  return {
    async speakText(text) {
      // Both platforms queue utterances, so an outdated instruction would delay this one.
      await Speech.stop();
      Speech.speak(text, SPEECH_OPTIONS);
    },
    stopSpeech: () => Speech.stop(),
  };
}

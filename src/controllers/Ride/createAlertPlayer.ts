import { SERVICE_TIMEOUT_MS } from '../../constants/rideTiming';
import type { AlertSignal, AppServices } from '../../types/services';
import { applyTimeout, runIgnoringErrors } from '../../utils/async';

export type AlertPlayer = ReturnType<typeof createAlertPlayer>;

/** Sound, vibration and speech for rides and practice. Each fails alone, and none rejects. */
export function createAlertPlayer({ soundPlayer, vibrator, speaker }: AppServices) {
  let latestAlertId = 0;
  let playback = Promise.resolve();

  function stopSpeech(): void {
    latestAlertId += 1;
    void runIgnoringErrors(() => speaker.stopSpeech());
  }

  function speakText(speech: string): Promise<void> {
    latestAlertId += 1;
    return runIgnoringErrors(() => applyTimeout(speaker.speakText(speech), SERVICE_TIMEOUT_MS));
  }

  /** Speaks after the chime, unless a later alert has started meanwhile. */
  async function playSignalAndSpeech(
    signal: AlertSignal,
    speech: string,
    isVoiceOn: () => boolean,
  ): Promise<void> {
    stopSpeech();
    const alertId = latestAlertId;
    void runIgnoringErrors(() => vibrator.vibrateAlert(signal));
    await runIgnoringErrors(() => applyTimeout(soundPlayer.playSound(signal), SERVICE_TIMEOUT_MS));
    if (alertId === latestAlertId && isVoiceOn()) await speakText(speech);
  }

  return {
    speakText,
    stopSpeech,
    playAlert(signal: AlertSignal, speech: string, isVoiceOn: () => boolean): void {
      playback = playSignalAndSpeech(signal, speech, isVoiceOn);
    },
    waitForAlert: () => playback,
  };
}

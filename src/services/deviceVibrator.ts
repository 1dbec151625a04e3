import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { VIBRATION_PATTERNS_MS } from '../constants/alertSignals';
import type { Vibrator } from '../types/services';

const IMPACT_STYLES = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium };

const IOS_PULSE_MS = 400;

/** iOS has one pulse length, and reads each entry of a pattern as the delay until the next pulse starts. */
function convertToIosPattern(patternMs: number[]): number[] {
  const delaysMs: number[] = [];
  for (let index = 0; index < patternMs.length; index += 2) {
    const [pauseMs = 0, vibrationMs = 0] = patternMs.slice(index);
    const pulseCount = Math.max(1, Math.round(vibrationMs / IOS_PULSE_MS));
    delaysMs.push(index === 0 ? pauseMs : IOS_PULSE_MS + pauseMs);
    delaysMs.push(...Array<number>(pulseCount - 1).fill(IOS_PULSE_MS));
  }
  return delaysMs;
}

export function createDeviceVibrator(): Vibrator {
  return {
    // Haptic impacts are too short to feel through a pocket, so alerts use `Vibration`.
    async vibrateAlert(signal) {
      const patternMs = VIBRATION_PATTERNS_MS[signal];
      // iOS drops a pattern that starts while another is running.
      Vibration.cancel();
      Vibration.vibrate(Platform.OS === 'ios' ? convertToIosPattern(patternMs) : patternMs);
    },
    vibrateTap: (strength) => impactAsync(IMPACT_STYLES[strength]),
  };
}

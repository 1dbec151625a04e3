import type { AlertSignal } from '../types/services';

/** Alternating pause and vibration durations. Each rhythm is distinct, so a rider can tell them by feel. */
export const VIBRATION_PATTERNS_MS: Record<AlertSignal, number[]> = {
  step: [0, 250],
  bell: [0, 300, 150, 300, 150, 300, 150, 300],
  getOff: [0, 1000, 400, 1000],
  warning: [0, 600, 200, 200, 200, 600],
};

import { SECOND_MS } from '../../src/utils/time';
import type { DevSwitches } from '../state/devSwitches';
import type { RouteFile } from './createRouteFile';

/** The dev clock's usual advance in one step. */
const STEP_MS = 5 * SECOND_MS;

const LONG_WAIT_STEP_COUNT = 10;
const LATE_BUS_STEP_MS = 30 * SECOND_MS;
// The countdown's last part plays in ordinary steps.
const COUNTDOWN_MS = 70 * SECOND_MS;

// Real time, at normal speed.
const STEP_DELAY_MS = 550;
const MAX_BUS_RIDE_MS = 50 * SECOND_MS;
const READING_TIME_MS = 5 * SECOND_MS;
const FAST_SPEEDUP = 6;

/** Crosses a long wait in a few large steps. */
export function getStepMs({ wait }: RouteFile, dueMs: number, nowMs: number): number {
  if (nowMs < wait.startMs || nowMs >= wait.endMs) return STEP_MS;
  const isLate = nowMs >= dueMs;
  const endMs = isLate ? wait.endMs : dueMs - COUNTDOWN_MS;
  const largeStepMs = isLate ? LATE_BUS_STEP_MS : (endMs - wait.startMs) / LONG_WAIT_STEP_COUNT;
  return Math.max(1, Math.floor(Math.min(largeStepMs, endMs - nowMs) / STEP_MS)) * STEP_MS;
}

/** The real time until the next step. */
export function getStepDelayMs(
  { wait, fixes }: RouteFile,
  speed: DevSwitches['speed'],
  hasNewInstruction: boolean,
  nowMs: number,
): number {
  const rideStepCount = ((fixes.at(-1)?.timeMs ?? nowMs) - wait.endMs) / STEP_MS;
  const stepDelayMs =
    nowMs > wait.endMs ? Math.min(STEP_DELAY_MS, MAX_BUS_RIDE_MS / rideStepCount) : STEP_DELAY_MS;
  const delayMs = hasNewInstruction ? READING_TIME_MS : stepDelayMs;
  return speed === 'fast' ? delayMs / FAST_SPEEDUP : delayMs;
}

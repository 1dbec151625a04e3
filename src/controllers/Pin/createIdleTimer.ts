import type { Clock } from '../../types/services';
import { MINUTE_MS } from '../../utils/time';

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Calls `onTimeout` after `IDLE_TIMEOUT_MS` without activity, unless it is stopped or suspended. */
export function createIdleTimer(clock: Clock, onTimeout: () => void) {
  /** Null while stopped. */
  let lastActivityMs: number | null = null;
  let suspensionCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(): void {
    clearTimeout(timer);
    lastActivityMs = clock.getNowMs();
    if (suspensionCount === 0) timer = setTimeout(onTimeout, IDLE_TIMEOUT_MS);
  }

  function stopTimer(): void {
    clearTimeout(timer);
    lastActivityMs = null;
  }

  function restartIfRunning(): void {
    if (lastActivityMs !== null) startTimer();
  }

  function checkTimeout(): void {
    if (lastActivityMs === null || suspensionCount > 0) return;
    // The absolute value also times out when the clock was set back.
    if (Math.abs(clock.getNowMs() - lastActivityMs) >= IDLE_TIMEOUT_MS) onTimeout();
  }

  function recordActivity(): void {
    // Timers pause in the background, so the timeout may have elapsed without firing.
    checkTimeout();
    restartIfRunning();
  }

  function suspendTimer(): () => void {
    checkTimeout();
    clearTimeout(timer);
    suspensionCount += 1;
    let isResumed = false;
    return function resumeTimer() {
      if (isResumed) return;
      isResumed = true;
      suspensionCount -= 1;
      restartIfRunning();
    };
  }

  return { startTimer, stopTimer, checkTimeout, recordActivity, suspendTimer };
}

import type { Fix } from '../../src/types/geo';

/** Advances Jest's fake timers to each fix and delivers it. `areTimersPaused` simulates a locked phone. */
export async function playFixes(
  locationSource: { emitFixes(fixes: Fix[]): Promise<void> },
  fixes: Fix[],
  { areTimersPaused = false } = {},
): Promise<void> {
  for (const fix of fixes) {
    if (areTimersPaused) jest.setSystemTime(fix.timeMs);
    else await jest.advanceTimersByTimeAsync(Math.max(0, fix.timeMs - Date.now()));
    // Not awaited, since the handler may be waiting for a fake timer.
    void locationSource.emitFixes([fix]);
    await jest.advanceTimersByTimeAsync(0);
  }
}

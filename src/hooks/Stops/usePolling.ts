import { useEffect, useEffectEvent } from 'react';

import { useIsScreenVisible } from '../useIsScreenVisible';

type PollingOptions<Result> = {
  intervalMs: number;
  /** A new value restarts the polling, with an immediate load. */
  restartKey: string | number;
  /** Must settle within `intervalMs` and never reject. */
  load(): Promise<Result>;
  onResult(result: Result): void;
};

/** Loads at once when the screen becomes visible and then on an interval, until it is hidden. */
export function usePolling<Result>({ intervalMs, restartKey, load, onResult }: PollingOptions<Result>): void {
  const isVisible = useIsScreenVisible();
  const loadResult = useEffectEvent(load);
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (!isVisible) return;
    let isCurrent = true;
    async function pollOnce() {
      const result = await loadResult();
      if (isCurrent) handleResult(result);
    }
    void pollOnce();
    const timer = setInterval(pollOnce, intervalMs);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [isVisible, intervalMs, restartKey]);
}

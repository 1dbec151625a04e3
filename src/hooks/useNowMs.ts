import { useCallback, useSyncExternalStore } from 'react';

import { useContainer } from './useContainer';
import { useIsScreenVisible } from './useIsScreenVisible';

/** The current time, rounded down to `intervalMs`. It updates only while the screen is visible. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useContainer().services;
  const isVisible = useIsScreenVisible();

  const subscribeToTimer = useCallback(
    (listener: () => void) => {
      const timer = isVisible ? setInterval(listener, intervalMs) : undefined;
      return () => clearInterval(timer);
    },
    [isVisible, intervalMs],
  );

  return useSyncExternalStore(subscribeToTimer, () => Math.floor(clock.getNowMs() / intervalMs) * intervalMs);
}

import { useEffect, useEffectEvent, useState } from 'react';

import { PRESS_GUARD_MS } from '../useIsPressGuarded';

/** Calls `onExit` once, `PRESS_GUARD_MS` after a request, so a double tap cannot press Go on the next screen. */
export function useDeferredExit(onExit: () => void) {
  const [isExiting, setIsExiting] = useState(false);
  const handleTimeout = useEffectEvent(onExit);

  useEffect(() => {
    if (!isExiting) return;
    const timer = setTimeout(() => handleTimeout(), PRESS_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isExiting]);

  return { isExiting, requestExit: () => setIsExiting(true) };
}

import { useEffect, useState } from 'react';

/** Longer than the gap between the two presses of a slow double tap. */
export const PRESS_GUARD_MS = 600;

/** True for `PRESS_GUARD_MS` after mount and after `controlKey` changes, so a double tap presses one control. */
export function useIsPressGuarded(controlKey: string): boolean {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(controlKey), PRESS_GUARD_MS);
    return () => clearTimeout(timer);
  }, [controlKey]);

  return enabledKey !== controlKey;
}

import { useCallback, useEffect, useState } from 'react';

import { runWithFallback } from '../utils/async';
import { useIsScreenVisible } from './useIsScreenVisible';

type AsyncValue<Value> = { status: 'loading' | 'failed'; value: null } | { status: 'ready'; value: Value };

/** Calls `loadValue`, which must be stable, each time that the screen becomes visible. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>) {
  const isVisible = useIsScreenVisible();
  const [state, setState] = useState<AsyncValue<Value>>({ status: 'loading', value: null });

  /** Keeps the previous value until it settles, and resolves to null on failure. */
  const reloadValue = useCallback(
    () =>
      runWithFallback<AsyncValue<Value>>(async () => ({ status: 'ready', value: await loadValue() }), {
        status: 'failed',
        value: null,
      }).then((nextState) => {
        setState(nextState);
        return nextState.value;
      }),
    [loadValue],
  );

  useEffect(() => {
    if (isVisible) void reloadValue();
  }, [isVisible, reloadValue]);

  return { ...state, reloadValue };
}

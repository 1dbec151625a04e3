import { useCallback, useEffect, useState } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';

type AsyncValue<Value> = { status: 'loading' | 'failed'; value: null } | { status: 'ready'; value: Value };

/** Calls `loadValue`, which must be stable, each time the screen becomes visible. A reload keeps the old value until it settles. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>) {
  const isVisible = useIsScreenVisible();
  const [state, setState] = useState<AsyncValue<Value>>({ status: 'loading', value: null });

  const reloadValue = useCallback(
    () =>
      loadValue().then(
        (value) => setState({ status: 'ready', value }),
        () => setState({ status: 'failed', value: null }),
      ),
    [loadValue],
  );

  useEffect(() => {
    if (isVisible) void reloadValue();
  }, [isVisible, reloadValue]);

  return { ...state, reloadValue };
}

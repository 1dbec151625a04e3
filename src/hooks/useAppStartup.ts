import { useCallback, useEffect, useState } from 'react';

import { runIgnoringErrors } from '../utils/async';
import { useContainer } from './useContainer';
import { useIsAppActive } from './useIsAppActive';

/** Loads stored data and any active ride, and checks again what may have changed in the background. */
export function useAppStartup() {
  const { data, pin, ride } = useContainer();
  const isAppActive = useIsAppActive();
  const [hasStarted, setHasStarted] = useState(false);

  const loadApp = useCallback(async () => {
    await data.loadData();
    await runIgnoringErrors(() => ride.resumeRide());
  }, [data, ride]);

  useEffect(() => {
    if (!isAppActive) return;
    pin.checkIdleTimeout();
    void loadApp().then(() => setHasStarted(true));
  }, [isAppActive, loadApp, pin]);

  return { hasStarted, loadApp };
}

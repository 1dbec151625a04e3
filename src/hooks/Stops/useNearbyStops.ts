import { useState } from 'react';

import { RECENT_FIX_MAX_AGE_MS } from '../../constants/rideTiming';
import { findNearbyStops, type NearbyResult } from '../../controllers/Stops/findNearbyStops';
import { SECOND_MS } from '../../utils/time';
import { useContainer } from '../useContainer';
import { usePolling } from './usePolling';

const POSITION_REFRESH_INTERVAL_MS = 20 * SECOND_MS;
// A fix can be `RECENT_FIX_MAX_AGE_MS` old when it arrives, and then outlasts as long a gap in the signal.
const RESULT_MAX_AGE_MS = 2 * RECENT_FIX_MAX_AGE_MS;

/** `result` is null while locating. */
export function useNearbyStops() {
  const { services } = useContainer();
  const [result, setResult] = useState<NearbyResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  function hasRecentStops() {
    return result?.status === 'found' && services.clock.getNowMs() - result.fix.timeMs <= RESULT_MAX_AGE_MS;
  }

  usePolling({
    intervalMs: POSITION_REFRESH_INTERVAL_MS,
    restartKey: attemptCount,
    load() {
      // After a long absence the rider can be far from the listed stops.
      if (result?.status === 'found' && !hasRecentStops()) setResult(null);
      return findNearbyStops(services);
    },
    onResult(newResult) {
      if (newResult.status !== 'noPosition' || !hasRecentStops()) setResult(newResult);
    },
  });

  function locateAgain() {
    setResult(null);
    setAttemptCount((count) => count + 1);
  }

  return { result, locateAgain };
}

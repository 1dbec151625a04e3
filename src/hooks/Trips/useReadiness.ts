import { useEffect, useState } from 'react';

import { resolveLocationProblem } from '../../controllers/Location/locationAccess';
import type { SavedTrip } from '../../types/records';
import type { ReadinessProblem } from '../../types/rideControllers';
import { runIgnoringErrors } from '../../utils/async';
import { useContainer } from '../useContainer';
import { useIsAppActive } from '../useIsAppActive';

/** `problem` is undefined until the first check ends. The check repeats on return from the phone's settings. */
export function useReadiness(trip: SavedTrip) {
  const { readiness, services } = useContainer();
  const isAppActive = useIsAppActive();
  const [acceptedKinds, setAcceptedKinds] = useState<ReadinessProblem['kind'][]>([]);
  const [problem, setProblem] = useState<ReadinessProblem | null>();

  useEffect(() => {
    if (!isAppActive) return;
    let isCurrent = true;
    void readiness.findProblem(trip, acceptedKinds).then((result) => {
      if (isCurrent) setProblem(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [readiness, trip, acceptedKinds, isAppActive]);

  function acceptProblem() {
    if (problem) setAcceptedKinds([...acceptedKinds, problem.kind]);
  }

  async function resolveLocation() {
    await runIgnoringErrors(() => resolveLocationProblem(services));
    setProblem(await readiness.findProblem(trip, acceptedKinds));
  }

  return { problem, acceptProblem, resolveLocation };
}

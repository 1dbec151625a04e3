import { useRef, useState } from 'react';

import {
  requestExactPosition,
  type PositionProblem,
} from '../../controllers/TripEditor/requestExactPosition';
import type { Coordinate } from '../../types/geo';
import { useContainer } from '../useContainer';

/** Gets the phone's position on request and passes it to `onFound`. */
export function useCurrentPosition(onFound: (position: Coordinate) => void) {
  const { locationSource } = useContainer().services;
  const [status, setStatus] = useState<'idle' | 'locating' | PositionProblem>('idle');
  const requestCountRef = useRef(0);

  async function requestPosition() {
    const requestNumber = ++requestCountRef.current;
    setStatus('locating');
    const { position, problem } = await requestExactPosition(locationSource);
    if (requestNumber !== requestCountRef.current) return;
    setStatus(problem ?? 'idle');
    if (position) onFound(position);
  }

  /** Keeps a late fix from replacing a position that was chosen another way. */
  function cancelRequest() {
    requestCountRef.current += 1;
    setStatus('idle');
  }

  return { status, requestPosition, cancelRequest };
}

import type { RidePlanInput } from '../../types/ride';
import type { RidePlan } from '../../types/rideEngine';
import { createPlanPattern } from './routeGeometry';

export function createRidePlan({ patterns, checkpoints, warnStops, intervalS }: RidePlanInput): RidePlan {
  if (patterns.length === 0) throw new RangeError('patterns must not be empty.');
  return {
    patterns: patterns.map((pattern) => createPlanPattern(pattern, checkpoints)),
    warnStops,
    intervalS,
  };
}

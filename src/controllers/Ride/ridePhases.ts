import type { RideStatus } from '../../types/ride';

export function isBeforeBoarding({ phase }: Pick<RideStatus, 'phase'>): boolean {
  return phase === 'walkingToStop' || phase === 'waiting';
}

/** True while the rider is on the bus and still depends on an alert to get off. */
export function isRidingBus(status: RideStatus): boolean {
  return status.outcome === null && !isBeforeBoarding(status) && status.instructionKind !== 'arrived';
}

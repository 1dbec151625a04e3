import { shallow } from 'zustand/vanilla/shallow';

import { INSTRUCTIONS } from '../../constants/instructions';
import type { InstructionText, RideView } from '../../types/rideControllers';
import { splitHeadsign } from '../Transit/formatTransit';

/** `usualHeadsign` is the sign to wait for when there is no departure to take it from. */
export function getInstructionText(
  { trip, status, busWait }: Pick<RideView, 'trip' | 'status' | 'busWait'>,
  usualHeadsign = '',
): InstructionText {
  const sign = splitHeadsign(trip.routeShortName, busWait?.departure?.headsign ?? usualHeadsign);
  return INSTRUCTIONS[status.instructionKind].getText({
    trip,
    phase: status.phase,
    stopsLeft: status.stopsLeft,
    hasSkippedBell: status.hasSkippedBell,
    nextStopName: status.nextStop?.name ?? null,
    checkpoint: trip.checkpoints.find(({ id }) => id === status.checkpointId) ?? null,
    busNumber: sign.number,
    busDestination: sign.destination,
    minutesLeft: busWait?.minutesLeft ?? null,
    otherBus: busWait?.otherBus ?? null,
    isServiceOver: busWait?.isServiceOver ?? false,
    hasSkippedLateBus: busWait?.hasSkippedLateBus ?? false,
  });
}

export function createRideView(fields: Omit<RideView, 'instruction'>, usualHeadsign: string): RideView {
  return { ...fields, instruction: getInstructionText(fields, usualHeadsign) };
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

/** Keeps each equal field of `previous`, and returns `previous` itself when nothing has changed. */
export function reuseEqualFields(previous: RideView, next: RideView): RideView {
  const view = {
    trip: next.trip,
    status: reuseIfEqual(previous.status, next.status),
    instruction: reuseIfEqual(previous.instruction, next.instruction),
    busWait: reuseIfEqual(previous.busWait, next.busWait),
    warnings: reuseIfEqual(previous.warnings, next.warnings),
  };
  return shallow(previous, view) ? previous : view;
}

import { useStore } from 'zustand';

import type { RideView } from '../../types/rideControllers';
import { useContainer } from '../useContainer';

function useViewValue<Value>(selectValue: (view: RideView) => Value): Value | undefined {
  const { ride, practice } = useContainer();
  const rideValue = useStore(ride.store, ({ view }) => view && selectValue(view));
  const practiceValue = useStore(
    practice.store,
    (state) => state.practice && selectValue(state.practice.view),
  );
  return rideValue ?? practiceValue ?? undefined;
}

/** The trip and instruction of the ride or the practice. Both are undefined when neither is running. */
export function useGuidedTrip() {
  const trip = useViewValue((view) => view.trip);
  const instructionKind = useViewValue((view) => view.status.instructionKind);
  return { trip, instructionKind };
}

import { createContext, useContext, useSyncExternalStore } from 'react';

import type { RideView } from '../../types/rideControllers';
import type { Unsubscribe } from '../../types/services';

export type RideViewSource = { subscribe(listener: () => void): Unsubscribe; getView(): RideView | null };

/** Lets one layout read either the real ride or a practice. */
export const RideViewContext = createContext<RideViewSource | null>(null);

/** Re-renders only when the selected value changes. Unmount the provider when its view becomes null. */
export function useRideView<Value>(selectValue: (view: RideView) => Value): Value {
  const source = useContext(RideViewContext);
  if (!source) throw new Error('useRideView requires a RideViewContext provider.');

  return useSyncExternalStore(source.subscribe, () => {
    const view = source.getView();
    if (!view) throw new Error('useRideView requires a non-null view.');
    return selectValue(view);
  });
}

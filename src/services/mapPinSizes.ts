import type { MapMarker } from '../types/services';

/** In points. `npm run assets` draws the pins at these heights. */
export const PIN_HEIGHTS: Record<MapMarker['kind'], number> = {
  stop: 42,
  selectedStop: 52,
  destination: 52,
  checkpoint: 42,
};

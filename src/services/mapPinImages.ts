import type { MapMarker } from '../types/services';

export const PIN_IMAGES: Record<MapMarker['kind'], number> = {
  stop: require('../../assets/map/stop.png'),
  selectedStop: require('../../assets/map/selected_stop.png'),
  destination: require('../../assets/map/destination.png'),
  checkpoint: require('../../assets/map/checkpoint.png'),
};

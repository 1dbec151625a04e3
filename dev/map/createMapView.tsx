import type { MapProps } from '../../src/types/services';
import type { Schedule } from '../../src/types/transit';
import { createBasemap } from './basemap';
import { SvgMap } from './SvgMap';

export function createMapView(schedule: Schedule) {
  const basemap = createBasemap(schedule);
  return function MapView(props: MapProps) {
    return <SvgMap {...props} basemap={basemap} />;
  };
}

import { Marker } from 'react-native-maps';

import type { MapMarker } from '../types/services';
import { PIN_IMAGES } from './mapPinImages';
import { PIN_HEIGHTS } from './mapPinSizes';
import { toLatLng } from './mapRegion';

type DeviceMapPinProps = { marker: MapMarker; onPress?(markerId: string): void };

export function DeviceMapPin({ marker, onPress }: DeviceMapPinProps) {
  return (
    <Marker
      coordinate={toLatLng(marker)}
      image={PIN_IMAGES[marker.kind]}
      // Apple Maps centers an image on its coordinate; this puts the pin's tip there.
      centerOffset={{ x: 0, y: -PIN_HEIGHTS[marker.kind] / 2 }}
      zIndex={marker.kind === 'stop' ? 1 : 2}
      title={marker.label}
      accessibilityLabel={marker.label}
      onPress={() => onPress?.(marker.id)}
    />
  );
}

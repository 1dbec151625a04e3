import { Pressable, View } from 'react-native';

import type { MapProps } from '../../src/types/services';

/**
 * Press a marker with `fireEvent.press(getByTestId('map-marker-<id>'))`. Press or move the map with
 * `fireEvent(getByTestId('map'), 'mapPress' | 'centerChange', coordinate)`. The `map` element has the props.
 */
export function FakeMapView(props: MapProps) {
  return (
    <View testID="map" {...props}>
      {props.markers.map(({ id, label }) => (
        <Pressable
          key={id}
          testID={`map-marker-${id}`}
          accessibilityLabel={label}
          onPress={() => props.onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}

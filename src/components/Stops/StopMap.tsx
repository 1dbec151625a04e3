import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { Coordinate } from '../../types/geo';
import type { MapMarker } from '../../types/services';
import type { Stop } from '../../types/transit';
import { MapPanel } from '../Common/MapPanel';

const MAP_HEIGHT_RATIO = 0.25;
// Downtown has dozens of stops in range, and fitting them all would stack their pins.
const FOCUSED_STOP_COUNT = 4;

type StopMapProps = {
  /** Nearest first. The first is highlighted. */
  stops: Stop[];
  riderPosition?: Coordinate;
  onStopPress?(stopId: string): void;
};

/** The map, with the rounded edge of the panel that overlaps it. */
export function StopMap({ stops, riderPosition, onStopPress }: StopMapProps) {
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const focusedStops = stops.slice(0, FOCUSED_STOP_COUNT);
  const markers = stops.map(({ id, lat, lon, name, code }, index): MapMarker => ({
    id,
    lat,
    lon,
    kind: index === 0 ? 'selectedStop' : 'stop',
    label: `Map pin: ${name}, stop ${code}`,
  }));

  return (
    <View>
      <MapPanel
        focus={riderPosition ? [riderPosition, ...focusedStops] : focusedStops}
        markers={markers}
        riderPosition={riderPosition}
        bottomInset={spacing.lg}
        onMarkerPress={onStopPress}
        unavailableMessage="You can still use the list below."
        style={{ height }}
      />
      <View style={styles.panelEdge} />
    </View>
  );
}

const styles = StyleSheet.create({
  panelEdge: {
    height: spacing.lg,
    marginTop: -spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
});

import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';
import type { Coordinate } from '../../types/geo';
import type { MapMarker } from '../../types/services';
import type { TripLeg } from '../../types/transit';
import { MapPanel } from '../Common/MapPanel';

const MAP_HEIGHT = 260;

type CheckpointMapProps = {
  leg: TripLeg;
  line: Coordinate[];
  position: Coordinate | undefined;
  radiusM: number;
  /** The map zooms to it. Without it, the map shows the whole route. */
  focusPosition: Coordinate | undefined;
  onPress(position: Coordinate): void;
};

export function CheckpointMap({ leg, line, position, radiusM, focusPosition, onPress }: CheckpointMapProps) {
  const markers: MapMarker[] = [
    { ...leg.boardStop, id: 'boardStop', kind: 'stop', label: `Get on at ${leg.boardStop.name}` },
    { ...leg.alightStop, id: 'alightStop', kind: 'destination', label: `Get off at ${leg.alightStop.name}` },
  ];
  if (position) markers.push({ ...position, id: 'checkpoint', kind: 'checkpoint', label: 'This checkpoint' });

  return (
    <MapPanel
      unavailableMessage="Pick a stop, or use your position."
      focus={focusPosition ? [focusPosition] : line}
      markers={markers}
      routeLine={line}
      circle={position && { ...position, radiusM }}
      onMapPress={onPress}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radii.card },
});

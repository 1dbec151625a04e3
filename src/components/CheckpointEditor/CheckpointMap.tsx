import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Coordinate } from '../../types/geo';
import type { MapMarker } from '../../types/services';
import type { TripLeg } from '../../types/transit';
import { MapPanel } from '../Common/MapPanel';

/** With large text, a lower map leaves room for the error below it. */
const MAP_HEIGHTS = { regular: 260, compact: 190 };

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
  const height = useIsCompactLayout() ? MAP_HEIGHTS.compact : MAP_HEIGHTS.regular;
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
      style={[styles.map, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { listStopsAround } from '../../hooks/TripEditor/useStopSuggestions';
import { useSchedule } from '../../hooks/useAppData';
import type { Coordinate } from '../../types/geo';
import type { MapMarker } from '../../types/services';
import type { Stop } from '../../types/transit';
import { MapPanel } from '../Common/MapPanel';

/** Few enough that the pins of stops facing each other do not overlap. */
const FOCUSED_STOP_COUNT = 4;

type StopPickerMapProps = {
  /** The map opens on the first of these, or on the city's center if there are none. */
  suggestedStops: Stop[];
  selectedStop: Stop | null;
  phonePosition: Coordinate | undefined;
  onSelect(stop: Stop): void;
};

export function StopPickerMap({ suggestedStops, selectedStop, phonePosition, onSelect }: StopPickerMapProps) {
  const schedule = useSchedule();
  const [movedCenter, setMovedCenter] = useState<Coordinate | null>(null);
  const cityCenter = schedule.getInfo().center;

  const focusedStops = suggestedStops.slice(0, FOCUSED_STOP_COUNT);
  const stops = [
    ...focusedStops,
    ...listStopsAround(schedule, movedCenter ?? focusedStops[0] ?? cityCenter),
    ...(selectedStop ? [selectedStop] : []),
  ];
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  const markers = [...stopsById.values()].map(({ id, name, code, lat, lon }): MapMarker => ({
    id,
    lat,
    lon,
    kind: id === selectedStop?.id ? 'selectedStop' : 'stop',
    label: `${name}, stop ${code}`,
  }));

  function handleMarkerPress(stopId: string) {
    const stop = stopsById.get(stopId);
    if (stop) onSelect(stop);
  }

  return (
    <MapPanel
      unavailableMessage="Use Search to find the stop."
      focus={focusedStops.length > 0 ? focusedStops : [cityCenter]}
      markers={markers}
      riderPosition={phonePosition}
      onMarkerPress={handleMarkerPress}
      onCenterChange={setMovedCenter}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

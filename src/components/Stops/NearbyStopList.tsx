import { FlatList } from 'react-native';

import { useFeedSnapshot } from '../../hooks/Stops/useFeedSnapshot';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Coordinate } from '../../types/geo';
import type { NearbyStop } from '../../types/transit';
import { BoardNotice } from './BoardNotice';
import { NearbyStopCard } from './NearbyStopCard';
import { StopMap } from './StopMap';

// In screen heights. Every mounted card updates each second.
const RENDER_WINDOW_SIZE = 5;

type NearbyStopListProps = { position: Coordinate; nearbyStops: NearbyStop[] };

export function NearbyStopList({ position, nearbyStops }: NearbyStopListProps) {
  const navigation = useAppNavigation();
  const stops = nearbyStops.map(({ stop }) => stop);
  const snapshot = useFeedSnapshot(stops.map(({ id }) => id));

  function openStop(stopId: string) {
    navigation.navigate('StopDetail', { stopId });
  }

  return (
    <FlatList
      // A detached Android map ignores changes to its pins.
      removeClippedSubviews={false}
      data={nearbyStops}
      keyExtractor={({ stop }) => stop.id}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={
        <>
          <StopMap stops={stops} riderPosition={position} onStopPress={openStop} />
          <BoardNotice snapshot={snapshot} />
        </>
      }
      renderItem={({ item }) => (
        <NearbyStopCard {...item} snapshot={snapshot} onPress={() => openStop(item.stop.id)} />
      )}
    />
  );
}

import { useEffect, useState } from 'react';

import { PressGuardOverlay } from '../components/Common/PressGuardOverlay';
import { ReturnTripOffer } from '../components/TripEditor/ReturnTripOffer';
import { TripEditor } from '../components/TripEditor/TripEditor';
import { useTrip, useTrips } from '../hooks/useAppData';
import { useContainer } from '../hooks/useContainer';
import { showMessage } from '../stores/dialogStore';
import type { ScreenProps } from '../types/navigation';
import type { SavedTrip } from '../types/records';

function haveStopsChanged(trip: SavedTrip, savedTrip: SavedTrip): boolean {
  return trip.boardStop.id !== savedTrip.boardStop.id || trip.alightStop.id !== savedTrip.alightStop.id;
}

/** A trip and its trip home are edited apart, so one can stop meeting the other. */
function remindOfPairedTrip({ name, boardStop, alightStop }: SavedTrip): void {
  showMessage({
    title: `Check ${name} too`,
    message: `Your new stops are saved. ${name} still goes from ${boardStop.name} to ${alightStop.name}.`,
  });
}

export function TripEditorScreen({ navigation, route }: ScreenProps<'TripEditor'>) {
  const { data } = useContainer();
  const trips = useTrips();
  const trip = useTrip(route.params.tripId);
  const outboundTrip = useTrip(route.params.outboundTripId);
  const [offeredTrip, setOfferedTrip] = useState<SavedTrip | null>(null);

  // The trip home is edited in this same screen, so the cleanup never runs while a draft holds photos.
  useEffect(() => () => void data.deleteUnusedPhotos(), [data]);

  const openTripsTab = () => navigation.popTo('Tabs', { screen: 'Trips' });

  function handleSaved(savedTrip: SavedTrip) {
    if (trip) {
      navigation.goBack();
      const pairedTrip = trips.find(
        ({ id, outboundTripId }) => id === trip.outboundTripId || outboundTripId === trip.id,
      );
      if (pairedTrip && haveStopsChanged(trip, savedTrip)) remindOfPairedTrip(pairedTrip);
    } else if (outboundTrip) {
      openTripsTab();
    } else {
      setOfferedTrip(savedTrip);
    }
  }

  if (offeredTrip && !outboundTrip) {
    return (
      <>
        <ReturnTripOffer
          trip={offeredTrip}
          onAccept={() => navigation.setParams({ outboundTripId: offeredTrip.id })}
          onDecline={openTripsTab}
        />
        <PressGuardOverlay />
      </>
    );
  }
  return <TripEditor trip={trip} outboundTrip={outboundTrip} onSaved={handleSaved} />;
}

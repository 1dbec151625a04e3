import { useEffect, useState } from 'react';

import { ReturnTripOffer } from '../components/TripEditor/ReturnTripOffer';
import { TripEditor } from '../components/TripEditor/TripEditor';
import { useTrip } from '../hooks/useAppData';
import { useContainer } from '../hooks/useContainer';
import type { ScreenProps } from '../types/navigation';
import type { SavedTrip } from '../types/records';

export function TripEditorScreen({ navigation, route }: ScreenProps<'TripEditor'>) {
  const { data } = useContainer();
  const trip = useTrip(route.params.tripId);
  const outboundTrip = useTrip(route.params.outboundTripId);
  const [offeredTrip, setOfferedTrip] = useState<SavedTrip | null>(null);

  // The trip home is edited in this same screen, so the cleanup never runs while a draft holds photos.
  useEffect(() => () => void data.deleteUnusedPhotos(), [data]);

  const openTripsTab = () => navigation.popTo('Tabs', { screen: 'Trips' });

  function handleSaved(savedTrip: SavedTrip) {
    if (trip) navigation.goBack();
    else if (outboundTrip) openTripsTab();
    else setOfferedTrip(savedTrip);
  }

  if (offeredTrip && !outboundTrip) {
    return (
      <ReturnTripOffer
        trip={offeredTrip}
        onAccept={() => navigation.setParams({ outboundTripId: offeredTrip.id })}
        onDecline={openTripsTab}
      />
    );
  }
  return <TripEditor trip={trip} outboundTrip={outboundTrip} onSaved={handleSaved} />;
}

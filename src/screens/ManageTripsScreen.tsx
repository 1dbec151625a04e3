import { FlatList } from 'react-native';

import { Button } from '../components/Common/Button';
import { Header } from '../components/Common/Header';
import { Screen } from '../components/Common/Screen';
import { contentStyles, ScrollContent } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { ManagedTripCard } from '../components/ManageTrips/ManagedTripCard';
import { FooterButton } from '../components/Common/FooterButton';
import { findReturnTrip } from '../controllers/Trips/findReturnTrip';
import { useTrips } from '../hooks/useAppData';
import { useContainer } from '../hooks/useContainer';
import { useSaveAction } from '../hooks/useSaveAction';
import { requestConfirmation } from '../stores/dialogStore';
import type { ScreenProps } from '../types/navigation';
import type { SavedTrip } from '../types/records';
import { formatCount } from '../utils/formatCount';

const DELETE_FAILURE = { title: 'The trip was not deleted', message: 'Nothing has changed. Try again.' };

export function ManageTripsScreen({ navigation }: ScreenProps<'ManageTrips'>) {
  const tripController = useContainer().trips;
  const trips = useTrips();
  const { runSave } = useSaveAction(DELETE_FAILURE);

  const addTrip = () => navigation.navigate('TripEditor', {});

  async function deleteTrip(trip: SavedTrip) {
    const returnTripNote = findReturnTrip(trips, trip.id) ? ' Its trip home stays.' : '';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${trip.name}?`,
      message: `Its checkpoints and photos are deleted too. This cannot be undone.${returnTripNote}`,
      confirmLabel: 'Delete trip',
      cancelLabel: 'Keep trip',
      isDestructive: true,
    });
    if (isConfirmed) await runSave(() => tripController.deleteTrip(trip.id));
  }

  const header = (
    <Header
      title="Manage trips"
      subtitle={trips.length > 0 ? formatCount(trips.length, 'trip') : undefined}
      onBack={navigation.goBack}
    />
  );

  if (trips.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent isCentered>
          <StateCard icon="bus" title="No trips yet" message="Add a bus trip that the rider takes often.">
            <Button label="Add trip" icon="add" size="large" onPress={addTrip} />
          </StateCard>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<FooterButton label="Add trip" onPress={addTrip} />}>
      <FlatList
        data={trips}
        contentContainerStyle={contentStyles.padded}
        renderItem={({ item: trip }) => (
          <ManagedTripCard
            trip={trip}
            canAddReturnTrip={trip.outboundTripId === null && !findReturnTrip(trips, trip.id)}
            onEdit={() => navigation.navigate('TripEditor', { tripId: trip.id })}
            onDelete={() => deleteTrip(trip)}
            onAddReturnTrip={() => navigation.navigate('TripEditor', { outboundTripId: trip.id })}
          />
        )}
      />
    </Screen>
  );
}

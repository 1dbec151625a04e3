import { createStore } from 'zustand/vanilla';

import { savedTripSchema } from '../../repositories/recordSchemas';
import { createTripRepository } from '../../repositories/tripRepository';
import type { TripController } from '../../types/dataControllers';
import type { SavedTrip, TripDraft } from '../../types/records';
import type { DataContext, StateLifecycle } from '../Data/dataContext';
import { deletePhotosIfUnused } from '../Data/deletePhotosIfUnused';
import { arrangeTrips } from './arrangeTrips';
import { checkpointInputSchema, tripInputSchema } from './tripInputSchemas';

function listPhotoFiles(trip: SavedTrip): (string | null)[] {
  return [
    trip.destinationPhotoFile,
    trip.boardStopPhotoFile,
    trip.alightStopPhotoFile,
    trip.arrivalPhotoFile,
    ...trip.checkpoints.map(({ photoFile }) => photoFile),
  ];
}

export function createTripController({
  services,
  runExclusive,
}: DataContext): TripController & StateLifecycle {
  const store = createStore<{ trips: SavedTrip[] }>(() => ({ trips: [] }));
  const repository = createTripRepository(services.storage);

  const findTrip = (tripId: string | null) => store.getState().trips.find(({ id }) => id === tripId);
  const listOtherTrips = (tripId: string) => store.getState().trips.filter(({ id }) => id !== tripId);
  const publishTrips = (trips: SavedTrip[]) => store.setState({ trips: arrangeTrips(trips) });

  function createSavedTrip(draft: TripDraft): SavedTrip {
    const tripId = draft.id ?? services.crypto.createUuid();
    // `createdAt` orders the list, so it must increase even if the clock was set back.
    const timestampMs = Math.max(
      services.clock.getNowMs(),
      ...store.getState().trips.map(({ createdAt }) => Date.parse(createdAt) + 1),
    );
    const updatedAt = new Date(timestampMs).toISOString();
    // Parsed with the stored schema too, so that a saved trip can always be read back.
    return savedTripSchema.parse({
      ...draft,
      ...tripInputSchema.parse(draft),
      id: tripId,
      checkpointIds: draft.checkpoints.map(({ id }) => id),
      checkpoints: draft.checkpoints.map((checkpoint, order) => ({
        ...checkpoint,
        ...checkpointInputSchema.parse(checkpoint),
        tripId,
        order,
      })),
      createdAt: findTrip(tripId)?.createdAt ?? updatedAt,
      updatedAt,
    });
  }

  return {
    store,
    loadState: async () => publishTrips(await repository.readTrips()),
    resetState: () => publishTrips([]),

    saveTrip: (draft) =>
      runExclusive(async () => {
        const previousTrip = findTrip(draft.id);
        const trip = createSavedTrip(draft);
        await repository.writeTrip(trip);
        publishTrips([...listOtherTrips(trip.id), trip]);
        if (previousTrip) await deletePhotosIfUnused(services, listPhotoFiles(previousTrip));
        return trip;
      }),

    deleteTrip: (tripId) =>
      runExclusive(async () => {
        const trip = findTrip(tripId);
        if (!trip) return;
        await repository.removeTrip(tripId);
        publishTrips(listOtherTrips(tripId));
        await deletePhotosIfUnused(services, listPhotoFiles(trip));
      }),
  };
}

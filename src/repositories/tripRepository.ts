import type { SavedTrip } from '../types/records';
import type { KeyValueStorage } from '../types/services';
import { runIgnoringErrors } from '../utils/async';
import { createRecordStore } from './createRecordStore';
import { checkpointSchema, tripSchema } from './recordSchemas';

// Scoped by trip, so that a checkpoint copied to another trip cannot overwrite the original.
const getCheckpointRecordId = (tripId: string, checkpointId: string) => `${tripId}:${checkpointId}`;

export function createTripRepository(storage: KeyValueStorage) {
  const tripRecords = createRecordStore(storage, 'trip', tripSchema);
  const checkpointRecords = createRecordStore(storage, 'checkpoint', checkpointSchema);

  async function listCheckpointRecordIds(tripId: string): Promise<string[]> {
    const recordIds = await checkpointRecords.listIds();
    return recordIds.filter((recordId) => recordId.startsWith(getCheckpointRecordId(tripId, '')));
  }

  async function removeUnlistedCheckpoints(tripId: string, checkpointIds: string[]): Promise<void> {
    const listedIds = checkpointIds.map((checkpointId) => getCheckpointRecordId(tripId, checkpointId));
    const storedIds = await listCheckpointRecordIds(tripId);
    await checkpointRecords.removeRecords(storedIds.filter((recordId) => !listedIds.includes(recordId)));
  }

  return {
    /** A trip with a corrupt checkpoint is returned without it. */
    async readTrips(): Promise<SavedTrip[]> {
      const trips = await tripRecords.readAllRecords();
      const checkpointsByRecordId = new Map(
        (await checkpointRecords.readAllRecords()).map((checkpoint) => [
          getCheckpointRecordId(checkpoint.tripId, checkpoint.id),
          checkpoint,
        ]),
      );
      return trips.map((trip) => {
        const checkpoints = trip.checkpointIds.flatMap(
          (checkpointId) => checkpointsByRecordId.get(getCheckpointRecordId(trip.id, checkpointId)) ?? [],
        );
        return { ...trip, checkpointIds: checkpoints.map(({ id }) => id), checkpoints };
      });
    },

    async writeTrip({ checkpoints, ...trip }: SavedTrip): Promise<void> {
      await storage.setItems([
        ...(await tripRecords.prepareWrite([[trip.id, trip]])),
        ...(await checkpointRecords.prepareWrite(
          checkpoints.map((checkpoint) => [getCheckpointRecordId(trip.id, checkpoint.id), checkpoint]),
        )),
      ]);
      // The trip is saved by now. A checkpoint left behind is never shown, and the next write removes it.
      await runIgnoringErrors(() => removeUnlistedCheckpoints(trip.id, trip.checkpointIds));
    },

    async removeTrip(tripId: string): Promise<void> {
      await storage.removeItems([
        ...(await tripRecords.prepareRemoval([tripId])),
        ...(await checkpointRecords.prepareRemoval(await listCheckpointRecordIds(tripId))),
      ]);
    },
  };
}

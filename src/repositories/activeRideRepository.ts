import { z } from 'zod';

import type { RideEvent, SavedTrip } from '../types/records';
import type { WarnStops } from '../types/ride';
import { type RidePlan, ridePlanSchema, type RideState, rideStateSchema } from '../types/rideEngine';
import type { KeyValueStorage } from '../types/services';
import { createSerialQueue } from '../utils/async';
import { createRecordStore } from './createRecordStore';
import { rideEventSchema, savedTripSchema } from './recordSchemas';

/** Written once, when the ride starts. */
type RideSetup = {
  id: string;
  trip: SavedTrip;
  plan: RidePlan;
  startedAtMs: number;
  intervalS: number;
  warnStops: WarnStops;
  /** Applies while the settings are unreadable. */
  voice: boolean;
  hasConsent: boolean;
};

/** Written after each batch of fixes. */
export type RideProgress = {
  engineState: RideState;
  events: RideEvent[];
  /** Alerts already raised, so that neither a restart nor a weak signal repeats one. */
  announcedKeys: string[];
  reachedStopAtMs: number | null;
  /** Null unless live data identifies the boarded bus. */
  vehicleTripRef: string | null;
  lastAdvanceMs: number;
  endedAtMs: number | null;
  /** A closed ride stays in storage only until its log has been saved. */
  isClosed: boolean;
};

export type ActiveRide = { setup: RideSetup; progress: RideProgress };

export type ActiveRideRepository = ReturnType<typeof createActiveRideRepository>;

const RECORD_ID = 'current';

export function createActiveRideRepository(storage: KeyValueStorage) {
  const setupStore = createRecordStore<RideSetup>(
    storage,
    'activeRideSetup',
    z.object({
      id: z.string(),
      trip: savedTripSchema,
      plan: ridePlanSchema,
      startedAtMs: z.number(),
      intervalS: z.number(),
      warnStops: z.literal([1, 2, 3]),
      voice: z.boolean(),
      hasConsent: z.boolean(),
    }),
  );
  const progressStore = createRecordStore<RideProgress>(
    storage,
    'activeRideProgress',
    z.object({
      engineState: rideStateSchema,
      events: z.array(rideEventSchema),
      announcedKeys: z.array(z.string()),
      reachedStopAtMs: z.number().nullable(),
      vehicleTripRef: z.string().nullable(),
      lastAdvanceMs: z.number(),
      endedAtMs: z.number().nullable(),
      isClosed: z.boolean(),
    }),
  );
  const enqueueOperation = createSerialQueue();
  let storedRideId: string | null = null;

  /** Null when there is no ride or its records are corrupt. Rejects when storage cannot be read. */
  async function loadRide(): Promise<ActiveRide | null> {
    const setup = await setupStore.readRecord(RECORD_ID);
    const progress = await progressStore.readRecord(RECORD_ID);
    if (!setup || !progress) return null;
    storedRideId = setup.id;
    return { setup, progress };
  }

  /** The setup shares a write with the progress until one succeeds, so the two always match. */
  async function saveRide({ setup, progress }: ActiveRide): Promise<void> {
    const setupEntries = storedRideId === setup.id ? [] : await setupStore.prepareWrite([[RECORD_ID, setup]]);
    const progressEntries = await progressStore.prepareWrite([[RECORD_ID, progress]]);
    await storage.setItems([...setupEntries, ...progressEntries]);
    storedRideId = setup.id;
  }

  async function removeRide(): Promise<void> {
    const setupKeys = await setupStore.prepareRemoval([RECORD_ID]);
    const progressKeys = await progressStore.prepareRemoval([RECORD_ID]);
    await storage.removeItems([...setupKeys, ...progressKeys]);
    storedRideId = null;
  }

  return {
    loadRide: () => enqueueOperation(loadRide),
    saveRide: (ride: ActiveRide) => enqueueOperation(() => saveRide(ride)),
    removeRide: () => enqueueOperation(removeRide),
  };
}

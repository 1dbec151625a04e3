import { getLegDepartures } from '../../src/controllers/Transit/tripLegs';
import type { AppContainer } from '../../src/types/container';
import type { SavedTrip } from '../../src/types/records';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time';
import { getPresetTimeMs } from '../state/clockPresets';
import { saveReturnTrip } from './sampleTrips';

const NEWER_FORMAT_VERSION = 1000;
const LEAD_TIME_MS = 4 * MINUTE_MS;

function getLastOutboundTrip({ trips }: AppContainer): SavedTrip {
  const trip = trips.store
    .getState()
    .trips.filter(({ outboundTripId }) => outboundTripId === null)
    .at(-1);
  if (!trip) throw new Error('No trip is saved. Load the samples first.');
  return trip;
}

async function overwriteLastTrip(container: AppContainer, value: string): Promise<void> {
  await container.services.storage.setItems([[`trip:${getLastOutboundTrip(container).id}`, value]]);
}

export function corruptTripRecord(container: AppContainer): Promise<void> {
  return overwriteLastTrip(container, '{"version":1,"data":{"name":"Trunc');
}

export function writeNewerVersionRecord(container: AppContainer): Promise<void> {
  return overwriteLastTrip(container, JSON.stringify({ version: NEWER_FORMAT_VERSION, data: {} }));
}

/** Makes the first trip end at a stop that the schedule does not have. */
export async function invalidateFirstTrip({ trips }: AppContainer): Promise<void> {
  const [trip] = trips.store.getState().trips;
  if (!trip) throw new Error('No trip is saved. Load the samples first.');
  await trips.saveTrip({ ...trip, alightStop: { ...trip.alightStop, id: 'removed', code: 'removed' } });
}

/** Gives the last trip a return trip, and returns a time just before its last bus of a weekday. */
export async function prepareLastBus(container: AppContainer): Promise<number> {
  const { schedule } = container.services;
  const trip = getLastOutboundTrip(container);
  const hasReturnTrip = container.trips.store
    .getState()
    .trips.some((other) => other.outboundTripId === trip.id);
  if (!hasReturnTrip) await saveReturnTrip(container, trip, 'Home again');

  const startMs = getPresetTimeMs(schedule, 'beforeDawn');
  const departureTimesMs = getLegDepartures(schedule, trip, { startMs, endMs: startMs + DAY_MS }).map(
    ({ scheduledAt }) => Date.parse(scheduledAt),
  );
  return Math.max(startMs, ...departureTimesMs) - LEAD_TIME_MS;
}

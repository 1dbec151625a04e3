import type { AppContainer } from '../../src/types/container';
import type { RideEventData, SavedTrip } from '../../src/types/records';
import type { RideOutcome } from '../../src/types/ride';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time';

type TimedEvent = [minutesSinceStart: number, event: RideEventData];

const WAIT_EVENTS: TimedEvent[] = [
  [0, { type: 'stateChange', detail: 'walkingToStop' }],
  [2, { type: 'stateChange', detail: 'waiting' }],
];
const RIDE_EVENTS: TimedEvent[] = [
  ...WAIT_EVENTS,
  [8, { type: 'stateChange', detail: 'onBoard' }],
  [10, { type: 'checkpoint', detail: 'left' }],
  [14, { type: 'stateChange', detail: 'approaching' }],
  [14, { type: 'bellAlert', detail: 'ringBell' }],
  [15, { type: 'stateChange', detail: 'alight' }],
];
const EVENTS_BY_OUTCOME: Record<RideOutcome, TimedEvent[]> = {
  arrived: [...RIDE_EVENTS, [16, { type: 'stateChange', detail: 'arrived' }]],
  missed: [
    ...RIDE_EVENTS,
    [16, { type: 'stateChange', detail: 'missedStop' }],
    [17, { type: 'helpText', detail: 'missedStop' }],
    [19, { type: 'helpCall', detail: 'helper' }],
  ],
  ended: WAIT_EVENTS,
};

// Oldest first.
const OUTCOMES: RideOutcome[] = ['missed', 'ended', 'arrived', 'arrived', 'arrived'];

export async function saveSampleRideLogs({ services, rideLogs }: AppContainer, trips: SavedTrip[]) {
  for (const [index, outcome] of OUTCOMES.entries()) {
    const trip = trips[index % trips.length];
    if (!trip) return;
    const startMs = services.clock.getNowMs() - (OUTCOMES.length - index) * (2 * DAY_MS + 17 * MINUTE_MS);
    const formatTime = (minutes: number) => new Date(startMs + minutes * MINUTE_MS).toISOString();
    const timedEvents = EVENTS_BY_OUTCOME[outcome];
    await rideLogs.saveRideLog({
      id: services.crypto.createUuid(),
      tripId: trip.id,
      tripName: trip.name,
      startedAt: formatTime(0),
      endedAt: formatTime(Math.max(...timedEvents.map(([minutes]) => minutes)) + 1),
      outcome,
      warnStops: 1,
      appVersion: services.appVersion,
      hasConsent: true,
      events: timedEvents.map(([minutes, event]) => ({ ...event, at: formatTime(minutes) })),
    });
  }
}

import { randomUUID } from 'node:crypto';

import type { CheckpointDraft, HelperDraft, RideLog, TripDraft } from '../../src/types/records';

/** The default leg is in no schedule. Spread a real `TripLeg` into `overrides` to ride the trip. */
export function buildTripDraft(overrides: Partial<TripDraft> = {}): TripDraft {
  return {
    id: null,
    name: 'Library',
    routeId: 'route-1',
    routeShortName: '1',
    directionId: 0,
    boardStop: { id: 'stop-a', code: '1001', name: 'Alder St', lat: 48.75, lon: -122.48, visitIndex: 0 },
    alightStop: { id: 'stop-b', code: '1002', name: 'Birch St', lat: 48.76, lon: -122.48, visitIndex: 0 },
    destinationPhotoFile: null,
    boardStopPhotoFile: null,
    alightStopPhotoFile: null,
    outboundTripId: null,
    arrivalInstruction: '',
    arrivalPhotoFile: null,
    packingList: [],
    checkpoints: [],
    ...overrides,
  };
}

export function buildCheckpointDraft(overrides: Partial<CheckpointDraft> = {}): CheckpointDraft {
  return {
    id: randomUUID(),
    description: 'The red water tower',
    photoFile: null,
    side: 'left',
    lat: 48.755,
    lon: -122.48,
    radiusM: 60,
    ...overrides,
  };
}

export function buildHelperDraft(overrides: Partial<HelperDraft> = {}): HelperDraft {
  return { id: null, name: 'Maria', phone: '+13605550142', photoFile: null, isPrimary: false, ...overrides };
}

export function buildRideLog(overrides: Partial<RideLog> = {}): RideLog {
  return {
    id: randomUUID(),
    tripId: 'trip-1',
    tripName: 'Library',
    startedAt: '2026-10-05T17:00:00.000Z',
    endedAt: '2026-10-05T17:25:00.000Z',
    outcome: 'arrived',
    warnStops: 1,
    appVersion: '1.0.0',
    hasConsent: true,
    events: [],
    ...overrides,
  };
}

import type { TripDraft } from '../../src/types/records';
import type { Schedule } from '../../src/types/transit';
import { loadSampleSchedule } from '../builders/loadSampleSchedule';
import { buildTripDraft } from '../builders/records';
import { buildLeg } from '../builders/rides';
import { START_MS } from '../builders/startTime';
import { createFakeServices } from '../fakes/createFakeServices';

let sampleSchedule: Schedule;

/** Registers the hooks that compile the sample town and start each test at `nowMs`, on fake timers. */
export function setUpSampleTown(nowMs = START_MS) {
  beforeAll(async () => {
    sampleSchedule = await loadSampleSchedule();
  });
  beforeEach(() => {
    jest.useFakeTimers({ now: nowMs });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

export function getSampleSchedule() {
  return sampleSchedule;
}

export function createServices() {
  return createFakeServices({ schedule: sampleSchedule });
}

/** By default, five stops on route 14, named "Library". */
export function buildSampleTrip(overrides: Partial<TripDraft> = {}, legOptions = {}) {
  return buildTripDraft({ ...buildLeg(sampleSchedule, legOptions), ...overrides });
}

import { createSampleTownZip } from '../../dev/sampleTown/createSampleTownZip';
import { compileFeed } from '../../scripts/feed/compileFeed';
import { createSchedule } from '../../src/controllers/Transit/createSchedule';
import type { Schedule } from '../../src/types/transit';

/** Call it in `beforeAll`, with real timers: the compiler reads streams. */
export async function loadSampleSchedule(): Promise<Schedule> {
  return createSchedule(await compileFeed(createSampleTownZip()));
}

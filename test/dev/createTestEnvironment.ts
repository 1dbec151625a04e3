import { createDevEnvironment } from '../../dev/createDevEnvironment';
import type { Schedule } from '../../src/types/transit';
import { createFakeServices } from '../fakes/createFakeServices';

export const TUESDAY_MORNING = '2030-03-05T10:05:00-08:00';

/** To reload the app, pass the `baseServices` of an earlier result. */
export async function createTestEnvironment(schedule: Schedule, services = createFakeServices({ schedule })) {
  const environment = await createDevEnvironment(services);
  return { ...environment, ...environment.controls.container, baseServices: services };
}

export async function loadSampleEnvironment(schedule: Schedule) {
  const environment = await createTestEnvironment(schedule);
  await environment.controls.fixClock(TUESDAY_MORNING);
  await environment.controls.loadSamples();
  return environment;
}

import { createDevEnvironment } from '../../dev/createDevEnvironment';
import { createServices } from './sampleTown';

/** A Tuesday whose following Sunday starts daylight saving time, so that a clock jump crosses the change. */
export const DEV_START_TIME = '2030-03-05T10:05:00-08:00';

/** To reload the app, pass the `baseServices` of an earlier result. */
export async function createTestEnvironment(services = createServices()) {
  const environment = await createDevEnvironment(services);
  return { ...environment, ...environment.controls.container, baseServices: services };
}

export async function loadSampleEnvironment() {
  const environment = await createTestEnvironment();
  await environment.controls.fixClock(DEV_START_TIME);
  await environment.controls.loadSamples();
  return environment;
}

import { createDataControllers } from '../../src/controllers/Data/createDataControllers';
import { HOUR_MS } from '../../src/utils/time';
import { createFakeServices } from '../fakes/createFakeServices';

// The data controllers read only the agency's UTC offset from the schedule.
const schedule = { getUtcOffsetMs: () => -7 * HOUR_MS };

export function createTestControllers(overrides = {}) {
  const services = createFakeServices({ schedule, ...overrides });
  const discardRide = jest.fn(async () => {});
  return { services, discardRide, ...createDataControllers(services, { discardRide }) };
}

/** Pass the `services` of an earlier result to simulate a restart. */
export async function startDataControllers(overrides = {}) {
  const app = createTestControllers(overrides);
  await app.data.loadData();
  return app;
}

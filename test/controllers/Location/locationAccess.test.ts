import {
  findCurrentFix,
  getLocationProblem,
  resolveLocationProblem,
} from '../../../src/controllers/Location/locationAccess';
import { buildFix } from '../../builders/rides';
import { START_MS } from '../../builders/startTime';
import { createFakeAppLauncher, createFakeClock } from '../../fakes/fakeDevice';
import { createFakeLocationSource } from '../../fakes/fakeLocationSource';

const POSITION = { lat: 48.75, lon: -122.48 };

function createServices(access = {}) {
  const locationSource = createFakeLocationSource();
  Object.assign(locationSource.access, access);
  return { locationSource, appLauncher: createFakeAppLauncher(), clock: createFakeClock() };
}

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

describe('getLocationProblem', () => {
  it.each([
    [{ background: 'denied' }, null],
    [{ areServicesEnabled: false, foreground: 'blocked' }, 'locationOff'],
    [{ foreground: 'undetermined', isPrecise: false }, 'locationDenied'],
    [{ isPrecise: false }, 'locationApproximate'],
  ])('maps %j to %s', (access, expected) => {
    expect(getLocationProblem(createServices(access).locationSource.access)).toBe(expected);
  });
});

describe.each([
  [{}, [], []],
  [{ areServicesEnabled: false }, [], ['location']],
  [{ foreground: 'denied' }, ['foreground'], []],
  [{ foreground: 'blocked' }, [], ['app']],
  [{ isPrecise: false }, [], ['app']],
])('resolveLocationProblem for %j', (access, expectedRequests, expectedSettings) => {
  it(`requests the permissions [${expectedRequests}]`, async () => {
    const services = createServices(access);
    await resolveLocationProblem(services);
    expect(services.locationSource.permissionRequests).toEqual(expectedRequests);
  });

  it(`opens the settings [${expectedSettings}]`, async () => {
    const services = createServices(access);
    await resolveLocationProblem(services);
    expect(services.appLauncher.openedSettings).toEqual(expectedSettings);
  });
});

describe('findCurrentFix', () => {
  it.each([
    [10_000, 'lastKnownFix'],
    [600_000, 'currentFix'],
  ])('with a last known fix of age %i ms returns %s', async (ageMs, fieldName) => {
    const services = createServices();
    services.locationSource.lastKnownFix = buildFix(POSITION, { timeMs: Date.now() - ageMs });
    services.locationSource.currentFix = buildFix(POSITION);
    expect(await findCurrentFix(services, 1000)).toBe(services.locationSource[fieldName]);
  });

  it('returns null at the timeout', async () => {
    const services = createServices();
    services.locationSource.shouldStallCurrentFix = true;
    const fix = findCurrentFix(services, 1000);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await fix).toBeNull();
  });
});

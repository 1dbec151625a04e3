import { findHelpFix } from '../../../src/controllers/Help/findHelpFix';
import { MINUTE_MS } from '../../../src/utils/time';
import { buildFix } from '../../builders/rides';
import { START_MS } from '../../builders/startTime';
import { createFakeLocationSource } from '../../fakes/fakeLocationSource';

const buildAgedFix = (ageMinutes: number) =>
  buildFix({ lat: 40.712776, lon: -74.005974 }, { timeMs: START_MS - ageMinutes * MINUTE_MS });

describe('findHelpFix', () => {
  const createServices = (overrides: object) => ({
    locationSource: Object.assign(createFakeLocationSource(), overrides),
    clock: { getNowMs: () => START_MS },
  });

  it('prefers a current fix to an old ride fix', async () => {
    const currentFix = buildAgedFix(0);
    expect(await findHelpFix(createServices({ currentFix }), buildAgedFix(5))).toBe(currentFix);
  });

  it('falls back to the newest old fix', async () => {
    const rideFix = buildAgedFix(5);
    expect(await findHelpFix(createServices({ lastKnownFix: buildAgedFix(30) }), rideFix)).toBe(rideFix);
  });
});

import { composeHelpText } from '../../../src/controllers/Help/composeHelpText';
import { findHelpFix } from '../../../src/controllers/Help/findHelpFix';
import { getItem } from '../../../src/controllers/Transit/collections';
import type { Schedule } from '../../../src/types/transit';
import { MINUTE_MS } from '../../../src/utils/time';
import { buildFix, MONDAY_MORNING_MS as NOW_MS } from '../../builders/rides';
import { createFakeLocationSource } from '../../fakes/fakeLocationSource';
import { loadSampleSchedule } from '../../fakes/loadSampleSchedule';

const buildAgedFix = (ageMinutes: number) =>
  buildFix({ lat: 40.712776, lon: -74.005974 }, { timeMs: NOW_MS - ageMinutes * MINUTE_MS });

describe('composeHelpText', () => {
  let schedule: Schedule;

  beforeAll(async () => {
    schedule = await loadSampleSchedule();
  });

  it('names the nearest stop and its code', () => {
    const stop = getItem(schedule.searchStops('Central Library', 1), 0);
    expect(composeHelpText(schedule, 'lost', buildFix(stop, { timeMs: NOW_MS }), NOW_MS)).toContain(
      `Central Library (stop ${stop.code})`,
    );
  });

  it('has a map link on its own line, also far from any stop', () => {
    expect(composeHelpText(schedule, 'lost', buildAgedFix(0), NOW_MS)).toMatch(
      /\nhttps:\/\/maps\.google\.com\/\?q=40\.71278,-74\.00597\n/,
    );
  });

  it("gives the position's age", () => {
    expect(composeHelpText(schedule, 'lost', buildAgedFix(12), NOW_MS)).toContain('12 minutes ago');
  });

  it('keeps the message without a position', () => {
    expect(composeHelpText(schedule, 'missedStop', null, NOW_MS)).toBe(
      'I missed my stop.\nMy phone cannot find my location.',
    );
  });
});

describe('findHelpFix', () => {
  const createServices = (overrides: object) => ({
    locationSource: Object.assign(createFakeLocationSource(), overrides),
    clock: { getNowMs: () => NOW_MS },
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

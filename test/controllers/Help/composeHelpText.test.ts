import { composeHelpText } from '../../../src/controllers/Help/composeHelpText';
import { getItem } from '../../../src/controllers/Transit/collections';
import type { Schedule } from '../../../src/types/transit';
import { MINUTE_MS } from '../../../src/utils/time';
import { loadSampleSchedule } from '../../builders/loadSampleSchedule';
import { buildFix } from '../../builders/rides';
import { START_MS } from '../../builders/startTime';

const buildAgedFix = (ageMinutes: number) =>
  buildFix({ lat: 40.712776, lon: -74.005974 }, { timeMs: START_MS - ageMinutes * MINUTE_MS });

describe('composeHelpText', () => {
  let schedule: Schedule;

  beforeAll(async () => {
    schedule = await loadSampleSchedule();
  });

  it('names the nearest stop and its code', () => {
    const stop = getItem(schedule.searchStops('Central Library', 1), 0);
    expect(composeHelpText(schedule, 'lost', buildFix(stop, { timeMs: START_MS }), START_MS)).toContain(
      `Central Library (stop ${stop.code})`,
    );
  });

  it('has a map link on its own line, also far from any stop', () => {
    expect(composeHelpText(schedule, 'lost', buildAgedFix(0), START_MS)).toMatch(
      /\nhttps:\/\/maps\.google\.com\/\?q=40\.71278,-74\.00597\n/,
    );
  });

  it("gives the position's age", () => {
    expect(composeHelpText(schedule, 'lost', buildAgedFix(12), START_MS)).toContain('12 minutes ago');
  });

  it('keeps the message without a position', () => {
    expect(composeHelpText(schedule, 'missedStop', null, START_MS)).toBe(
      'I missed my stop.\nMy phone cannot find my location.',
    );
  });
});

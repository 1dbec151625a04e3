import { getScheduleValidity } from '../../../src/controllers/Transit/scheduleValidity';
import { buildSchedule } from '../../builders/feeds';

it.each([
  ['2025-12-31T23:59', 'notStarted'],
  ['2026-01-01T00:00', 'valid'],
  ['2026-12-17T23:59', 'valid'],
  ['2026-12-18T00:00', 'expiringSoon'],
  ['2026-12-31T23:59', 'expiringSoon'],
  ['2027-01-01T00:00', 'expired'],
])('at %s, a schedule for 2026 is %s', async (time, expectedValidity) => {
  expect(getScheduleValidity(await buildSchedule(), Date.parse(`${time}-08:00`))).toBe(expectedValidity);
});

import { queryDepartures } from '../../../scripts/feed/queryDepartures';
import { buildSchedule, getTimes } from '../../builders/feeds';

it.each(['2026-06-01T14:55:00Z', '2026-06-01T07:55:00-07:00', '2026-06-01T07:55', '2026-06-01 07:55'])(
  'lists the departures after %s',
  async (isoTime) => {
    expect(getTimes(await queryDepartures(await buildSchedule(), ['A', isoTime, '10']))).toEqual(['08:00']);
  },
);

it.each([
  [['A'], 'Usage'],
  [['Z', '2026-06-01T08:00', '10'], 'stopId "Z"'],
  [['101', '2026-06-01T08:00', '10'], 'whose stop_id is "B"'],
  [['A', '06/01/2026', '10'], 'isoTime is "06/01/2026"'],
  [['A', '2026-06-01T08:00', 'ten'], 'minutes is "ten"'],
  [['A', '2026-06-01T08:00', '-1'], 'minutes is "-1"'],
])('refuses %j', async (args, message) => {
  await expect(queryDepartures(await buildSchedule(), args)).rejects.toThrow(message);
});

import { tz } from '@date-fns/tz/tz';
import { parseISO } from 'date-fns/parseISO';

import { createScheduleFeed } from '../../src/controllers/Transit/createScheduleFeed';
import type { Departure, Schedule } from '../../src/types/transit';
import { FeedError } from './feedError';

const MAX_MINUTES = 7 * 24 * 60;

/** Runs the production feed on the arguments of `feed:departures`. A time without an offset is the agency's. */
export async function queryDepartures(schedule: Schedule, args: string[]): Promise<Departure[]> {
  const [stopId, isoTime, minutesText] = args;
  if (!stopId || !isoTime || !minutesText || args.length > 3) {
    throw new FeedError('Usage: npm run -s feed:departures -- <stopId> <isoTime> <minutes>');
  }
  if (!schedule.getStop(stopId)) {
    const stop = schedule.searchStops(stopId, 1).find(({ code }) => code === stopId);
    const hint = stop ? ` It is the code of ${stop.name}, whose stop_id is "${stop.id}".` : '';
    throw new FeedError(`stopId "${stopId}" is not the stop_id of a stop that a bus serves.${hint}`);
  }
  const timeMs = parseISO(isoTime, { in: tz(schedule.getInfo().timeZone) }).getTime();
  if (Number.isNaN(timeMs)) {
    throw new FeedError(
      `isoTime is "${isoTime}", expected an ISO 8601 time such as 2026-10-05T08:00:00-07:00.`,
    );
  }
  const minutes = Number(minutesText);
  if (!(minutes >= 0 && minutes <= MAX_MINUTES)) {
    throw new FeedError(`minutes is "${minutesText}", expected a number from 0 to ${MAX_MINUTES}.`);
  }
  return createScheduleFeed(schedule, { getNowMs: () => timeMs }).getDepartures(stopId, minutes);
}

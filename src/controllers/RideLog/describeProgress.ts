import { formatCount } from '../../utils/formatCount';
import type { RideSummary } from './summarizeRides';

type PracticeTopic = { title: string; reason: string };

/** What the logged rides suggest practicing, most frequent first. */
export function describePracticeTopics(summary: RideSummary): PracticeTopic[] {
  const { missedStopCount, wrongBusCount, arrivedCount, arrivedWithoutHelpCount } = summary;
  return [
    { rideCount: missedStopCount, title: 'Ringing the bell and getting off', cause: 'Missed the stop' },
    { rideCount: wrongBusCount, title: 'Checking the sign on the bus', cause: 'Warned about a wrong bus' },
    {
      rideCount: arrivedCount - arrivedWithoutHelpCount,
      title: 'Following each step alone',
      cause: 'Arrived with help',
    },
  ]
    .filter(({ rideCount }) => rideCount > 0)
    .sort((first, second) => second.rideCount - first.rideCount)
    .map(({ rideCount, title, cause }) => ({
      title,
      reason: `${cause} on ${formatCount(rideCount, 'ride')}`,
    }));
}

import { CITY } from '../../constants/city';
import { LOCATION_PROBLEMS } from '../../constants/locationProblems';
import type { IconName } from '../../types/icon';
import type { ReadinessProblem } from '../../types/rideControllers';
import type { Departure, Schedule } from '../../types/transit';
import { formatClockTime, formatDayName, getDepartureTimeMs } from '../Transit/formatTransit';

export type ProblemText = {
  icon: IconName;
  title: string;
  message: string;
  action: 'resolveLocation' | 'openHelp' | 'goBack';
  actionLabel: string;
  /** False where the app could not guide the ride. */
  canGoAnyway: boolean;
};

const ASK_FOR_HELP = { action: 'openHelp', actionLabel: 'Ask my helper', canGoAnyway: true } as const;
const GO_LATER = { action: 'goBack', actionLabel: 'I will go later', canGoAnyway: true } as const;

function describeDeparture(schedule: Schedule, departure: Departure | null, nowMs: number): string {
  if (!departure) return 'This bus does not come this week.';
  const timeMs = getDepartureTimeMs(departure);
  const time = formatClockTime(schedule, timeMs);
  const dayName = formatDayName(schedule, timeMs, nowMs);
  return dayName ? `Next bus: ${dayName} at ${time}.` : `The next bus comes at ${time}.`;
}

export function describeProblem(schedule: Schedule, problem: ReadinessProblem, nowMs: number): ProblemText {
  switch (problem.kind) {
    case 'locationOff':
    case 'locationDenied':
    case 'locationApproximate':
      return { ...LOCATION_PROBLEMS[problem.kind], action: 'resolveLocation', canGoAnyway: false };
    case 'tripChanged':
      return {
        ...ASK_FOR_HELP,
        icon: 'alert-circle',
        title: 'Ask your helper to check this trip',
        message: 'The bus route has changed.',
        canGoAnyway: false,
      };
    case 'outsideCity':
      return {
        ...ASK_FOR_HELP,
        icon: 'map',
        title: `This app works only in ${CITY.name}`,
        message: 'You are far from your bus stop.',
      };
    case 'noMoreBuses':
      return {
        ...ASK_FOR_HELP,
        icon: 'moon',
        title: 'No more buses today',
        message: describeDeparture(schedule, problem.nextDeparture, nowMs),
      };
    case 'noBusHome':
      return {
        ...ASK_FOR_HELP,
        icon: 'home',
        title: 'There is no bus home today',
        message: 'If you go now, you will need another way home.',
      };
    case 'longWait':
      return {
        ...GO_LATER,
        icon: 'time',
        title: 'Your bus is over an hour away',
        message: describeDeparture(schedule, problem.nextDeparture, nowMs),
      };
    case 'lowBattery':
      return {
        ...GO_LATER,
        icon: 'battery-dead',
        title: 'Your battery is low',
        message: 'Charge your phone before you go.',
        actionLabel: 'I will charge it',
      };
  }
}

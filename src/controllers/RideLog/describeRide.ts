import type { RideEventData, RideLog } from '../../types/records';
import type { RideOutcome } from '../../types/ride';
import type { Schedule } from '../../types/transit';
import { formatCount } from '../../utils/formatCount';
import { MINUTE_MS } from '../../utils/time';
import { formatClockTime, formatScheduleDate } from '../Transit/formatTransit';
import { formatIsoDate, getLocalDay } from '../Transit/serviceCalendar';
import { hasHelpRequest } from './summarizeRides';

export type EventTone = 'routine' | 'success' | 'problem' | 'help';

export type TimelineEntry = { clockTime: string; text: string; tone: EventTone };

type EventText = [text: string, tone: EventTone];

type EventTexts = { [Event in RideEventData as Event['type']]: Record<Event['detail'], EventText> };

// The app only opens the dialer or the composer, so a help event is "started", never "sent".
const EVENT_TEXTS: EventTexts = {
  stateChange: {
    walkingToStop: ['Set off for the stop', 'routine'],
    waiting: ['Waited at the stop', 'routine'],
    onBoard: ['Got on the bus', 'routine'],
    approaching: ['Came close to the stop', 'routine'],
    alight: ['Told to get off', 'routine'],
    arrived: ['Reached the stop', 'success'],
    missedStop: ['Missed the stop', 'problem'],
  },
  checkpoint: {
    left: ['Passed a checkpoint on the left', 'routine'],
    right: ['Passed a checkpoint on the right', 'routine'],
  },
  bellAlert: {
    bellWarning: ['Told to get ready for the bell', 'routine'],
    ringBell: ['Told to ring the bell', 'routine'],
  },
  helpCall: {
    helper: ['Started a call to a helper', 'help'],
    emergency: ['Started an emergency call', 'help'],
  },
  helpText: {
    lost: ['Started the text “I am lost”', 'help'],
    missedStop: ['Started the text “I missed my stop”', 'help'],
    arrived: ['Started the text “I arrived”', 'routine'],
    location: ['Started a text to a helper', 'help'],
  },
  offRoute: {
    wrongBus: ['Warned about a wrong bus', 'problem'],
    rejoined: ['Back on the route', 'routine'],
  },
};

const OUTCOME_TEXTS: Record<RideOutcome, EventText> = {
  arrived: ['Arrived', 'success'],
  missed: ['Missed the stop', 'problem'],
  ended: ['Ended early', 'routine'],
};

function getEventText(event: RideEventData): EventText {
  switch (event.type) {
    case 'stateChange':
      return EVENT_TEXTS.stateChange[event.detail];
    case 'checkpoint':
      return EVENT_TEXTS.checkpoint[event.detail];
    case 'bellAlert':
      return EVENT_TEXTS.bellAlert[event.detail];
    case 'helpCall':
      return EVENT_TEXTS.helpCall[event.detail];
    case 'helpText':
      return EVENT_TEXTS.helpText[event.detail];
    case 'offRoute':
      return EVENT_TEXTS.offRoute[event.detail];
  }
}

/** "October 5, 2026", in the agency's time zone. */
export function formatAgencyDate(schedule: Schedule, isoTime: string): string {
  const timeMs = Date.parse(isoTime);
  return formatScheduleDate(formatIsoDate(getLocalDay(timeMs, schedule.getUtcOffsetMs(timeMs))));
}

export function describeRide(schedule: Schedule, rideLog: RideLog) {
  const { startedAt, endedAt, outcome } = rideLog;
  const [outcomeText, tone] = OUTCOME_TEXTS[outcome];
  const minuteCount = Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS));
  return {
    outcomeText,
    tone,
    helpText: hasHelpRequest(rideLog) ? 'Asked for help' : null,
    startText: `${formatAgencyDate(schedule, startedAt)} at ${formatClockTime(schedule, Date.parse(startedAt))}`,
    durationText: formatCount(minuteCount, 'minute'),
  };
}

/** One entry per event, and a last one for the end of the ride. */
export function describeTimeline(schedule: Schedule, { events, endedAt }: RideLog): TimelineEntry[] {
  function createEntry(isoTime: string, [text, tone]: EventText): TimelineEntry {
    return { clockTime: formatClockTime(schedule, Date.parse(isoTime)), text, tone };
  }
  return [
    ...events.map((event) => createEntry(event.at, getEventText(event))),
    createEntry(endedAt, ['The ride ended', 'routine']),
  ];
}

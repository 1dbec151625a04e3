import type { Checkpoint, SavedTrip } from '../types/records';
import type { InstructionKind, RidePhase } from '../types/ride';
import type { InstructionText, RideWarning } from '../types/rideControllers';
import type { AlertSignal } from '../types/services';
import type { OtherBus } from '../types/transit';
import { formatCount } from '../utils/formatCount';
import { LOCATION_PROBLEMS } from './locationProblems';
import type { gradients } from './theme';

type InstructionContext = {
  trip: SavedTrip;
  phase: RidePhase;
  stopsLeft: number;
  hasSkippedBell: boolean;
  nextStopName: string | null;
  checkpoint: Checkpoint | null;
  /** The number and the words on the sign of the bus to wait for. */
  busNumber: string;
  busDestination: string;
  minutesLeft: number | null;
  otherBus: OtherBus | null;
  hasSkippedLateBus: boolean;
  isServiceOver: boolean;
};

type Instruction = {
  /** An Ionicons name. */
  icon: string;
  gradient: keyof typeof gradients;
  signal: AlertSignal;
  getText(context: InstructionContext): InstructionText;
};

function joinLines(lines: string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}

function joinSentences(lines: string[]): string {
  return lines
    .filter((line) => line !== '')
    .map((line) => (/[.:!?…]$/.test(line) ? line : `${line}.`))
    .join(' ');
}

/** The screen shows `extraLines` in its own way, so they join only the notification and the speech. */
function createText(title: string, detail: string, ...extraLines: string[]): InstructionText {
  const notificationBody = joinLines([detail, ...extraLines]);
  return { title, detail, notificationBody, speech: joinSentences([title, ...notificationBody.split('\n')]) };
}

function describeBoardStop({ trip }: InstructionContext): string {
  return `${trip.boardStop.name}\nStop ${trip.boardStop.code}`;
}

function describeSign({ busNumber, busDestination }: InstructionContext): string {
  return `The sign says ${busNumber} ${busDestination}`.trim();
}

export function describeOtherBus({ trip, otherBus }: Pick<InstructionContext, 'trip' | 'otherBus'>): string {
  if (!otherBus) return '';
  return otherBus.hasSameSign
    ? `Not every bus ${trip.routeShortName} goes to your stop. Ask the driver for ${trip.alightStop.name}.`
    : `Do not get on ${otherBus.headsign}. It does not go to your stop.`;
}

function describeCountdown({ minutesLeft }: InstructionContext): string {
  // Past an hour, a count of minutes is hard to take in by ear.
  return minutesLeft && minutesLeft <= 60 ? `It is due in ${formatCount(minutesLeft, 'minute')}` : '';
}

function createWaitText(context: InstructionContext): InstructionText {
  if (context.isServiceOver) return createText('No more buses today', 'Press Help.');
  const text = createText(
    `Wait for bus ${context.busNumber}`,
    describeBoardStop(context),
    describeSign(context),
    describeOtherBus(context),
    context.hasSkippedLateBus ? 'This is the next bus. If you are worried, tap Help' : '',
  );
  // Only spoken, because it would go out of date in a notification.
  return { ...text, speech: joinSentences([text.speech, describeCountdown(context)]) };
}

export function formatStopsLeft(stopsLeft: number): string {
  return `${formatCount(stopsLeft, 'stop')} left`;
}

function createWeakSignalText({ phase, trip, busNumber }: InstructionContext): InstructionText {
  const title = 'Finding your place…';
  switch (phase) {
    case 'walkingToStop':
      return createText(title, `Go to your stop:\n${trip.boardStop.name}`);
    case 'waiting':
      return createText(title, `Wait at your stop for bus ${busNumber}.`);
    default:
      return createText(
        title,
        'Stay on the bus.\nAsk the driver for your stop.',
        `It is ${trip.alightStop.name}`,
      );
  }
}

export const INSTRUCTIONS = {
  goToStop: {
    icon: 'footsteps',
    gradient: 'blue',
    signal: 'step',
    getText: (context) => createText('Go to stop', describeBoardStop(context)),
  },
  waitForBus: {
    icon: 'time',
    gradient: 'blue',
    signal: 'step',
    getText: createWaitText,
  },
  getOnBus: {
    icon: 'bus',
    gradient: 'blue',
    signal: 'step',
    getText: (context) => ({
      title: `Get on bus ${context.busNumber}`,
      detail: 'when you see this sign',
      notificationBody: joinLines([describeSign(context), describeOtherBus(context)]),
      speech: joinSentences([
        `Get on bus ${context.busNumber} when you see it`,
        describeSign(context),
        describeOtherBus(context),
      ]),
    }),
  },
  busLate: {
    icon: 'hourglass',
    gradient: 'blue',
    signal: 'step',
    getText: (context) =>
      createText('Your bus may be late', `Keep waiting for bus ${context.busNumber}.`, describeSign(context)),
  },
  stayOnBus: {
    icon: 'bus',
    gradient: 'navy',
    signal: 'step',
    getText: ({ stopsLeft }) =>
      createText('Stay on the bus', 'We will tell you when to ring the bell.', formatStopsLeft(stopsLeft)),
  },
  checkpoint: {
    icon: 'eye',
    gradient: 'navy',
    signal: 'step',
    getText: ({ checkpoint }) => {
      const side = checkpoint?.side ?? 'outside';
      // Speech engines can spell out a word in capitals.
      const text = createText(`Look ${side}`, checkpoint?.description ?? '');
      return { ...text, title: `Look ${side.toUpperCase()}` };
    },
  },
  // A bell requests the next stop, so this warning must not look, sound or feel like `ringBell`.
  bellWarning: {
    icon: 'notifications-outline',
    gradient: 'navy',
    signal: 'step',
    getText: ({ stopsLeft }) =>
      createText('Get ready to ring the bell', 'Not yet. Stay on the bus.', formatStopsLeft(stopsLeft)),
  },
  ringBell: {
    icon: 'notifications',
    gradient: 'amber',
    signal: 'bell',
    getText: () => createText('Ring the bell now', 'Pull the cord or press the button.'),
  },
  getOff: {
    icon: 'walk',
    gradient: 'raspberry',
    signal: 'getOff',
    // Without a bell the bus would not stop.
    getText: ({ hasSkippedBell }) =>
      createText('Get off now', `${hasSkippedBell ? 'Ring the bell.\n' : ''}Wait for the doors to open.`),
  },
  // The rider can still be aboard, and the doors are open now.
  arrived: {
    icon: 'checkmark',
    gradient: 'green',
    signal: 'getOff',
    getText: ({ trip }) =>
      createText('You arrived', `Get off the bus here.\nThis is ${trip.alightStop.name}.`),
  },
  offBus: {
    icon: 'flag',
    gradient: 'green',
    signal: 'step',
    getText: ({ trip }) =>
      trip.arrivalInstruction
        ? createText(trip.arrivalInstruction, 'Your bus ride is done.')
        : createText('Your trip is done', 'You are off the bus.'),
  },
  missedStop: {
    icon: 'alert-circle',
    gradient: 'brown',
    signal: 'warning',
    getText: ({ nextStopName }) =>
      createText(
        'Get off at the next stop',
        `Ring the bell.\n${nextStopName ? `Next stop: ${nextStopName}` : 'Ask the driver for help.'}`,
      ),
  },
  stayHere: {
    icon: 'body',
    gradient: 'brown',
    signal: 'warning',
    getText: () => createText('Stay here', 'Call for help.'),
  },
  wrongBus: {
    icon: 'help-circle',
    gradient: 'brown',
    signal: 'warning',
    getText: () => createText('You may be on the wrong bus', 'Stay on the bus. Ask the driver.'),
  },
  weakSignal: {
    icon: 'locate',
    gradient: 'brown',
    signal: 'step',
    getText: createWeakSignalText,
  },
} as const satisfies Record<InstructionKind, Instruction>;

/** The rider must follow these at once, so nothing may cover them or compete with them. */
export const URGENT_KINDS: InstructionKind[] = ['ringBell', 'getOff', 'arrived', 'missedStop'];

/** The warnings that raise an alert. The others appear on the Ride screen only. */
export const WARNING_ALERT_TEXTS: Partial<Record<RideWarning, InstructionText>> = {
  locationOff: createText(LOCATION_PROBLEMS.locationOff.title, 'Open NextBell to turn it on.'),
  locationDenied: createText(LOCATION_PROBLEMS.locationDenied.title, 'Open NextBell to turn on location.'),
  locationApproximate: createText(LOCATION_PROBLEMS.locationApproximate.title, 'Open NextBell to fix it.'),
  lowBattery: createText('Your battery is low', 'Tell the driver where you get off.'),
};

export function getWatchdogText(trip: SavedTrip): InstructionText {
  return createText(
    'We cannot find your place',
    `Open NextBell, or ask the driver for ${trip.alightStop.name}.`,
  );
}

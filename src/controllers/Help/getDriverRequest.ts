import type { Helper, Trip } from '../../types/records';
import type { InstructionKind } from '../../types/ride';
import { formatPhone } from '../Helpers/phoneNumbers';

/** What the driver card asks. The stop's name completes `text`. */
export type DriverRequest = {
  text: string;
  stop: { name: string; code: string; photoFile: string | null } | null;
};

const STOP_AHEAD_TEXT = 'Please tell me when we get to';

// In these states the rider's stop is not simply ahead of the bus.
const TEXTS_BY_INSTRUCTION: Partial<Record<InstructionKind, string>> = {
  arrived: 'Please let me off here, at',
  wrongBus: 'I may be on the wrong bus. I need to get to',
  missedStop: 'Please let me off at the next stop. We passed',
  stayHere: 'I missed my stop. Please help me get back to',
};

/** `instructionKind` is undefined outside a ride or a practice. */
export function getDriverRequest(trip: Trip | undefined, instructionKind?: InstructionKind): DriverRequest {
  if (!trip || instructionKind === 'offBus') return { text: 'I need help, please.', stop: null };
  const { name, code } = trip.alightStop;
  return {
    text: (instructionKind && TEXTS_BY_INSTRUCTION[instructionKind]) ?? STOP_AHEAD_TEXT,
    stop: { name, code, photoFile: trip.alightStopPhotoFile },
  };
}

/** A speech engine would read "2114" as a quantity. */
function spellDigits(text: string): string {
  return text.replace(/\d(?=\d)/g, '$& ');
}

export function describeDriverCard(
  { text, stop }: DriverRequest,
  note: string,
  helper: Helper | undefined,
): string {
  return [
    stop ? `${text} ${stop.name}. Stop ${spellDigits(stop.code)}.` : text,
    note && (/[.!?]$/.test(note) ? note : `${note}.`),
    helper && `My helper is ${helper.name}. The phone number is ${spellDigits(formatPhone(helper.phone))}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

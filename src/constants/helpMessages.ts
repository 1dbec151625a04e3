import type { HelpMessageKind } from '../types/records';
import { colors } from './theme';

export const HELP_MESSAGES: Record<HelpMessageKind, string> = {
  lost: 'I am lost',
  missedStop: 'I missed my stop',
  arrived: 'I arrived',
  location: 'Here is where I am',
};

/** The messages that Help offers for the primary helper, in order. A Text button uses `location`. */
export const PRESET_MESSAGES = [
  { kind: 'lost', icon: 'help-circle', color: colors.blue },
  { kind: 'missedStop', icon: 'alert-circle', color: colors.brown },
  { kind: 'arrived', icon: 'checkmark-circle', color: colors.green },
] as const;

export const NO_HELPER_TEXT = {
  title: 'No helper to call',
  message: 'A bus driver can help you. Press Show the driver.',
};

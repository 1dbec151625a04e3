import { CITY } from '../../constants/city';
import { HELP_MESSAGES, NO_HELPER_TEXT, PRESET_MESSAGES } from '../../constants/helpMessages';
import type { Helper } from '../../types/records';

function describeHelperChoices([primary, ...others]: Helper[]): string[] {
  if (!primary) return [`${NO_HELPER_TEXT.title}.`, NO_HELPER_TEXT.message];
  return [
    `You can call or text ${primary.name}.`,
    `You can send ${primary.name} a message:`,
    ...PRESET_MESSAGES.map(({ kind }) => `${HELP_MESSAGES[kind]}.`),
    'To ask the driver, press Show the driver.',
    ...others.map(({ name }) => `You can also call or text ${name}.`),
  ];
}

/** The Help sheet as speech, in the order of its buttons. */
export function describeHelpChoices(helpers: Helper[], isPractice: boolean): string {
  return [
    isPractice ? 'This is practice.' : 'Help.',
    ...describeHelperChoices(helpers),
    `In an emergency, press the last button to call ${CITY.emergencyNumber}.`,
  ].join(' ');
}

import { z } from 'zod';

import { HELPER_NAME_MAX_LENGTH } from '../../constants/limits';
import { createTextSchema } from '../Data/createTextSchema';
import { hasPhoneExtension, parsePhoneInput } from './phoneNumbers';

function describePhoneProblem(text: string): string {
  if (text.trim() === '') return 'Type a phone number.';
  if (hasPhoneExtension(text)) return 'NextBell cannot call or text an extension. Use a direct number.';
  return 'Check this phone number. It needs the area code and all of its digits.';
}

/** Outputs `phone` as E.164. */
export const helperInputSchema = z.object({
  name: createTextSchema(HELPER_NAME_MAX_LENGTH).min(1, "Type the helper's name."),
  phone: z.string().transform((text, context) => {
    const phone = parsePhoneInput(text);
    if (phone !== null) return phone;
    context.addIssue(describePhoneProblem(text));
    return z.NEVER;
  }),
  photoFile: z.string().nullable(),
  isPrimary: z.boolean(),
});

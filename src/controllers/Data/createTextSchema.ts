import { z } from 'zod';

/** Trimmed text of at most `maxLength` characters, with the message that a form shows. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

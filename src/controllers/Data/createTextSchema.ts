import { z } from 'zod';

/** Single-spaced, trimmed text of at most `maxLength` characters, with the message that a form shows. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

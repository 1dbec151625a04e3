import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';

import { CITY } from '../../constants/city';

// Contacts apps and web pages wrap copied numbers in direction marks and zero-width characters.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

function parseValidNumber(text: string): PhoneNumber | null {
  const plainText = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/^\s*tel:\/*/i, '')
    .replace(/\s+/g, ' ')
    .trim()
    // The library reads "(+1) 360" only as "+1) 360".
    .replace(/^\(\+/, '+');
  // Without extraction, text around the number or a second number is an error instead of being dropped.
  const number = parsePhoneNumberFromString(plainText, { defaultCountry: CITY.phoneRegion, extract: false });
  return number?.isValid() ? number : null;
}

/** Returns E.164, or null for an invalid number or one with an extension, which E.164 cannot hold. */
export function parsePhoneInput(text: string): string | null {
  const number = parseValidNumber(text);
  return number && !number.ext ? number.number : null;
}

export function hasPhoneExtension(text: string): boolean {
  return Boolean(parseValidNumber(text)?.ext);
}

/** "(360) 555-0142" in the city's region, and the international format elsewhere. */
export function formatPhone(e164: string): string {
  const number = parsePhoneNumberFromString(e164);
  if (!number) return e164;
  return number.country === CITY.phoneRegion ? number.formatNational() : number.formatInternational();
}

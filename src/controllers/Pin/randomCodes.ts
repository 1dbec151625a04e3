import type { CryptoProvider } from '../../types/services';

// No letter here resembles a digit or another letter in handwriting.
const ALPHABET = '0123456789ACEFHJKMNPRTVWXY';
const LOOK_ALIKES: Record<string, string> = {
  O: '0',
  D: '0',
  Q: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
  U: 'V',
};
const GROUP_LENGTH = 4;

/** Eight random characters that are easy to write down, such as `7KM2-X9PA`. */
export function createRandomCode(crypto: CryptoProvider): string {
  const createGroup = () =>
    Array.from(crypto.getRandomBytes(GROUP_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
  return `${createGroup()}-${createGroup()}`;
}

/** Discards case and separators, and replaces each look-alike with the character that it resembles. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[A-Z]/g, (letter) => LOOK_ALIKES[letter] ?? letter);
}

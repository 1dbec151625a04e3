/** The word index under which a stop's code is indexed. */
export const CODE_WORD_INDEX = -1;

/** Words that say nothing about which stop is meant. "&" and "@" are dropped as punctuation. */
export const FILLER_WORDS = ['at', 'and', 'stop'];

/** People write "N State St" for a street that the feed calls "State St". */
export const COMPASS_WORDS = ['north', 'east', 'south', 'west'];

const FULL_WORDS = new Map(
  Object.entries({
    av: 'avenue',
    ave: 'avenue',
    blk: 'block',
    blvd: 'boulevard',
    centre: 'center',
    cir: 'circle',
    cres: 'crescent',
    ct: 'court',
    ctr: 'center',
    dr: 'drive',
    ft: 'fort',
    hts: 'heights',
    hwy: 'highway',
    ln: 'lane',
    mt: 'mount',
    pkwy: 'parkway',
    pl: 'place',
    pt: 'point',
    rd: 'road',
    sq: 'square',
    st: 'street',
    // "St" abbreviates both words, so they share one term.
    saint: 'street',
    stn: 'station',
    ter: 'terrace',
    trl: 'trail',
    wy: 'way',
    n: 'north',
    e: 'east',
    s: 'south',
    w: 'west',
    ne: 'northeast',
    nw: 'northwest',
    se: 'southeast',
    sw: 'southwest',
    first: '1st',
    second: '2nd',
    third: '3rd',
    fourth: '4th',
    fifth: '5th',
    sixth: '6th',
    seventh: '7th',
    eighth: '8th',
    ninth: '9th',
    tenth: '10th',
  }),
);

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`\u2018\u2019]/g;
const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-_{-\u00bf\u2000-\u206f]+/;

/** Splits text into lowercase words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/\bmc\s+/g, 'mc')
    .split(SPACES_AND_PUNCTUATION)
    .filter((word) => word !== '');
}

/** Keeps filler words when there are no others, since "and" may be the start of "Anderson". */
export function removeFillerWords(words: string[]): string[] {
  const significantWords = words.filter((word) => !FILLER_WORDS.includes(word));
  return significantWords.length > 0 ? significantWords : words;
}

export function expandAbbreviation(word: string): string {
  return FULL_WORDS.get(word) ?? word;
}

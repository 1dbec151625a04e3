import { getOrCreate } from '../../src/controllers/Transit/collections';
import {
  CODE_WORD_INDEX,
  expandAbbreviation,
  removeFillerWords,
  splitWords,
} from '../../src/controllers/Transit/searchWords';
import type { SearchIndex } from '../../src/types/scheduleAsset';
import type { Stop } from '../../src/types/transit';

export function getNameWords(stop: Stop): string[] {
  return removeFillerWords(splitWords(stop.name));
}

/** Builds the inverted index at compile time, so that the first keystroke costs no more than any other. */
export function compileSearchIndex(stops: Stop[]): SearchIndex {
  const postingsByTerm = new Map<string, number[]>();
  function addWord(word: string, stopIndex: number, wordIndex: number) {
    // Both spellings are indexed, since neither "pk" nor "park" is a prefix of both "pkwy" and "parkway".
    for (const term of new Set([word, expandAbbreviation(word)])) {
      getOrCreate(postingsByTerm, term, () => []).push(stopIndex, wordIndex);
    }
  }

  stops.forEach((stop, stopIndex) => {
    getNameWords(stop).forEach((word, wordIndex) => addWord(word, stopIndex, wordIndex));
    splitWords(stop.code).forEach((word) => addWord(word, stopIndex, CODE_WORD_INDEX));
  });
  const entries = [...postingsByTerm].sort(([first], [second]) => (first < second ? -1 : 1));
  return { terms: entries.map(([term]) => term), postings: entries.map(([, postings]) => postings) };
}

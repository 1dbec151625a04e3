import type { ScheduleAsset } from '../../types/scheduleAsset';
import { findLowerBound, getItem } from './collections';
import {
  CODE_WORD_INDEX,
  COMPASS_WORDS,
  expandAbbreviation,
  FILLER_WORDS,
  removeFillerWords,
  splitWords,
} from './searchWords';

// A stop's cost is the sum over the query's words, and the lowest cost ranks first. 0 means no match.
const WHOLE_WORD_COSTS = { code: 1, inOrder: 2, outOfOrder: 3 };
const PREFIX_COSTS = { code: 6, inOrder: 4, outOfOrder: 5 };

/** Bounds the work that a pasted paragraph can cause. */
const MAX_WORD_COUNT = 16;

/** Returns the cost of the best match of `word` in each stop, and the stops that match. */
function matchWord({ searchIndex, stops }: ScheduleAsset, word: string, wordIndex: number) {
  const { terms, postings } = searchIndex;
  const costs = new Uint8Array(stops.ids.length);
  const stopIndexes: number[] = [];

  function addTerm(termIndex: number, { code, inOrder, outOfOrder }: typeof PREFIX_COSTS) {
    const pairs = getItem(postings, termIndex);
    for (let index = 0; index < pairs.length; index += 2) {
      const stopIndex = pairs[index] ?? 0;
      const nameWordIndex = pairs[index + 1];
      const cost =
        nameWordIndex === CODE_WORD_INDEX ? code : nameWordIndex === wordIndex ? inOrder : outOfOrder;
      const previousCost = costs[stopIndex];
      if (!previousCost) stopIndexes.push(stopIndex);
      if (!previousCost || cost < previousCost) costs[stopIndex] = cost;
    }
  }

  const findTermIndex = (term: string) =>
    findLowerBound(terms.length, (index) => getItem(terms, index) < term);
  const fullWord = expandAbbreviation(word);
  const fullWordIndex = findTermIndex(fullWord);
  if (terms[fullWordIndex] === fullWord) addTerm(fullWordIndex, WHOLE_WORD_COSTS);
  for (let termIndex = findTermIndex(word); terms[termIndex]?.startsWith(word); termIndex++) {
    // A term that expands to `fullWord` lists no stop that `fullWord` has not matched already.
    if (expandAbbreviation(getItem(terms, termIndex)) !== fullWord) addTerm(termIndex, PREFIX_COSTS);
  }
  return { costs, stopIndexes };
}

function rankStops(asset: ScheduleAsset, words: string[], limit: number): number[] {
  const stopCount = asset.stops.ids.length;
  const [rarestMatch, ...otherMatches] = words
    .map((word, wordIndex) => matchWord(asset, word, wordIndex))
    .sort((first, second) => first.stopIndexes.length - second.stopIndexes.length);
  if (!rarestMatch) return [];

  // Packing the cost and the stop index into one number lets the engine's native sort rank them.
  let sortKeys = rarestMatch.stopIndexes.map((index) => (rarestMatch.costs[index] ?? 0) * stopCount + index);
  for (const { costs } of otherMatches) {
    sortKeys = sortKeys
      .filter((key) => costs[key % stopCount])
      .map((key) => key + getItem(costs, key % stopCount) * stopCount);
  }
  return Array.from(new Uint32Array(sortKeys).sort().subarray(0, limit), (key) => key % stopCount);
}

/** Drops the words that a stop's name may lack: compass points, and a filler word that is still being typed. */
function removeOptionalWords(words: string[]): string[] {
  return words.filter((word, index) => {
    const isPartialFiller =
      index === words.length - 1 && FILLER_WORDS.some((filler) => filler.startsWith(word));
    return !isPartialFiller && !COMPASS_WORDS.includes(expandAbbreviation(word));
  });
}

/** Finds the stops whose name or code matches every word of `query`, best match first. */
export function searchStopIndexes(asset: ScheduleAsset, query: string, limit: number): number[] {
  const words = removeFillerWords(splitWords(query));
  if (words.length > MAX_WORD_COUNT) return [];

  const stopIndexes = rankStops(asset, words, limit);
  if (stopIndexes.length > 0) return stopIndexes;
  const requiredWords = removeOptionalWords(words);
  return requiredWords.length < words.length ? rankStops(asset, requiredWords, limit) : [];
}

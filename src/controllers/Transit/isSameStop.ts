import type { Stop } from '../../types/transit';
import { getDistanceM } from '../../utils/geo';
import { expandAbbreviation, removeFillerWords, splitWords } from './searchWords';

/** A stop that has moved farther is outside the 40 m within which a rider counts as being at it. */
const MAX_SHIFT_M = 40;

function getFullWords(name: string): string[] {
  return removeFillerWords(splitWords(name)).map(expandAbbreviation);
}

/** Another spelling or an added word leaves the name that the rider has learned recognizable. */
function isSameName(savedName: string, name: string): boolean {
  if (savedName === name) return true;
  const words = getFullWords(name);
  return getFullWords(savedName).every((word) => words.includes(word));
}

/** Whether `stop` is still the stop that a trip saved. Agencies reuse ids, so an equal id is not enough. */
export function isSameStop(savedStop: Stop, stop: Stop): boolean {
  return (
    savedStop.code === stop.code &&
    isSameName(savedStop.name, stop.name) &&
    getDistanceM(savedStop, stop) <= MAX_SHIFT_M
  );
}

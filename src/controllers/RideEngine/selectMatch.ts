import { TRACKING } from '../../constants/rideThresholds';
import type { Candidate, RidePlan } from '../../types/rideEngine';
import { findMinimum } from './findMinimum';
import { getPassedM } from './getPassedM';
import { countStopsLeft, getPattern } from './rideQueries';
import type { AcceptedFix } from './rideUpdate';

/** The items that pass `predicate`, or all of them if none does. */
function preferItems<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  const preferred = items.filter(predicate);
  return preferred.length > 0 ? preferred : items;
}

/** Chooses the plausible candidate that is safest to alert on. */
export function selectMatch(
  plan: RidePlan,
  candidates: Candidate[],
  patternIndex: number,
  accepted: AcceptedFix,
): Candidate {
  const isBeforeBell = (candidate: Candidate) =>
    countStopsLeft(getPattern(plan, candidate.patternIndex), getPassedM(candidate.progressM, accepted)) > 1;

  let choices = candidates.filter(({ cost }) => cost <= TRACKING.plausibleCost);
  // A street that the route uses both ways fits either direction.
  choices = preferItems(choices, ({ mode }) => mode !== 'reverse');
  // The bell waits until it is right on every pattern that the bus could be following.
  choices = preferItems(choices, isBeforeBell);
  // The count of stops stays on one pattern until the fixes rule it out.
  choices = preferItems(choices, (candidate) => candidate.patternIndex === patternIndex);
  const firstPatternIndex = Math.min(...choices.map((candidate) => candidate.patternIndex));
  choices = choices.filter((candidate) => candidate.patternIndex === firstPatternIndex);
  return findMinimum(choices, ({ progressM }) => progressM);
}

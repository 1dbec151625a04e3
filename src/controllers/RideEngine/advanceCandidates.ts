import { TRACKING } from '../../constants/rideThresholds';
import type { Candidate, PlanPattern } from '../../types/rideEngine';
import { findMinimum } from './findMinimum';
import type { Projection } from './polyline';

/** The movement from the tracker's origin to a fix. */
export type Movement = {
  /** In a straight line. */
  distanceM: number;
  /** Estimated from the speed and the elapsed time. Null when nothing connects the origin to the fix. */
  estimatedTravelM: number | null;
  accuracyM: number;
};

type Target = { mode: 'forward' | 'reverse'; progressM: number };

function getErrorM({ accuracyM }: Movement): number {
  return Math.hypot(accuracyM, TRACKING.shapeErrorM);
}

function getEvidenceWeight({ distanceM }: Movement): number {
  return Math.min(1, distanceM / TRACKING.stepM);
}

/** Following the shape: the advance along it should equal the distance moved. */
function followShape(from: Candidate, { mode, progressM }: Target, movement: Movement): Candidate | null {
  const { distanceM, estimatedTravelM } = movement;
  if (from.mode !== mode || estimatedTravelM === null) return null;
  const advanceM = mode === 'forward' ? progressM - from.progressM : from.progressM - progressM;
  const bendM = advanceM > distanceM ? TRACKING.bendRatio * Math.max(distanceM, estimatedTravelM) : 0;
  const cost = from.cost + Math.abs(advanceM - distanceM) / (getErrorM(movement) + bendM);
  return { patternIndex: from.patternIndex, mode, progressM, travelM: from.travelM + advanceM, cost };
}

/** Joining the shape after a detour or a shortcut: the more of it is skipped, the less likely. */
function joinShape(from: Candidate, target: Target, movement: Movement, pattern: PlanPattern): Candidate {
  const { mode, progressM } = target;
  const advanceM = progressM - from.progressM;
  const detourM = movement.distanceM + (from.mode === 'offRoute' ? from.travelM : 0);
  const isBackward = mode === 'reverse' || advanceM < -TRACKING.correctionM;
  const skipCost = isBackward
    ? TRACKING.maxSkipCost
    : Math.min(TRACKING.maxSkipCost, Math.max(0, advanceM - detourM) / TRACKING.skipScaleM);
  const alightM = pattern.alightStop.progressM;
  const skipsAlightStop = from.progressM < alightM && progressM > alightM + TRACKING.stepM;
  const cost =
    from.cost +
    TRACKING.joinCost +
    (from.mode === 'offRoute' ? 0 : TRACKING.leaveCost) +
    skipCost +
    (skipsAlightStop ? TRACKING.skipAlightStopCost : 0);
  return { patternIndex: from.patternIndex, mode, progressM, travelM: 0, cost };
}

function leaveShape(from: Candidate, movement: Movement): Candidate {
  const wasOffRoute = from.mode === 'offRoute';
  return {
    patternIndex: from.patternIndex,
    mode: 'offRoute',
    progressM: from.progressM,
    travelM: (wasOffRoute ? from.travelM : 0) + movement.distanceM,
    cost:
      from.cost +
      (wasOffRoute ? 0 : TRACKING.leaveCost) +
      TRACKING.offRouteCost * getEvidenceWeight(movement),
  };
}

/** An offset is weak evidence against the shape, but strong evidence for a nearer part of it. */
function getOffsetCost(offsetM: number, minOffsetM: number, movement: Movement): number {
  const shapeCost = Math.max(0, offsetM - TRACKING.shapeErrorM) / getErrorM(movement);
  const errorM = Math.hypot(movement.accuracyM, TRACKING.laneErrorM);
  const nearerPartCost = Math.min(
    TRACKING.maxNearerPartCost,
    (offsetM ** 2 - minOffsetM ** 2) / (2 * errorM ** 2),
  );
  return shapeCost * getEvidenceWeight(movement) + nearerPartCost;
}

function findCheapest(candidates: Candidate[]): Candidate {
  return findMinimum(candidates, ({ cost }) => cost);
}

/**
 * One Viterbi step on one pattern: the cheapest way to reach each projection in each direction,
 * and the cheapest way to be off the route.
 */
export function advanceCandidates(
  candidates: Candidate[],
  projections: Projection[],
  movement: Movement,
  pattern: PlanPattern,
): Candidate[] {
  const advanced = [findCheapest(candidates.map((from) => leaveShape(from, movement)))];
  const minOffsetM = Math.min(...projections.map(({ offsetM }) => offsetM));
  for (const { progressM, offsetM } of projections) {
    if (offsetM > TRACKING.radiusM) continue;
    const offsetCost = getOffsetCost(offsetM, minOffsetM, movement);
    for (const mode of ['forward', 'reverse'] as const) {
      const target = { mode, progressM };
      const best = findCheapest(
        candidates.map((from) => {
          const joined = joinShape(from, target, movement, pattern);
          const followed = followShape(from, target, movement);
          return followed && followed.cost <= joined.cost ? followed : joined;
        }),
      );
      const directionCost = mode === 'reverse' ? TRACKING.reverseCost * getEvidenceWeight(movement) : 0;
      advanced.push({ ...best, cost: best.cost + offsetCost + directionCost });
    }
  }
  return advanced;
}

import { MINUTE_MS, SECOND_MS } from '../utils/time';

export const SIGNAL = {
  /** A less accurate fix cannot tell neighboring stops apart. */
  maxAccuracyM: 50,
  /** Assumed when a phone reports an accuracy of 0, which means unknown. */
  defaultAccuracyM: 20,
  /** One or two missed fixes are routine. */
  missedFixCount: 3,
  /** A phone's first fix can be a cached one, from before the ride. */
  maxAgeAtStartMs: MINUTE_MS,
  /** No bus reaches 160 km/h. */
  maxSpeedMps: 45,
  /** How far the mean speed between two fixes can exceed the speed at both. */
  maxSpeedGainMps: 10,
  /** Stands in for an unknown speed when a fix is tested for a jump: a bus in town. */
  assumedSpeedMps: 15,
  /** Over a longer gap, the speeds at its ends say nothing about the speed within it. */
  speedValidityMs: 20 * SECOND_MS,
  /** Outliers that agree for this long mean that the last accepted fix was the wrong one. */
  relocationMs: 35 * SECOND_MS,
} as const;

export const SPEED = {
  /** 15 km/h: faster than a rider runs. */
  vehicleMps: 15 / 3.6,
  /** 8 km/h: a bus that is stopping, or a rider on foot. */
  slowMps: 8 / 3.6,
  /** Over a shorter time, position noise outweighs movement. */
  sampleIntervalMs: 4 * SECOND_MS,
  /** Over this time, it no longer makes a walk look like a drive. */
  reliableIntervalMs: 10 * SECOND_MS,
  /** The current interval and the two before it. */
  sampleCount: 3,
  /** Errors of nearby fixes are correlated, so only this share of the accuracy counts as noise. */
  noiseRatio: 0.8,
} as const;

export const STOP_MATCHING = {
  /** Covers a bay in a bus station that the shape only passes. */
  radiusM: 150,
  /** Where a shape uses a street twice, this favors the pass with the stop on the door side. */
  wrongSideCostM: 8,
  /** Per meter out of order. Finite, since feeds do swap neighboring stops. */
  reversalCostRatio: 5,
} as const;

/** Costs have no unit: 1 is a disagreement of about one standard error. */
export const TRACKING = {
  /** A fix farther from the shape is not on it. */
  radiusM: 100,
  /** A fix beyond this multiple of the estimated travel, plus `nearOriginM`, did not follow the shape there. */
  maxTravelRatio: 2,
  /** Evidence is counted per step of this length, so the fix rate and standing still add none. */
  stepM: 40,
  /** Shapes follow the center of the street, and are simplified. */
  shapeErrorM: 15,
  /** Two parts of a shape are told apart more finely than that. */
  laneErrorM: 8,
  /** Bounded, since a bus can be nearer to the wrong part for a few steps. */
  maxNearerPartCost: 3,
  /** A path that bends exceeds the straight line between two fixes, by about this share of its length. */
  bendRatio: 0.5,
  /** Assumed between two fixes that are both slower, since the bus can move in between. */
  typicalSpeedMps: 8,
  /** The cost of a step off the route. A better match on the shape wins. */
  offRouteCost: 4,
  /** The cost of a step against the shape's direction. It settles a street that the route uses both ways. */
  reverseCost: 0.3,
  /** Above `plausibleCost`, so that leaving the route needs evidence. */
  leaveCost: 2.5,
  /** With `plausibleCost`, more than one step gains: crossing the route is not rejoining it. */
  joinCost: 3,
  /** Each such length of shape that a shortcut skips costs 1... */
  skipScaleM: 150,
  /** ...up to this cost, which is also that of going back or of turning around. */
  maxSkipCost: 10,
  /** A detour can share a street with the route beyond the rider's stop. */
  skipAlightStopCost: 10,
  /** Candidates within this cost of the best could be the true one. */
  plausibleCost: 2,
  /** Candidates beyond this cost are dropped. It exceeds the cost of any jump. */
  maxCost: 30,
  /** A fix this close to the tracker's origin, at first the boarding stop, can have come from it. */
  nearOriginM: 300,
  /** Progress that falls by more than this is a correction, not noise. */
  correctionM: 150,
} as const;

export const BOARDING = {
  atStopRadiusM: 40,
  /** Beyond the noise of a rider who waits at the stop. */
  distanceM: 100,
  /** With the fix's accuracy, the least `distanceM`, for a leg so short that the bell is due sooner. */
  minDistanceM: 48,
  /** On such a leg, boarding is detected this far before the rider's stop. */
  shortLegLeadM: 220,
  /** Over a shorter time, drift can carry a rider on foot faster than a walk. */
  minGapMs: 20 * SECOND_MS,
  /** A rider who has been this far from the stop and stands at it again is not on the bus. */
  returnDistanceM: 150,
  /** Later in the ride, a stray tap on "I am not on the bus" would cost the bell. */
  undoMs: 2 * MINUTE_MS,
  /** Longer than a red light: the rider has left the vehicle that was not the bus. */
  declineMs: 2 * MINUTE_MS,
  /** Buses run early, and the rider needs time to get ready. */
  getOnLeadMs: MINUTE_MS,
  /** A timetable is exact to the minute only. */
  lateGraceMs: MINUTE_MS,
} as const;

/** A stop is passed once progress exceeds it by a margin. An early bell stops the bus at the wrong stop. */
export const PASSING = {
  /** A bus can halt a length beyond the sign. */
  marginM: 12,
  /** The margin grows by this multiple of the fix's accuracy. */
  accuracyRatio: 1.3,
  /** Added for a slow bus, which may still be pulling in to the stop. */
  slowMarginM: 20,
  /** A bus that is leaving reaches this speed at about the margin, so the bell is hardly delayed. */
  slowMps: 6,
  /** Below this, a braking bus halts within about 30 m, so it counts as slow too. */
  brakingMps: 9,
  /** Above the speed noise of a phone at rest. */
  standingMps: 1,
  /** A standing bus gives many fixes, so some drift far. Its slow margin is at least this multiple of the accuracy. */
  driftRatio: 2,
} as const;

export const ALIGHTING = {
  /** Time to stand up and reach the door. */
  getOffDistanceM: 80,
  /** The distances here allow for this accuracy. A worse fix must clear them by the excess. */
  nominalAccuracyM: 10,
  /** Any closer, and the driver cannot stop for a bell. */
  minBellDistanceM: 40,
  /** Time to hear "Ring the bell now" before "Get off now" replaces it. */
  minBellDurationMs: 4 * SECOND_MS,
  /** Two bus lengths: any stop this close to the rider's is as good as it. */
  sameStopDistanceM: 25,
  /** A turning loop, which a bus may leave out. */
  maxLoopLengthM: 300,
  /** A bus halts within this of the sign. */
  arrivedRadiusM: 40,
  /** Beyond where a bus halts for the stop, even behind another bus. */
  missedDistanceM: 60,
  /** Longer than a bus stands at a stop. */
  arrivedTimeoutMs: 3 * MINUTE_MS,
} as const;

export const WRONG_BUS = {
  offRouteDistanceM: 200,
  /** Outlasts a detour around one block. */
  offRouteDurationMs: MINUTE_MS,
  /** More than a bus drives backward along the shape to leave a station. */
  reverseDistanceM: 200,
} as const;

export const WALKING = {
  /** A brisk walk with speed noise. A bus exceeds it whenever it moves freely. */
  maxSpeedMps: 2.8,
  /** Allows one missed fix in battery saver. A longer gap could hide a drive. */
  maxGapMs: 35 * SECOND_MS,
  /** Added to the fix's accuracy: farther than a bus creeps into a layover bay. */
  distanceM: 75,
  /** Covering that distance sooner is a bus crawling through a station. */
  minDurationMs: 40 * SECOND_MS,
  /** Added to the fix's accuracy: wider than a street. */
  offsetM: 30,
} as const;

export const CHECKPOINT = {
  /** Time to read the card and look out of the window. */
  cardDurationMs: 20 * SECOND_MS,
  /** After a longer gap between fixes, a landmark that was passed is out of sight. */
  maxGapMs: 20 * SECOND_MS,
} as const;

export const TICKS = {
  /** A longer silence means that the app was suspended, and may have fixes queued. */
  pauseMs: 30 * SECOND_MS,
  /** Time for those fixes to arrive before a tick can end the ride. */
  catchUpMs: 10 * SECOND_MS,
} as const;

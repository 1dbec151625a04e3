import { z } from 'zod';

const coordinateSchema = z.object({ lat: z.number(), lon: z.number() });

/** `progressM` is always a distance along the pattern's shape, from the start of the shape. */
const vertexSchema = coordinateSchema.extend({ progressM: z.number() });

const planStopSchema = z.object({
  stop: coordinateSchema.extend({ id: z.string(), code: z.string(), name: z.string() }),
  progressM: z.number(),
});

const planPatternSchema = z.object({
  polyline: z.array(vertexSchema).min(2),
  boardStop: planStopSchema,
  alightStop: planStopSchema,
  intermediateStops: z.array(planStopSchema),
  /** The stops after `alightStop`. */
  laterStops: z.array(planStopSchema),
  /** One per checkpoint. `progressM` is where the shape enters its radius; null if it is skipped. */
  checkpoints: z.array(z.object({ id: z.string(), radiusM: z.number(), progressM: z.number().nullable() })),
});

export const ridePlanSchema = z.object({
  patterns: z.array(planPatternSchema).min(1),
  warnStops: z.literal([1, 2, 3]),
  intervalS: z.number().positive(),
});

const fixSchema = coordinateSchema.extend({
  timeMs: z.number(),
  accuracyM: z.number(),
  speedMps: z.number().nullable(),
});

/** One hypothesis of where the rider is on a pattern. */
const candidateSchema = z.object({
  patternIndex: z.int().nonnegative(),
  mode: z.enum(['forward', 'reverse', 'offRoute']),
  /** With `offRoute`, where the rider left the shape. */
  progressM: z.number(),
  /** Distance traveled since the candidate entered its mode. */
  travelM: z.number(),
  /** Disagreement with the fixes so far, relative to the best candidate. */
  cost: z.number(),
});

const signalSchema = z.object({
  timeoutMs: z.number(),
  /** The last accepted fix. Its `speedMps` is the engine's estimate. */
  lastFix: fixSchema.nullable(),
  lastInaccurateFixMs: z.number().nullable(),
  /** A few accepted fixes as reported, oldest first, from which speed is derived. */
  speedSamples: z.array(fixSchema),
  /** Consecutive fixes that agree with each other but are unreachable from `lastFix`. */
  outliers: z.object({ startMs: z.number(), lastFix: fixSchema }).nullable(),
});

/** Everything that "I am not on the bus" discards. */
const journeySchema = z.object({
  /** When the vehicle was first seen moving along the route. */
  departedMs: z.number().nullable(),
  maxBoardStopDistanceM: z.number(),
  /** The progress that is certainly behind the bus. */
  passedM: z.number(),
  nextCheckpointIndex: z.int().nonnegative(),
  checkpointCard: z.object({ checkpointId: z.string(), startMs: z.number() }).nullable(),
  ringBellMs: z.number().nullable(),
  hasReachedAlightStop: z.boolean(),
  arrivedMs: z.number().nullable(),
  hasMissedStop: z.boolean(),
  isWrongBus: z.boolean(),
  hasDrivenOffRoute: z.boolean(),
  offRouteSinceMs: z.number().nullable(),
  /** Where the current run of fixes at walking speed or less started. */
  walkOrigin: fixSchema.extend({ progressM: z.number() }).nullable(),
});

export const rideStateSchema = z.object({
  phase: z.enum(['walkingToStop', 'waiting', 'onBoard', 'approaching', 'alight', 'arrived']),
  outcome: z.enum(['arrived', 'ended', 'missed']).nullable(),
  isOffBus: z.boolean(),
  startedMs: z.number(),
  busDueMs: z.number().nullable(),
  /** The latest tick, and the first one since timers last paused. */
  ticks: z.object({ lastMs: z.number(), resumedMs: z.number() }),
  signal: signalSchema,
  /** The candidates as of `origin`. The rider was last near it at `timeMs`. */
  tracker: z
    .object({ origin: coordinateSchema, timeMs: z.number(), candidates: z.array(candidateSchema) })
    .nullable(),
  /** The candidate that the alerts follow. */
  match: candidateSchema,
  /** True once the phase has been `waiting`, by a fix or by a tap. */
  hasWaited: z.boolean(),
  /** The last fix at the boarding stop. */
  seenAtStopMs: z.number().nullable(),
  /** After "I am not on the bus" in a moving vehicle, the last time at vehicle speed. */
  declinedVehicleMs: z.number().nullable(),
  journey: journeySchema,
});

export type Vertex = z.infer<typeof vertexSchema>;
export type PlanPattern = z.infer<typeof planPatternSchema>;
export type RidePlan = z.infer<typeof ridePlanSchema>;
export type Candidate = z.infer<typeof candidateSchema>;
export type Signal = z.infer<typeof signalSchema>;
export type Journey = z.infer<typeof journeySchema>;
export type RideState = z.infer<typeof rideStateSchema>;

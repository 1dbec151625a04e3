import type { Coordinate, Fix } from './geo';
import type { Stop } from './transit';

export type WarnStops = 1 | 2 | 3;

export type RidePhase = 'walkingToStop' | 'waiting' | 'onBoard' | 'approaching' | 'alight' | 'arrived';

export type RideOutcome = 'arrived' | 'ended' | 'missed';

export type RideAction = 'confirmAtStop' | 'confirmOnBus' | 'confirmNotOnBus' | 'confirmOffBus' | 'endTrip';

/** A pattern's whole shape and stops, with the indexes of the rider's two stops. */
export type LegShape = { shape: Coordinate[]; stops: Stop[]; boardIndex: number; alightIndex: number };

/** What `createRidePlan` needs. `patterns` has the most frequent pattern first. */
export type RidePlanInput = {
  patterns: LegShape[];
  checkpoints: (Coordinate & { id: string; radiusM: number })[];
  warnStops: WarnStops;
  intervalS: number;
};

export type RideInput =
  | { type: 'fix'; fix: Fix }
  | { type: 'tick'; timeMs: number }
  | { type: 'action'; timeMs: number; action: RideAction }
  | { type: 'vehicleStatus'; timeMs: number; stoppedAtStopId: string | null }
  /** When the bus to wait for is due; null when there is none. */
  | { type: 'busDue'; timeMs: number; dueMs: number | null };

export type RideAlert =
  | { kind: 'checkpoint'; timeMs: number; checkpointId: string }
  | {
      kind:
        | 'atStop'
        | 'boarded'
        | 'bellWarning'
        | 'ringBell'
        | 'alight'
        | 'arrived'
        | 'missedStop'
        | 'wrongBus'
        | 'rejoined'
        | 'offBus';
      timeMs: number;
    };

export type InstructionKind =
  | 'goToStop'
  | 'waitForBus'
  | 'getOnBus'
  | 'busLate'
  | 'stayOnBus'
  | 'checkpoint'
  | 'bellWarning'
  | 'ringBell'
  | 'getOff'
  /** At the rider's stop, possibly still aboard. */
  | 'arrived'
  /** Off the bus at the rider's stop. */
  | 'offBus'
  | 'missedStop'
  /** Off the bus after a missed stop. */
  | 'stayHere'
  | 'wrongBus'
  | 'weakSignal';

/** The engine's state as screens and notifications read it. */
export type RideStatus = {
  instructionKind: InstructionKind;
  phase: RidePhase;
  /** True with `weakSignal`, and beside an instruction that outranks it. */
  isSignalWeak: boolean;
  /** Null before the first usable fix and after boarding. */
  distanceToBoardStopM: number | null;
  stopsLeft: number;
  /** `stopsLeft` at boarding. */
  stopCount: number;
  /** After a missed stop, the stop to get off at. Null past a pattern's last stop. */
  nextStop: Stop | null;
  /** Set while `instructionKind` is `checkpoint`. */
  checkpointId: string | null;
  /** True when "Get off now" has come with no bell before it. */
  hasSkippedBell: boolean;
  canUndoBoarding: boolean;
  /** Set once the ride has ended. The engine then ignores every input. */
  outcome: RideOutcome | null;
};

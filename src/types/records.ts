import type { Coordinate } from './geo';
import type { RideOutcome, RidePhase, WarnStops } from './ride';
import type { TripLeg } from './transit';

// Fields named `...PhotoFile` hold a `PhotoStore` file name, because absolute URIs change between installs.

export type Trip = TripLeg & {
  id: string;
  name: string;
  destinationPhotoFile: string | null;
  boardStopPhotoFile: string | null;
  alightStopPhotoFile: string | null;
  checkpointIds: string[];
  /** On a return trip, the trip that it returns from. */
  outboundTripId: string | null;
  /** Empty when the trip has no closing instruction. */
  arrivalInstruction: string;
  arrivalPhotoFile: string | null;
  packingList: string[];
  createdAt: string;
  updatedAt: string;
};

export type Side = 'left' | 'right';

export type Checkpoint = Coordinate & {
  id: string;
  tripId: string;
  order: number;
  description: string;
  photoFile: string | null;
  side: Side;
  radiusM: number;
};

/** A trip with its checkpoints, in order. */
export type SavedTrip = Trip & { checkpoints: Checkpoint[] };

export type CheckpointDraft = Omit<Checkpoint, 'tripId' | 'order'>;

/** What the editor saves. `id` is null for a new trip. */
export type TripDraft = Omit<Trip, 'id' | 'checkpointIds' | 'createdAt' | 'updatedAt'> & {
  id: string | null;
  checkpoints: CheckpointDraft[];
};

export type Helper = {
  id: string;
  name: string;
  /** E.164. */
  phone: string;
  photoFile: string | null;
  isPrimary: boolean;
};

export type HelperDraft = Omit<Helper, 'id'> & { id: string | null };

type TextScale = 1 | 1.25 | 1.5;

export type Settings = {
  isFirstRunComplete: boolean;
  /** Null while consent is declined or withdrawn. */
  consentAt: string | null;
  /** Random, and identifies the export's rows. Null until consent is first given. */
  studyCode: string | null;
  warnStops: WarnStops;
  voice: boolean;
  textScale: TextScale;
  batterySaver: boolean;
  driverCardNote: string;
};

export type HelpMessageKind = 'lost' | 'missedStop' | 'arrived' | 'location';

/** Every detail is an enumerated value, so an event holds no location and no free text. */
export type RideEventData =
  | { type: 'stateChange'; detail: RidePhase | 'missedStop' }
  | { type: 'checkpoint'; detail: Side }
  | { type: 'bellAlert'; detail: 'bellWarning' | 'ringBell' }
  | { type: 'helpCall'; detail: 'helper' | 'emergency' }
  | { type: 'helpText'; detail: HelpMessageKind }
  | { type: 'offRoute'; detail: 'wrongBus' | 'rejoined' };

export type RideEvent = RideEventData & { at: string };

/** A finished ride session with its events. */
export type RideLog = {
  id: string;
  tripId: string;
  /** For the caregiver's history only; never exported. */
  tripName: string;
  startedAt: string;
  endedAt: string;
  outcome: RideOutcome;
  warnStops: WarnStops;
  appVersion: string;
  /** Whether consent was in force when the ride began. */
  hasConsent: boolean;
  events: RideEvent[];
};

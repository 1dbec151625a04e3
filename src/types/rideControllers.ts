import type { Fix } from './geo';
import type { ReadonlyStore } from './observable';
import type { RideEventData, SavedTrip } from './records';
import type { RideAction, RideStatus } from './ride';
import type { Departure, OtherBus } from './transit';

/** The bus that the rider waits for. */
export type BusWait = {
  /** Null when no bus runs within a week, or the schedule has expired. */
  departure: Departure | null;
  /** Whole minutes, never negative. Null without a departure. */
  minutesLeft: number | null;
  otherBus: OtherBus | null;
  /** True once an earlier bus has been 10 minutes late and `departure` is the one after it. */
  hasSkippedLateBus: boolean;
  /** True when the last bus of the day has gone, so that waiting would strand the rider. */
  isServiceOver: boolean;
  isLiveDataMissing: boolean;
  isScheduleExpired: boolean;
};

export type LocationProblem = 'locationOff' | 'locationDenied' | 'locationApproximate';

/** In order of severity. */
export type RideWarning =
  LocationProblem | 'trackingFailed' | 'lowBattery' | 'keepAppOpen' | 'notificationsOff' | 'saveFailed';

/** `notificationBody` also holds what the screen shows beside `detail`, such as the bus's sign. */
export type InstructionText = { title: string; detail: string; notificationBody: string; speech: string };

/** What the Ride screen renders, for a real ride or a practice. A field keeps its identity while equal. */
export type RideView = {
  trip: SavedTrip;
  status: RideStatus;
  instruction: InstructionText;
  /** Null once the rider is aboard. */
  busWait: BusWait | null;
  warnings: RideWarning[];
};

export type RideController = {
  /** After `offBus` or `stayHere`, tracking has stopped but `view` stays until `closeRide`. */
  store: ReadonlyStore<{ view: RideView | null }>;
  /**
   * Restores the stored ride or closes an abandoned one, checks permissions and the battery, and restarts
   * tracking. Call it at start-up and on return to the foreground.
   */
  resumeRide(): Promise<void>;
  /** Rejects when the trip no longer matches the schedule. Does nothing during a ride. */
  startRide(trip: SavedTrip): Promise<void>;
  /** Restores the ride first, so it works after process death. It never rejects. */
  processFixes(fixes: Fix[]): Promise<void>;
  /** Resolves once the latest alert's sound has played and its speech has started. It never rejects. */
  waitForAlert(): Promise<void>;
  performAction(action: Exclude<RideAction, 'endTrip'>): Promise<void>;
  /** Ends the ride if it is still running, logs it and clears `view`. */
  closeRide(): Promise<void>;
  /** Stops the ride without logging it. */
  discardRide(): Promise<void>;
  repeatInstruction(): Promise<void>;
  /** Does nothing outside a ride. */
  recordEvent(event: RideEventData): Promise<void>;
  getLastFix(): Fix | null;
};

export type ReadinessProblem =
  | { kind: LocationProblem | 'outsideCity' | 'lowBattery' | 'noBusHome' | 'tripChanged' }
  | { kind: 'noMoreBuses'; nextDeparture: Departure | null }
  | { kind: 'longWait'; nextDeparture: Departure };

export type ReadinessController = {
  /** The most serious problem that is not in `acceptedKinds`, or null when the ride can start. */
  findProblem(trip: SavedTrip, acceptedKinds: ReadinessProblem['kind'][]): Promise<ReadinessProblem | null>;
};

export type PracticeState = {
  view: RideView;
  stepIndex: number;
  stepCount: number;
  canMissStop: boolean;
};

export type PracticeController = {
  store: ReadonlyStore<{ practice: PracticeState | null }>;
  startPractice(trip: SavedTrip): void;
  showNextStep(): void;
  showPreviousStep(): void;
  /** Replaces the remaining steps with those of a missed stop. */
  missStop(): void;
  repeatInstruction(): void;
  closePractice(): void;
};

export type RideControllers = {
  ride: RideController;
  readiness: ReadinessController;
  practice: PracticeController;
};

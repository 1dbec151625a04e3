import type { ReadonlyStore } from './observable';
import type { Helper, HelperDraft, RideLog, SavedTrip, Settings, TripDraft } from './records';

// A method that writes rejects when storage fails, and leaves the controller's state unchanged.

export type DataState = {
  /** `failed` is a read error; `newerVersion` is data from a later release, which stays untouched. */
  status: 'loading' | 'ready' | 'failed' | 'newerVersion';
  /** Corrupt records that the caregiver has not yet been told about. */
  quarantinedCount: number;
};

type DataController = {
  store: ReadonlyStore<DataState>;
  /** Loads settings, trips and helpers. It never rejects, and reads neither ride logs nor SecureStore. */
  loadData(): Promise<void>;
  dismissQuarantineNotice(): Promise<void>;
  /** Deletes photos that no stored record names. Editors call it when they close. It never rejects. */
  deleteUnusedPhotos(): Promise<void>;
  deleteAllData(): Promise<void>;
};

export type SettingsController = {
  store: ReadonlyStore<Settings>;
  updateSettings(changes: Partial<Omit<Settings, 'consentAt' | 'studyCode'>>): Promise<void>;
  setConsent(hasConsent: boolean): Promise<void>;
};

export type TripController = {
  /** Oldest first, with each return trip directly after its outbound trip. */
  store: ReadonlyStore<{ trips: SavedTrip[] }>;
  saveTrip(draft: TripDraft): Promise<SavedTrip>;
  /** Removes the trip's checkpoints and photos too. Its return trip becomes an ordinary trip. */
  deleteTrip(tripId: string): Promise<void>;
};

export type HelperController = {
  /** The primary helper is first. */
  store: ReadonlyStore<{ helpers: Helper[] }>;
  saveHelper(draft: HelperDraft): Promise<void>;
  /** Rejects for the last helper. Deleting the primary helper promotes the next one. */
  deleteHelper(helperId: string): Promise<void>;
};

export type PinCheck =
  | { result: 'accepted' }
  | { result: 'rejected'; attemptsLeft: number }
  | { result: 'lockedOut'; untilMs: number };

export type PinController = {
  store: ReadonlyStore<{ isUnlocked: boolean; lockedOutUntilMs: number | null }>;
  /** Reads the stored lockout. `hasPin` is false when SecureStore holds no PIN. */
  loadPinState(): Promise<{ hasPin: boolean }>;
  /** Replaces the PIN and the recovery code, and returns the new code. It does not unlock. */
  createPin(pin: string): Promise<string>;
  /** Needs caregiver mode, and keeps the recovery code. */
  changePin(pin: string): Promise<void>;
  unlockWithPin(pin: string): Promise<PinCheck>;
  /** Shares the PIN's lockout. It does not unlock; the caller then calls `createPin`. */
  verifyRecoveryCode(code: string): Promise<PinCheck>;
  lockCaregiverMode(): void;
  /** Restarts the idle timeout. */
  recordActivity(): void;
  /** Locks if the idle timeout has elapsed. Timers pause in the background, so call it on return. */
  checkIdleTimeout(): void;
  /** Suspends the idle timeout until the returned function is called. */
  suspendIdleTimeout(): () => void;
};

export type RideLogExport = { rideIds: string[]; columns: string[]; rows: (string | number)[][] };

export type RideLogController = {
  saveRideLog(rideLog: RideLog): Promise<void>;
  /** Newest first. */
  loadRideLogs(): Promise<RideLog[]>;
  deleteRideLogs(rideIds: string[]): Promise<void>;
  deleteAllRideLogs(): Promise<void>;
  /** Has no rows while consent is declined or withdrawn. */
  createExport(): Promise<RideLogExport>;
  shareExport(rideLogExport: RideLogExport): Promise<void>;
};

export type DataControllers = {
  data: DataController;
  settings: SettingsController;
  trips: TripController;
  helpers: HelperController;
  pin: PinController;
  rideLogs: RideLogController;
};

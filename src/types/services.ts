import type { ComponentType, Ref } from 'react';

import type { Coordinate, Fix } from './geo';
import type { Schedule, TransitFeed } from './transit';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` needs the phone's settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type Clock = { getNowMs(): number };

export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItems(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItems(entries: [string, string][]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
};

/** Unreadable while the phone is locked, so a ride must not depend on it. */
export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type CryptoProvider = {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the digest in hexadecimal. */
  hashSha256(text: string): Promise<string>;
};

export type LocationAccess = {
  foreground: PermissionStatus;
  background: PermissionStatus;
  isPrecise: boolean;
  areServicesEnabled: boolean;
};

export type LocationSource = {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Rejects when there is no position. It can stall, so callers set a timeout. */
  getCurrentFix(): Promise<Fix>;
  getLastKnownFix(): Promise<Fix | null>;
  /** Starts or restarts tracking. It can reject when the app is in the background. */
  startTracking(intervalS: number): Promise<void>;
  stopTracking(): Promise<void>;
  /** The only path for tracked fixes, in the foreground and the background. The source awaits `handler`. */
  setFixHandler(handler: (fixes: Fix[]) => Promise<void>): void;
};

/** `progress` is silent; `step`, `bell`, `getOff` and `warning` each have a sound and a vibration. */
export type NotificationKind = 'progress' | AlertSignal;

export type Notifier = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** `progress` replaces the previous `progress`; any other kind replaces the previous alert. */
  sendNotification(kind: NotificationKind, title: string, body: string): Promise<void>;
  /** Replaces the previously scheduled notification. */
  scheduleNotification(kind: NotificationKind, title: string, body: string, delayS: number): Promise<void>;
  cancelScheduledNotification(): Promise<void>;
  cancelAllNotifications(): Promise<void>;
};

export type AlertSignal = 'step' | 'bell' | 'getOff' | 'warning';

/** Resolves when the sound has finished. */
export type SoundPlayer = { playSound(signal: AlertSignal): Promise<void> };

export type Vibrator = {
  vibrateAlert(signal: AlertSignal): Promise<void>;
  vibrateTap(strength: 'light' | 'medium'): Promise<void>;
};

export type Speaker = {
  /** Interrupts earlier speech, and resolves once `text` has been handed to the speech engine. */
  speakText(text: string): Promise<void>;
  stopSpeech(): Promise<void>;
};

export type WakeLock = { acquireLock(): Promise<void>; releaseLock(): Promise<void> };

/** The level is from 0 to 1, or null when unknown. */
export type Battery = { getLevel(): Promise<number | null> };

export type Network = {
  isOnline(): boolean;
  subscribeToChanges(listener: () => void): Unsubscribe;
};

/** Each method rejects when no app can handle the request. */
export type AppLauncher = {
  openDialer(phone: string): Promise<void>;
  openTextComposer(phone: string, body: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** The phone's own location switch. */
  openLocationSettings(): Promise<void>;
};

export type PhotoStore = {
  /** Resizes and re-encodes the picture without its EXIF data, and returns its unique file name. */
  savePhoto(sourceUri: string): Promise<string>;
  getPhotoUri(fileName: string): string;
  listPhotos(): Promise<string[]>;
  deletePhoto(fileName: string): Promise<void>;
};

export type PhotoPicker = {
  /** Returns a temporary URI, or null when the user cancels. */
  pickFromLibrary(): Promise<string | null>;
  requestCameraPermission(): Promise<PermissionStatus>;
};

export type FileSharer = {
  shareCsvFile(fileName: string, content: string): Promise<void>;
  deleteSharedFiles(): Promise<void>;
};

export type MapMarker = Coordinate & {
  id: string;
  kind: 'stop' | 'selectedStop' | 'destination' | 'checkpoint';
  /** Read by screen readers. */
  label: string;
};

/** The map fills its parent. */
export type MapProps = {
  /** The map fits these coordinates, and fits them again when their values change. */
  focus: Coordinate[];
  markers: MapMarker[];
  routeLine?: Coordinate[];
  circle?: Coordinate & { radiusM: number };
  riderPosition?: Coordinate;
  /** The height of what overlaps the map's bottom edge. The provider's logo stays above it. */
  bottomInset?: number;
  onMarkerPress?(markerId: string): void;
  onMapPress?(position: Coordinate): void;
  /** Called when the user has finished moving the map. */
  onCenterChange?(center: Coordinate): void;
};

/** `takePhoto` returns a temporary URI. */
export type CameraHandle = { takePhoto(): Promise<string> };

/** The preview fills its parent. */
export type CameraProps = { ref: Ref<CameraHandle>; onReady(): void; onError(): void };

/** Everything that an entry point passes to `createAppContainer`. */
export type AppServices = {
  appVersion: string;
  clock: Clock;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  crypto: CryptoProvider;
  schedule: Schedule;
  transitFeed: TransitFeed;
  locationSource: LocationSource;
  notifier: Notifier;
  soundPlayer: SoundPlayer;
  vibrator: Vibrator;
  speaker: Speaker;
  wakeLock: WakeLock;
  battery: Battery;
  network: Network;
  appLauncher: AppLauncher;
  photoStore: PhotoStore;
  photoPicker: PhotoPicker;
  fileSharer: FileSharer;
  /** Null when the build has no map key. */
  MapView: ComponentType<MapProps> | null;
  CameraView: ComponentType<CameraProps>;
};

import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Clock, CryptoProvider } from '../../src/types/services';
import { throwIfFailing } from './throwIfFailing';

/** Reads `Date.now()`, so Jest's fake timers drive it. */
export function createFakeClock(): Clock {
  return { getNowMs: () => Date.now() };
}

export function createFakeCrypto(): CryptoProvider {
  return {
    createUuid: () => randomUUID(),
    getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}

export function createFakeWakeLock() {
  const wakeLock = {
    isHeld: false,
    shouldFail: false,
    async acquireLock() {
      throwIfFailing(wakeLock, 'acquireLock');
      wakeLock.isHeld = true;
    },
    async releaseLock() {
      throwIfFailing(wakeLock, 'releaseLock');
      wakeLock.isHeld = false;
    },
  };
  return wakeLock;
}

export function createFakeBattery() {
  const battery = {
    level: 0.8 as number | null,
    shouldFail: false,
    async getLevel(): Promise<number | null> {
      throwIfFailing(battery, 'getLevel');
      return battery.level;
    },
  };
  return battery;
}

export function createFakeNetwork() {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener());
    },
    isOnline: () => isOnline,
    subscribeToChanges(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeAppLauncher() {
  const appLauncher = {
    dialedPhones: [] as string[],
    composedTexts: [] as { phone: string; body: string }[],
    openedSettings: [] as ('app' | 'location')[],
    shouldFail: false,
    async openDialer(phone: string) {
      throwIfFailing(appLauncher, 'openDialer');
      appLauncher.dialedPhones.push(phone);
    },
    async openTextComposer(phone: string, body: string) {
      throwIfFailing(appLauncher, 'openTextComposer');
      appLauncher.composedTexts.push({ phone, body });
    },
    async openAppSettings() {
      throwIfFailing(appLauncher, 'openAppSettings');
      appLauncher.openedSettings.push('app');
    },
    async openLocationSettings() {
      throwIfFailing(appLauncher, 'openLocationSettings');
      appLauncher.openedSettings.push('location');
    },
  };
  return appLauncher;
}

import { createStore } from 'zustand/vanilla';

import { PIN_LENGTH } from '../../constants/limits';
import { createPinRepository, type PinRecord } from '../../repositories/pinRepository';
import type { PinCheck, PinController } from '../../types/dataControllers';
import type { AppServices } from '../../types/services';
import { createSerialQueue, runIgnoringErrors } from '../../utils/async';
import { SECOND_MS } from '../../utils/time';
import { createIdleTimer } from './createIdleTimer';
import { createRandomCode, normalizeCode } from './randomCodes';
import { createSaltedHash, matchesSaltedHash } from './saltedHash';

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 30 * SECOND_MS;
const NO_ATTEMPTS = { failedAttemptCount: 0, lockedOutUntilMs: null };
const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);

type PinState = ReturnType<PinController['store']['getState']>;

export function createPinController({
  clock,
  crypto,
  secureStorage,
}: AppServices): PinController & { deletePin(): Promise<void> } {
  const store = createStore<PinState>(() => ({ isUnlocked: false, lockedOutUntilMs: null }));
  const repository = createPinRepository(secureStorage);
  const enqueueOperation = createSerialQueue();
  const idleTimer = createIdleTimer(clock, lockCaregiverMode);
  let cachedRecord: PinRecord | null = null;
  let lockoutTimer: ReturnType<typeof setTimeout> | undefined;

  function lockCaregiverMode(): void {
    idleTimer.stopTimer();
    store.setState({ isUnlocked: false });
  }

  function publishRecord(record: PinRecord | null): void {
    cachedRecord = record;
    const lockedOutUntilMs = record?.lockedOutUntilMs ?? null;
    if (lockedOutUntilMs === store.getState().lockedOutUntilMs) return;
    store.setState({ lockedOutUntilMs });
    clearTimeout(lockoutTimer);
    // A timer is independent of the clock, so it ends the lockout on time if the clock is set back.
    if (lockedOutUntilMs !== null) lockoutTimer = setTimeout(endLockout, lockedOutUntilMs - clock.getNowMs());
  }

  function endLockout(): Promise<void> {
    return enqueueOperation(async () => {
      if (cachedRecord?.lockedOutUntilMs) await saveAttempts({ ...cachedRecord, ...NO_ATTEMPTS });
    });
  }

  /** The attempts count in memory even if the write fails. */
  async function saveAttempts(record: PinRecord): Promise<void> {
    publishRecord(record);
    await runIgnoringErrors(() => repository.writePinRecord(record));
  }

  async function saveSecrets(record: PinRecord): Promise<void> {
    await repository.writePinRecord(record);
    publishRecord(record);
  }

  /** Clears an elapsed lockout, and caps one that a clock set back has made longer than `LOCKOUT_MS`. */
  async function loadRecord(): Promise<PinRecord | null> {
    const record = cachedRecord ?? (await repository.readPinRecord());
    const nowMs = clock.getNowMs();
    if (!record?.lockedOutUntilMs) publishRecord(record);
    else if (record.lockedOutUntilMs <= nowMs) await saveAttempts({ ...record, ...NO_ATTEMPTS });
    else {
      const lockedOutUntilMs = Math.min(record.lockedOutUntilMs, nowMs + LOCKOUT_MS);
      await saveAttempts({ ...record, lockedOutUntilMs });
    }
    return cachedRecord;
  }

  async function loadRequiredRecord(): Promise<PinRecord> {
    const record = await loadRecord();
    if (!record) throw new Error('No PIN is stored. Call createPin first.');
    return record;
  }

  function checkSecret(field: 'pin' | 'recoveryCode', secret: string): Promise<PinCheck> {
    return enqueueOperation(async () => {
      const record = await loadRequiredRecord();
      if (record.lockedOutUntilMs !== null) return { result: 'lockedOut', untilMs: record.lockedOutUntilMs };
      if (await matchesSaltedHash(crypto, secret, record[field])) {
        await saveAttempts({ ...record, ...NO_ATTEMPTS });
        return { result: 'accepted' };
      }
      const failedAttemptCount = record.failedAttemptCount + 1;
      if (failedAttemptCount < MAX_ATTEMPT_COUNT) {
        await saveAttempts({ ...record, failedAttemptCount });
        return { result: 'rejected', attemptsLeft: MAX_ATTEMPT_COUNT - failedAttemptCount };
      }
      const untilMs = clock.getNowMs() + LOCKOUT_MS;
      await saveAttempts({ ...record, failedAttemptCount, lockedOutUntilMs: untilMs });
      return { result: 'lockedOut', untilMs };
    });
  }

  function hashNewPin(pin: string) {
    if (!PIN_PATTERN.test(pin)) throw new Error(`pin must be exactly ${PIN_LENGTH} digits.`);
    return createSaltedHash(crypto, pin);
  }

  return {
    store,
    lockCaregiverMode,
    recordActivity: idleTimer.recordActivity,
    checkIdleTimeout: idleTimer.checkTimeout,
    suspendIdleTimeout: idleTimer.suspendTimer,

    loadPinState: () => enqueueOperation(async () => ({ hasPin: (await loadRecord()) !== null })),

    createPin: (pin) =>
      enqueueOperation(async () => {
        const recoveryCode = createRandomCode(crypto);
        await saveSecrets({
          ...NO_ATTEMPTS,
          pin: await hashNewPin(pin),
          recoveryCode: await createSaltedHash(crypto, normalizeCode(recoveryCode)),
        });
        return recoveryCode;
      }),

    changePin: (pin) =>
      enqueueOperation(async () => {
        idleTimer.checkTimeout();
        if (!store.getState().isUnlocked) throw new Error('changePin requires caregiver mode.');
        await saveSecrets({ ...(await loadRequiredRecord()), pin: await hashNewPin(pin) });
      }),

    async unlockWithPin(pin) {
      const check = await checkSecret('pin', pin);
      if (check.result === 'accepted') {
        idleTimer.startTimer();
        store.setState({ isUnlocked: true });
      }
      return check;
    },

    verifyRecoveryCode: (code) => checkSecret('recoveryCode', normalizeCode(code)),

    deletePin: () =>
      enqueueOperation(async () => {
        await repository.removePinRecord();
        publishRecord(null);
      }),
  };
}

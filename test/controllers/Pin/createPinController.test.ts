import { TEST_PIN } from '../../../dev/samples/testPin';
import { normalizeCode } from '../../../src/controllers/Pin/randomCodes';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/time';
import { NEW_PIN, WRONG_PIN } from '../../builders/pins';
import { START_MS } from '../../builders/startTime';
import { startDataControllers } from '../../harness/dataControllers';

const ACCEPTED = { result: 'accepted' };

let services;
let pin;
let recoveryCode;

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  ({ services, pin } = await startDataControllers());
  recoveryCode = await pin.createPin(TEST_PIN);
});
afterEach(() => jest.useRealTimers());

const isUnlocked = () => pin.store.getState().isUnlocked;
const enterWrongPins = (count) =>
  Promise.all(Array.from({ length: count }, () => pin.unlockWithPin(WRONG_PIN)));

async function restartApp() {
  jest.clearAllTimers();
  ({ pin } = await startDataControllers(services));
}

describe('the PIN', () => {
  it('does not unlock when created', () => {
    expect(isUnlocked()).toBe(false);
  });

  it('unlocks after a restart', async () => {
    await restartApp();
    await pin.unlockWithPin(TEST_PIN);
    expect(isUnlocked()).toBe(true);
  });

  it('stays locked when wrong', async () => {
    expect(await pin.unlockWithPin(WRONG_PIN)).toEqual({ result: 'rejected', attemptsLeft: 4 });
    expect(isUnlocked()).toBe(false);
  });

  it('is stored in SecureStore as a hash', () => {
    const hash = { salt: expect.stringMatching(/^\w{32}$/), hash: expect.stringMatching(/^\w{64}$/) };
    expect(JSON.parse(services.secureStorage.items.get('caregiverPin')).data).toEqual({
      pin: hash,
      recoveryCode: hash,
      failedAttemptCount: 0,
      lockedOutUntilMs: null,
    });
  });

  it('is not written to record storage', () => {
    expect(services.storage.items.size).toBe(0);
  });

  it('has a different hash each time it is created', async () => {
    const getHash = () => JSON.parse(services.secureStorage.items.get('caregiverPin')).data.pin.hash;
    const firstHash = getHash();
    await pin.createPin(TEST_PIN);
    expect(getHash()).not.toBe(firstHash);
  });

  it.each(['987', '98765', '98a6'])('cannot be %j', async (value) => {
    await expect(pin.createPin(value)).rejects.toThrow('4 digits');
  });

  it('replaces the PIN and lockout of an earlier install', async () => {
    await enterWrongPins(5);
    await restartApp();
    await pin.createPin(NEW_PIN);
    expect(await pin.unlockWithPin(NEW_PIN)).toEqual(ACCEPTED);
  });

  it('is not reported as absent when SecureStore cannot be read', async () => {
    await restartApp();
    services.secureStorage.shouldFailReads = true;
    await expect(pin.loadPinState()).rejects.toThrow('read failed');
  });

  it('can be changed in caregiver mode', async () => {
    await pin.unlockWithPin(TEST_PIN);
    await pin.changePin(NEW_PIN);
    await restartApp();
    expect(await pin.unlockWithPin(NEW_PIN)).toEqual(ACCEPTED);
  });

  it('cannot be changed while locked', async () => {
    await expect(pin.changePin(NEW_PIN)).rejects.toThrow('caregiver mode');
  });

  it('stays the same when the change cannot be written', async () => {
    await pin.unlockWithPin(TEST_PIN);
    services.secureStorage.shouldFailWrites = true;
    await expect(pin.changePin(NEW_PIN)).rejects.toThrow('write failed');
    expect(await pin.unlockWithPin(TEST_PIN)).toEqual(ACCEPTED);
  });
});

describe('the lockout', () => {
  const LOCKED_OUT = { result: 'lockedOut', untilMs: START_MS + 30 * SECOND_MS };

  it('starts at the fifth of five concurrent wrong attempts', async () => {
    expect((await enterWrongPins(5)).slice(3)).toEqual([{ result: 'rejected', attemptsLeft: 1 }, LOCKED_OUT]);
  });

  it('refuses the right PIN until it ends', async () => {
    await enterWrongPins(5);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS - 1);
    expect(await pin.unlockWithPin(TEST_PIN)).toEqual(LOCKED_OUT);
  });

  it('clears from the store after 30 s', async () => {
    await enterWrongPins(5);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    expect(pin.store.getState().lockedOutUntilMs).toBeNull();
  });

  it('allows five new attempts after it ends with the app closed', async () => {
    await enterWrongPins(5);
    await restartApp();
    jest.setSystemTime(START_MS + 30 * SECOND_MS);
    expect(await pin.unlockWithPin(WRONG_PIN)).toEqual({ result: 'rejected', attemptsLeft: 4 });
  });

  it('survives a restart', async () => {
    await enterWrongPins(5);
    await restartApp();
    await pin.loadPinState();
    expect(pin.store.getState().lockedOutUntilMs).toBe(LOCKED_OUT.untilMs);
  });

  it('counts attempts from before a restart', async () => {
    await enterWrongPins(4);
    await restartApp();
    expect(await pin.unlockWithPin(WRONG_PIN)).toEqual(LOCKED_OUT);
  });

  it('counts attempts that cannot be written', async () => {
    services.secureStorage.shouldFailWrites = true;
    await enterWrongPins(5);
    expect(await pin.unlockWithPin(TEST_PIN)).toEqual(LOCKED_OUT);
  });

  it('resets the count after the right PIN', async () => {
    await enterWrongPins(4);
    await pin.unlockWithPin(TEST_PIN);
    expect(await pin.unlockWithPin(WRONG_PIN)).toEqual({ result: 'rejected', attemptsLeft: 4 });
  });

  it('ends on time when the clock is set back', async () => {
    await enterWrongPins(5);
    jest.setSystemTime(START_MS - HOUR_MS);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    expect(await pin.unlockWithPin(TEST_PIN)).toEqual(ACCEPTED);
  });

  it('has at most 30 s left when the clock was set back with the app closed', async () => {
    await enterWrongPins(5);
    await restartApp();
    jest.setSystemTime(START_MS - HOUR_MS);
    expect(await pin.unlockWithPin(TEST_PIN)).toEqual({
      result: 'lockedOut',
      untilMs: Date.now() + 30 * SECOND_MS,
    });
  });
});

describe('the recovery code', () => {
  it('is accepted without unlocking', async () => {
    expect(await pin.verifyRecoveryCode(recoveryCode)).toEqual(ACCEPTED);
    expect(isUnlocked()).toBe(false);
  });

  it('is accepted with any case and separators', async () => {
    const typedCode = ` ${recoveryCode.toLowerCase().replace('-', ' \u2013 ')}\n`;
    expect(await pin.verifyRecoveryCode(typedCode)).toEqual(ACCEPTED);
  });

  it('reads look-alike letters as the characters that they resemble', () => {
    expect(normalizeCode('oDqIlzSGBu')).toBe('000112568V');
  });

  it("shares the PIN's attempt count", async () => {
    await enterWrongPins(4);
    expect(await pin.verifyRecoveryCode('wrong')).toMatchObject({ result: 'lockedOut' });
  });

  it('survives a PIN change', async () => {
    await pin.unlockWithPin(TEST_PIN);
    await pin.changePin(NEW_PIN);
    expect(await pin.verifyRecoveryCode(recoveryCode)).toEqual(ACCEPTED);
  });

  it('is replaced when a new PIN is created', async () => {
    await pin.createPin(NEW_PIN);
    expect(await pin.verifyRecoveryCode(recoveryCode)).toMatchObject({ result: 'rejected' });
  });
});

describe('the idle timeout', () => {
  beforeEach(() => pin.unlockWithPin(TEST_PIN));

  it('locks after 5 minutes', () => {
    jest.advanceTimersByTime(5 * MINUTE_MS);
    expect(isUnlocked()).toBe(false);
  });

  it('restarts on activity', () => {
    jest.advanceTimersByTime(4 * MINUTE_MS);
    pin.recordActivity();
    jest.advanceTimersByTime(5 * MINUTE_MS - 1);
    expect(isUnlocked()).toBe(true);
  });

  it.each(['checkIdleTimeout', 'recordActivity'])('locks on %s after timers were paused', (methodName) => {
    jest.setSystemTime(START_MS + 5 * MINUTE_MS);
    pin[methodName]();
    expect(isUnlocked()).toBe(false);
  });

  it('does not lock while suspended', () => {
    const resumeTimeout = pin.suspendIdleTimeout();
    jest.advanceTimersByTime(HOUR_MS);
    pin.checkIdleTimeout();
    resumeTimeout();
    expect(isUnlocked()).toBe(true);
  });

  it('locks 5 minutes after it resumes', () => {
    pin.suspendIdleTimeout()();
    jest.advanceTimersByTime(5 * MINUTE_MS);
    expect(isUnlocked()).toBe(false);
  });

  it('stays suspended until every suspension has ended', () => {
    const resumeFirst = pin.suspendIdleTimeout();
    pin.suspendIdleTimeout();
    resumeFirst();
    resumeFirst();
    jest.advanceTimersByTime(HOUR_MS);
    expect(isUnlocked()).toBe(true);
  });
});

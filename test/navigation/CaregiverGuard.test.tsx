import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/samples/testPin';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { NEW_PIN, WRONG_PIN } from '../builders/pins';
import { buildTripDraft } from '../builders/records';
import { advanceTime, enterPin, pressControl, renderApp, restartApp, typeText } from '../harness/renderApp';

async function openCaregiverTab(options = {}) {
  const app = await renderApp(options);
  await pressControl('Caregiver', 'tab');
  return app;
}

function expectUnlocked() {
  expect(screen.getByRole('button', { name: 'Lock' })).toBeOnTheScreen();
}

function expectPinPad() {
  expect(screen.getByRole('heading', { name: 'Enter the PIN' })).toBeOnTheScreen();
}

describe('PIN pad', () => {
  it('counts every press within one frame', async () => {
    await openCaregiverTab();
    const keys = [...(WRONG_PIN + TEST_PIN)].map((name) => screen.getByRole('button', { name }));
    await act(async () => keys.forEach((key) => fireEvent.press(key)));
    await advanceTime();

    expectUnlocked();
  });

  it('removes the last digit on "Erase"', async () => {
    await openCaregiverTab();
    await pressControl('9');
    await pressControl('Erase');
    await enterPin();

    expectUnlocked();
  });

  it('shows the attempts left after a wrong PIN', async () => {
    await openCaregiverTab();
    await enterPin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  it('counts the lockout down across a restart', async () => {
    const { services } = await openCaregiverTab();
    await enterPin(WRONG_PIN.repeat(5));
    await restartApp(services);
    await pressControl('Caregiver', 'tab');
    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText('Try again in 20 seconds.')).toBeOnTheScreen();
  });

  it('accepts the PIN after the lockout', async () => {
    await openCaregiverTab();
    await enterPin(WRONG_PIN.repeat(5));
    await advanceTime(30 * SECOND_MS);
    await enterPin();

    expectUnlocked();
  });

  it('retries a failed SecureStore read', async () => {
    const { services } = await renderApp();
    services.secureStorage.shouldFailReads = true;
    await restartApp(services);
    await pressControl('Caregiver', 'tab');
    services.secureStorage.shouldFailReads = false;
    await pressControl('Try again');

    expectPinPad();
  });

  it('offers Help while locked', async () => {
    await openCaregiverTab();

    expect(screen.getByRole('button', { name: 'Help' })).toBeOnTheScreen();
  });
});

describe('locking', () => {
  it('shows the PIN pad on "Lock"', async () => {
    await openCaregiverTab({ isCaregiverMode: true });
    await pressControl('Lock');

    expectPinPad();
  });

  it('cancels an open confirmation at the idle timeout', async () => {
    await openCaregiverTab({ isCaregiverMode: true });
    await pressControl(/^Settings/);
    await pressControl('Delete all data');
    await advanceTime(5 * MINUTE_MS);

    expectPinPad();
    expect(screen.queryByText('Delete all data?')).toBeNull();
  });
});

describe('changing the PIN', () => {
  it('unlocks with the new PIN', async () => {
    await openCaregiverTab({ isCaregiverMode: true });
    await pressControl(/^Settings/);
    await pressControl('Change PIN');
    await enterPin(NEW_PIN.repeat(2));
    await pressControl('Done');
    await pressControl('Lock');
    await enterPin(NEW_PIN);

    expectUnlocked();
  });
});

describe('resetting the PIN', () => {
  async function submitRecoveryCode(code: string) {
    await pressControl('Forgot PIN?');
    await typeText('Recovery code', code);
    await pressControl('Check the code');
  }

  async function setNewPin() {
    await enterPin(NEW_PIN.repeat(2));
    await pressControl('Done');
    await pressControl('Yes, I wrote it down');
  }

  it('opens the same data with the new PIN', async () => {
    const { recoveryCode } = await openCaregiverTab({ trips: [buildTripDraft()] });
    await submitRecoveryCode(recoveryCode.toLowerCase());
    await setNewPin();
    await enterPin(NEW_PIN);

    expect(screen.getByRole('button', { name: /^Trips\. 1 trip/ })).toBeOnTheScreen();
  });

  it('shows the new recovery code until the caregiver confirms', async () => {
    const { recoveryCode } = await openCaregiverTab();
    await submitRecoveryCode(recoveryCode);
    await enterPin(NEW_PIN.repeat(2));
    await pressControl('Done');
    await pressControl('Show it again');

    expect(screen.getByText(/^\w{4}-\w{4}$/)).not.toHaveTextContent(recoveryCode);
  });

  it('shows the attempts left after a wrong code', async () => {
    await openCaregiverTab();
    await submitRecoveryCode(TEST_PIN);

    expect(screen.getByText('Wrong code. 4 tries left.')).toBeOnTheScreen();
  });

  it('counts no attempt for a blank code', async () => {
    const { container } = await openCaregiverTab();
    await submitRecoveryCode(' ');

    expect(await container.pin.unlockWithPin(WRONG_PIN)).toEqual({ result: 'rejected', attemptsLeft: 4 });
  });

  it('creates a PIN when none is stored', async () => {
    const { services } = await renderApp();
    services.secureStorage.items.clear();
    await restartApp(services);
    await pressControl('Caregiver', 'tab');
    await pressControl('Create a PIN');
    await setNewPin();
    await enterPin(NEW_PIN);

    expectUnlocked();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/samples/testPin';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import {
  advanceTime,
  enterPin,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../acceptance/renderApp';
import { buildTripDraft } from '../builders/records';

const WRONG_PIN = '9999';
const NEW_PIN = '2468';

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
  test('presses within one frame are all counted', async () => {
    await openCaregiverTab();
    const keys = [...(WRONG_PIN + TEST_PIN)].map((name) => screen.getByRole('button', { name }));
    await act(async () => keys.forEach((key) => fireEvent.press(key)));
    await advanceTime();

    expectUnlocked();
  });

  test('"Erase" removes the last digit', async () => {
    await openCaregiverTab();
    await pressControl('9');
    await pressControl('Erase');
    await enterPin();

    expectUnlocked();
  });

  test('a wrong PIN shows the tries left', async () => {
    await openCaregiverTab();
    await enterPin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  test('the lockout counts down across a restart', async () => {
    const { services } = await openCaregiverTab();
    await enterPin(WRONG_PIN.repeat(5));
    await restartApp(services);
    await pressControl('Caregiver', 'tab');
    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText('Try again in 20 seconds.')).toBeOnTheScreen();
  });

  test('the PIN is accepted after the lockout', async () => {
    await openCaregiverTab();
    await enterPin(WRONG_PIN.repeat(5));
    await advanceTime(30 * SECOND_MS);
    await enterPin();

    expectUnlocked();
  });

  test('a SecureStore read failure can be retried', async () => {
    const { services } = await renderApp();
    services.secureStorage.failReads = true;
    await restartApp(services);
    await pressControl('Caregiver', 'tab');
    services.secureStorage.failReads = false;
    await pressControl('Try again');

    expectPinPad();
  });

  test('Help is reachable while locked', async () => {
    await openCaregiverTab();

    expect(screen.getByRole('button', { name: 'Help' })).toBeOnTheScreen();
  });
});

describe('locking', () => {
  test('"Lock" shows the PIN pad', async () => {
    await openCaregiverTab({ isCaregiverMode: true });
    await pressControl('Lock');

    expectPinPad();
  });

  test('an idle lock cancels an open confirmation', async () => {
    await openCaregiverTab({ isCaregiverMode: true });
    await pressControl(/^Settings/);
    await pressControl('Delete all data');
    await advanceTime(5 * MINUTE_MS);

    expectPinPad();
    expect(screen.queryByText('Delete all data?')).toBeNull();
  });
});

describe('changing the PIN', () => {
  test('the new PIN unlocks', async () => {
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

  test('the new PIN opens the same data', async () => {
    const { recoveryCode } = await openCaregiverTab({ trips: [buildTripDraft()] });
    await submitRecoveryCode(recoveryCode.toLowerCase());
    await setNewPin();
    await enterPin(NEW_PIN);

    expect(screen.getByRole('button', { name: /^Trips\. 1 trip/ })).toBeOnTheScreen();
  });

  test('the new recovery code stays until the caregiver confirms', async () => {
    const { recoveryCode } = await openCaregiverTab();
    await submitRecoveryCode(recoveryCode);
    await enterPin(NEW_PIN.repeat(2));
    await pressControl('Done');
    await pressControl('Show it again');

    expect(screen.getByText(/^\w{4}-\w{4}$/)).not.toHaveTextContent(recoveryCode);
  });

  test('a wrong code shows the tries left', async () => {
    await openCaregiverTab();
    await submitRecoveryCode('1234');

    expect(screen.getByText('Wrong code. 4 tries left.')).toBeOnTheScreen();
  });

  test('a blank code uses no attempt', async () => {
    const { container } = await openCaregiverTab();
    await submitRecoveryCode(' ');

    expect(await container.pin.unlockWithPin(WRONG_PIN)).toEqual({ result: 'rejected', attemptsLeft: 4 });
  });

  test('a phone without a stored PIN can create one', async () => {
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

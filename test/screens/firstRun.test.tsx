import { screen } from '@testing-library/react-native';

import { createAppContainer } from '../../src/createAppContainer';
import { advanceFirstRunTo, createUnaskedServices, pressPageButton } from '../acceptance/firstRunSteps';
import {
  enterPin,
  launchApp,
  pressControl,
  restartApp,
  setAppState,
  typeText,
} from '../acceptance/renderApp';
import { buildHelperDraft } from '../builders/records';

async function openPage(heading: string, services = createUnaskedServices()) {
  const app = await launchApp(services);
  await advanceFirstRunTo(heading);
  return app;
}

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

async function fillHelperForm() {
  await typeText('Name', 'Maria');
  await typeText('Phone number', '(360) 555-0142');
}

describe('consent', () => {
  test('agreeing records consent', async () => {
    const { container } = await openPage('Caregiver PIN');

    expect(container.settings.store.getState().consentAt).not.toBeNull();
  });

  test('declining completes first run without consent', async () => {
    const { container } = await openPage('Join the study?');
    await pressPageButton('No thanks');
    await advanceFirstRunTo('Trips');

    expect(container.settings.store.getState()).toMatchObject({ isFirstRunComplete: true, consentAt: null });
  });

  test('a double tap on "Get started" does not give consent', async () => {
    const { container } = await launchApp();
    await pressControl('Get started');
    await pressControl('I agree');

    expect(container.settings.store.getState().consentAt).toBeNull();
  });

  test('the notice is read aloud on request', async () => {
    const { services } = await openPage('Join the study?');
    await pressControl('Read aloud');

    expect(services.speaker.spokenTexts).toEqual([
      expect.stringMatching(/research.*only in Bellingham.*battery/),
    ]);
  });

  test('a failed write is shown', async () => {
    const { services } = await openPage('Join the study?');
    services.storage.failWrites = true;
    await pressControl('I agree');

    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  });
});

describe('PIN', () => {
  test('two different PINs store nothing and restart entry', async () => {
    const { services } = await openPage('Caregiver PIN');
    await enterPin('12344321');

    expect(screen.getByText(/The two PINs were not the same/)).toBeOnTheScreen();
    expect(services.secureStorage.items.size).toBe(0);
  });

  test('the recovery code shown is the stored one', async () => {
    const { container } = await openPage('Recovery code');
    const recoveryCode = screen.getByText(/^\w{4}-\w{4}$/).props.children;

    expect(await container.pin.verifyRecoveryCode(recoveryCode)).toEqual({ result: 'accepted' });
  });

  test('going back and keeping the PIN keeps the recovery code', async () => {
    await openPage('Recovery code');
    const recoveryCode = screen.getByText(/^\w{4}-\w{4}$/).props.children;
    await pressPageButton('Back');
    await pressPageButton('Keep the same PIN');

    expect(screen.getByText(recoveryCode)).toBeOnTheScreen();
  });

  test('a SecureStore failure is shown', async () => {
    const { services } = await openPage('Caregiver PIN');
    services.secureStorage.failWrites = true;
    await enterPin('12341234');

    expect(screen.getByText('The PIN was not saved')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('location is explained before the system asks', async () => {
    const { services } = await openPage('Use location?');

    expect(services.locationSource.permissionRequests).toEqual([]);
  });

  test('"While using" and "Always" are requested before notifications', async () => {
    const { services } = await openPage('Show alerts?');

    expect(services.locationSource.permissionRequests).toEqual(['foreground', 'background']);
    expect(services.notifier.permissionRequestCount).toBe(0);
  });

  test('refusing location skips "Always"', async () => {
    const { services } = await openPage('Use location?');
    services.locationSource.foregroundAnswer = 'denied';
    await pressPageButton('Next');
    await pressPageButton('Not now');

    expectHeading('Show alerts?');
  });

  test('refusing "Always" states the consequence', async () => {
    const { services } = await openPage('Location always?');
    services.locationSource.backgroundAnswer = 'denied';
    await pressPageButton('Next');

    expect(screen.getByText(/must stay open during a ride/)).toBeOnTheScreen();
  });

  test('blocked notifications lead to the phone settings', async () => {
    const { services } = await openPage('Show alerts?');
    services.notifier.permissionAnswer = 'blocked';
    await pressPageButton('Next');
    await pressControl('Open Settings');

    expect(services.appLauncher.openedSettings).toEqual(['app']);
  });

  test('a permission granted in the phone settings shows on return', async () => {
    const services = createUnaskedServices();
    services.locationSource.access.foreground = 'blocked';
    await openPage('Use location?', services);
    await setAppState('background');
    services.locationSource.access.foreground = 'granted';
    await setAppState('active');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});

describe('first helper', () => {
  test('saving stores the primary helper', async () => {
    const { container } = await openPage('Who can help?');
    await fillHelperForm();
    await pressControl('Save');

    expect(container.helpers.store.getState().helpers).toMatchObject([
      { phone: '+13605550142', isPrimary: true },
    ]);
  });

  test('an invalid form stays open', async () => {
    await openPage('Who can help?');
    await pressControl('Save');

    expectHeading('Who can help?');
  });

  test('typed text survives Back', async () => {
    await openPage('Who can help?');
    await fillHelperForm();
    await pressPageButton('Back');
    await pressPageButton('Next');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maria');
  });

  test('"Later" asks before discarding typed text', async () => {
    await openPage('Who can help?');
    await fillHelperForm();
    await pressControl('Later');

    expectHeading('Finish without saving this helper?');
  });
});

describe('after process death', () => {
  test('a new PIN replaces the earlier one', async () => {
    const { services } = await openPage('Use location?');
    const { container } = await restartApp(services);
    await advanceFirstRunTo('Caregiver PIN');
    await enterPin('24682468');

    expect(await container.pin.unlockWithPin('2468')).toEqual({ result: 'accepted' });
  });

  test('a helper that was already saved is not duplicated', async () => {
    const services = createUnaskedServices();
    await createAppContainer(services).helpers.saveHelper(buildHelperDraft());
    const { container } = await launchApp(services);
    await advanceFirstRunTo('Who can help?');
    await pressControl('Save');

    expectHeading('Trips');
    expect(container.helpers.store.getState().helpers).toHaveLength(1);
  });
});

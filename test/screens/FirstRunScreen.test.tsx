import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/samples/testPin';
import { createAppContainer } from '../../src/createAppContainer';
import { NEW_PIN, WRONG_PIN } from '../builders/pins';
import { buildHelperDraft } from '../builders/records';
import { advanceFirstRunTo, createFreshInstallServices, pressPageButton } from '../harness/firstRunActions';
import { enterPin, launchApp, pressControl, restartApp, setAppState, typeText } from '../harness/renderApp';

async function openPage(heading: string, services = createFreshInstallServices()) {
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
  it('is recorded on "I agree"', async () => {
    const { container } = await openPage('Caregiver PIN');

    expect(container.settings.store.getState().consentAt).not.toBeNull();
  });

  it('is not required to complete first run', async () => {
    const { container } = await openPage('Join the study?');
    await pressPageButton('No thanks');
    await advanceFirstRunTo('Trips');

    expect(container.settings.store.getState()).toMatchObject({ isFirstRunComplete: true, consentAt: null });
  });

  it('is not given by a double tap on "Get started"', async () => {
    const { container } = await launchApp();
    await pressControl('Get started');
    await pressControl('I agree');

    expect(container.settings.store.getState().consentAt).toBeNull();
  });

  it('reads the notice aloud on request', async () => {
    const { services } = await openPage('Join the study?');
    await pressControl('Read aloud');

    expect(services.speaker.spokenTexts).toEqual([
      expect.stringMatching(/research.*only in Bellingham.*battery/),
    ]);
  });

  it('shows a failed write', async () => {
    const { services } = await openPage('Join the study?');
    services.storage.shouldFailWrites = true;
    await pressControl('I agree');

    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  });
});

describe('PIN', () => {
  async function enterDifferentPins() {
    const { services } = await openPage('Caregiver PIN');
    await enterPin(TEST_PIN + WRONG_PIN);
    return services;
  }

  it('reports two different PINs', async () => {
    await enterDifferentPins();
    expect(screen.getByText(/The two PINs were not the same/)).toBeOnTheScreen();
  });

  it('stores nothing for two different PINs', async () => {
    const services = await enterDifferentPins();
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('shows the stored recovery code', async () => {
    const { container } = await openPage('Recovery code');
    const recoveryCode = screen.getByText(/^\w{4}-\w{4}$/).props.children;

    expect(await container.pin.verifyRecoveryCode(recoveryCode)).toEqual({ result: 'accepted' });
  });

  it('keeps the recovery code on "Keep the same PIN"', async () => {
    await openPage('Recovery code');
    const recoveryCode = screen.getByText(/^\w{4}-\w{4}$/).props.children;
    await pressPageButton('Back');
    await pressPageButton('Keep the same PIN');

    expect(screen.getByText(recoveryCode)).toBeOnTheScreen();
  });

  it('shows a SecureStore failure', async () => {
    const { services } = await openPage('Caregiver PIN');
    services.secureStorage.shouldFailWrites = true;
    await enterPin(TEST_PIN.repeat(2));

    expect(screen.getByText('The PIN was not saved')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('explains location before the system prompt', async () => {
    const { services } = await openPage('Use location?');

    expect(services.locationSource.permissionRequests).toEqual([]);
  });

  it('requests "While using" and "Always" before notifications', async () => {
    const { services } = await openPage('Show alerts?');

    expect(services.locationSource.permissionRequests).toEqual(['foreground', 'background']);
    expect(services.notifier.permissionRequestCount).toBe(0);
  });

  it('skips "Always" when location is denied', async () => {
    const { services } = await openPage('Use location?');
    services.locationSource.foregroundAnswer = 'denied';
    await pressPageButton('Next');
    await pressPageButton('Not now');

    expectHeading('Show alerts?');
  });

  it('states the consequence of denying "Always"', async () => {
    const { services } = await openPage('Location always?');
    services.locationSource.backgroundAnswer = 'denied';
    await pressPageButton('Next');

    expect(screen.getByText(/must stay open during a ride/)).toBeOnTheScreen();
  });

  it('opens the phone settings for blocked notifications', async () => {
    const { services } = await openPage('Show alerts?');
    services.notifier.permissionAnswer = 'blocked';
    await pressPageButton('Next');
    await pressControl('Open Settings');

    expect(services.appLauncher.openedSettings).toEqual(['app']);
  });

  it('shows a permission granted in the phone settings on return', async () => {
    const services = createFreshInstallServices();
    services.locationSource.access.foreground = 'blocked';
    await openPage('Use location?', services);
    await setAppState('background');
    services.locationSource.access.foreground = 'granted';
    await setAppState('active');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});

describe('first helper', () => {
  it('is saved as the primary helper', async () => {
    const { container } = await openPage('Who can help?');
    await fillHelperForm();
    await pressControl('Save');

    expect(container.helpers.store.getState().helpers).toMatchObject([
      { phone: '+13605550142', isPrimary: true },
    ]);
  });

  it('keeps an invalid form open', async () => {
    await openPage('Who can help?');
    await pressControl('Save');

    expectHeading('Who can help?');
  });

  it('keeps typed text after Back', async () => {
    await openPage('Who can help?');
    await fillHelperForm();
    await pressPageButton('Back');
    await pressPageButton('Next');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maria');
  });

  it('asks before "Later" discards typed text', async () => {
    await openPage('Who can help?');
    await fillHelperForm();
    await pressControl('Later');

    expectHeading('Finish without saving this helper?');
  });
});

describe('after process death', () => {
  it('replaces the earlier PIN with the new one', async () => {
    const { services } = await openPage('Use location?');
    const { container } = await restartApp(services);
    await advanceFirstRunTo('Caregiver PIN');
    await enterPin(NEW_PIN.repeat(2));

    expect(await container.pin.unlockWithPin(NEW_PIN)).toEqual({ result: 'accepted' });
  });

  it('does not duplicate a helper that was already saved', async () => {
    const services = createFreshInstallServices();
    await createAppContainer(services).helpers.saveHelper(buildHelperDraft());
    const { container } = await launchApp(services);
    await advanceFirstRunTo('Who can help?');
    await pressControl('Save');

    expectHeading('Trips');
    expect(container.helpers.store.getState().helpers).toHaveLength(1);
  });
});

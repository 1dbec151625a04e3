import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, ScrollView } from 'react-native';

import { TEST_PIN } from '../../dev/samples/testPin';
import { App } from '../../src/App';
import { createAppContainer } from '../../src/createAppContainer';
import type { HelperDraft, Settings, TripDraft } from '../../src/types/records';
import { buildHelperDraft } from '../builders/records';
import { createServices, setUpSampleTown } from './sampleTown';

// Registered first, so that the app unmounts while the fake timers are still installed.
afterEach(cleanup);

setUpSampleTown();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
  // The preset's mock returns no native tag, which Reanimated needs to observe the scroll offset.
  jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);
});

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on whatever `services` hold: a fresh install, or a restart. */
export async function launchApp(services = createServices(), container = createAppContainer(services)) {
  render(<App container={container} />);
  await advanceTime();
  return { services, container };
}

type AppOptions = {
  services?: ReturnType<typeof createServices>;
  trips?: TripDraft[];
  helpers?: HelperDraft[];
  settings?: Partial<Settings>;
  isCaregiverMode?: boolean;
};

/** Starts the app after first run, with consent, the test PIN and one helper, Maria. */
export async function renderApp({
  services = createServices(),
  trips = [],
  helpers = [buildHelperDraft()],
  settings = {},
  isCaregiverMode = false,
}: AppOptions = {}) {
  const container = createAppContainer(services);
  await container.data.loadData();
  await container.settings.setConsent(true);
  await container.settings.updateSettings({ isFirstRunComplete: true, ...settings });
  const recoveryCode = await container.pin.createPin(TEST_PIN);
  for (const helper of helpers) await container.helpers.saveHelper(helper);
  for (const trip of trips) await container.trips.saveTrip(trip);
  if (isCaregiverMode) await container.pin.unlockWithPin(TEST_PIN);
  return { ...(await launchApp(services, container)), recoveryCode };
}

/** Simulates process death: the timers stop, and a new container starts on the same services. */
export async function restartApp(services: ReturnType<typeof createServices>) {
  screen.unmount();
  jest.clearAllTimers();
  return launchApp(services);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) await pressControl(digit);
}

export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
  await advanceTime();
}

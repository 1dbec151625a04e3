import { screen } from '@testing-library/react-native';

import { PRESS_GUARD_MS } from '../../src/hooks/useIsPressGuarded';
import { FIRST_RUN_PAGES, type FirstRunHeading } from './firstRunPages';
import { advanceTime, pressControl } from './renderApp';
import { createServices } from './sampleTown';

/** A fresh install on which every permission is undetermined. */
export function createFreshInstallServices() {
  const services = createServices();
  services.locationSource.access.foreground = 'undetermined';
  services.locationSource.access.background = 'undetermined';
  services.notifier.permission = 'undetermined';
  return services;
}

/** Presses a button, and waits until the next page accepts presses. */
export async function pressPageButton(name: string | RegExp) {
  await pressControl(name);
  await advanceTime(PRESS_GUARD_MS);
}

/** Advances from the current page to the page with `lastHeading`. */
export async function advanceFirstRunTo(lastHeading: FirstRunHeading) {
  for (const { heading, buttons } of FIRST_RUN_PAGES) {
    if (heading === lastHeading) break;
    if (!screen.queryByRole('heading', { name: heading })) continue;
    for (const name of buttons) await pressPageButton(name);
  }
  expect(screen.getByRole('heading', { name: lastHeading })).toBeOnTheScreen();
}

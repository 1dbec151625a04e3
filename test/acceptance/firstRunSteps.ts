import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/samples/testPin';
import { PRESS_GUARD_MS } from '../../src/hooks/useIsPressGuarded';
import { advanceTime, createServices, pressControl } from './renderApp';

/** Each page's heading, and the buttons that lead on from it when every permission is granted. */
const PAGES = [
  { heading: 'NextBell', buttons: ['Get started'] },
  { heading: 'Join the study?', buttons: ['I agree'] },
  { heading: 'Caregiver PIN', buttons: [...TEST_PIN, ...TEST_PIN] },
  { heading: 'Recovery code', buttons: ['I wrote it down'] },
  { heading: 'Use location?', buttons: ['Next'] },
  { heading: 'Location always?', buttons: ['Next'] },
  { heading: 'Show alerts?', buttons: ['Next'] },
  { heading: 'Who can help?', buttons: ['Later'] },
  { heading: 'Trips', buttons: [] },
];

/** A fresh install that has asked for no permission. */
export function createUnaskedServices() {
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

/** Walks from the current page to the page with `lastHeading`. */
export async function advanceFirstRunTo(lastHeading: string) {
  for (const { heading, buttons } of PAGES) {
    if (heading === lastHeading) return;
    if (!screen.queryByRole('heading', { name: heading })) continue;
    for (const name of buttons) await pressPageButton(name);
  }
}

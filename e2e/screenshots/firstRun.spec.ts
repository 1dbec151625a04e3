import { TEST_PIN } from '../../dev/samples/testPin';
import { WRONG_PIN } from '../../test/builders/pins';
import { advanceFirstRunTo } from '../firstRunActions';
import { test } from '../fixtures';

for (const [name, heading] of [
  ['welcome', 'NextBell'],
  ['consent', 'Join the study?'],
  ['pin', 'Caregiver PIN'],
  ['recovery-code', 'Recovery code'],
  ['location', 'Use location?'],
  ['location-always', 'Location always?'],
  ['notifications', 'Show alerts?'],
  ['helper', 'Who can help?'],
] as const) {
  test(`page: ${name}`, async ({ app, page }) => {
    await advanceFirstRunTo(page, heading);
    await app.captureScreen(`first-run-${name}`);
  });
}

test('PINs that differ', async ({ app, page }) => {
  await advanceFirstRunTo(page, 'Caregiver PIN');
  await app.enterPin(TEST_PIN + WRONG_PIN);
  await app.expectText('The two PINs were not the same');
  await app.captureScreen('first-run-pin-mismatch');
});

for (const [name, heading, switches] of [
  ['location', 'Use location?', { locationAnswer: 'blocked' }],
  ['location-always', 'Location always?', { locationAnswer: 'whileUsing' }],
  ['notifications', 'Show alerts?', { notificationAnswer: 'denied' }],
] as const) {
  test(`refused: ${name}`, async ({ app, page }) => {
    await app.setSwitches(switches);
    await advanceFirstRunTo(page, heading);
    await app.pressButton('Next');
    await app.expectText('Not now');
    await app.captureScreen(`first-run-${name}-refused`);
  });
}

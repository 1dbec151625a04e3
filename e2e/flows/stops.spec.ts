import { expect, test } from '../fixtures';

test.beforeEach(({ app }) => app.loadSamples());

test('a rider allows location and opens the board of a nearby stop', async ({ app, page }) => {
  await app.setSwitches({ locationPermission: 'undetermined' });
  await app.openTab('Nearby Stops');
  await app.pressButton('Allow location');
  await app.pressButton(/min walk/);
  await expect(page.getByRole('group', { name: /^Bus .* live$/ }).first()).toBeVisible();
});

test('a slow feed shows scheduled times with the banner', async ({ app }) => {
  await app.setSwitches({ feed: 'slow' });
  await app.openTab('Nearby Stops');
  await app.expectText(/^scheduled$/);
  await app.expectText('No live data');
});

import { DAY_MS, MINUTE_MS } from '../../../src/utils/time';
import { buildFix } from '../../builders/rides';
import { createRideHarness } from '../../harness/createRideHarness';
import { setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown();

it('rings the bell after one fix that is dated in the future', async () => {
  const harness = await createRideHarness();
  await harness.boardBus();
  await harness.locationSource.emitFixes([
    buildFix(harness.path.getPosition(200), { timeMs: Date.now() + DAY_MS }),
  ]);
  await harness.driveToBell();
  expect(harness.countAlerts('Ring the bell now')).toBe(1);
});

it("rings the bell when the phone's clock is 5 minutes behind every fix", async () => {
  const harness = await createRideHarness();
  const { emitFixes } = harness.locationSource;
  harness.locationSource.emitFixes = (fixes) =>
    emitFixes(fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + 5 * MINUTE_MS })));
  await harness.boardBus();
  await harness.driveToBell();
  expect(harness.countAlerts('Ring the bell now')).toBe(1);
});

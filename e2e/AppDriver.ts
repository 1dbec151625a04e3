import { expect, type Page } from '@playwright/test';

import { TEST_PIN } from '../dev/samples/testPin';
import type { DevSwitches } from '../dev/state/devSwitches';
import type { InstructionKind } from '../src/types/ride';
import { findAxeViolations, findSmallTargets } from './accessibilityChecks';

// A Tuesday morning in the sample town.
const START_TIME = '2026-10-06T10:00:00-07:00';
const SETTLE_DURATION_MS = 400;

/** Drives the dev entry through its screens and `devControls`. */
export class AppDriver {
  /** Set by a test that provokes an error on purpose. */
  expectedErrorPattern: RegExp | null = null;

  constructor(
    private readonly page: Page,
    private readonly hasLargestContent: boolean,
  ) {}

  async openFreshInstall() {
    await this.page.goto('/?devMenu=hidden');
    await this.page.waitForFunction(
      () => globalThis.devControls?.container.data.store.getState().status === 'ready',
    );
    await this.page.evaluate((isoTime) => devControls.fixClock(isoTime), START_TIME);
    await this.applyTextSize();
  }

  async loadSamples(hasLongestNames = this.hasLargestContent) {
    await this.page.evaluate(
      (useLongestNames) => devControls.loadSamples({ useLongestNames }),
      hasLongestNames,
    );
    await this.applyTextSize();
    await expect(this.page.getByRole('heading', { name: 'Trips' })).toBeVisible();
  }

  async setSwitches(changes: Partial<DevSwitches>) {
    await this.page.evaluate((switches) => devControls.setSwitches(switches), changes);
  }

  /** Skips the PIN pad. */
  async unlockCaregiverMode() {
    await this.page.evaluate((pin) => devControls.container.pin.unlockWithPin(pin), TEST_PIN);
  }

  async enterPin(pin = TEST_PIN) {
    for (const digit of pin) await this.pressButton(digit);
  }

  /** Starts the first sample trip, skipping the readiness check, and pauses at the instruction. */
  async playRideUntil(instructionKind: InstructionKind) {
    await this.page.evaluate(async (kind) => {
      const { ride, trips } = devControls.container;
      const [trip] = trips.store.getState().trips;
      if (!trip) throw new Error('playRideUntil requires a saved trip.');
      await ride.startRide(trip);
      await devControls.playRideUntil(kind);
    }, instructionKind);
  }

  /** Presses the first match. A string must equal the whole label. */
  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).first().click();
  }

  async openTab(name: 'Trips' | 'Nearby Stops' | 'Caregiver') {
    await this.page.getByRole('tab', { name }).click();
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Saves `screenshots/<size>/<name>.png`, and checks the screen's accessibility. */
  async captureScreen(name: string) {
    await this.page.waitForTimeout(SETTLE_DURATION_MS);
    await this.page.screenshot({
      path: `screenshots/${this.hasLargestContent ? 'small' : 'standard'}/${name}.png`,
    });
    expect.soft(await findAxeViolations(this.page), `axe violations on ${name}`).toEqual([]);
    expect.soft(await findSmallTargets(this.page), `small targets on ${name}`).toEqual([]);
  }

  private async applyTextSize() {
    if (!this.hasLargestContent) return;
    await this.page.evaluate(() => devControls.container.settings.updateSettings({ textScale: 1.5 }));
  }
}

import { expect, type Page } from '@playwright/test';

import { TEST_PIN } from '../dev/samples/testPin';
import type { ClockPreset } from '../dev/state/clockPresets';
import type { DevSwitches } from '../dev/state/devSwitches';
import type { InstructionKind } from '../src/types/ride';
import { START_TIME } from '../test/builders/startTime';
import { findAxeViolations, findSmallTargets } from './accessibilityChecks';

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
    await this.fixClock(START_TIME);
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

  async fixClock(isoTime: string) {
    await this.page.evaluate((time) => devControls.fixClock(time), isoTime);
  }

  async jumpClock(preset: ClockPreset) {
    await this.page.evaluate((name) => devControls.jumpClock(name), preset);
  }

  async jumpToLastBus() {
    await this.page.evaluate(() => devControls.jumpToLastBus());
  }

  async invalidateFirstTrip() {
    await this.page.evaluate(() => devControls.invalidateFirstTrip());
  }

  async deleteRideLogs() {
    await this.page.evaluate(() => devControls.container.rideLogs.deleteAllRideLogs());
  }

  /** Leaves no trip, helper or PIN, and does not reopen first run. */
  async deleteAllData() {
    await this.page.evaluate(async () => {
      const { data, settings } = devControls.container;
      await data.deleteAllData();
      await settings.updateSettings({ isFirstRunComplete: true });
    });
    await this.applyTextSize();
  }

  /** Resolves with the new recovery code. */
  createPin() {
    return this.page.evaluate((pin) => devControls.container.pin.createPin(pin), TEST_PIN);
  }

  /** Makes every request for the current position stay pending. */
  async stallCurrentFix() {
    await this.setSwitches({ position: 'noFix' });
    await this.page.evaluate(() => {
      devControls.container.services.locationSource.getCurrentFix = () => new Promise(() => {});
    });
  }

  /** The stand-ins' log of notifications, texts and calls, as JSON. */
  getLogText() {
    return this.page.evaluate(() => JSON.stringify(devControls.getLog()));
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

  /** Scrolls the last visible match to the top. `text` must equal the element's whole text. */
  async scrollToText(text: string) {
    const match = this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
    await match.evaluate((element) => element.scrollIntoView());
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

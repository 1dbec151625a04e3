import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

import { targetSizes } from '../src/constants/theme';

declare const axe: typeof axeCore;

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';

/** Lists the serious and critical violations. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axeCore.source);
  const violations = await page.evaluate(
    async () => (await axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minimumSize) =>
        controls
          .filter((control) => {
            const { width, height } = control.getBoundingClientRect();
            return Math.round(Math.min(width, height)) < minimumSize;
          })
          .map((control) => control.getAttribute('aria-label') ?? control.outerHTML),
      targetSizes.minimum,
    );
}

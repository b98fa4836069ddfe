import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'a, button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

async function findSeriousAxeViolations(page: Page): Promise<string[]> {
  // The site has no frames, so axe does not need the extra page that it otherwise opens per run.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

function findSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight} px`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Describes each serious or critical axe violation, and each control smaller than 44 px. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  return [...(await findSeriousAxeViolations(page)), ...(await findSmallControls(page))];
}

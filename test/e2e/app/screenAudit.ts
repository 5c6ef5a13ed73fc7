import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { de } from '@/locales/de';

/** Returns the texts that extend past the window without being in a horizontal scroller. */
function findClippedTexts(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => {
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (parent.ariaHidden || getComputedStyle(parent).overflowX === 'auto') return false;
        }
        return element.getBoundingClientRect().right > window.innerWidth + 1;
      })
      .map((element) => element.textContent),
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Waits until a German screen has loaded, then checks it with axe and for clipped text. */
export async function auditScreen(page: Page, screenName: string): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: de.kit.loading })).toHaveCount(0);
  await expect.soft(page.getByText(de.kit.loadFailed), screenName).toHaveCount(0);

  // Polled, because a notice has low contrast for the frames in which it fades in or out.
  await expect.poll(() => findSeriousViolations(page), `axe findings on ${screenName}`).toEqual([]);
  expect.soft(await findClippedTexts(page), `clipped text on ${screenName}`).toEqual([]);
}

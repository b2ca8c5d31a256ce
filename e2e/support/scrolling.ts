import { expect, type Locator, type Page } from '@playwright/test';

/** Scrolls the list in the middle of the screen. */
export async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, distance);
}

/** Scrolls down until a virtualized list has drawn `target`. */
export async function scrollUntilVisible(target: Locator, stepDistance = 500) {
  await expect(async () => {
    if (await target.isVisible()) return;
    await scrollBy(target.page(), stepDistance);
    await expect(target).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

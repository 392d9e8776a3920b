import type { Page } from '@playwright/test';
import { getControls, getTopLayer } from '../../support/topLayer';

/** Returns each way in which the focus ends up outside the top layer. */
export async function findFocusLeaks(page: Page) {
  const leaks: string[] = [];
  async function recordLeak(description: string) {
    if (
      !(await getTopLayer(page).evaluate(layer =>
        layer.contains(document.activeElement),
      ))
    ) {
      leaks.push(description);
    }
  }

  await page.keyboard.press('Tab');
  await recordLeak('Tab from the current focus');
  await getControls(page).first().press('Shift+Tab');
  await recordLeak('Shift+Tab from the first control');
  await getControls(page).last().press('Tab');
  await recordLeak('Tab from the last control');
  return leaks;
}

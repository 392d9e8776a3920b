import type { Page } from '@playwright/test';
import { test } from '../browser/support/HomePage';
import { expect } from '../browser/support/test';

const DEMO = { sample: 'demo', tier: 'pro' } as const;

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } });

async function saveScreenshot(page: Page, name: string, expectedText: string) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await page.mouse.move(0, 0);
  await page.screenshot({
    path: `docs/screenshots/${name}.png`,
    animations: 'disabled',
  });
}

test('Home', async ({ app, page }) => {
  await app.open(DEMO);
  await saveScreenshot(page, 'home', 'more on the way');
});

test('Break Warning', async ({ app, home, page }) => {
  await app.open(DEMO);
  await home.getRow('Takeout').click();
  await saveScreenshot(page, 'warning', 'Your compliance rate will drop');
});

test('Stats in dark mode', async ({ app, page }) => {
  await app.open({ ...DEMO, theme: 'dark' });
  await page.getByRole('tab', { name: 'Stats' }).click();
  await saveScreenshot(page, 'stats', 'Compliance by item');
});

test('Item details', async ({ app, home, page }) => {
  await app.open(DEMO);
  await page.getByRole('button', { name: /Takeout$/ }).click();
  await home.closeSheetWith('Details');
  await saveScreenshot(page, 'details', 'Savings by month');
});

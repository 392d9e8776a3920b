import type { Locator, Page } from '@playwright/test';
import { findSmallTargets, findViolations } from './support/accessibility';
import { test } from './support/StatsPage';
import { expect } from './support/test';

const MAX_TAB_COUNT = 40;

async function expectAccessible(page: Page, readyElement: Locator) {
  await expect(readyElement).toBeVisible();
  expect(await findViolations(page)).toEqual([]);
  expect(await findSmallTargets(page)).toEqual([]);
}

async function activateByKeyboard(page: Page, target: Locator) {
  const focusedTarget = target.and(page.locator(':focus'));
  await expect(target).toBeAttached();
  for (
    let count = 0;
    count < MAX_TAB_COUNT && !(await focusedTarget.isVisible());
    count += 1
  ) {
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await page.keyboard.press('Enter');
}

for (const options of [
  { theme: 'light', tier: 'pro', textScale: 1 },
  { theme: 'dark', tier: 'plus', textScale: 2 },
] as const) {
  test(`no axe finding or small target at 320 points, ${options.theme}, text scale ${options.textScale}`, async ({
    app,
    home,
    page,
    stats,
  }) => {
    // Tall enough that the lists mount rows without scrolling.
    await page.setViewportSize({
      width: 320,
      height: 1400 * options.textScale,
    });
    await app.open({ sample: 'demo', ...options });
    await stats.openTab();
    await expectAccessible(page, stats.getHistoryRows().first());

    await stats.getItemBar('Fancy coffee').click();
    await expectAccessible(page, stats.getFigure('Today'));

    await home.getButton('Back').click();
    await stats.getSavings().click();
    await expectAccessible(page, stats.getCreditRows().first());

    await home.getButton('Back').click();
    await stats.getHistoryRows().first().click();
    await expectAccessible(page, home.getSheet());
  });
}

test('an entry of another month is deleted and restored by keyboard alone', async ({
  app,
  home,
  page,
  stats,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open({ sample: 'demo', tier: 'pro' });
  await activateByKeyboard(page, page.getByRole('tab', { name: 'Stats' }));
  await activateByKeyboard(page, stats.getMonthBars('August'));
  await expect(stats.getMonthBars('August')).toBeChecked();
  const rowCount = await stats.getHistoryRows().count();

  await activateByKeyboard(page, stats.getHistoryRows().first());
  await activateByKeyboard(page, home.getButton('Delete'));
  await expect(home.getSheet()).toBeHidden();
  await expect(stats.getHistoryRows()).toHaveCount(rowCount - 1);

  await activateByKeyboard(page, home.getButton('Undo'));
  await expect(stats.getHistoryRows()).toHaveCount(rowCount);
});

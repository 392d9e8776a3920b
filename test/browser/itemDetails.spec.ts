import { MS_PER_DAY } from '../../src/engine/timeUnits';
import { addItem } from './support/addItem';
import { test } from './support/StatsPage';
import { expect } from './support/test';

test("an item's bar opens its gauge, figures and calendar", async ({
  app,
  home,
  page,
  stats,
}) => {
  await app.open({ tier: 'plus' });
  await addItem(page, { cooldown: '3 days' });
  await home.logKeptUse();
  await app.advanceTime(4 * MS_PER_DAY);
  await home.logKeptUse();
  await app.advanceTime(2 * MS_PER_DAY);
  await home.logBrokenUse();

  await stats.openTab();
  await stats.getItemBar().click();

  await expect(
    page.getByRole('img', { name: 'Takeout, 3 days left' }),
  ).toBeVisible();
  await expect(stats.getFigure('Total saved')).toContainText('$25.00');
  await expect(stats.getFigure('Usual wait')).toContainText('3 days');
  await expect(stats.getFigure('Current run')).toContainText('0');
  await expect(stats.getFigure('Best run')).toContainText('2');
  await expect(stats.getMonthBars('January')).toContainText('$25');
  await expect(stats.getFigure('January 25')).toHaveAccessibleName(/1 kept$/);
  await expect(stats.getFigure('Today')).toHaveAccessibleName(
    /January 27, 1 broken$/,
  );
});

test('deleting the item from Edit closes its details', async ({
  app,
  home,
  page,
  stats,
}) => {
  await app.open({ sample: 'demo' });
  await stats.openDetails();

  await home.getButton('Edit').click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await home.getSheet().getByRole('button', { name: 'Delete' }).click();

  await expect(home.getSavings()).toBeVisible();
  await expect(home.getRow()).toBeHidden();
});

test.describe('in a British locale', () => {
  test.use({ locale: 'en-GB', isPageShared: false });

  test('the calendar starts on Monday', async ({ app, page, stats }) => {
    await app.open({ sample: 'demo' });
    await stats.openDetails();

    await expect(page.getByText(/^[MTWFS]$/)).toHaveText([...'MTWTFSS']);
  });
});

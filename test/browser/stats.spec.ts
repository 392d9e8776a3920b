import { MS_PER_DAY } from '../../src/engine/timeUnits';
import { addItem, storeTakeout } from './support/addItem';
import { test } from './support/StatsPage';
import { expect } from './support/test';

test('a month with a credit and no uses shows its savings and no rate', async ({
  app,
  home,
  page,
  stats,
}) => {
  await app.open({ now: Date.parse('2027-01-30T15:00Z') });
  await storeTakeout(page);
  await home.logKeptUse();
  await app.advanceTime(8 * MS_PER_DAY);

  await stats.openTab();

  await expect(stats.getSavings()).toContainText('$25.00');
  await expect(stats.getFigure('Compliance')).toContainText('—');
  await expect(page.getByText('No uses in February')).toBeVisible();
});

test('travel from New York to Tokyo moves a use into February', async ({
  app,
  home,
  page,
  stats,
}) => {
  await app.open({ now: Date.parse('2027-01-31T20:00Z') });
  await storeTakeout(page);
  await home.logKeptUse();
  await stats.openTab();
  await expect(stats.getHistoryRows()).toContainText('Today 3:00 PM');
  const expectedReminders = await app.getReminders();

  await app.advanceTime(2 * MS_PER_DAY);
  await app.evaluateServices(({ clock }) => clock.setTimeZone('Asia/Tokyo'));

  await expect(page.getByText('February 2027')).toBeVisible();
  await expect(stats.getHistoryRows()).toContainText('Feb 1, 5:00 AM');
  await expect(stats.getFigure('Compliance')).toContainText('1 kept');
  expect(await app.getReminders()).toEqual(expectedReminders);
});

test('two currencies get two totals and two charts', async ({
  app,
  home,
  page,
  settings,
  stats,
}) => {
  await app.open();
  await storeTakeout(page);
  await home.logKeptUse();
  await settings.openTab();
  await settings.selectCurrency('jpy');
  await home.closeSheetWith('New items only');
  await settings.openTab('Home');
  await addItem(page, { name: 'Ramen', cost: '500' });
  await home.logKeptUse('Ramen');
  await app.advanceTime(7 * MS_PER_DAY);

  await stats.openTab();
  await expect(stats.getSavings()).toHaveAccessibleName(/¥500, \$25\.00,/);
  await expect(stats.getMonthBars('January')).toContainText(['¥500', '$25']);

  await stats.getSavings().click();
  await expect(stats.getFigure('Really spent')).toHaveAccessibleName(
    /¥500, \$25\.00,/,
  );
});

test('Savings accounts for what was saved, spent and is on the way', async ({
  app,
  home,
  page,
  stats,
}) => {
  await app.open({ now: Date.parse('2027-01-04T15:00Z') });
  await storeTakeout(page);
  await home.logKeptUse();
  await app.advanceTime(8 * MS_PER_DAY);
  await home.logKeptUse();

  await home.getSavings().click();

  await expect(stats.getCreditRows()).toHaveText(/Ended Mon, Jan 11.*\$25\.00/);
  await expect(stats.getFigure('Really spent')).toContainText('$50.00');
  await expect(stats.getFigure('On the way')).toContainText('$25.00');
  await expect(page.getByText('Ends Tue, Jan 19')).toBeVisible();
});

test('a name that looks like markup is shown as typed', async ({
  app,
  home,
  page,
  stats,
}) => {
  const name = "=1+1 Ben & Jerry's {{count}}";
  await app.open({ tier: 'pro' });
  await addItem(page, { name, cooldown: '3 days' });
  await home.logKeptUse(name);
  await app.advanceTime(3 * MS_PER_DAY);

  await home.getSavings().click();
  await stats.getCreditRows().getByText(name).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();

  await home.getButton('Back').click();
  await home.getButton('Back').click();
  await stats.openTab();
  await expect(stats.getItemBar(name)).toBeVisible();

  await stats.getHistoryRows().getByText(name).click();
  await expect(home.getSheet()).toContainText(name);
  await home.closeSheetWith('Delete');
  await expect(page.getByText(`${name} entry deleted`)).toBeVisible();
});

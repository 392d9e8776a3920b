import { START_TIME } from '../../dev/fakes/FakeClock';
import { MS_PER_DAY } from '../../src/engine/timeUnits';
import { storeTakeout } from './support/addItem';
import { test } from './support/StatsPage';
import { expect } from './support/test';

test.describe('with a use on day 0 and a break on day 5', () => {
  test.beforeEach(async ({ app, home, page, stats }) => {
    await app.open();
    await storeTakeout(page);
    await home.logKeptUse();
    await app.advanceTime(5 * MS_PER_DAY);
    await home.openBreakDetails();
    await home.getField('Note').fill('late shift');
    await home.closeSheetWith('Confirm');
    await home.getButton('Dismiss').click();
    await stats.openTab();
  });

  test('deleting the break restores the cooldown, its reminder and its credit', async ({
    app,
    home,
    stats,
  }) => {
    await stats.swipeRow(stats.getHistoryRows('Broken'));
    await home.getButton('Delete').click();

    await expect(stats.getFigure('Compliance')).toContainText('100%');
    await expect
      .poll(() => app.getReminders())
      .toMatchObject([{ kind: 'end', fireAt: START_TIME + 7 * MS_PER_DAY }]);
    await app.advanceTime(2 * MS_PER_DAY);
    await expect(stats.getSavings()).toContainText('$25.00');
  });

  test('Undo restores a deleted entry with its note', async ({
    home,
    stats,
  }) => {
    await stats.getHistoryRows('Broken').click();
    await home.closeSheetWith('Delete');
    await expect(stats.getHistoryRows()).toHaveCount(1);

    await home.getButton('Undo').click();

    await expect(stats.getHistoryRows('Broken')).toContainText('late shift');
  });

  test('a correction changes the note and the cost', async ({
    home,
    stats,
  }) => {
    await stats.getHistoryRows('Broken').click();
    await home.getField('Note').fill('team dinner');
    await home.getField('Actual cost').fill('31,50');
    await home.closeSheetWith('Save');

    await expect(stats.getHistoryRows('Broken')).toHaveText(
      /\$31\.50.*team dinner/,
    );
  });

  test('closing an edited entry asks before it discards the edit', async ({
    home,
    stats,
  }) => {
    await stats.getHistoryRows('Broken').click();
    await home.getField('Note').fill('team dinner');
    await home.getButton('Close').click();
    await home.closeSheetWith('Discard');

    await expect(stats.getHistoryRows('Broken')).toContainText('late shift');
  });
});

test.describe('on the large sample', () => {
  test.beforeEach(async ({ app, stats }) => {
    await app.open({ sample: 'large' });
    await stats.openTab();
    await stats.getHistoryRows().first().hover();
  });

  test('History mounts under 40 rows', async ({ page, stats }) => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText(/^Jan 9,/).first()).toBeAttached();

    expect(await stats.getHistoryRows().count()).toBeLessThan(40);
  });

  test('a change of month reuses the mounted rows', async ({ app, stats }) => {
    const row = (await stats.getHistoryRows().first().elementHandle())!;
    const textBefore = await row.textContent();

    await stats.stepBack();
    await app.waitUntilIdle();

    expect(await row.textContent()).not.toBe(textBefore);
  });

  test('a recycled row does not inherit an open swipe', async ({
    home,
    page,
    stats,
  }) => {
    await stats.swipeRow(stats.getHistoryRows().first());
    await expect(home.getButton('Delete')).toBeVisible();

    await page.mouse.wheel(0, 4000);

    await expect(home.getButton('Delete')).toHaveCount(0);
    const countRowOffsets = () =>
      stats
        .getHistoryRows()
        .evaluateAll(
          rows => new Set(rows.map(row => row.getBoundingClientRect().x)).size,
        );
    await expect.poll(countRowOffsets).toBe(1);
  });
});

test('in a right-to-left layout a swipe to the right reveals Delete', async ({
  app,
  home,
  stats,
}) => {
  await app.open({ sample: 'demo', rtl: true });
  await stats.openTab();

  await stats.swipeRow(stats.getHistoryRows().first(), 1);
  await home.getButton('Delete').click();

  await expect(home.getButton('Undo')).toBeVisible();
});

test('History mounts its rows only as they near the viewport', async ({
  app,
  page,
  stats,
}) => {
  await app.open({ sample: 'usual', tier: 'pro' });
  await stats.openTab();
  const heading = page.getByRole('heading', { name: 'History' });
  await heading.waitFor();
  await app.waitUntilIdle();
  expect(await stats.getHistoryRows().count()).toBeLessThan(5);

  await heading.scrollIntoViewIfNeeded();

  await expect(stats.getHistoryRows().nth(4)).toBeAttached();
});

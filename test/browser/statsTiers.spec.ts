import { test } from './support/StatsPage';
import { expect } from './support/test';

const TIER_TABLE = [
  { tier: 'free', hasItemStats: false, hasProStats: false },
  { tier: 'plus', hasItemStats: true, hasProStats: false },
  { tier: 'pro', hasItemStats: true, hasProStats: true },
] as const;

// In the wide layout every list starts inside the viewport, so its rows are mounted.
test.use({ viewport: { width: 1280, height: 800 } });

for (const { tier, hasItemStats, hasProStats } of TIER_TABLE) {
  test.describe(`on ${tier}`, () => {
    const historyExtent = hasProStats ? 'all months' : 'three months back';
    test.beforeEach(({ app }) => app.open({ sample: 'demo', tier }));

    test('figures by item and by category follow the tier', async ({
      home,
      stats,
    }) => {
      await stats.openDetails();
      await expect(stats.getFigure('Total saved')).toBeVisible({
        visible: hasItemStats,
      });
      await expect(stats.getLock('Savings and runs')).toBeVisible({
        visible: !hasItemStats,
      });

      await home.getButton('Back').click();
      await stats.openTab();
      await expect(stats.getLock('Compliance by item')).toHaveText(
        hasItemStats ? [] : [/Plus/],
      );
      await expect(stats.getItemBar()).toBeVisible({ visible: hasItemStats });
      await expect(stats.getLock('Compliance by category')).toHaveText(
        hasProStats ? [] : [/Pro/],
      );
      await expect(stats.getFigure('Food')).toBeVisible({
        visible: hasProStats,
      });
    });

    test(`History covers ${historyExtent}, and totals all months`, async ({
      stats,
    }) => {
      await stats.openTab();
      await stats.stepBack(3);
      await expect(stats.getHistoryRows().first()).toContainText('Oct');

      await stats.stepBack();
      await expect(stats.getMonthBars('September')).toBeChecked();
      await expect(stats.getSavings()).toContainText(/\$[1-9]/);
      await expect(stats.getFigure('Compliance')).toContainText('%');
      await expect(stats.getLock('History')).toBeVisible({
        visible: !hasProStats,
      });
      await expect(stats.getHistoryRows().first()).toBeVisible({
        visible: hasProStats,
      });
    });

    test(`the list of credits covers ${historyExtent}`, async ({
      home,
      stats,
    }) => {
      await home.getSavings().click();
      await stats.stepBack(3);
      await expect(stats.getCreditRows().first()).toContainText('Oct');

      await stats.stepBack();
      await expect(stats.getLock('Waited out')).toBeVisible({
        visible: !hasProStats,
      });
      await expect(stats.getCreditRows().getByText('Sep').first()).toBeVisible({
        visible: hasProStats,
      });
    });

    test(`the calendar covers ${historyExtent}`, async ({ page, stats }) => {
      const getMarkedDay = (name: RegExp) =>
        page.getByRole('group', { name }).first();
      await stats.openDetails();
      await stats.stepBack(3);
      await expect(getMarkedDay(/day, October/)).toBeVisible();

      await stats.stepBack();
      await expect(stats.getLock('Calendar')).toBeVisible({
        visible: !hasProStats,
      });
      await expect(getMarkedDay(/day, September/)).toBeVisible({
        visible: hasProStats,
      });
    });
  });
}

test('buying from a locked block unlocks it', async ({ app, home, stats }) => {
  await app.open({ sample: 'demo' });
  await stats.openTab();

  await stats.getLock('Compliance by category').click();
  await home.getButton('Buy Pro').click();

  await expect(stats.getFigure('Food')).toBeVisible();
});

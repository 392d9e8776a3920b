import { pressWithKeyboard, typeWithKeyboard } from '../support/keyboard';
import { test } from '../support/StatsPage';
import { expect } from '../support/test';

// views.spec.ts reaches every view by keyboard in a phone's window. These tests finish the flows.
test.use({ viewport: { width: 1280, height: 800 } });

test.describe('on a fresh install', () => {
  test.beforeEach(({ app }) => app.open());

  test('an item is added, used and broken', async ({ home }) => {
    await pressWithKeyboard(home.getButton('Add Item'));
    await typeWithKeyboard(home.getField('Name'), 'Takeout');
    await typeWithKeyboard(home.getField('Cost per use'), '25');
    await pressWithKeyboard(home.getButton('Save'));
    await pressWithKeyboard(home.getRow());
    await pressWithKeyboard(home.getButton('Use now'));
    await expect(home.getRow()).toBeFocused();
    await pressWithKeyboard(home.getRow());
    await pressWithKeyboard(home.getButton('Use anyway'));
    await typeWithKeyboard(home.getField('Note'), 'guests');
    await pressWithKeyboard(home.getButton('Confirm'));

    await expect(home.getCompliance()).toContainText('50%');
    expect((await home.readLogs())[1]).toMatchObject({ note: 'guests' });
  });

  test('an emoji is chosen', async ({ home, page }) => {
    const emojiButton = page.getByRole('button', { name: /^Change emoji/ });
    await pressWithKeyboard(home.getButton('Add Item'));
    await pressWithKeyboard(emojiButton);
    await typeWithKeyboard(home.getField('Search emoji'), 'trumpet');
    await pressWithKeyboard(home.getButton('trumpet'));

    await expect(emojiButton).toContainText('🎺');
    await expect(emojiButton).toBeFocused();
  });

  test('a template far down the list is added', async ({ app, home, page }) => {
    const precedingTemplateCount = 25;
    await pressWithKeyboard(home.getButton('Templates'));
    await home.getButton('Add Taxi ride').focus();
    for (let index = 0; index < precedingTemplateCount; index += 1) {
      await app.waitUntilIdle();
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Enter');

    await expect(home.getButton('Added Energy drink')).toBeVisible();
  });

  test('a plan is bought', async ({ home, page, settings }) => {
    await pressWithKeyboard(page.getByRole('tab', { name: 'Settings' }));
    await pressWithKeyboard(settings.getRow('See plans'));
    await expect(home.getButton('Buy Pro')).toBeEnabled();
    await pressWithKeyboard(home.getButton('Buy Pro'));

    await expect(settings.getRow('Bide Pro')).toBeVisible();
  });
});

test.describe('with the demo sample', () => {
  test.beforeEach(({ app }) => app.open({ sample: 'demo', tier: 'pro' }));

  test('an item is deleted', async ({ home }) => {
    await pressWithKeyboard(home.getButton('More options for Takeout'));
    await pressWithKeyboard(home.getButton('Edit'));
    await pressWithKeyboard(home.getButton('Delete'));
    await pressWithKeyboard(
      home.getSheet().getByRole('button', { name: 'Delete' }),
    );

    await expect(home.getSavings()).toBeVisible();
    await expect(home.getRow()).toBeHidden();
  });

  test('an entry of another month is deleted and restored', async ({
    app,
    home,
    page,
    stats,
  }) => {
    await app.disableNoticeTimeout();
    await pressWithKeyboard(page.getByRole('tab', { name: 'Stats' }));
    await pressWithKeyboard(stats.getMonthBars('August'));
    await expect(stats.getHistoryRows().first()).toContainText('Aug');
    await app.waitUntilIdle();
    const rowCount = await stats.getHistoryRows().count();

    await pressWithKeyboard(stats.getHistoryRows().first());
    await pressWithKeyboard(home.getButton('Delete'));
    await expect(home.getSheet()).toBeHidden();
    await expect(stats.getHistoryRows()).toHaveCount(rowCount - 1);

    await pressWithKeyboard(home.getButton('Undo'));
    await expect(stats.getHistoryRows()).toHaveCount(rowCount);
  });

  test.describe('in Settings', () => {
    test.beforeEach(({ page }) =>
      pressWithKeyboard(page.getByRole('tab', { name: 'Settings' })),
    );

    test('Space turns a reminder off', async ({ settings }) => {
      await pressWithKeyboard(settings.getSwitch('End reminder'), 'Space');

      await expect(settings.getSwitch('End reminder')).not.toBeChecked();
    });

    test('the currency is changed', async ({ home, page, settings }) => {
      await pressWithKeyboard(settings.getRow('Currency'));
      await typeWithKeyboard(home.getField('Search currencies'), 'swiss');
      await expect(page.getByRole('radio', { name: 'USD' })).toBeHidden();
      await pressWithKeyboard(page.getByRole('radio', { name: 'CHF' }));
      await pressWithKeyboard(home.getButton('Relabel 5 items'));

      await expect(settings.getRow('CHF')).toBeFocused();
    });

    test('a backup is saved', async ({ home, page, settings }) => {
      await pressWithKeyboard(settings.getRow('Backup'));
      await pressWithKeyboard(home.getButton('Save a backup'));

      await expect(page.getByText('Backup saved')).toBeVisible();
    });

    test('History is exported', async ({ page, settings }) => {
      await pressWithKeyboard(settings.getRow('Export history'));

      await expect(page.getByText('History exported')).toBeVisible();
    });

    test('all data is deleted', async ({ home, page, settings }) => {
      await pressWithKeyboard(settings.getRow('Delete all data'));
      await pressWithKeyboard(home.getButton('Continue'));
      await pressWithKeyboard(home.getButton('Delete everything'));

      await expect(page.getByText('All data deleted')).toBeVisible();
      await expect(settings.getRow('Delete all data')).toBeFocused();
    });
  });
});

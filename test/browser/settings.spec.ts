import { addItem } from './support/addItem';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/SettingsPage';
import { expect } from './support/test';

async function getReminderKinds(app: AppDriver) {
  return (await app.getReminders()).map(reminder => reminder.kind);
}

/** Returns the item counts of the watch snapshot and the widget snapshot. */
function countSnapshotItems(app: AppDriver) {
  return app.evaluateServices(({ watch, widgets }) =>
    [watch, widgets].map(
      ({ state }) => JSON.parse(state.snapshot!).items.length,
    ),
  );
}

test.describe('with notifications denied and an item used', () => {
  test.beforeEach(async ({ app, home, page }) => {
    await app.open({ notifications: 'denied' });
    await addItem(page);
    await home.logKeptUse();
  });

  test('permission granted in system settings removes the banner and schedules both reminders', async ({
    app,
    home,
    page,
    settings,
  }) => {
    await settings.openTab();
    await home.getButton('Open system settings').click();
    await app.evaluateServices(({ reminders, lifecycle }) => {
      reminders.setPermission('granted');
      lifecycle.reenterForeground();
    });

    await expect(page.getByText('Notifications are turned off')).toBeHidden();
    await expect.poll(() => getReminderKinds(app)).toEqual(['half', 'end']);
  });
});

test.describe('with the demo sample', () => {
  test.beforeEach(async ({ app, settings }) => {
    await app.open({ sample: 'demo' });
    await settings.openTab();
  });

  test('Delete all data clears items, reminders and snapshots', async ({
    app,
    home,
    page,
    settings,
  }) => {
    expect(await getReminderKinds(app)).not.toEqual([]);
    await settings.getRow('Delete all data').click();
    await home.getButton('Continue').click();
    await home.closeSheetWith('Delete everything');

    await expect.poll(() => getReminderKinds(app)).toEqual([]);
    await expect.poll(() => countSnapshotItems(app)).toEqual([0, 0]);
    await settings.openTab('Home');
    await expect(page.getByText('No cooldowns yet')).toBeVisible();
  });

  test('two taps on one point do not pass both confirmations', async ({
    app,
    home,
    page,
    settings,
  }) => {
    await settings.getRow('Delete all data').click();
    await home.getButton('Continue').click();
    await expect(home.getButton('Delete everything')).toBeVisible();
    await page.mouse.down();
    await page.mouse.up();

    await expect(home.getSheet()).toBeHidden();
    expect(await countSnapshotItems(app)).toEqual([5, 5]);
  });

  test('relabelling changes the currency of items and not their amounts', async ({
    home,
    settings,
  }) => {
    await settings.selectCurrency('euro');
    await home.closeSheetWith('Relabel 5 items');
    await settings.openTab('Home');

    await expect(home.getRow()).toContainText('€25.00');
  });

  test('without relabelling only new items take the currency', async ({
    home,
    page,
    settings,
  }) => {
    await settings.selectCurrency('jpy');
    await home.closeSheetWith('New items only');
    await settings.openTab('Home');
    await expect(home.getRow()).toContainText('$25.00');

    await home.getButton('Add Item').click();
    await expect(page.getByText('¥', { exact: true })).toBeVisible();
  });
});

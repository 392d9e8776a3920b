import { START_TIME } from '../../dev/fakes/FakeClock';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/engine/timeUnits';
import { addItem, fillItemForm, selectChip } from './support/addItem';
import { test } from './support/StatsPage';
import { expect } from './support/test';

test('check 1: a fresh install shows the empty state with Add Item and Templates', async ({
  app,
  home,
  page,
}) => {
  await app.open();

  await expect(page.getByText('No cooldowns yet')).toBeVisible();
  await expect(home.getButton('Add Item')).toBeVisible();
  await expect(home.getButton('Templates')).toBeVisible();
});

test.describe('with Takeout added', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await addItem(page, {
      name: 'Takeout',
      category: 'Food',
      cooldown: '1 week',
      cost: '25',
    });
  });

  test('check 2: it appears under Ready', async ({ home, page }) => {
    await expect(page.getByRole('main')).toContainText(
      /Ready1.*Takeout.*Cooling0/,
    );
    await expect(
      home.getButton('Takeout, Ready, $25.00 · every week'),
    ).toContainText('🍜');
  });

  test('check 3: Use now starts the cooldown with a full gauge and two reminders', async ({
    app,
    home,
    page,
  }) => {
    await home.logKeptUse();

    await expect(page.getByRole('main')).toContainText(
      /Ready0.*Cooling1.*Takeout.*7d/,
    );
    await expect(home.getRow()).toHaveAccessibleName(/^Takeout, 7 days left/);
    await expect(home.getRow().locator('[stroke-dasharray]')).toHaveCSS(
      'stroke-dashoffset',
      '0px',
    );
    await expect
      .poll(() => app.getReminders())
      .toMatchObject([
        { kind: 'half', fireAt: START_TIME + 3.5 * MS_PER_DAY },
        { kind: 'end', fireAt: START_TIME + 7 * MS_PER_DAY },
      ]);
  });

  test('check 4: the warning shows the time left and the drop, and Wait logs nothing', async ({
    app,
    home,
  }) => {
    await home.logKeptUse();
    await app.advanceTime(4.5 * MS_PER_DAY);

    await home.getRow().click();

    await expect(home.getSheet()).toContainText('2d 12h');
    await expect(home.getSheet()).toContainText(
      'Wait until Thursday 9:41 AM and save $25.00',
    );
    await expect(home.getSheet()).toContainText(
      /Your compliance rate will drop100%.*50%/,
    );
    await home.closeSheetWith('Wait');
    expect(await home.readLogs()).toHaveLength(1);
  });

  test('check 5: Use anyway adds a broken entry to History and halves compliance', async ({
    home,
    stats,
  }) => {
    await home.logKeptUse();
    await home.openBreakDetails();
    await expect(home.getField('Actual cost')).toHaveValue('25.00');

    await home.getField('Note').fill("friend's birthday");
    await home.getField('Actual cost').fill('32');
    await home.closeSheetWith('Confirm');

    await expect(home.getCompliance()).toContainText('50%');
    await stats.openTab();
    await expect(stats.getHistoryRows('Broken')).toHaveText(
      /Takeout.*Broken.*\$32\.00.*friend's birthday/,
    );
    await expect(stats.getFigure('Compliance')).toHaveText(
      /50%.*1 kept · 1 broken/,
    );
  });
});

test.describe('with a running clock', () => {
  test.use({ isPageShared: false });

  test('check 6: a cooldown left to end moves to Ready and adds its cost to the savings', async ({
    app,
    home,
    page,
  }) => {
    await page.clock.install({ time: START_TIME });
    await app.open({ frozen: false });
    await addItem(page, { cooldown: { count: '1', unit: 'Hours' } });
    await home.logKeptUse();
    await expect(home.getSavings()).toHaveAccessibleName(
      'Saved in January, $0.00, $25.00 more on the way',
    );

    await page.clock.fastForward(MS_PER_HOUR);

    await expect(page.getByRole('main')).toContainText(
      /Ready1.*Takeout.*Cooling0/,
    );
    await expect(
      home.getSavings().getByText('$25.00', { exact: true }),
    ).toBeVisible();
  });
});

test('check 7: the first Health template reads Added and appears on Home', async ({
  app,
  home,
  page,
  settings,
}) => {
  const addButton = home.getButton('Add Energy drink');
  await app.open();
  await home.getButton('Templates').click();
  await home.getButton('Add Taxi ride').hover();
  while (!(await addButton.isVisible())) {
    await page.mouse.wheel(0, 600);
    await app.waitUntilIdle();
  }

  await addButton.click();

  await expect(home.getButton('Added Energy drink')).toContainText('Added');
  await settings.openTab('Home');
  await expect(home.getRow('Energy drink')).toContainText('Ready');
});

test('check 8: saving a sixth free item opens the Paywall and creates nothing', async ({
  app,
  home,
  page,
}) => {
  await app.open({ sample: 'demo', tier: 'free' });
  await home.getButton('Add Item').click();
  await fillItemForm(page, { name: 'Sneakers' });

  await home.getButton('Save').click();

  await expect(home.getButton('Buy Plus')).toBeVisible();
  await home.getButton('Close').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Sneakers',
  );
  await app.relaunch();
  await expect(home.getRow('Takeout')).toBeVisible();
  await expect(home.getRow('Sneakers')).toBeHidden();
});

test('check 9: with notifications denied, items work and Settings shows the banner and disabled toggles', async ({
  app,
  home,
  page,
  settings,
}) => {
  await app.open({ notifications: 'denied' });
  await addItem(page);
  await home.logKeptUse();
  await expect(home.getRow()).toContainText('7d');

  await settings.openTab();

  await expect(page.getByText('Notifications are turned off')).toBeVisible();
  await expect(settings.getSwitch('Halfway reminder')).toBeDisabled();
  await expect(settings.getSwitch('End reminder')).toBeDisabled();
});

test.describe('in airplane mode', () => {
  test.beforeEach(async ({ app, context, settings }) => {
    await app.open();
    await context.setOffline(true);
    await settings.setBillingMode('unreachable');
  });
  test.afterEach(({ context }) => context.setOffline(false));

  test('check 10: adding, using and breaking work, and Stats follows', async ({
    home,
    page,
    settings,
    stats,
  }) => {
    await stats.openTab();
    await expect(page.getByText('Log a use to see stats')).toBeVisible();

    await home.getButton('Go to Home').click();
    await addItem(page);
    await home.logKeptUse();
    await stats.openTab();
    await expect(stats.getFigure('Compliance')).toContainText('100%');

    await settings.openTab('Home');
    await home.logBrokenUse();
    await stats.openTab();
    await expect(stats.getFigure('Compliance')).toContainText('50%');
    await expect(stats.getHistoryRows()).toHaveCount(2);
  });
});

test('check 11: shortening 1 month to 3 days, 4 days after the use, makes the item Ready', async ({
  app,
  home,
  page,
}) => {
  await app.open();
  await addItem(page, { cooldown: '1 month' });
  await home.logKeptUse();
  await app.advanceTime(4 * MS_PER_DAY);

  await home.openEditForm();
  await selectChip(page, '3 days');
  await home.getButton('Save').click();

  await expect(home.getRow()).toHaveAccessibleName(/^Takeout, Ready/);
});

test('check 12: deleting an item removes its logs and cancels its reminders', async ({
  app,
  home,
  page,
}) => {
  await app.open();
  await addItem(page);
  await home.logKeptUse();
  await expect.poll(() => app.getReminders()).toHaveLength(2);

  await home.openEditForm();
  await home.getButton('Delete').click();
  await expect(home.getSheet()).toContainText('Its history and the savings');
  await home.getSheet().getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No cooldowns yet')).toBeVisible();
  await expect.poll(() => app.getReminders()).toEqual([]);
  expect(await home.readLogs()).toEqual([]);
});

import { START_TIME } from '../../dev/fakes/FakeClock';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/engine/timeUnits';
import { addItem } from './support/addItem';
import { test } from './support/HomePage';
import { expect } from './support/test';

test('a fresh install shows the empty state with Add Item and Templates', async ({
  app,
  home,
  page,
}) => {
  await app.open();

  await expect(page.getByText('No cooldowns yet')).toBeVisible();
  await expect(home.getButton('Add Item')).toBeVisible();
  await home.getButton('Templates').click();
  await expect(page.getByRole('heading', { name: 'Templates' })).toBeVisible();
});

test('Use now starts the cooldown with a full gauge and two reminders', async ({
  app,
  home,
  page,
}) => {
  await app.open();
  await addItem(page);

  await home.logKeptUse();

  await expect(page.getByRole('main')).toContainText(
    /Ready0.*Cooling1.*Takeout.*7d/,
  );
  await expect(home.getRow()).toHaveAccessibleName(/^Takeout, 7 days left/);
  await expect(home.getRow().locator('[stroke-dasharray]')).toHaveCSS(
    'stroke-dashoffset',
    '0px',
  );
  expect(await app.getReminders()).toMatchObject([
    { kind: 'half', fireAt: START_TIME + 3.5 * MS_PER_DAY },
    { kind: 'end', fireAt: START_TIME + 7 * MS_PER_DAY },
  ]);
});

test('a cooldown left to end moves to Ready and adds its cost to the savings', async ({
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

test('adding, using and breaking work offline', async ({
  app,
  context,
  home,
  page,
}) => {
  await app.open();
  await context.setOffline(true);

  await addItem(page);
  await home.logKeptUse();
  await home.logBrokenUse();

  await expect(home.getCompliance()).toContainText('50%');
});

test('a use after 8 days with the app open keeps the credit and counts as kept', async ({
  app,
  home,
  page,
}) => {
  await app.open();
  await addItem(page);
  await home.logKeptUse();
  await app.evaluateServices(
    ({ clock }, durationMs) => clock.advanceTimeSilently(durationMs),
    8 * MS_PER_DAY,
  );

  await home.logKeptUse();

  await expect(home.getSavings()).toHaveAccessibleName(
    /^Saved in January, \$25\.00/,
  );
  expect(await home.readLogs()).toMatchObject([
    { kind: 'kept' },
    { kind: 'kept' },
  ]);
});

test('a long press opens Edit', async ({ app, home, page }) => {
  await app.open({ sample: 'demo' });

  await home.getRow().hover();
  await page.mouse.down();

  await expect(home.getField('Name')).toHaveValue('Takeout');
});

test('the row menu opens Details', async ({ app, home, page }) => {
  await app.open({ sample: 'demo' });

  await home.getButton('More options for Takeout').click();
  await home.closeSheetWith('Details');

  await expect(page.getByRole('heading', { name: 'Takeout' })).toBeVisible();
});

test('the savings figure opens Savings', async ({ app, home, page }) => {
  await app.open({ sample: 'demo' });

  await home.getSavings().click();

  await expect(
    page.getByRole('heading', { name: 'Savings', exact: true }),
  ).toBeVisible();
});

test('the home link keeps the text typed into a form', async ({
  app,
  home,
}) => {
  await app.open();
  await home.getButton('Add Item').click();
  await home.getField('Name').fill('Bubble tea');

  await app.evaluateServices(({ homeLink }) => homeLink.notifyListeners());
  await home.closeSheetWith('Keep editing');

  await expect(home.getField('Name')).toHaveValue('Bubble tea');
});

test('a name that looks like markup is shown as typed', async ({
  app,
  home,
  page,
}) => {
  const name = "Ben & Jerry's {{count}} <b>=1+1";
  await app.open();
  await addItem(page, { name });

  await home.logKeptUse(name);
  await expect(page.getByText(`Logged ${name}`)).toBeVisible();
  await home.getRow(name).click();

  await expect(home.getSheet()).toContainText(`${name} is still cooling`);
});

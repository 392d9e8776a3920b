import { MS_PER_DAY } from '../../src/engine/timeUnits';
import { addItem, fillItemForm, selectChip } from './support/addItem';
import { test } from './support/HomePage';
import { expect } from './support/test';

test.describe('in dollars', () => {
  test.beforeEach(({ app }) => app.open());

  test('a custom length is saved', async ({ home, page }) => {
    await addItem(page, { cooldown: { count: '1.5', unit: 'Days' } });

    await expect(home.getRow()).toContainText('every 36 hours');
  });

  test('a name of 39 letters and a joined emoji is saved whole', async ({
    home,
    page,
  }) => {
    const name = `${'a'.repeat(39)}👨‍👩‍👧‍👦`;

    await addItem(page, { name });

    await expect(home.getRow(name)).toContainText(name);
  });

  test('a new length shows its effect on the running cooldown', async ({
    app,
    home,
    page,
  }) => {
    await addItem(page, { cooldown: '1 month' });
    await home.logKeptUse();
    await app.advanceTime(4 * MS_PER_DAY);
    await home.openEditForm();

    await selectChip(page, '1 week');
    await expect(page.getByText('with 3 days left')).toBeVisible();

    await selectChip(page, '3 days');
    await expect(page.getByText('running cooldown will end')).toBeVisible();
  });

  test('saving an empty form shows each error and focuses the first', async ({
    home,
    page,
  }) => {
    await home.getButton('Add Item').click();
    await home.getButton('Save').click();

    await expect(page.getByRole('alert')).toContainText([
      'Enter a name',
      'Enter a cost',
    ]);
    await expect(home.getField('Name')).toBeFocused();
  });

  test('a double tap on Save adds one item', async ({ home, page }) => {
    await home.getButton('Add Item').click();
    await fillItemForm(page);
    // Both clicks reach the button before React can render between them.
    await home.getButton('Save').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });

    await expect(home.getRow()).toHaveCount(1);
  });

  test('a chosen emoji no longer follows the category', async ({
    home,
    page,
  }) => {
    await home.getButton('Add Item').click();
    await page.getByRole('button', { name: /^Change emoji/ }).click();
    await home.getField('Search emoji').fill('guitars');
    await home.getButton('guitar').click();
    await selectChip(page, 'Travel');

    await expect(
      page.getByRole('button', { name: /^Change emoji/ }),
    ).toContainText('🎸');
  });

  test('closing asks before discarding typed text', async ({ home, page }) => {
    await home.getButton('Add Item').click();
    await home.getField('Name').fill('Sneakers');
    await home.getButton('Close').click();
    await home.getButton('Keep editing').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(home.getField('Name')).toHaveValue('Sneakers');

    await home.getButton('Close').click();
    await home.getButton('Discard').click();
    await expect(page.getByText('No cooldowns yet')).toBeVisible();
  });

  test('a silent write failure is reported and keeps the form', async ({
    app,
    home,
    page,
  }) => {
    await home.getButton('Add Item').click();
    await fillItemForm(page);
    await app.evaluateServices(({ storage }) => storage.failWrite(1, 'drop'));
    await home.getButton('Save').click();

    await expect(page.getByText('That could not be saved')).toBeVisible();
    await expect(home.getField('Name')).toHaveValue('Takeout');
  });

  test('renaming preserves both reminders', async ({ app, home, page }) => {
    await addItem(page);
    await home.logKeptUse();
    await expect.poll(() => app.getReminders()).toHaveLength(2);
    const reminders = await app.getReminders();
    await home.openEditForm();
    await home.getField('Name').fill('Ramen');
    await home.getButton('Save').click();

    await expect(
      page.getByRole('button', { name: /^Ramen, 7 days left/ }),
    ).toBeVisible();
    await expect.poll(() => app.getReminders()).toEqual(reminders);
  });

  test('a new cost does not change an earned credit', async ({
    app,
    home,
    page,
  }) => {
    await addItem(page);
    await home.logKeptUse();
    await app.advanceTime(8 * MS_PER_DAY);
    await home.openEditForm();
    await home.getField('Cost per use').fill('99');
    await home.getButton('Save').click();

    await expect(home.getRow()).toContainText('$99.00');
    await expect(home.getSavings()).toContainText('$25.00');
  });
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE', isPageShared: false });

  test('either decimal mark gives the same cost', async ({ app, page }) => {
    await app.open({ currency: 'EUR' });
    await addItem(page, { cost: '12,50' });
    await addItem(page, { cost: '12.50' });

    await expect(
      page.getByRole('button', { name: /^Takeout, Ready, 12,50\s€/ }),
    ).toHaveCount(2);
  });
});

test('a cost in yen rejects decimals and names the cause', async ({
  app,
  home,
  page,
}) => {
  await app.open({ currency: 'JPY' });
  await home.getButton('Add Item').click();
  await home.getField('Cost per use').fill('500');
  await expect(page.getByText('adds ¥500 to your savings')).toBeVisible();

  await home.getField('Cost per use').fill('500.5');
  await expect(page.getByRole('alert')).toContainText('JPY has no decimals');
});

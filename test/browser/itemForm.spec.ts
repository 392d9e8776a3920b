import type { Page } from '@playwright/test';
import { MS_PER_DAY } from '../../src/engine/timeUnits';
import { addItem, fillItemForm, selectChip } from './support/addItem';
import { expect, test } from './support/test';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

async function addCoolingTakeout(page: Page, cooldown = '1 week') {
  await addItem(page, { cooldown });
  await getButton(page, /^Takeout, Ready/).click();
  await getButton(page, 'Use now').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openEditForm(page: Page) {
  await getButton(page, /^Takeout,/).hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Edit Item' })).toBeVisible();
  await page.mouse.up();
}

test.describe('in dollars', () => {
  test.beforeEach(({ app }) => app.open());

  test('a new item appears as Ready', async ({ page }) => {
    await addItem(page);

    await expect(
      getButton(page, 'Takeout, Ready, $25.00 · every week'),
    ).toContainText('🍜');
  });

  test('a custom length is saved', async ({ page }) => {
    await addItem(page, { cooldown: { count: '1.5', unit: 'Days' } });

    await expect(getButton(page, /^Takeout,/)).toContainText('every 36 hours');
  });

  test('names are displayed as typed', async ({ page }) => {
    const longName = `${'a'.repeat(39)}👨‍👩‍👧‍👦`;
    for (const name of ["Ben & Jerry's", '{{count}}', '=1+1', longName]) {
      await addItem(page, { name });

      await expect(
        getButton(page, `${name}, Ready, $25.00 · every week`),
      ).toContainText(name);
    }
  });

  test('saving an empty form shows each error and focuses the first', async ({
    page,
  }) => {
    await getButton(page, 'Add Item').click();
    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText([
      'Enter a name',
      'Enter a cost',
    ]);
    await expect(getField(page, 'Name')).toBeFocused();
  });

  test('a double tap on Save adds one item', async ({ page }) => {
    await getButton(page, 'Add Item').click();
    await fillItemForm(page);
    // Both clicks reach the button before React can render between them.
    await getButton(page, 'Save').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });

    await expect(getButton(page, /^Takeout,/)).toHaveCount(1);
  });

  test('a chosen emoji no longer follows the category', async ({ page }) => {
    await getButton(page, 'Add Item').click();
    await getButton(page, /^Change emoji/).click();
    await getField(page, 'Search emoji').fill('guitars');
    await getButton(page, 'guitar').click();
    await selectChip(page, 'Travel');

    await expect(getButton(page, /^Change emoji/)).toContainText('🎸');
  });

  test('closing asks before discarding typed text', async ({ page }) => {
    await getButton(page, 'Add Item').click();
    await getField(page, 'Name').fill('Sneakers');
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getField(page, 'Name')).toHaveValue('Sneakers');

    await getButton(page, 'Close').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('No cooldowns yet')).toBeVisible();
  });

  test('a silent write failure is reported and keeps the form', async ({
    app,
    page,
  }) => {
    await getButton(page, 'Add Item').click();
    await fillItemForm(page);
    await app.evaluateServices(({ storage }) => storage.failWrite(1, 'drop'));
    await getButton(page, 'Save').click();

    await expect(page.getByText('That could not be saved')).toBeVisible();
    await expect(getField(page, 'Name')).toHaveValue('Takeout');
  });

  test('shortening a cooldown to less than the elapsed time ends it', async ({
    app,
    page,
  }) => {
    await addCoolingTakeout(page, '1 month');
    await app.advanceTime(4 * MS_PER_DAY);
    await openEditForm(page);
    await selectChip(page, '1 week');
    await expect(page.getByText('with 3 days left')).toBeVisible();
    await selectChip(page, '3 days');
    await expect(page.getByText('running cooldown will end')).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(getButton(page, /^Takeout, Ready/)).toBeVisible();
  });

  test('renaming preserves both reminders', async ({ app, page }) => {
    await addCoolingTakeout(page);
    await expect.poll(() => app.getReminders()).toHaveLength(2);
    const reminders = await app.getReminders();
    await openEditForm(page);
    await getField(page, 'Name').fill('Ramen');
    await getButton(page, 'Save').click();

    await expect(getButton(page, /^Ramen, 7 days left/)).toBeVisible();
    await expect.poll(() => app.getReminders()).toEqual(reminders);
  });

  test('a new cost does not change an earned credit', async ({ app, page }) => {
    await addCoolingTakeout(page);
    await app.advanceTime(8 * MS_PER_DAY);
    await openEditForm(page);
    await getField(page, 'Cost per use').fill('99');
    await getButton(page, 'Save').click();

    await expect(getButton(page, /^Takeout,/)).toContainText('$99.00');
    await expect(getButton(page, /^Saved in/)).toContainText('$25.00');
  });

  test('deleting removes the item and cancels its reminders', async ({
    app,
    page,
  }) => {
    await addCoolingTakeout(page);
    await expect.poll(() => app.getReminders()).toHaveLength(2);
    await openEditForm(page);
    await getButton(page, 'Delete').click();
    const dialog = page.getByRole('dialog');
    await expect(dialog).toContainText('Its history and the savings');
    await dialog.getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByText('No cooldowns yet')).toBeVisible();
    await expect.poll(() => app.getReminders()).toEqual([]);
    await page.getByRole('tab', { name: 'Stats' }).click();
    await expect(page.getByText('Log a use to see stats')).toBeVisible();
  });
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('either decimal mark gives the same cost', async ({ app, page }) => {
    await app.open({ currency: 'EUR' });
    await addItem(page, { cost: '12,50' });
    await addItem(page, { cost: '12.50' });

    await expect(getButton(page, /^Takeout, Ready, 12,50\s€/)).toHaveCount(2);
  });
});

test('a cost in yen rejects decimals and names the cause', async ({
  app,
  page,
}) => {
  await app.open({ currency: 'JPY' });
  await getButton(page, 'Add Item').click();
  await getField(page, 'Cost per use').fill('500');
  await expect(page.getByText('adds ¥500 to your savings')).toBeVisible();

  await getField(page, 'Cost per use').fill('500.5');
  await expect(page.getByRole('alert')).toContainText('JPY has no decimals');
});

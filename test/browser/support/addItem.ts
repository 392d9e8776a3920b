import { expect, type Frame, type Page } from '@playwright/test';
import { TAKEOUT } from '../../support/takeout';

interface ItemOptions {
  name?: string;
  /** The label of a category chip. The emoji follows it. */
  category?: string;
  /** The label of a preset chip, or a custom length such as `{ count: '1', unit: 'Hours' }`. */
  cooldown?: string | { count: string; unit: string };
  cost?: string;
}

export function selectChip(page: Page | Frame, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Fills the open item form. The defaults describe Takeout: 🍜, food, 1 week, 25. */
export async function fillItemForm(
  page: Page | Frame,
  {
    name = 'Takeout',
    category = 'Food',
    cooldown = '1 week',
    cost = '25',
  }: ItemOptions = {},
) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await selectChip(page, category);
  if (typeof cooldown === 'string') {
    await selectChip(page, cooldown);
  } else {
    await selectChip(page, 'Custom');
    await page.getByRole('textbox', { name: 'Length' }).fill(cooldown.count);
    await selectChip(page, cooldown.unit);
  }
  await page.getByRole('textbox', { name: 'Cost per use' }).fill(cost);
}

/** Adds an item through the form. Starts and ends on Home. */
export async function addItem(page: Page | Frame, options?: ItemOptions) {
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await page.getByRole('button', { name: 'Add Item' }).click();
  await fillItemForm(page, options);
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

/** Like `addItem` with its defaults, but skips the form, for tests that only need it to exist. */
export async function storeTakeout(page: Page | Frame) {
  await page.evaluate(input => window.bide.addItem(input), TAKEOUT);
}

import type { Page } from '@playwright/test';
import { fillItemForm } from './support/addItem';
import { expect, test } from './support/test';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('the first Health template is added with the keyboard alone', async ({
  app,
  page,
}) => {
  const precedingTemplateCount = 25;
  await app.open();
  await openTab(page, 'Templates');
  await page.getByRole('button', { name: 'Add Taxi ride' }).focus();
  for (let index = 0; index < precedingTemplateCount; index += 1) {
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');

  await expect(
    page.getByRole('button', { name: 'Added Energy drink' }),
  ).toContainText('Added');
  await expect(page.getByText('1 of 5 free items')).toBeVisible();
  await openTab(page, 'Home');
  await expect(
    page.getByRole('button', { name: /^Energy drink, Ready/ }),
  ).toBeVisible();
});

test('a double tap adds one item, priced in the local currency', async ({
  app,
  page,
}) => {
  await app.open({ currency: 'JPY' });
  await openTab(page, 'Templates');
  await page.getByRole('button', { name: 'Add Taxi ride' }).dblclick();
  await openTab(page, 'Home');

  await expect(page.getByRole('button', { name: /^Taxi ride,/ })).toContainText(
    '¥1,800',
  );
});

test.describe('at the free item limit', () => {
  test.beforeEach(({ app }) => app.open({ sample: 'demo', tier: 'free' }));

  test('a template opens the Paywall and is not added', async ({ page }) => {
    await openTab(page, 'Templates');
    await page.getByRole('button', { name: 'Add Taxi ride' }).click();
    await expect(page.getByRole('button', { name: 'Buy Plus' })).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByText('5 of 5 free items')).toBeVisible();
  });

  test('the form opens the Paywall and keeps its text', async ({ page }) => {
    await page.getByRole('button', { name: 'Add Item' }).click();
    await fillItemForm(page, { name: 'Sneakers' });
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Buy Plus' })).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
      'Sneakers',
    );
  });
});

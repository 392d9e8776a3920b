import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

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

import type { Frame, Page } from '@playwright/test';
import { addItem } from './support/addItem';
import { expect, test } from './support/test';

function openTab(phone: Page | Frame, name: string) {
  return phone.getByRole('tab', { name }).click();
}

async function turnOnSync(phone: Page | Frame) {
  await openTab(phone, 'Settings');
  await phone.getByRole('switch', { name: 'Cloud sync' }).click();
  await expect(phone.getByText(/Last synced: Today 9:41/)).toBeVisible();
}

test('two phones converge', async ({ app, page }) => {
  await page.setViewportSize({ width: 1700, height: 1000 });
  await app.open({ bare: false, secondPhone: true, tier: 'pro' });
  const phones = [app.getPhoneFrame(1), app.getPhoneFrame(2)];
  const [first, second] = phones;

  await addItem(first);
  await addItem(second, { name: 'Coffee' });
  for (const phone of phones) {
    await turnOnSync(phone);
    await openTab(phone, 'Home');
  }
  await second.getByRole('button', { name: /^Takeout, Ready/ }).click();
  await second.getByRole('button', { name: 'Use now' }).click();

  for (const phone of [second, first]) {
    await phone.evaluate(() =>
      window.bide.services.lifecycle.reenterForeground(),
    );
    await expect(
      phone.getByRole('button', { name: /^Takeout, 7 days left/ }),
    ).toBeVisible();
    await expect(
      phone.getByRole('button', { name: /^Coffee, Ready/ }),
    ).toBeVisible();
  }
});

test('a paused sync shows its reason until a retry succeeds', async ({
  app,
  page,
}) => {
  await app.open({ tier: 'pro' });
  await turnOnSync(page);

  await app.evaluateServices(({ syncStore, lifecycle }) => {
    syncStore.setFailure('quotaExceeded');
    lifecycle.reenterForeground();
  });
  await expect(page.getByText('Sync paused')).toBeVisible();
  await expect(page.getByText('Your iCloud storage is full.')).toBeVisible();

  await app.evaluateServices(({ syncStore }) => syncStore.setFailure(null));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Sync paused')).toBeHidden();
});

test('another account receives records only after confirmation', async ({
  app,
  page,
}) => {
  const countUploadedRecords = () =>
    app.evaluateServices(
      ({ syncStore }) => syncStore.cloud.getRecords('account-2').length,
    );
  await app.open({ tier: 'pro', sample: 'demo' });
  await turnOnSync(page);

  await app.evaluateServices(({ syncStore, lifecycle }) => {
    syncStore.setAccountId('account-2');
    lifecycle.reenterForeground();
  });
  await page.getByRole('button', { name: 'Review' }).click();
  expect(await countUploadedRecords()).toBe(0);

  await page.getByRole('button', { name: 'Merge and sync' }).click();
  await expect.poll(countUploadedRecords).toBeGreaterThan(0);
  await expect(page.getByText('Sync paused')).toBeHidden();
});

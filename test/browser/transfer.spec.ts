import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';

async function openBackupSheet(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Backup/ }).click();
}

async function downloadText(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

async function pickBackupText(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  const file = {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
  await (await fileChooser).setFiles(file);
}

async function readHomeScreen(page: Page) {
  await page.getByRole('button', { name: /^Takeout,/ }).waitFor();
  return page.locator('body').ariaSnapshot();
}

test('a backup saved again on Windows gives a fresh install the same Home', async ({
  app,
  page,
  browser,
}) => {
  await app.open({ sample: 'demo' });
  const expectedHome = await readHomeScreen(page);
  await openBackupSheet(page);
  const text = await downloadText(page, 'Save a backup');

  const freshPage = await browser.newPage();
  const freshApp = new AppDriver(freshPage);
  await freshApp.open();
  await openBackupSheet(freshPage);
  await pickBackupText(freshPage, `\uFEFF${text.replaceAll('\n', '\r\n')}`);
  await expect(freshPage.getByRole('dialog')).toContainText(
    `Saved onJan 21, 2027Items5Uses${JSON.parse(text).logs.length}`,
  );
  await freshPage.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(freshPage.getByText('Backup restored')).toBeVisible();

  await freshApp.relaunch();
  expect(await readHomeScreen(freshPage)).toBe(expectedHome);
  await freshPage.close();
});

test('a backup that is cut short gets its cause', async ({ app, page }) => {
  await app.open();
  await openBackupSheet(page);
  await pickBackupText(
    page,
    '{"format": "bide-backup", "formatVersion": 1, "it',
  );
  await expect(page.getByRole('dialog')).toContainText(
    'The backup is cut short.',
  );
});

test('Export history saves a CSV', async ({ app, page }) => {
  await app.open({ sample: 'demo' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  const text = await downloadText(page, 'Export history');
  expect(text).toContain(',Takeout,🍜,Food,Kept,');
  await expect(page.getByText('History exported')).toBeVisible();
});

import { ROOT_KEY } from '../../src/database/keys';
import { addItem } from './support/addItem';
import { test } from './support/HomePage';
import { expect } from './support/test';

test('unreadable storage shows a retry screen, and everything is there afterwards', async ({
  app,
  home,
  page,
}) => {
  await app.open({ sample: 'demo', unreadable: true });
  await app.relaunch();
  await expect(
    page.getByText('Bide could not open your records'),
  ).toBeVisible();
  expect(await app.evaluateServices(({ storage }) => storage.writeCount)).toBe(
    0,
  );

  await home.getButton('Try again').click();

  await expect(home.getRow()).toBeVisible();
});

test('records from a newer version ask for an update and are not written over', async ({
  app,
  page,
}) => {
  await app.open();
  await app.evaluateServices(
    ({ storage }, key) => storage.setString(key, '{"formatVersion":999}'),
    ROOT_KEY,
  );

  await app.relaunch();

  await expect(page.getByText('Update Bide to continue')).toBeVisible();
  expect(await app.evaluateServices(({ storage }) => storage.writeCount)).toBe(
    0,
  );
});

test('a corrupt value is reported, and the rest opens', async ({
  app,
  home,
  page,
}) => {
  await app.open();
  await addItem(page);
  await home.logKeptUse();
  const [log] = await home.readLogs();
  await app.evaluateServices(({ storage }, logId) => {
    const [key, value] = [...storage.entries].find(([, text]) =>
      text.includes(logId),
    )!;
    storage.setString(key, value.slice(0, 10));
  }, log!.id);

  await app.relaunch();

  await expect(page.getByText('Some records could not be read')).toBeVisible();
  await expect(home.getRow()).toBeVisible();
});

test('a dropped write is reported, and the sheet keeps its text for a retry', async ({
  app,
  home,
}) => {
  await app.open({ sample: 'demo' });
  await home.openBreakDetails();
  await home.getField('Note').fill('retried');
  await app.evaluateServices(({ storage }) => storage.failWrite(1, 'drop'));

  await home.getButton('Confirm').click();
  await expect(home.getSheet()).toContainText('That could not be saved');
  await expect(home.getRow()).toContainText('2d 4h');

  await home.closeSheetWith('Confirm');
  expect(await home.readLogs()).toContainEqual(
    expect.objectContaining({ note: 'retried' }),
  );
});

import { MS_PER_DAY } from '../../src/engine/timeUnits';
import { addItem } from './support/addItem';
import { test } from './support/HomePage';
import { expect } from './support/test';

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

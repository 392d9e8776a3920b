import type { Locator } from '@playwright/test';
import { addItem } from './support/addItem';
import { test } from './support/HomePage';
import { expect } from './support/test';

const MAX_TAB_PRESSES = 40;

test.use({ viewport: { width: 1280, height: 800 } });

async function tabTo(target: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await target.evaluate(element => element === document.activeElement)) {
      return;
    }
    await target.page().keyboard.press('Tab');
  }
  throw new Error(
    `${target} was not focused within ${MAX_TAB_PRESSES} Tab presses`,
  );
}

async function pressWithKeyboard(target: Locator) {
  await tabTo(target);
  await target.page().keyboard.press('Enter');
}

async function typeWithKeyboard(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

test('the rail, Ready and Cooling stand side by side', async ({
  app,
  home,
  page,
}) => {
  await app.open({ sample: 'demo' });

  const tab = (await page.getByRole('tab', { name: 'Stats' }).boundingBox())!;
  const readyRow = (await home.getRow('Cinema night').boundingBox())!;
  const coolingRow = (await home.getRow('Fancy coffee').boundingBox())!;

  expect(readyRow.x).toBeGreaterThan(tab.x + tab.width);
  expect(coolingRow.x).toBeGreaterThan(readyRow.x + readyRow.width);
  expect(coolingRow.y).toBe(readyRow.y);
});

test('an item is added, used and broken with a pointer', async ({
  app,
  home,
  page,
}) => {
  await app.open();

  await addItem(page);
  await home.logKeptUse();
  await home.logBrokenUse();

  await expect(home.getCompliance()).toContainText('50%');
});

test('an item is added, used and broken with the keyboard alone', async ({
  app,
  home,
}) => {
  await app.open();

  await pressWithKeyboard(home.getButton('Add Item'));
  await typeWithKeyboard(home.getField('Name'), 'Takeout');
  await typeWithKeyboard(home.getField('Cost per use'), '25');
  await pressWithKeyboard(home.getButton('Save'));
  await pressWithKeyboard(home.getRow());
  await pressWithKeyboard(home.getButton('Use now'));
  await expect(home.getRow()).toBeFocused();
  await pressWithKeyboard(home.getRow());
  await pressWithKeyboard(home.getButton('Use anyway'));
  await typeWithKeyboard(home.getField('Note'), 'guests');
  await pressWithKeyboard(home.getButton('Confirm'));

  await expect(home.getCompliance()).toContainText('50%');
  expect((await home.readLogs())[1]).toMatchObject({ note: 'guests' });
});

test('a sheet holds the focus and Escape gives it back', async ({
  app,
  home,
  page,
}) => {
  await app.open({ sample: 'demo' });
  await pressWithKeyboard(home.getRow());
  await tabTo(home.getButton('Use anyway'));

  await page.keyboard.press('Tab');
  await expect(home.getButton('Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(home.getRow()).toBeFocused();
});

test('resizing turns a dialog into a bottom sheet and keeps its text', async ({
  app,
  home,
  page,
}) => {
  await app.open({ sample: 'demo' });
  await home.openBreakDetails();
  await home.getField('Note').fill('guests');
  const readWaitButtonBottom = () =>
    home
      .getButton('Wait')
      .evaluate(button => button.getBoundingClientRect().bottom);
  expect(await readWaitButtonBottom()).toBeLessThan(720);

  await page.setViewportSize({ width: 390, height: 800 });

  await expect.poll(readWaitButtonBottom).toBeGreaterThan(760);
  await expect(home.getField('Note')).toHaveValue('guests');
});

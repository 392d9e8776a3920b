import { findAxeViolations } from './accessibility/checks/findAxeViolations';
import { addItem } from './support/addItem';
import { test } from './support/HomePage';
import { expect } from './support/test';

test.use({ viewport: { width: 1280, height: 800 } });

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

test('Home with the rail has no axe finding', async ({ app, page }) => {
  await app.open({ sample: 'demo' });
  await app.waitUntilIdle();

  expect(await findAxeViolations(page)).toEqual([]);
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

import { START_TIME } from '../../dev/fakes/FakeClock';
import { MS_PER_DAY } from '../../src/engine/timeUnits';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

test('a reload keeps the large sample, the tier, the clock and the reminders', async ({
  app,
}) => {
  const readDeviceState = () =>
    app.evaluateServices(({ billing, clock, reminders }) => ({
      tier: billing.getTier(),
      now: clock.now(),
      pending: reminders.getPending(),
    }));
  await app.open({ sample: 'large', tier: 'pro' });
  await app.evaluateServices(({ billing }) => billing.setTier('plus'));
  await app.advanceTime(MS_PER_DAY);
  const expectedState = await readDeviceState();

  await app.relaunch();

  expect(expectedState.pending).not.toEqual([]);
  expect(await readDeviceState()).toEqual(expectedState);
});

test('a delivered reminder opens Home', async ({ app, page }) => {
  await app.open({ bare: false, sample: 'demo' });
  const phone = app.getPhoneFrame(1);
  await phone.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('button', { name: '+1h' }).click();
  await page
    .getByRole('region', { name: 'Delivered reminders' })
    .getByRole('button', { name: 'Fancy coffee' })
    .click();

  await expect(
    phone.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});

test('the panel loads a sample, and Reset returns to a fresh install', async ({
  app,
  page,
}) => {
  await app.open({ bare: false });
  const phone = page.frameLocator('iframe');

  await page.getByRole('button', { name: 'Demo' }).click();
  await expect(phone.getByText('Cinema night')).toBeVisible();

  await page.getByRole('button', { name: 'Reset' }).click();
  await expect(phone.getByText('No cooldowns yet')).toBeVisible();
});

test('the text size control scales text in the running app', async ({
  app,
  page,
}) => {
  await app.open({ bare: false, sample: 'demo' });
  const name = app.getPhoneFrame(1).getByText('Cinema night');
  await expect(name).toHaveCSS('font-size', '16px');

  await page.getByRole('button', { name: '200%' }).click();

  await expect(name).toHaveCSS('font-size', '32px');
});

test('time moves on for both phones', async ({ app }) => {
  await app.open({ bare: false, secondPhone: true });

  await app.advanceTime(MS_PER_DAY);

  const now = await app
    .getPhoneFrame(2)
    .evaluate(() => window.bide.services.clock.now());
  expect(now).toBe(START_TIME + MS_PER_DAY);
});

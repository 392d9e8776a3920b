import { expect, test } from './support/test';

// Tests share a page, so their isolation depends on this.
test('a reinstalled app has no records or subscription', async ({
  app,
  page,
}) => {
  await app.open({ sample: 'demo', tier: 'pro' });

  await page.evaluate(async () => {
    await window.bide.uninstallApp();
    await window.bide.installApp('?bare');
  });

  await expect(page.getByText('No cooldowns yet')).toBeVisible();
  expect(await app.evaluateServices(({ billing }) => billing.getTier())).toBe(
    'free',
  );
});

import type { Page } from '@playwright/test';
import { MS_PER_HOUR } from '../../src/engine/timeUnits';
import { storeTakeout } from './support/addItem';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

function getWidget(page: Page, family: 'Small' | 'Medium' | 'Lock Screen') {
  return page.getByRole('button', { name: `${family} widget` });
}

test('with the app closed, the next item replaces one that ends', async ({
  app,
  page,
}) => {
  await app.open({ bare: false, tier: 'plus', sample: 'demo' });
  await expect(getWidget(page, 'Small')).toContainText('until Fancy coffee');
  await page.evaluate(() => window.bide.runtime.stop());

  await app.advanceTime(2 * MS_PER_HOUR);

  await expect(getWidget(page, 'Small')).toContainText('until Takeout');
  await expect(getWidget(page, 'Lock Screen')).toContainText('Ready in 2d 2h');
  await expect(getWidget(page, 'Medium')).toHaveAccessibleName(
    'Medium widget: Takeout, 2 days 2 hours left. New clothes, 23 days 7 hours left',
  );
});

test('a widget follows the tier and the items', async ({ app, page }) => {
  await app.open({ bare: false, tier: 'free' });
  await expect(getWidget(page, 'Small')).toContainText('Widgets need Plus');

  await app.evaluateServices(({ billing }) => billing.setTier('plus'));
  await expect(getWidget(page, 'Small')).toContainText('No cooldowns yet');

  await storeTakeout(app.getPhoneFrame(1));
  await expect(getWidget(page, 'Small')).toContainText('Nothing is cooling');
});

test('tapping a widget opens Home', async ({ app, page }) => {
  await app.open({ bare: false });
  const phone = app.getPhoneFrame(1);
  await phone.getByRole('tab', { name: 'Templates' }).click();

  await getWidget(page, 'Medium').click();

  await expect(
    phone.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});

import { fillItemForm } from './support/addItem';
import { test } from './support/SettingsPage';
import { expect } from './support/test';

test.describe('on the free tier with five items', () => {
  test.beforeEach(({ app }) => app.open({ sample: 'demo', tier: 'free' }));

  test('a sixth item stays in the form and saves after a purchase', async ({
    home,
    page,
  }) => {
    await home.getButton('Add Item').click();
    await fillItemForm(page, { name: 'Sneakers', cost: '80' });
    await home.getButton('Save').click();
    await expect(
      page.getByText('You have used all 5 free items'),
    ).toBeVisible();

    await home.getButton('Buy Plus').click();
    await expect(home.getField('Name')).toHaveValue('Sneakers');
    await home.getButton('Save').click();

    await expect(home.getRow('Sneakers')).toHaveCount(1);
    await expect(home.getRow('Sneakers')).toContainText('$80.00');
  });

  test('a sixth template is added only after a purchase', async ({
    home,
    page,
    settings,
  }) => {
    await settings.openTab('Templates');
    await home.getButton('Add Taxi ride').click();
    await expect(
      page.getByText('You have used all 5 free items'),
    ).toBeVisible();

    await home.getButton('Buy Plus').click();
    await home.getButton('Add Taxi ride').click();

    await expect(home.getButton('Added Taxi ride')).toBeVisible();
  });

  test('a cancelled purchase shows no message', async ({
    app,
    home,
    page,
    settings,
  }) => {
    await settings.setBillingMode('cancelled');
    await settings.openPaywall();
    await home.getButton('Buy Pro').click();

    expect(
      await app.evaluateServices(({ billing }) => billing.calls),
    ).toContain('purchase');
    await expect(home.getButton('Buy Pro')).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('a pending purchase closes the Paywall once it is approved', async ({
    app,
    home,
    page,
    settings,
  }) => {
    await settings.setBillingMode('pending');
    await settings.openPaywall();
    await home.getButton('Buy Pro').click();
    await expect(page.getByRole('alert')).toContainText('waiting for approval');

    await app.evaluateServices(({ billing }) =>
      billing.approvePendingPurchase(),
    );

    await expect(settings.getRow('Bide Pro')).toBeVisible();
  });

  test('a refused purchase unlocks nothing', async ({
    home,
    page,
    settings,
  }) => {
    await settings.setBillingMode('refused');
    await settings.openPaywall();
    await home.getButton('Buy Pro').click();
    await expect(page.getByRole('alert')).toContainText('The store declined');
    await home.getButton('Close').click();

    await expect(settings.getRow('Bide Free')).toBeVisible();
  });

  test('prices load on a retry after the store was unreachable', async ({
    home,
    page,
    settings,
  }) => {
    await settings.setBillingMode('unreachable');
    await settings.openPaywall();
    await expect(page.getByRole('alert')).toContainText('could not be reached');
    await expect(home.getButton('Buy Plus')).toBeDisabled();

    await settings.setBillingMode('normal');
    await home.getButton('Try again').click();

    await expect(page.getByText('$1.99 / month')).toBeVisible();
    await expect(home.getButton('Buy Plus')).toBeEnabled();
  });

  test('Restore unlocks a subscription that the device did not know', async ({
    app,
    home,
    settings,
  }) => {
    await settings.openPaywall();
    await app.evaluateServices(({ billing }) => billing.purchase('pro'));
    await home.getButton('Restore').click();

    await expect(settings.getRow('Bide Pro')).toContainText(
      'Renews Feb 20, 2027',
    );
  });
});

test('an upgrade from Plus unlocks the feature that opened the Paywall', async ({
  app,
  home,
  settings,
}) => {
  await app.open({ tier: 'plus' });
  await settings.openPaywall('Cloud sync');
  await home.getButton('Buy Pro').click();

  await expect(settings.getSwitch('Cloud sync')).toBeEnabled();
});

test.describe('after a subscription with ten items lapses', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ sample: 'usual', tier: 'pro' });
    await app.evaluateServices(({ billing }) => billing.expireSubscription());
  });

  test('every item stays usable', async ({ home, page }) => {
    const rows = page.getByRole('button', { name: /, (Ready|.* left)/ });
    await expect(rows).toHaveCount(10);
    const logCount = (await home.readLogs()).length;

    await rows.last().click();
    await home.getButton('Use anyway').click();
    await home.closeSheetWith('Confirm');

    expect(await home.readLogs()).toHaveLength(logCount + 1);
  });

  test('a new item opens the Paywall', async ({ home, page }) => {
    await home.getButton('Add Item').click();
    await fillItemForm(page);
    await home.getButton('Save').click();

    await expect(home.getButton('Buy Plus')).toBeVisible();
  });
});

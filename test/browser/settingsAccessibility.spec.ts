import type { Locator, Page } from '@playwright/test';
import { findSmallTargets, findViolations } from './support/accessibility';
import { test } from './support/SettingsPage';
import { expect } from './support/test';

const MAX_TAB_PRESSES = 40;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function focusWithTab(target: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await target.evaluate(element => element.matches(':focus'))) {
      return;
    }
    await target.page().keyboard.press('Tab');
  }
  throw new Error(
    `${target} has no focus after ${MAX_TAB_PRESSES} Tab presses`,
  );
}

async function activateWithKeyboard(target: Locator) {
  await focusWithTab(target);
  await target.page().keyboard.press('Space');
}

function findClippedText(page: Page) {
  return page.locator('[dir=auto]:visible').evaluateAll(elements =>
    elements
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        const isOutsideWindow = left < 0 || right > window.innerWidth;
        return isOutsideWindow || element.scrollWidth > element.clientWidth;
      })
      .map(element => element.textContent),
  );
}

for (const theme of ['light', 'dark'] as const) {
  test(`Settings, the Paywall and Privacy have no axe finding in ${theme}`, async ({
    app,
    home,
    page,
    settings,
  }) => {
    await app.open({ notifications: 'denied', tier: 'plus', theme });
    await settings.openTab();
    expect(await findViolations(page)).toEqual([]);

    await settings.getRow('Currency').click();
    await expect(page.getByRole('radio', { checked: true })).toBeVisible();
    expect(await findViolations(page)).toEqual([]);
    await home.closeSheetWith('Close');

    await settings.getRow('Delete all data').click();
    expect(await findViolations(page)).toEqual([]);
    await home.closeSheetWith('Cancel');

    await settings.setBillingMode('refused');
    await settings.getRow('Cloud sync').click();
    await home.getButton('Buy Pro').click();
    expect(await findViolations(page)).toEqual([]);

    await home.getButton('Privacy').click();
    expect(await findViolations(page)).toEqual([]);
  });
}

test('every target in Settings and on the Paywall is at least 44 points', async ({
  app,
  page,
  settings,
}) => {
  await app.open();
  await settings.openTab();
  expect(await findSmallTargets(page)).toEqual([]);

  await settings.getRow('See plans').click();
  expect(await findSmallTargets(page)).toEqual([]);
});

test('no text is clipped at 320 points and twice the text size', async ({
  app,
  home,
  page,
  settings,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ notifications: 'denied', textScale: 2 });
  await settings.openTab();
  expect(await findClippedText(page)).toEqual([]);

  await settings.getRow('See plans').click();
  await expect(home.getButton('Buy Pro')).toBeEnabled();
  expect(await findClippedText(page)).toEqual([]);

  await home.getButton('Terms').click();
  expect(await findClippedText(page)).toEqual([]);
});

test.describe('with the keyboard alone in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });
  test.beforeEach(async ({ app, page }) => {
    await app.open({ sample: 'demo' });
    await activateWithKeyboard(page.getByRole('tab', { name: 'Settings' }));
  });

  test('a reminder is turned off', async ({ settings }) => {
    await activateWithKeyboard(settings.getSwitch('End reminder'));

    await expect(settings.getSwitch('End reminder')).not.toBeChecked();
  });

  test('a plan is bought', async ({ home, settings }) => {
    await activateWithKeyboard(settings.getRow('See plans'));
    await activateWithKeyboard(home.getButton('Buy Pro'));

    await expect(settings.getRow('Bide Pro')).toBeVisible();
  });

  test('the currency is changed, and the focus returns to its row', async ({
    home,
    page,
    settings,
  }) => {
    await activateWithKeyboard(settings.getRow('Currency'));
    await focusWithTab(home.getField('Search currencies'));
    await page.keyboard.type('swiss');
    await activateWithKeyboard(page.getByRole('radio', { name: 'CHF' }));
    await activateWithKeyboard(home.getButton('Relabel 5 items'));

    await expect(settings.getRow('CHF')).toBeFocused();
  });

  test('all data is deleted, and the focus returns to its row', async ({
    home,
    page,
    settings,
  }) => {
    await activateWithKeyboard(settings.getRow('Delete all data'));
    await activateWithKeyboard(home.getButton('Continue'));
    await activateWithKeyboard(home.getButton('Delete everything'));

    await expect(page.getByText('All data deleted')).toBeVisible();
    await expect(settings.getRow('Delete all data')).toBeFocused();
  });
});

import { findSmallTargets, findViolations } from './support/accessibility';
import { test } from './support/HomePage';
import { expect } from './support/test';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const theme of ['light', 'dark'] as const) {
  test(`Home and the use sheet have no axe finding in ${theme}`, async ({
    app,
    home,
    page,
  }) => {
    await app.open({ sample: 'demo', theme });
    expect(await findViolations(page)).toEqual([]);

    await home.getRow('Cinema night').click();
    expect(await findViolations(page)).toEqual([]);
    await home.closeSheetWith('Not now');

    await home.getRow().click();
    expect(await findViolations(page)).toEqual([]);

    await home.getButton('Use anyway').click();
    expect(await findViolations(page)).toEqual([]);
  });
}

test('every target on Home and in Use Confirm is at least 44 points', async ({
  app,
  home,
  page,
}) => {
  await app.open({ sample: 'demo' });
  await home.getRow('Cinema night').click();
  await expect(home.getSheet()).toBeVisible();

  expect(await findSmallTargets(page)).toEqual([]);
});

test('the warning’s buttons can be reached at 320 points, twice the text size and keyboard up', async ({
  app,
  home,
  page,
}) => {
  const heightAboveKeyboard = 320;
  await app.open({ sample: 'demo', textScale: 2 });
  await home.openBreakDetails();
  await page.setViewportSize({ width: 320, height: heightAboveKeyboard });

  for (const name of ['Confirm', 'Wait']) {
    await home.getButton(name).scrollIntoViewIfNeeded();
    await expect(home.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});

test('a right-to-left row starts with its gauge on the right', async ({
  app,
  home,
}) => {
  await app.open({ sample: 'demo', rtl: true });

  const gauge = (await home.getRow().locator('svg').boundingBox())!;
  const timeLeft = (await home.getRow().getByText('2d 4h').boundingBox())!;
  const menuButton = (await home
    .getButton('More options for Takeout')
    .boundingBox())!;

  expect(gauge.x).toBeGreaterThan(timeLeft.x);
  expect(timeLeft.x).toBeGreaterThan(menuButton.x);
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`rows ${isAnimated ? 'glide' : 'do not glide'} with reduced motion set to ${reducedMotion}`, async ({
    app,
    home,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open({ sample: 'demo' });
    await expect(home.getRow()).toBeVisible();
    const observation = await page.evaluateHandle(() => {
      const result = { isAnimated: false };
      document.addEventListener('animationstart', () => {
        result.isAnimated = true;
      });
      return result;
    });

    await home.logKeptUse('Cinema night');

    expect(await observation.jsonValue()).toEqual({ isAnimated });
  });
}

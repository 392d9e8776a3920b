import type { Page } from '@playwright/test';
import { MS_PER_DAY } from '../../../src/engine/timeUnits';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/test';
import { recordMotion } from './checks/recordMotion';

test.use({ isPageShared: false });

/** Returns what moves in each action that has an animation. */
async function recordActions(app: AppDriver, page: Page) {
  const recordPress = (role: 'button' | 'switch' | 'tab', name: string) =>
    recordMotion(page, () => page.getByRole(role, { name }).click());

  await page.clock.install({ time: 0 });
  await app.open({ sample: 'demo' });
  await app.waitUntilIdle();
  await page.clock.pauseAt(MS_PER_DAY);
  return {
    openSheet: await recordPress('button', 'Cinema night,'),
    logUse: await recordPress('button', 'Use now'),
    advanceTime: await recordMotion(page, () =>
      app.advanceTime(9 * MS_PER_DAY),
    ),
    changeTab: await recordPress('tab', 'Settings'),
    toggleSwitch: await recordPress('switch', 'End reminder'),
    openDialog: await recordPress('button', 'Delete all data'),
  };
}

test('sheets, rows, gauges, savings, switches and dialogs animate by default', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });

  expect(await recordActions(app, page)).toMatchObject({
    openSheet: expect.arrayContaining(['style']),
    logUse: expect.arrayContaining(['style', 'CSS animation']),
    advanceTime: expect.arrayContaining(['stroke-dashoffset', 'text']),
    toggleSwitch: expect.arrayContaining(['style']),
    openDialog: expect.arrayContaining(['style']),
  });
});

test('nothing moves under reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await recordActions(app, page)).toEqual({
    openSheet: [],
    logUse: [],
    advanceTime: [],
    changeTab: [],
    toggleSwitch: [],
    openDialog: [],
  });
});

import { ROOT_KEY } from '../../../src/database/keys';
import { test } from '../support/HomePage';
import { expect } from '../support/test';
import { checkTotals } from './checkTotals';
import { RandomUser } from './RandomUser';

const RUN_COUNT = Number(process.env.RANDOM_USE_RUNS ?? 3);
const ACTION_COUNT = Number(process.env.RANDOM_USE_ACTIONS ?? 40);
const TIMEOUT_PER_ACTION_MS = 5000;
const LAUNCHES = [
  { currency: 'JPY' },
  { sample: 'demo', tier: 'pro' },
  { sample: 'demo', tier: 'free', currency: 'EUR' },
] as const;

for (let seed = 1; seed <= RUN_COUNT; seed += 1) {
  test(`random use causes no error or wrong total, seed=${seed}`, async ({
    app,
    page,
    pageErrors,
  }) => {
    test.setTimeout(ACTION_COUNT * TIMEOUT_PER_ACTION_MS);
    const user = new RandomUser(app, page, seed);
    const actions: string[] = [];
    await app.open(LAUNCHES[seed % LAUNCHES.length]);
    await app.disableNoticeTimeout();
    await app.waitUntilIdle();

    try {
      while (actions.length < ACTION_COUNT) {
        actions.push(await user.performAction());
        await app.waitUntilIdle();

        expect(pageErrors).toEqual([]);
        expect(
          await page.evaluate(() => window.bide.services.loggedErrors),
        ).toEqual([]);
        await checkTotals(page);
      }
    } finally {
      await test.info().attach('actions, latest first', {
        body: actions.reverse().join('\n'),
      });
    }
  });
}

test('checkTotals rejects a total that the stored records do not support', async ({
  app,
  home,
  page,
}) => {
  await app.open({ sample: 'demo' });
  await expect(home.getSavings()).toBeVisible();

  await app.evaluateServices(
    ({ storage }, key) => storage.setString(key, '{"ledgers":[]}'),
    ROOT_KEY,
  );

  await expect(checkTotals(page)).rejects.toThrow('Saved in January');
});

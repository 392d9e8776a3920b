import { START_TIME } from '../../dev/fakes/FakeClock';
import type { Tier } from '../../src/engine/tiers';
import { MS_PER_DAY, SECONDS_PER_DAY } from '../../src/engine/timeUnits';
import { deleteAllData } from '../../src/store/commands/dataCommands';
import { editItem } from '../../src/store/commands/itemCommands';
import { startTestApp, type TestApp } from '../support/TestApp';
import {
  createTap,
  deliverMessages,
  getSnapshot,
  toUseJson,
} from '../support/watchMessages';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

async function setTier(tier: Tier) {
  app.services.billing.setTier(tier);
  // The fakes resolve in microtasks, so the runtime is idle after one macrotask.
  await new Promise(setImmediate);
}

describe.each(['watch', 'widgets'] as const)(
  'the snapshot for the %s',
  channel => {
    test('lists a Cooling item without its cost', async () => {
      const id = await app.addCoolingItem();

      expect(getSnapshot(app, channel).items).toEqual([
        {
          id,
          name: 'Takeout',
          emoji: '🍜',
          cooldownSeconds: 7 * SECONDS_PER_DAY,
          cooldownEndsAt: START_TIME + 7 * MS_PER_DAY,
        },
      ]);
    });

    test.each([
      {
        from: 'free',
        tier: 'plus',
        canShowWidgets: true,
        canLogFromWatch: false,
      },
      {
        from: 'plus',
        tier: 'pro',
        canShowWidgets: true,
        canLogFromWatch: true,
      },
      {
        from: 'pro',
        tier: 'free',
        canShowWidgets: false,
        canLogFromWatch: false,
      },
    ] as const)(
      'follows a change from $from to $tier',
      async ({ from, ...expected }) => {
        await setTier(from);

        await setTier(expected.tier);

        expect(getSnapshot(app, channel)).toMatchObject(expected);
      },
    );

    test('is emptied by Delete all data', async () => {
      await app.addCoolingItem();

      await app.runCommand(deleteAllData());

      expect(getSnapshot(app, channel).items).toEqual([]);
    });
  },
);

test('a snapshot keeps the soonest items within 60,000 bytes', async () => {
  // 40 graphemes of 25 bytes each.
  const name = '👨‍👩‍👧‍👦'.repeat(40);
  await setTier('pro');
  await app.addItem({ name });
  const idsBySoonestEnd: string[] = [];
  for (let dayCount = 60; dayCount >= 1; dayCount -= 1) {
    idsBySoonestEnd.unshift(
      await app.addCoolingItem({
        name,
        cooldownSeconds: dayCount * SECONDS_PER_DAY,
      }),
    );
  }

  const byteLength = Buffer.byteLength(app.services.watch.state.snapshot!);
  const ids = getSnapshot(app).items.map(item => item.id);

  expect(byteLength).toBeLessThanOrEqual(60_000);
  expect(byteLength).toBeGreaterThan(58_000);
  expect(ids).toEqual(idsBySoonestEnd.slice(0, ids.length));
});

test('generatedAt increases when the clock is set back', async () => {
  const { generatedAt } = getSnapshot(app);
  await app.advanceTime(-MS_PER_DAY);

  await app.addItem();

  expect(getSnapshot(app).generatedAt).toBeGreaterThan(generatedAt);
});

describe('widget reloads', () => {
  let itemId: string;

  beforeEach(async () => {
    await setTier('plus');
    itemId = await app.addCoolingItem();
    app.services.widgets.publishCount = 0;
  });

  test.each([
    ['a restart', () => app.restart()],
    ['a day of cooling', () => app.advanceTime(MS_PER_DAY)],
    [
      'a cost edit',
      () => app.runCommand(editItem(itemId, { costPerUse: 9900 })),
    ],
    [
      'a held watch use',
      () => deliverMessages(app, toUseJson(createTap(app, itemId))),
    ],
  ])('%s causes none', async (_name, applyChange) => {
    await applyChange();

    expect(app.services.widgets.publishCount).toBe(0);
  });

  test('a rename causes one', async () => {
    await app.runCommand(editItem(itemId, { name: 'Noodles' }));

    expect(app.services.widgets.publishCount).toBe(1);
  });

  test('a failed one is retried by the next reconcile', async () => {
    app.services.widgets.setState({ isFailing: true });
    await app.runCommand(editItem(itemId, { name: 'Noodles' }));
    app.services.widgets.setState({ isFailing: false });

    await app.runtime.reconcile();

    expect(getSnapshot(app, 'widgets').items).toMatchObject([
      { name: 'Noodles' },
    ]);
  });
});

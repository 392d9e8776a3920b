import { FakeBilling } from '../../dev/fakes/FakeBilling';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { selectDeviceState } from '../../src/store/selectors/dataSelectors';
import { selectItemStates } from '../../src/store/selectors/itemSelectors';
import storageV1 from '../fixtures/formats/storage-v1.json';
import storageV2 from '../fixtures/formats/storage-v2.json';
import { startTestApp } from '../support/TestApp';

const FIXTURES = [
  [1, storageV1],
  [2, storageV2],
] as const;

async function openFixture(fixture: object) {
  const clock = new FakeClock({ now: Date.parse('2027-01-28T00:00:00Z') });
  const billing = new FakeBilling(clock);
  // A reachable store would replace the stored entitlement at launch.
  billing.setMode('unreachable');
  const app = await startTestApp({
    clock,
    billing,
    storage: new FakeStorage(
      Object.entries(fixture).map(
        ([key, value]) => [key, JSON.stringify(value)] as const,
      ),
    ),
  });
  return app.getState();
}

test.each(FIXTURES)(
  'format %i opens with its items, uses and credits',
  async (_version, fixture) => {
    expect(selectItemStates(await openFixture(fixture))).toMatchObject([
      {
        item: { name: 'Кофе ☕', category: 'food', currency: 'USD' },
        costPerUse: 700,
        cooldownEndsAt: Date.parse('2027-01-29T14:41:00Z'),
        uses: [
          { id: 'first', kind: 'kept', actualCost: 650 },
          { id: 'second', kind: 'kept', actualCost: 700 },
          {
            id: 'third',
            kind: 'broken',
            actualCost: 900,
            note: "friend's birthday",
          },
        ],
        credits: [{ id: 'first', amount: 650 }],
      },
    ]);
  },
);

test.each(FIXTURES)(
  'format %i opens with its settings and held watch use',
  async (_version, fixture) => {
    expect(selectDeviceState(await openFixture(fixture))).toMatchObject({
      settings: { notifyHalf: false, notifyEnd: true, currency: 'EUR' },
      heldUses: [{ id: 'held' }],
      hasCorruptionNotice: false,
    });
  },
);

test('format 1 opens with its entitlement and an unknown next tier', async () => {
  const { device } = storageV1.root;

  expect(selectDeviceState(await openFixture(storageV1)).entitlement).toEqual({
    ...device.entitlement,
    nextTier: null,
    purchaseId: null,
  });
});

test('format 1 opens from its mirror when the root has no device state', async () => {
  const state = await openFixture({ ...storageV1, root: { formatVersion: 1 } });

  expect(selectItemStates(state)).toHaveLength(1);
});

test('format 2 opens with its scheduled downgrade', async () => {
  expect(
    selectDeviceState(await openFixture(storageV2)).entitlement,
  ).toMatchObject({
    tier: 'pro',
    nextTier: 'plus',
    purchaseId: '2000000000000001',
  });
});

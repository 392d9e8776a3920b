import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { selectDeviceState } from '../../src/store/selectors/dataSelectors';
import { selectItemStates } from '../../src/store/selectors/itemSelectors';
import storageV1 from '../fixtures/formats/storage-v1.json';
import { startTestApp } from '../support/TestApp';

async function openFixture(fixture: object) {
  const app = await startTestApp({
    clock: new FakeClock({ now: Date.parse('2027-01-28T00:00:00Z') }),
    storage: new FakeStorage(
      Object.entries(fixture).map(
        ([key, value]) => [key, JSON.stringify(value)] as const,
      ),
    ),
  });
  return app.getState();
}

test('format 1 opens with its items, uses and credits', async () => {
  expect(selectItemStates(await openFixture(storageV1))).toMatchObject([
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
});

test('format 1 opens with its settings and held watch use', async () => {
  expect(selectDeviceState(await openFixture(storageV1))).toMatchObject({
    settings: { notifyHalf: false, notifyEnd: true, currency: 'EUR' },
    heldUses: [{ id: 'held' }],
    hasCorruptionNotice: false,
  });
});

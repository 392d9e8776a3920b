import { START_TIME } from '../../../dev/fakes/FakeClock';
import { createSample } from '../../../dev/samples/createSample';
import { generateRecords } from '../../../dev/samples/generateRecords';

test.each([
  ['usual', 10, 2_000],
  ['large', 50, 20_000],
] as const)(
  'the %s sample has %i items and %i uses',
  (name, itemCount, useCount) => {
    const { items, logs } = createSample(name, START_TIME, 'USD');
    expect([items.length, logs.length]).toEqual([itemCount, useCount]);
  },
);

test('a sample is deterministic', () => {
  expect(createSample('demo', START_TIME, 'USD')).toEqual(
    createSample('demo', START_TIME, 'USD'),
  );
});

test('ids are unique', () => {
  const { items, terms, logs } = createSample('large', START_TIME, 'USD');
  const ids = [...items, ...terms, ...logs].map(record => record.id);
  expect(new Set(ids).size).toBe(ids.length);
});

test('a use is broken exactly when the previous cooldown had not ended', () => {
  const { terms, logs } = createSample('usual', START_TIME, 'USD');
  const expectedKinds = logs.map((log, index) => {
    const previous = logs[index - 1];
    const { cooldownSeconds } = terms.findLast(
      ({ itemId, at }) => itemId === log.itemId && at <= log.usedAt,
    )!;
    const isCooling =
      previous?.itemId === log.itemId &&
      log.usedAt < previous.usedAt + cooldownSeconds * 1000;
    return isCooling ? 'broken' : 'kept';
  });
  expect(logs.map(log => log.kind)).toEqual(expectedKinds);
});

test('a long history is compressed to dates between 2002 and now', () => {
  const { logs } = generateRecords({
    itemCount: 5,
    useCount: 20_000,
    seed: 1,
    now: START_TIME,
    currency: 'USD',
  });
  const outOfRange = logs.filter(
    log => log.usedAt < Date.UTC(2002, 0) || log.usedAt > START_TIME,
  );
  expect(outOfRange).toEqual([]);
});

test('yen costs have no minor unit', () => {
  const { logs } = createSample('usual', START_TIME, 'JPY');
  expect(logs.filter(log => log.actualCost % 100 !== 0)).toEqual([]);
});

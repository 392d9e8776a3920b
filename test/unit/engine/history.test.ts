import { createTimeZone } from '../../../dev/fakes/createTimeZone';
import { getMonthRange } from '../../../src/engine/calendar';
import {
  findHistoryEntry,
  getMonthBounds,
  listHistory,
} from '../../../src/engine/history';
import type { ItemState } from '../../../src/engine/replay';
import { createItemState, JANUARY_2027 } from '../../support/createItemState';

const UTC = createTimeZone('UTC');

function listEntries(states: ItemState[], month = JANUARY_2027) {
  return listHistory(
    states,
    getMonthRange(month, UTC),
    month === JANUARY_2027,
  ).map(({ log, isFuture }) => ({
    date: new Date(log.usedAt).toISOString().slice(0, 10),
    isFuture,
  }));
}

describe('listHistory', () => {
  test("merges the month's uses of all items, newest first", () => {
    const states = [
      createItemState(['2026-12-31', '2027-01-01', '2027-01-15']),
      createItemState(['2027-01-08']),
    ];

    expect(listEntries(states).map(entry => entry.date)).toEqual([
      '2027-01-15',
      '2027-01-08',
      '2027-01-01',
    ]);
  });

  test.each([
    ['counts', ['2027-01-10', '2030-06-01']],
    ['ignores', ['2030-06-01', '2027-01-10']],
  ])(
    'heads the current month with a future log that replay %s',
    (_verb, useDates) => {
      expect(listEntries([createItemState(useDates)])).toEqual([
        { date: '2030-06-01', isFuture: true },
        { date: '2027-01-10', isFuture: false },
      ]);
    },
  );

  test('lists a future log of the current month once', () => {
    expect(listEntries([createItemState(['2027-01-25'])])).toEqual([
      { date: '2027-01-25', isFuture: true },
    ]);
  });

  test('omits future logs from a past month', () => {
    const state = createItemState(['2026-12-10', '2030-06-01']);

    expect(listEntries([state], JANUARY_2027 - 1)).toEqual([
      { date: '2026-12-10', isFuture: false },
    ]);
  });
});

describe('findHistoryEntry', () => {
  test('finds a future log that replay ignores', () => {
    const state = createItemState(['2030-06-01', '2027-01-10']);
    const log = state.futureLogs[0]!;

    expect(findHistoryEntry(state, log.id)).toEqual({
      item: state.item,
      log,
      isFuture: true,
    });
  });

  test('returns undefined for an unknown id', () => {
    expect(
      findHistoryEntry(createItemState(['2027-01-10']), 'unknown'),
    ).toBeUndefined();
  });
});

describe('getMonthBounds', () => {
  test('starts at the earliest use of any item, in the given zone', () => {
    const states = [
      createItemState(['2026-12-10']),
      createItemState(['2026-11-01T02:00Z']),
    ];

    expect(
      getMonthBounds(states, JANUARY_2027, createTimeZone('America/New_York')),
    ).toEqual({
      firstMonth: JANUARY_2027 - 3,
      lastMonth: JANUARY_2027,
    });
  });

  test.each([
    ['no uses', []],
    ['only a future use', ['2030-06-01']],
  ])('starts at the current month with %s', (_name, useDates) => {
    expect(
      getMonthBounds([createItemState(useDates)], JANUARY_2027, UTC).firstMonth,
    ).toBe(JANUARY_2027);
  });
});

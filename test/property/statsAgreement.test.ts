import fc from 'fast-check';
import { FakeClock } from '../../dev/fakes/FakeClock';
import type { CreditEntry } from '../../src/engine/creditList';
import { buildItemCalendar } from '../../src/engine/itemCalendar';
import { getItemFigures } from '../../src/engine/itemFigures';
import { rankByUseCount } from '../../src/engine/ranking';
import { CATEGORIES, type Money } from '../../src/engine/records';
import { summarizeCategories, type UseCounts } from '../../src/engine/summary';
import { MS_PER_MINUTE, SECONDS_PER_HOUR } from '../../src/engine/timeUnits';
import { logUse } from '../../src/store/commands/logCommands';
import { updateSettings } from '../../src/store/commands/settingsCommands';
import { selectZone } from '../../src/store/selectors/environmentSelectors';
import { selectItemStates } from '../../src/store/selectors/itemSelectors';
import {
  selectMonthSavings,
  selectMonthStats,
} from '../../src/store/selectors/statsSelectors';
import { selectCurrentMonthSummary } from '../../src/store/selectors/summarySelectors';
import type { RootState } from '../../src/store/types';
import { startTestApp } from '../support/TestApp';

const SEED = 20270121;
const RUN_COUNT = 30;

/** Most fall within 15 hours of a month's start in UTC, where zones disagree about the month. */
function createTimeArbitrary(firstMonth: number, lastMonth: number) {
  const offsetMinutes = fc.oneof(
    { weight: 2, arbitrary: fc.integer({ min: -900, max: 900 }) },
    { weight: 1, arbitrary: fc.nat(27 * 24 * 60) },
  );
  return fc
    .tuple(fc.integer({ min: firstMonth, max: lastMonth }), offsetMinutes)
    .map(([month, minutes]) => Date.UTC(2027, month) + minutes * MS_PER_MINUTE);
}

const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  now: createTimeArbitrary(7, 8),
  items: fc.array(
    fc.record({
      currency: fc.constantFrom('USD', 'EUR', 'JPY'),
      category: fc.constantFrom(...CATEGORIES),
      cooldownSeconds: fc
        .constantFrom(1, 12, 72, 720)
        .map(hours => hours * SECONDS_PER_HOUR),
      costPerUse: fc.nat(100_000),
      useTimes: fc.array(createTimeArbitrary(0, 8), {
        maxLength: 20,
        size: 'max',
      }),
    }),
    { minLength: 1, maxLength: 5 },
  ),
});

/** Builds each scenario through the real commands, on Pro, and passes its state to `checkState`. */
function assertProperty(checkState: (state: RootState) => void) {
  const property = fc.asyncProperty(
    scenarioArbitrary,
    async ({ timeZone, now, items }) => {
      const app = await startTestApp({
        clock: new FakeClock({ now, timeZone }),
      });
      app.services.billing.setTier('pro');
      await app.runtime.start();
      const { dispatch } = app.runtime.store;
      for (const { currency, useTimes, ...input } of items) {
        dispatch(updateSettings({ currency }));
        const itemId = await app.addItem(input);
        for (const usedAt of useTimes) {
          dispatch(
            logUse({
              id: app.services.createId(),
              itemId,
              usedAt,
              warned: true,
            }),
          );
        }
      }
      app.stop();
      checkState(app.getState());
    },
  );
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

/** The stats of every month that the stepper reaches. */
function listMonthStats(state: RootState) {
  const { firstMonth, lastMonth } = selectMonthStats(state, null).bounds;
  return Array.from({ length: lastMonth - firstMonth + 1 }, (_, index) =>
    selectMonthStats(state, firstMonth + index),
  );
}

function sumMoney(amounts: readonly Money[]) {
  const totals: Record<string, number> = {};
  for (const { currency, amount } of amounts.filter(
    money => money.amount > 0,
  )) {
    totals[currency] = (totals[currency] ?? 0) + amount;
  }
  return totals;
}

function sumEntries(entries: readonly CreditEntry[]) {
  return sumMoney(
    entries.map(({ item, credit }) => ({
      amount: credit.amount,
      currency: item.currency,
    })),
  );
}

function sumCounts(counts: readonly UseCounts[]) {
  return {
    keptCount: counts.reduce((sum, count) => sum + count.keptCount, 0),
    brokenCount: counts.reduce((sum, count) => sum + count.brokenCount, 0),
  };
}

test('Stats and Savings show the same current month as Home', () =>
  assertProperty(state => {
    const expected = selectCurrentMonthSummary(state);

    expect(selectMonthStats(state, null).summary).toEqual(expected);
    expect(selectMonthSavings(state, null).summary).toEqual(expected);
  }));

test('the listed credits add up to the saved and upcoming totals', () =>
  assertProperty(state => {
    for (const { month, summary } of listMonthStats(state)) {
      const { earned, upcoming } = selectMonthSavings(state, month).credits!;

      expect(sumEntries(earned)).toEqual(sumMoney(summary.saved));
      expect(sumEntries(upcoming)).toEqual(sumMoney(summary.upcoming));
    }
  }));

test("a month's bars equal its savings", () =>
  assertProperty(state => {
    for (const { month, summary, trends } of listMonthStats(state)) {
      const bars = trends.map(({ currency, months }) => ({
        currency,
        amount: months.find(bar => bar.month === month)!.amount,
      }));

      expect(sumMoney(bars)).toEqual(sumMoney(summary.saved));
    }
  }));

test('the totals in item details add up to the savings of all months', () =>
  assertProperty(state => {
    const itemTotals = selectItemStates(state).map(
      itemState => getItemFigures(itemState).saved,
    );
    const monthTotals = listMonthStats(state).flatMap(
      ({ summary }) => summary.saved,
    );

    expect(sumMoney(itemTotals)).toEqual(sumMoney(monthTotals));
  }));

test('the item bars and the category bars each add up to the month', () =>
  assertProperty(state => {
    for (const { summary } of listMonthStats(state)) {
      expect(summary).toMatchObject(sumCounts(rankByUseCount(summary.items)));
      expect(summary).toMatchObject(
        sumCounts(rankByUseCount(summarizeCategories(summary.items))),
      );
    }
  }));

test('the calendar days of all items add up to the month', () =>
  assertProperty(state => {
    for (const { month, summary } of listMonthStats(state)) {
      const days = selectItemStates(state)
        .flatMap(itemState =>
          buildItemCalendar(
            itemState,
            month,
            selectZone(state),
            0,
          ).weeks.flat(),
        )
        .filter(day => day !== null);

      expect(summary).toMatchObject(sumCounts(days));
    }
  }));

test('History adds up to the counts and the spending of the month', () =>
  assertProperty(state => {
    for (const { history, summary } of listMonthStats(state)) {
      const kinds = history!.map(({ log }) => log.kind);
      const costs = history!.map(({ item, log }) => ({
        amount: log.actualCost,
        currency: item.currency,
      }));

      expect(kinds.filter(kind => kind === 'kept')).toHaveLength(
        summary.keptCount,
      );
      expect(kinds.filter(kind => kind === 'broken')).toHaveLength(
        summary.brokenCount,
      );
      expect(sumMoney(costs)).toEqual(sumMoney(summary.spent));
    }
  }));

test('every use is listed once, in the month that Intl gives for the zone', () =>
  assertProperty(state => {
    const format = new Intl.DateTimeFormat('en-US', {
      month: 'numeric',
      timeZone: selectZone(state).id,
    });
    const expected = selectItemStates(state).flatMap(({ uses }) =>
      uses.map(use => `${use.id} ${format.format(use.usedAt)}`),
    );
    const listed = listMonthStats(state).flatMap(({ month, history }) =>
      history!.map(({ log }) => `${log.id} ${(month % 12) + 1}`),
    );

    expect(listed.sort()).toEqual(expected.sort());
  }));

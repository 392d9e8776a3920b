import fc from 'fast-check';
import { FakeClock } from '../../dev/fakes/FakeClock';
import type { UsageLog } from '../../src/engine/records';
import { MS_PER_HOUR, SECONDS_PER_HOUR } from '../../src/engine/timeUnits';
import { deleteItem, editItem } from '../../src/store/commands/itemCommands';
import {
  deleteLog,
  logUse,
  restoreLog,
} from '../../src/store/commands/logCommands';
import { NaiveItemModel } from '../support/NaiveItemModel';
import { startTestApp, type TestApp } from '../support/TestApp';

const ITEM_COUNT = 2;
const START_TIME = Date.parse('2027-03-31T06:00:00Z');
const TIME_ZONES = ['America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

// Whole hours in a narrow range make ties between uses, edits and cooldown ends common.
const actionArbitrary = fc.record({
  type: fc.constantFrom(
    ...([
      'use',
      'use',
      'use',
      'useEarlier',
      'useEarlier',
      'edit',
      'edit',
      'toggleLog',
      'toggleLog',
    ] as const),
    ...([
      'advance',
      'advance',
      'advance',
      'advance',
      'jumpBack',
      'jumpAhead',
      'restart',
      'replaceItem',
    ] as const),
  ),
  itemIndex: fc.nat(ITEM_COUNT - 1),
  hours: fc.integer({ min: 1, max: 8 }),
  cost: fc.constantFrom(0, 10, 1999, 2500),
  warned: fc.constantFrom(true, true, false),
  logIndex: fc.nat(),
});

type Action =
  typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createSubject(app: TestApp) {
  const itemId = await app.addItem({
    cooldownSeconds: 4 * SECONDS_PER_HOUR,
    costPerUse: 2500,
  });
  return {
    itemId,
    model: new NaiveItemModel(4 * MS_PER_HOUR, 2500),
    deletedLogs: new Map<string, UsageLog>(),
  };
}

type Subject = Awaited<ReturnType<typeof createSubject>>;

async function applyUse(
  app: TestApp,
  { itemId, model }: Subject,
  usedAt: number,
  warned: boolean,
) {
  const id = app.services.createId();
  const isAllowed = warned || !model.isCoolingAt(usedAt);
  const status = await app.runCommand(logUse({ id, itemId, usedAt, warned }));
  expect(status).toBe(isAllowed ? 'logged' : 'warningRequired');
  if (isAllowed) {
    model.addUse(id, usedAt);
  }
}

async function toggleLog(
  app: TestApp,
  { itemId, model, deletedLogs }: Subject,
  logIndex: number,
) {
  const events = model.getUseEvents();
  const event = events[logIndex % events.length];
  if (event === undefined) {
    return;
  }
  if (event.isDeleted) {
    await app.runCommand(restoreLog(deletedLogs.get(event.id)!));
  } else {
    deletedLogs.set(
      event.id,
      (await app.runCommand(deleteLog(itemId, event.id)))!,
    );
  }
  event.isDeleted = !event.isDeleted;
}

async function applyAction(app: TestApp, subjects: Subject[], action: Action) {
  const subject = subjects[action.itemIndex]!;
  const now = app.services.clock.now();
  const durationMs = action.hours * MS_PER_HOUR;
  switch (action.type) {
    case 'use':
      return applyUse(app, subject, now, action.warned);
    case 'useEarlier':
      return applyUse(app, subject, now - durationMs, action.warned);
    case 'edit':
      subject.model.editTerms(durationMs, action.cost, now);
      return app.runCommand(
        editItem(subject.itemId, {
          cooldownSeconds: action.hours * SECONDS_PER_HOUR,
          costPerUse: action.cost,
        }),
      );
    case 'toggleLog':
      return toggleLog(app, subject, action.logIndex);
    case 'advance':
      return app.advanceTime(durationMs);
    case 'jumpBack':
      return app.advanceTime(-3 * durationMs);
    case 'jumpAhead':
      return app.advanceTime(3 * durationMs);
    case 'restart':
      return app.restart();
    case 'replaceItem':
      // Always the last item, so that the first one builds up a long history.
      await app.runCommand(deleteItem(subjects.pop()!.itemId));
      subjects.push(await createSubject(app));
  }
}

function getExpectedFigures(
  subjects: Subject[],
  now: number,
  monthFormat: Intl.DateTimeFormat,
) {
  const items = subjects.map(({ model }) => model.getState(now));
  const isThisMonth = (time: number) =>
    monthFormat.format(time) === monthFormat.format(now);
  const uses = items
    .flatMap(item => item.uses)
    .filter(use => isThisMonth(use.usedAt));
  const keptUses = uses.filter(use => use.kind === 'kept');
  return {
    items,
    complianceRate:
      uses.length === 0
        ? null
        : Math.round((keptUses.length * 100) / uses.length),
    saved: items
      .flatMap(item => item.credits)
      .filter(credit => isThisMonth(credit.earnedAt))
      .reduce((sum, credit) => sum + credit.amount, 0),
    reminderTimes: items
      .filter(item => item.endsAt !== null)
      .flatMap(({ endsAt, uses: itemUses }) => {
        const lengthMs = endsAt! - itemUses[itemUses.length - 1]!.usedAt;
        return lengthMs >= 2 * MS_PER_HOUR
          ? [endsAt! - lengthMs / 2, endsAt!]
          : [endsAt!];
      })
      .filter(time => time > now)
      .sort((left, right) => left - right),
  };
}

function getActualFigures(app: TestApp, subjects: Subject[]) {
  return {
    items: subjects.map(({ itemId }) => {
      const state = app.getItemState(itemId);
      return {
        lengthMs: state.cooldownSeconds * 1000,
        cost: state.costPerUse,
        endsAt: state.cooldownEndsAt,
        uses: state.uses.map(({ id, usedAt, kind }) => ({ id, usedAt, kind })),
        credits: state.credits.map(({ id, earnedAt, amount }) => ({
          id,
          earnedAt,
          amount,
        })),
      };
    }),
    complianceRate: app.getComplianceRate(),
    saved: app.getMonthSummary().saved[0]?.amount ?? 0,
    reminderTimes: app.getReminderTimes(),
  };
}

test.each(TIME_ZONES.map((timeZone, seed) => ({ timeZone, seed })))(
  'the runtime agrees with the naive model after every action in $timeZone',
  async ({ timeZone, seed }) => {
    const monthFormat = new Intl.DateTimeFormat('en', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
    });
    const property = fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 60, size: 'max' }),
      async actions => {
        const app = await startTestApp({
          clock: new FakeClock({ now: START_TIME, timeZone }),
        });
        const subjects = [await createSubject(app), await createSubject(app)];
        for (const action of actions) {
          await applyAction(app, subjects, action);
          expect(getActualFigures(app, subjects)).toEqual(
            getExpectedFigures(subjects, app.services.clock.now(), monthFormat),
          );
        }
        expect(app.services.loggedErrors).toEqual([]);
        app.stop();
      },
    );
    await fc.assert(property, { seed, numRuns: 30 });
  },
);

import { FakeClock, START_TIME } from '../../dev/fakes/FakeClock';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  SECONDS_PER_DAY,
} from '../../src/engine/timeUnits';
import {
  addItem,
  deleteItem,
  editItem,
} from '../../src/store/commands/itemCommands';
import {
  correctLog,
  deleteLog,
  logUse,
  restoreLog,
} from '../../src/store/commands/logCommands';
import {
  relabelCurrency,
  updateSettings,
} from '../../src/store/commands/settingsCommands';
import { selectLedger } from '../../src/store/selectors/dataSelectors';
import {
  selectItemCount,
  selectSections,
} from '../../src/store/selectors/itemSelectors';
import { TAKEOUT } from '../support/takeout';
import { startTestApp, type TestApp } from '../support/TestApp';

const WEEK_END = START_TIME + 7 * MS_PER_DAY;

let app: TestApp;
let itemId: string;
let firstLogId: string;

function getUseKinds() {
  return app.getItemState(itemId).uses.map(use => use.kind);
}

beforeEach(async () => {
  app = await startTestApp();
  itemId = await app.addItem();
  firstLogId = await app.logUse(itemId);
});

describe('credits', () => {
  test('a use before the app notices that the cooldown ended keeps the credit', async () => {
    app.services.clock.advanceTimeSilently(8 * MS_PER_DAY);
    await app.logUse(itemId, { warned: false });
    expect(app.getMonthSummary()).toMatchObject({
      saved: [{ amount: 2500 }],
      keptCount: 2,
      brokenCount: 0,
    });
  });

  test('the credit arrives exactly at the end of the cooldown', async () => {
    await app.advanceTime(7 * MS_PER_DAY - 1);
    expect(app.getMonthSummary()).toMatchObject({
      saved: [],
      upcoming: [{ amount: 2500 }],
    });
    await app.advanceTime(1);
    expect(app.getMonthSummary()).toMatchObject({
      saved: [{ amount: 2500 }],
      upcoming: [],
    });
  });

  test('a cost edit after the end leaves that credit unchanged', async () => {
    app.services.clock.advanceTimeSilently(8 * MS_PER_DAY);
    await app.runCommand(editItem(itemId, { costPerUse: 9900 }));
    expect(app.getItemState(itemId).credits).toEqual([
      { id: firstLogId, itemId, earnedAt: WEEK_END, amount: 2500 },
    ]);
  });

  test('shortening a cooldown until it is over earns the credit at the new end', async () => {
    await app.advanceTime(4 * MS_PER_DAY);
    await app.runCommand(
      editItem(itemId, { cooldownSeconds: 3 * SECONDS_PER_DAY }),
    );
    expect(app.getItemState(itemId).credits).toMatchObject([
      { earnedAt: START_TIME + 3 * MS_PER_DAY },
    ]);
  });

  test('lengthening the cooldown of a Ready item leaves it Ready', async () => {
    await app.advanceTime(8 * MS_PER_DAY);
    await app.runCommand(
      editItem(itemId, { cooldownSeconds: 30 * SECONDS_PER_DAY }),
    );
    expect(selectSections(app.getState()).ready).toHaveLength(1);
  });

  test('totals are kept per currency', async () => {
    await app.runCommand(updateSettings({ currency: 'JPY' }));
    await app.addCoolingItem({ costPerUse: 50000 });
    await app.advanceTime(7 * MS_PER_DAY);
    expect(app.getMonthSummary().saved).toEqual([
      { amount: 50000, currency: 'JPY' },
      { amount: 2500, currency: 'USD' },
    ]);
  });

  test('relabelling the currency converts nothing', async () => {
    await app.advanceTime(7 * MS_PER_DAY);
    await app.runCommand(relabelCurrency('EUR'));
    expect(app.getMonthSummary().saved).toEqual([
      { amount: 2500, currency: 'EUR' },
    ]);
  });
});

describe('logging a use', () => {
  test('an unwarned use of a Cooling item is not logged', async () => {
    const status = await app.runCommand(
      logUse({ id: 'second', itemId, warned: false }),
    );
    expect(status).toBe('warningRequired');
    expect(getUseKinds()).toEqual(['kept']);
  });

  test('a broken use stores the remaining time and halves compliance', async () => {
    await app.advanceTime(5 * MS_PER_DAY);
    await app.logUse(itemId, { actualCost: 3200 });
    expect(app.getItemState(itemId).uses[1]).toMatchObject({
      kind: 'broken',
      plannedCost: 2500,
      actualCost: 3200,
      remainingSecondsAtUse: 2 * SECONDS_PER_DAY,
    });
    expect(app.getComplianceRate()).toBe(50);
  });

  test('a repeated id logs once', async () => {
    await app.logUse(itemId, { id: firstLogId });
    expect(getUseKinds()).toEqual(['kept']);
  });

  test('a future time is refused', async () => {
    const request = {
      id: 'future',
      itemId,
      warned: true,
      usedAt: START_TIME + 1,
    };
    expect(await app.runCommand(logUse(request))).toBe('inFuture');
  });

  test('a forgotten use inside an ended cooldown breaks it and removes its credit', async () => {
    await app.advanceTime(8 * MS_PER_DAY);
    await app.logUse(itemId, { usedAt: START_TIME + 5 * MS_PER_DAY });
    expect(getUseKinds()).toEqual(['kept', 'broken']);
    expect(app.getItemState(itemId)).toMatchObject({
      credits: [],
      cooldownEndsAt: START_TIME + 12 * MS_PER_DAY,
    });
  });

  test('a use leaves the version of its item unchanged', async () => {
    await app.advanceTime(MS_PER_DAY);
    await app.logUse(itemId);
    expect(app.getItemState(itemId).item.updatedAt).toBe(START_TIME);
  });
});

describe('changing a log', () => {
  test('deleting a broken use restores the timer, compliance and reminder', async () => {
    await app.advanceTime(5 * MS_PER_DAY);
    await app.runCommand(deleteLog(itemId, await app.logUse(itemId)));
    expect(app.getItemState(itemId).upcomingCredits).toMatchObject([
      { earnedAt: WEEK_END },
    ]);
    expect(app.getComplianceRate()).toBe(100);
    expect(app.getReminderTimes()).toEqual([WEEK_END]);
  });

  test('a broken use counts as kept once the use before it is deleted', async () => {
    await app.logUse(itemId);
    await app.runCommand(deleteLog(itemId, firstLogId));
    expect(getUseKinds()).toEqual(['kept']);
  });

  test('undoing a deletion restores the note with a version above the tombstone', async () => {
    await app.runCommand(correctLog(itemId, firstLogId, { note: 'birthday' }));
    const deletedLog = await app.runCommand(deleteLog(itemId, firstLogId));
    const [tombstone] = selectLedger(app.getState(), itemId)!.logs;
    await app.runCommand(restoreLog(deletedLog!));
    expect(app.getItemState(itemId).uses).toEqual([
      { ...deletedLog, updatedAt: tombstone!.updatedAt + 1 },
    ]);
  });
});

describe('a wrong clock', () => {
  test('a clock set back forgets no use', async () => {
    await app.advanceTime(-2 * MS_PER_DAY);
    expect(app.getItemState(itemId).cooldownEndsAt).toBe(WEEK_END);
  });

  test('a use under a clock set ahead does not outrank the next real one', async () => {
    await app.advanceTime(400 * MS_PER_DAY);
    const futureLogId = await app.logUse(itemId);
    await app.advanceTime(-390 * MS_PER_DAY);
    await app.logUse(itemId, { warned: false });
    expect(app.getItemState(itemId)).toMatchObject({
      cooldownEndsAt: START_TIME + 17 * MS_PER_DAY,
      futureLogs: [{ id: futureLogId }],
    });
  });
});

test('after travel a use counts in the month of the new zone', async () => {
  app = await startTestApp({
    clock: new FakeClock({ now: Date.parse('2027-01-31T20:00:00Z') }),
  });
  await app.addCoolingItem();
  await app.advanceTime(14 * MS_PER_HOUR);
  expect(app.getMonthSummary().keptCount).toBe(0);
  app.services.clock.setTimeZone('Asia/Tokyo');
  await app.runtime.reconcile();
  expect(app.getMonthSummary().keptCount).toBe(1);
});

test('a deleted item leaves neither its name nor its notes in storage', async () => {
  await app.logUse(itemId, { note: 'birthday' });
  const getStoredText = () => [...app.services.storage.entries.values()].join();
  expect(getStoredText()).toMatch(/birthday/);
  await app.runCommand(deleteItem(itemId));
  expect(getStoredText()).not.toMatch(/Takeout|birthday/);
});

test('the free tier refuses a sixth item', async () => {
  for (let count = 1; count < 5; count += 1) {
    await app.addItem();
  }
  expect(await app.runCommand(addItem(TAKEOUT))).toEqual({
    status: 'limitReached',
  });
  expect(selectItemCount(app.getState())).toBe(5);
});

import { START_TIME } from '../../dev/fakes/FakeClock';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
} from '../../src/engine/timeUnits';
import { deleteAllData } from '../../src/store/commands/dataCommands';
import { deleteItem, editItem } from '../../src/store/commands/itemCommands';
import { updateSettings } from '../../src/store/commands/settingsCommands';
import { deferCall } from '../support/deferCall';
import { startTestApp, type TestApp } from '../support/TestApp';

const HALF_TIME = START_TIME + 3.5 * MS_PER_DAY;
const END_TIME = START_TIME + 7 * MS_PER_DAY;

let app: TestApp;
let reminders: TestApp['services']['reminders'];

function countChangingCalls() {
  return (
    reminders.countCalls('schedule') +
    reminders.countCalls('cancel') +
    reminders.countCalls('cancelAllForItem')
  );
}

beforeEach(async () => {
  app = await startTestApp();
  reminders = app.services.reminders;
});

describe('the plan', () => {
  test('a use schedules the halfway and end reminders', async () => {
    await app.addCoolingItem();
    expect(reminders.getPending()).toMatchObject([
      {
        kind: 'half',
        fireAt: HALF_TIME,
        body: '3 days 12 hours to go. Waiting it out saves $25.00.',
      },
      {
        kind: 'end',
        fireAt: END_TIME,
        body: 'Well done. That wait saved you $25.00.',
      },
    ]);
  });

  test.each([
    [2 * SECONDS_PER_HOUR - 1, ['end']],
    [2 * SECONDS_PER_HOUR, ['half', 'end']],
  ])(
    'a cooldown of %d seconds has the reminders %j',
    async (cooldownSeconds, expectedKinds) => {
      await app.addCoolingItem({ cooldownSeconds });
      expect(reminders.getPending().map(reminder => reminder.kind)).toEqual(
        expectedKinds,
      );
    },
  );

  test.each(["Ben & Jerry's", '{{saving}}', '$t(common.save)'])(
    'renaming to %s keeps the times',
    async name => {
      await app.runCommand(editItem(await app.addCoolingItem(), { name }));
      expect(reminders.getPending()).toMatchObject([
        { fireAt: HALF_TIME, title: `🍜 ${name}: halfway there` },
        { fireAt: END_TIME, title: `🍜 ${name}: you waited it out` },
      ]);
    },
  );

  test('a toggle takes effect at once', async () => {
    await app.addCoolingItem();
    await app.runCommand(updateSettings({ notifyHalf: false }));
    expect(app.getReminderTimes()).toEqual([END_TIME]);
  });

  test('deleting an item cancels its reminders', async () => {
    await app.runCommand(deleteItem(await app.addCoolingItem()));
    expect(reminders.getPending()).toEqual([]);
  });

  test('travel keeps the instants and silences by the new zone', async () => {
    await app.addCoolingItem();
    expect(reminders.getPending()).toMatchObject([
      { isSilent: false },
      { isSilent: false },
    ]);
    app.services.clock.setTimeZone('Asia/Tokyo');
    await app.runtime.reconcile();
    expect(reminders.getPending()).toMatchObject([
      { fireAt: HALF_TIME, isSilent: false },
      { fireAt: END_TIME, isSilent: true },
    ]);
  });

  test('the soonest 64 of 70 are pending, and the rest follow as slots free', async () => {
    app.services.billing.setTier('plus');
    await app.runtime.start();
    const allTimes: number[] = [];
    for (let days = 35; days >= 1; days -= 1) {
      await app.addCoolingItem({ cooldownSeconds: days * SECONDS_PER_DAY });
      allTimes.push(
        START_TIME + (days * MS_PER_DAY) / 2,
        START_TIME + days * MS_PER_DAY,
      );
    }
    allTimes.sort((left, right) => left - right);
    expect(app.getReminderTimes()).toEqual(allTimes.slice(0, 64));
    await app.advanceTime(MS_PER_DAY);
    expect(app.getReminderTimes()).toEqual(allTimes.slice(3, 67));
  });
});

describe('calls to the system', () => {
  test('a use makes two calls, whatever else is cooling', async () => {
    await app.addCoolingItem();
    const itemId = await app.addCoolingItem();
    await app.advanceTime(MS_PER_HOUR);
    reminders.clearCalls();
    await app.logUse(itemId);
    expect(countChangingCalls()).toBe(2);
  });

  test('a restart with nothing changed makes none', async () => {
    await app.addCoolingItem();
    reminders.clearCalls();
    await app.restart();
    expect(countChangingCalls()).toBe(0);
  });

  test('a due reminder that an inexact alarm has yet to deliver is not cancelled', async () => {
    await app.addCoolingItem({ cooldownSeconds: SECONDS_PER_HOUR });
    jest
      .spyOn(reminders, 'listPending')
      .mockResolvedValue(reminders.getPending());
    reminders.clearCalls();
    await app.advanceTime(MS_PER_HOUR + 1);
    expect(countChangingCalls()).toBe(0);
  });

  test('a reminder delivered while a reconcile was suspended is not scheduled again', async () => {
    await app.addCoolingItem();
    const releaseResult = deferCall(app.services.watch, 'readInbox');
    const reconciling = app.runtime.reconcile();
    await new Promise(setImmediate);
    app.services.clock.advanceTimeSilently(4 * MS_PER_DAY);
    releaseResult();
    await reconciling;
    expect(reminders.getDelivered()).toHaveLength(1);
  });

  test('a scheduling failure keeps the use, and the next reconcile retries', async () => {
    reminders.setState({ failingMethods: ['schedule'] });
    const itemId = await app.addCoolingItem();
    expect(app.getItemState(itemId).cooldownEndsAt).toBe(END_TIME);
    reminders.setState({ failingMethods: [] });
    await app.runtime.reconcile();
    expect(app.getReminderTimes()).toEqual([HALF_TIME, END_TIME]);
  });
});

describe('delivered reminders', () => {
  let itemId: string;

  beforeEach(async () => {
    itemId = await app.addCoolingItem();
    await app.addCoolingItem({
      name: 'Coffee',
      cooldownSeconds: SECONDS_PER_HOUR,
    });
    await app.advanceTime(7 * MS_PER_DAY);
  });

  test('stay until the item changes', async () => {
    await app.restart();
    expect(reminders.getDelivered()).toHaveLength(3);
  });

  test.each([
    ['deleted', () => app.runCommand(deleteItem(itemId))],
    ['used again', () => app.logUse(itemId)],
  ])('are removed when their item is %s', async (_change, changeItem) => {
    await changeItem();
    expect(reminders.getDelivered()).toMatchObject([
      { title: '🍜 Coffee: you waited it out' },
    ]);
  });

  test('are removed by Delete all data', async () => {
    await app.runCommand(deleteAllData());
    expect(reminders.getDelivered()).toEqual([]);
  });

  test('are removed at the next launch after a failed removal', async () => {
    reminders.setState({ failingMethods: ['removeDelivered'] });
    await app.runCommand(deleteAllData());
    reminders.setState({ failingMethods: [] });
    await app.restart();
    expect(reminders.getDelivered()).toEqual([]);
  });
});

describe('permission', () => {
  test('is requested once, after the first item is saved', async () => {
    expect(reminders.countCalls('requestPermission')).toBe(0);
    await app.addItem();
    expect(reminders.countCalls('requestPermission')).toBe(1);
    await app.addItem();
    expect(reminders.countCalls('requestPermission')).toBe(1);
  });

  test('when denied, nothing is scheduled', async () => {
    reminders.setPermission('denied');
    await app.addCoolingItem();
    expect(reminders.countCalls('schedule')).toBe(0);
  });

  test('when granted later, both reminders are scheduled on return', async () => {
    reminders.setPermission('denied');
    await app.addCoolingItem();
    reminders.setPermission('granted');
    await app.runtime.start();
    expect(app.getReminderTimes()).toEqual([HALF_TIME, END_TIME]);
  });
});

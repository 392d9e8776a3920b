import { START_TIME } from '../../dev/fakes/FakeClock';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { ROOT_KEY, ROOT_MIRROR_KEY } from '../../src/database/keys';
import { FORMAT_VERSION } from '../../src/database/migrations';
import { MS_PER_DAY } from '../../src/engine/timeUnits';
import {
  deleteAllData,
  dismissCorruptionNotice,
  recoverStorage,
} from '../../src/store/commands/dataCommands';
import { deleteItem, editItem } from '../../src/store/commands/itemCommands';
import { logUse } from '../../src/store/commands/logCommands';
import { relabelCurrency } from '../../src/store/commands/settingsCommands';
import {
  selectData,
  selectHasCorruptionNotice,
  selectStorageStatus,
} from '../../src/store/selectors/dataSelectors';
import { selectItemCount } from '../../src/store/selectors/itemSelectors';
import { restoreBackupText, saveBackupText } from '../support/sync/backupFiles';
import { startTestApp, type TestApp } from '../support/TestApp';

let app: TestApp;
let storage: FakeStorage;
let takeoutId: string;
let coffeeId: string;

function findKey(text: string) {
  return [...storage.entries].find(([, value]) => value.includes(text))![0];
}

function truncateValue(key: string) {
  const truncated = storage.entries.get(key)!.slice(0, -3);
  storage.entries.set(key, truncated);
  return truncated;
}

beforeEach(async () => {
  storage = new FakeStorage();
  app = await startTestApp({ storage });
  takeoutId = await app.addItem();
  await app.logUse(takeoutId, { note: 'birthday' });
  coffeeId = await app.addCoolingItem({ name: 'Coffee' });
});

test('a use survives the app being killed before any reconcile', async () => {
  app.services.clock.advanceTimeSilently(MS_PER_DAY);
  app.runtime.store.dispatch(
    logUse({ id: 'last', itemId: takeoutId, warned: true }),
  );
  await app.restart();
  expect(app.getItemState(takeoutId).cooldownEndsAt).toBe(
    START_TIME + 8 * MS_PER_DAY,
  );
});

test('records open on a full disk', async () => {
  storage.failWritesFrom(1);
  await app.restart();
  expect(selectItemCount(app.getState())).toBe(2);
});

test('a save removes the chunks that it replaces', async () => {
  const keyCount = storage.entries.size;
  await app.logUse(takeoutId);
  expect(storage.entries.size).toBe(keyCount);
});

test('a launch removes the chunks of an interrupted save', async () => {
  const keyCount = storage.entries.size;
  storage.failWrite(2);
  await expect(app.logUse(takeoutId)).rejects.toThrow(ROOT_KEY);
  expect(storage.entries.size).toBe(keyCount + 1);
  await app.restart();
  expect(storage.entries.size).toBe(keyCount);
});

test('a save that fails before its root frees the space of its chunks', async () => {
  const entries = new Map(storage.entries);
  storage.failWritesFrom(2);
  await expect(app.runCommand(relabelCurrency('EUR'))).rejects.toThrow('chunk');
  expect(storage.entries).toEqual(entries);
});

test('a deleted note does not survive in the chunks of a failed save', async () => {
  storage.failWrite(2);
  await expect(app.logUse(takeoutId)).rejects.toThrow(ROOT_KEY);
  await app.runCommand(deleteItem(takeoutId));
  expect([...storage.entries.values()].join()).not.toContain('birthday');
});

test('the next save removes a deleted name that a failed cleanup left', async () => {
  // A deletion writes the head, the page, the root and then the mirror.
  storage.failWrite(4);
  await app.runCommand(deleteItem(takeoutId));
  await app.logUse(coffeeId);
  expect([...storage.entries.values()].join()).not.toContain('Takeout');
});

test('a save keeps a chunk that reuses the key of an interrupted save', async () => {
  storage.failWritesFrom(2);
  await expect(app.logUse(takeoutId)).rejects.toThrow(ROOT_KEY);
  await app.restart();
  storage.clearFailures();
  await app.logUse(takeoutId);
  await app.restart();
  expect(app.getItemState(takeoutId).uses).toHaveLength(2);
});

describe.each([
  {
    cause: 'a failed read',
    status: 'unreadable',
    injectFault: () => storage.failReads(1),
  },
  {
    cause: 'a corrupt root and mirror',
    status: 'corrupt',
    injectFault: () => [ROOT_KEY, ROOT_MIRROR_KEY].map(truncateValue),
  },
  {
    cause: 'a newer format',
    status: 'newerFormat',
    injectFault: () =>
      storage.entries.set(
        ROOT_KEY,
        JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }),
      ),
  },
])('after $cause', ({ status, injectFault }) => {
  test(`the status is ${status}, and storage and reminders are untouched`, async () => {
    injectFault();
    const entries = new Map(storage.entries);
    await app.restart();
    expect(selectStorageStatus(app.getState())).toBe(status);
    expect(storage.entries).toEqual(entries);
    expect(app.getReminderTimes()).toHaveLength(4);
  });
});

test('a retry after a failed read opens everything', async () => {
  const expected = selectData(app.getState());
  storage.failReads(1);
  await app.restart();
  await app.runtime.start();
  expect(selectData(app.getState())).toEqual(expected);
});

test.each([ROOT_KEY, ROOT_MIRROR_KEY])(
  'a truncated "%s" loses nothing',
  async key => {
    const expected = selectData(app.getState());
    truncateValue(key);
    await app.restart();
    expect(selectData(app.getState())).toEqual(expected);
  },
);

describe('recovery from a corrupt root and mirror', () => {
  async function corruptAndRecover() {
    [ROOT_KEY, ROOT_MIRROR_KEY].forEach(truncateValue);
    await app.restart();
    await app.runCommand(recoverStorage());
    await app.runtime.start();
  }

  test('keeps the items and their terms, without their uses', async () => {
    await corruptAndRecover();
    expect(app.getItemState(takeoutId)).toMatchObject({
      item: { name: 'Takeout' },
      costPerUse: 2500,
      uses: [],
    });
  });

  test('keeps a deleted item deleted', async () => {
    await app.runCommand(deleteItem(takeoutId));
    await corruptAndRecover();
    expect(selectItemCount(app.getState())).toBe(1);
  });

  test('takes the newest head where a failed cleanup left two', async () => {
    // A rename writes the head, the root and then the mirror.
    storage.failWrite(3);
    await app.runCommand(editItem(takeoutId, { name: 'Noodles' }));
    await corruptAndRecover();
    expect(app.getItemState(takeoutId).item.name).toBe('Noodles');
  });

  test('keeps the pages of logs through later saves', async () => {
    const key = findKey('birthday');
    await corruptAndRecover();
    await app.addCoolingItem();
    expect(storage.entries.get(key)).toContain('birthday');
  });

  test('lets a backup restore the uses', async () => {
    const backupText = await saveBackupText(app);
    await corruptAndRecover();
    await restoreBackupText(app, backupText);
    expect(app.getItemState(takeoutId).uses).toMatchObject([
      { note: 'birthday' },
    ]);
  });

  test('writes nothing if either has become readable', async () => {
    truncateValue(ROOT_KEY);
    const entries = new Map(storage.entries);
    await app.runCommand(recoverStorage());
    expect(storage.entries).toEqual(entries);
  });
});

test('a truncated item leaves the other items intact', async () => {
  truncateValue(findKey('Takeout'));
  await app.restart();
  expect(app.getItemState(coffeeId).uses).toHaveLength(1);
});

describe('a truncated page of logs', () => {
  let key: string;
  let corruptValue: string;

  beforeEach(async () => {
    key = findKey('birthday');
    corruptValue = truncateValue(key);
    await app.restart();
  });

  test('leaves the rest intact', () => {
    expect(app.getItemState(takeoutId).uses).toHaveLength(0);
    expect(app.getItemState(coffeeId).uses).toHaveLength(1);
  });

  test('is kept through later saves and launches', async () => {
    await app.logUse(takeoutId);
    await app.restart();
    expect(storage.entries.get(key)).toBe(corruptValue);
  });

  test('is reported until the user dismisses the notice', async () => {
    await app.restart();
    expect(selectHasCorruptionNotice(app.getState())).toBe(true);
    await app.runCommand(dismissCorruptionNotice());
    await app.restart();
    expect(selectHasCorruptionNotice(app.getState())).toBe(false);
  });

  test('is removed by Delete all data', async () => {
    await app.runCommand(deleteAllData());
    expect([...storage.entries.keys()]).toEqual([ROOT_KEY, ROOT_MIRROR_KEY]);
  });
});

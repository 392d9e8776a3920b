import { START_TIME } from '../../dev/fakes/FakeClock';
import {
  FakeStorage,
  type WriteFailureMode,
} from '../../dev/fakes/FakeStorage';
import { generateRecords } from '../../dev/samples/generateRecords';
import { StorageWriteError } from '../../src/database/errors';
import {
  deleteAllData,
  restoreRecords,
} from '../../src/store/commands/dataCommands';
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
import { receiveWatchMessages } from '../../src/store/commands/watchCommands';
import { selectData } from '../../src/store/selectors/dataSelectors';
import type { Command } from '../../src/store/types';
import { TAKEOUT } from '../support/takeout';
import { startTestApp } from '../support/TestApp';

const SAMPLE_OPTIONS = {
  itemCount: 2,
  useCount: 280,
  now: START_TIME,
  currency: 'USD',
};
const records = generateRecords({ ...SAMPLE_OPTIONS, seed: 1 });
const itemId = records.items[0]!.id;
const [deletedLog, oldLog] = records.logs.filter(log => log.itemId === itemId);

const COMMANDS: Record<string, Command<unknown>> = {
  addItem: addItem(TAKEOUT),
  editItem: editItem(itemId, { name: 'Renamed', costPerUse: 1 }),
  deleteItem: deleteItem(itemId),
  logUse: logUse({ id: 'new', itemId, warned: true }),
  'logUse on the first page': logUse({
    id: 'new',
    itemId,
    warned: true,
    usedAt: oldLog!.usedAt,
  }),
  deleteLog: deleteLog(itemId, oldLog!.id),
  restoreLog: restoreLog(deletedLog!),
  correctLog: correctLog(itemId, oldLog!.id, { note: 'Corrected' }),
  updateSettings: updateSettings({ notifyEnd: false }),
  relabelCurrency: relabelCurrency('EUR'),
  restoreRecords: restoreRecords(
    generateRecords({ ...SAMPLE_OPTIONS, seed: 2 }),
  ),
  deleteAllData: deleteAllData(),
  receiveWatchMessages: receiveWatchMessages(
    records.items.map(({ id }) => ({
      version: 1,
      type: 'use',
      id: `tap-${id}`,
      itemId: id,
      tappedAt: START_TIME,
      warned: true,
    })),
  ),
};

let initialEntries: Map<string, string>;

function startAppWithRecords() {
  return startTestApp({ storage: new FakeStorage(initialEntries) });
}

async function runWithoutFailure(command: Command<unknown>) {
  const app = await startAppWithRecords();
  const before = selectData(app.getState());
  const initialWriteCount = app.services.storage.writeCount;
  await app.runCommand(command);
  return {
    before,
    after: selectData(app.getState()),
    writeCount: app.services.storage.writeCount - initialWriteCount,
  };
}

async function runWithFailure(
  command: Command<unknown>,
  ordinal: number,
  mode: WriteFailureMode,
) {
  const app = await startAppWithRecords();
  app.services.storage.failWritesFrom(ordinal, mode);
  const hasFailed = await app.runCommand(command).then(
    () => false,
    error => error instanceof StorageWriteError,
  );
  const shown = selectData(app.getState());
  app.services.storage.clearFailures();
  await app.restart();
  return { hasFailed, shown, reopened: selectData(app.getState()) };
}

beforeAll(async () => {
  const app = await startTestApp();
  await app.runCommand(restoreRecords(records));
  await app.runCommand(deleteLog(itemId, deletedLog!.id));
  initialEntries = app.services.storage.entries;
});

describe.each(['throw', 'drop', 'truncate'] as const)(
  'when writes %s',
  mode => {
    test.each(Object.entries(COMMANDS))(
      '%s is all or nothing at each write, and reports which',
      async (_name, command) => {
        const { before, after, writeCount } = await runWithoutFailure(command);
        expect(after).not.toEqual(before);

        for (let ordinal = 1; ordinal <= writeCount; ordinal += 1) {
          const { hasFailed, shown, reopened } = await runWithFailure(
            command,
            ordinal,
            mode,
          );
          const expected = hasFailed ? before : after;
          expect(shown).toEqual(expected);
          expect(reopened).toEqual(expected);
        }
      },
    );
  },
);

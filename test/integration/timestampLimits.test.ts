import { MAX_TIMESTAMP } from '../../src/engine/limits';
import { deleteItem } from '../../src/store/commands/itemCommands';
import { logUse } from '../../src/store/commands/logCommands';
import { selectItemCount } from '../../src/store/selectors/itemSelectors';
import { restoreBackupText, saveBackupText } from '../support/sync/backupFiles';
import { startTestApp, type TestApp } from '../support/TestApp';
import {
  createTap,
  deliverMessages,
  toUseJson,
} from '../support/watchMessages';

let app: TestApp;
let itemId: string;

beforeEach(async () => {
  app = await startTestApp();
  itemId = await app.addCoolingItem();
});

describe('an item with a record at the maximum version', () => {
  beforeEach(async () => {
    const backup = JSON.parse(await saveBackupText(app));
    backup.logs[0].updatedAt = MAX_TIMESTAMP;
    await restoreBackupText(app, JSON.stringify(backup));
  });

  test('can be used', async () => {
    await app.logUse(itemId);
    expect(app.getItemState(itemId).uses).toHaveLength(2);
  });

  test('can be deleted', async () => {
    await app.runCommand(deleteItem(itemId));
    expect(selectItemCount(app.getState())).toBe(0);
  });

  test('does not block the watch inbox', async () => {
    const tap = createTap(app, itemId);
    await deliverMessages(app, toUseJson(tap, { warned: true }));
    expect(app.services.watch.state.inbox).toEqual([]);
  });
});

test('a use dated before 1970 is refused', async () => {
  const request = { id: 'use', itemId, usedAt: -1, warned: true };
  expect(await app.runCommand(logUse(request))).toBe('tooEarly');
});

import { START_TIME } from '../../../dev/fakes/FakeClock';
import { createSample } from '../../../dev/samples/createSample';
import { StorageWriteError } from '../../../src/database/errors';
import {
  openBackup,
  saveBackup,
} from '../../../src/runtime/transfer/backupCommands';
import { restoreRecords } from '../../../src/store/commands/dataCommands';
import { deleteItem, editItem } from '../../../src/store/commands/itemCommands';
import { deleteLog } from '../../../src/store/commands/logCommands';
import { selectItemStates } from '../../../src/store/selectors/itemSelectors';
import {
  openBackupText,
  restoreBackupText,
  saveBackupText,
} from '../../support/sync/backupFiles';
import { getItemNames, startSyncedPair } from '../../support/sync/syncedApps';
import { startTestApp } from '../../support/TestApp';

async function startAppWithSample() {
  const app = await startTestApp();
  await app.runCommand(
    restoreRecords(createSample('usual', START_TIME, 'USD')),
  );
  return app;
}

describe('saving a backup', () => {
  it('names the file by the local date', async () => {
    const app = await startTestApp();
    await app.addItem();
    app.services.clock.setTime(Date.parse('2027-01-21T23:30:00-05:00'));
    await app.runCommand(saveBackup());
    expect(app.services.files.savedFiles).toMatchObject([
      { name: 'bide-backup-2027-01-21.json', mimeType: 'application/json' },
    ]);
  });

  it('omits deleted items and uses', async () => {
    const app = await startTestApp();
    await app.runCommand(deleteItem(await app.addCoolingItem()));
    const itemId = await app.addItem();
    await app.runCommand(deleteLog(itemId, await app.logUse(itemId)));
    expect(JSON.parse(await saveBackupText(app))).toMatchObject({
      items: [{ id: itemId }],
      terms: [{ itemId }],
      logs: [],
    });
  });

  it('reports that there is nothing to save', async () => {
    const app = await startTestApp();
    expect(await app.runCommand(saveBackup())).toBe('empty');
  });

  it.each(['cancelled', 'failed'] as const)(
    'reports a %s save',
    async outcome => {
      const app = await startTestApp();
      await app.addItem();
      app.services.files.saveOutcome = outcome;
      expect(await app.runCommand(saveBackup())).toBe(outcome);
    },
  );
});

describe('opening a backup', () => {
  it('counts what a restore would change, and changes nothing', async () => {
    const app = await startTestApp();
    await app.addCoolingItem({ name: 'Coffee' });
    const itemId = await app.addCoolingItem();
    await app.logUse(itemId);
    const text = await saveBackupText(app);
    await app.runCommand(deleteItem(itemId));
    expect(await openBackupText(app, text)).toMatchObject({
      preview: { changes: { itemCount: 1, useCount: 2 } },
    });
    expect(getItemNames(app)).toEqual(['Coffee']);
  });

  it('counts no change for records that are present and synced', async () => {
    const { first } = await startSyncedPair();
    expect(
      await openBackupText(first, await saveBackupText(first)),
    ).toMatchObject({
      preview: { changes: { itemCount: 0, useCount: 0 } },
    });
  });

  it('reports progress', async () => {
    const app = await startAppWithSample();
    app.services.files.setPickedText(await saveBackupText(app));
    const fractions: number[] = [];
    await app.runCommand(openBackup(fraction => fractions.push(fraction)));
    expect(fractions).toEqual([
      0,
      expect.closeTo(0.5, 1),
      expect.closeTo(1, 1),
    ]);
  });
});

describe('restoring a backup', () => {
  it.each([
    ['as saved', (text: string) => text],
    ['with a byte-order mark', (text: string) => `\uFEFF${text}`],
    ['with Windows line ends', (text: string) => text.replaceAll('\n', '\r\n')],
    ['reindented', (text: string) => JSON.stringify(JSON.parse(text), null, 4)],
  ])(
    '%s gives a fresh free install all ten items with their history',
    async (_form, rewriteText) => {
      const source = await startAppWithSample();
      const app = await startTestApp();
      await restoreBackupText(app, rewriteText(await saveBackupText(source)));
      expect(selectItemStates(app.getState())).toEqual(
        selectItemStates(source.getState()),
      );
    },
  );

  it('twice gives the same text once', async () => {
    const source = await startTestApp();
    await source.addCoolingItem({ name: 'Кофе ☕' });
    const text = await saveBackupText(source);
    const app = await startTestApp();
    await restoreBackupText(app, text);
    await restoreBackupText(app, text);
    expect(selectItemStates(app.getState())).toMatchObject([
      { item: { name: 'Кофе ☕' }, uses: [{ kind: 'kept' }] },
    ]);
  });

  it('restores a deleted use with its note and reminders', async () => {
    const app = await startTestApp();
    const itemId = await app.addItem();
    const logId = await app.logUse(itemId, { note: 'birthday' });
    const text = await saveBackupText(app);
    await app.runCommand(deleteLog(itemId, logId));
    await restoreBackupText(app, text);
    expect(app.getItemState(itemId).uses).toMatchObject([{ note: 'birthday' }]);
    expect(app.getReminderTimes()).toHaveLength(2);
  });

  it('keeps newer edits and uses', async () => {
    const app = await startTestApp();
    const itemId = await app.addItem();
    const text = await saveBackupText(app);
    await app.runCommand(
      editItem(itemId, { name: 'Noodles', costPerUse: 900 }),
    );
    const logId = await app.logUse(itemId);
    await restoreBackupText(app, text);
    expect(app.getItemState(itemId)).toMatchObject({
      item: { name: 'Noodles' },
      costPerUse: 900,
      uses: [{ id: logId }],
    });
  });

  it('stores nothing if a write fails halfway', async () => {
    const text = await saveBackupText(await startAppWithSample());
    const app = await startTestApp();
    app.services.storage.failWrite(15);
    await expect(restoreBackupText(app, text)).rejects.toThrow(
      StorageWriteError,
    );
    await app.restart();
    expect(getItemNames(app)).toEqual([]);
  });
});

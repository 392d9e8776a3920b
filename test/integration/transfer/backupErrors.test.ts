import { MAX_BACKUP_BYTES } from '../../../src/engine/backup/backupFormat';
import { openBackup } from '../../../src/runtime/transfer/backupCommands';
import backupFixture from '../../fixtures/formats/backup-v1.json';
import { openBackupText } from '../../support/sync/backupFiles';
import { startTestApp } from '../../support/TestApp';

const TEXT = JSON.stringify(backupFixture);

it.each([
  ['blank', ' \n', 'empty'],
  ['cut short', TEXT.slice(0, TEXT.length / 2), 'truncated'],
  ['cut after its last record', TEXT.slice(0, -2), 'truncated'],
  [
    'cut short after a brace in a name',
    TEXT.replace('☕', ':-}').slice(0, -2),
    'truncated',
  ],
  [
    'missing a comma, with a brace in a name',
    TEXT.replace('☕', ':-{').replace(',', ''),
    'malformed',
  ],
  ['missing a quote', TEXT.replace('☕"', '☕'), 'malformed'],
  [
    'saved as UTF-16',
    Buffer.from(`\ufeff${TEXT}`, 'utf16le').toString(),
    'wrongEncoding',
  ],
  ['missing a comma', TEXT.replace(',', ''), 'malformed'],
  ['wrapped in other text', `Backup: ${TEXT} Sent from my phone`, 'malformed'],
  ['a CSV', 'Date,Time,Item', 'notBackup'],
  ['other JSON', '{"items":[]}', 'notBackup'],
  ['null', 'null', 'notBackup'],
  [
    'from a newer version',
    '{"format":"bide-backup","formatVersion":2}',
    'newerVersion',
  ],
])('names the cause for a file that is %s', async (_case, text, code) => {
  expect(await openBackupText(await startTestApp(), text)).toMatchObject({
    error: { code },
  });
});

it.each([
  ['logs[2].actualCost', TEXT.replace('"actualCost":720', '"actualCost":7.2')],
  ['items[0].name', TEXT.replace('Кофе ☕', '')],
  ['items[0].deleted', TEXT.replace('"deleted":false', '"deleted":true')],
  ['logs[1].id', TEXT.replace('log-2', 'log-1')],
  ['terms[0].itemId', JSON.stringify({ ...backupFixture, items: [] })],
  ['items[0].id', JSON.stringify({ ...backupFixture, terms: [] })],
  ['logs', JSON.stringify({ ...backupFixture, logs: undefined })],
])('names the invalid value at %s', async (path, text) => {
  expect(await openBackupText(await startTestApp(), text)).toMatchObject({
    error: { code: 'invalidValue', path },
  });
});

it('rejects a file over 64 MB without reading it', async () => {
  const app = await startTestApp();
  const readText = jest.fn();
  app.services.files.pickedFile = {
    name: 'movie.mp4',
    sizeBytes: MAX_BACKUP_BYTES + 1,
    readText,
  };
  expect(await app.runCommand(openBackup(() => {}))).toMatchObject({
    error: { code: 'tooLarge' },
  });
  expect(readText).not.toHaveBeenCalled();
});

it('reports a file that cannot be read', async () => {
  const app = await startTestApp();
  const readText = () => Promise.reject(new Error('simulated read failure'));
  app.services.files.pickedFile = {
    name: 'backup.json',
    sizeBytes: 1,
    readText,
  };
  expect(await app.runCommand(openBackup(() => {}))).toMatchObject({
    error: { code: 'unreadable' },
  });
});

it('reports a cancelled picker as no error', async () => {
  const app = await startTestApp();
  expect(await app.runCommand(openBackup(() => {}))).toEqual({
    status: 'cancelled',
  });
});

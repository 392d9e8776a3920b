import Papa from 'papaparse';
import { FakeSystemPreferences } from '../../../dev/fakes/FakeSystemPreferences';
import { MS_PER_HOUR } from '../../../src/engine/timeUnits';
import { exportHistory } from '../../../src/runtime/transfer/exportHistory';
import { deleteLog } from '../../../src/store/commands/logCommands';
import { startProApp } from '../../support/sync/syncedApps';
import { startTestApp, type TestApp } from '../../support/TestApp';

async function exportText(app: TestApp) {
  await app.runCommand(exportHistory());
  return app.services.files.savedFiles[0].text;
}

async function exportRows(app: TestApp) {
  return Papa.parse<Record<string, string>>(await exportText(app), {
    header: true,
  }).data;
}

it('writes a byte-order mark, CRLF and local times, newest first', async () => {
  const app = await startTestApp();
  const itemId = await app.addCoolingItem({ name: 'Café' });
  await app.advanceTime(14 * MS_PER_HOUR);
  await app.logUse(itemId, { note: 'birthday', actualCost: 123_405 });
  expect(await exportText(app)).toBe(
    '\uFEFFDate,Time,Item,Emoji,Category,Result,Planned cost,Actual cost,Currency,Note\r\n' +
      '2027-01-21,23:41:00,Café,🍜,Food,Broken,25.00,1234.05,USD,birthday\r\n' +
      '2027-01-21,09:41:00,Café,🍜,Food,Kept,25.00,25.00,USD,',
  );
});

it.each([
  ['de-DE', ';Kept;25,00;25,00;'],
  ['fr-FR', ';Kept;25,00;25,00;'],
  ['de-CH', ';Kept;25.00;25.00;'],
  ['es-MX', ',Kept,25.00,25.00,'],
  ['ja-JP', ',Kept,25.00,25.00,'],
])(
  'uses the delimiter and decimal mark of %s',
  async (locale, expectedCells) => {
    const app = await startTestApp({
      systemPreferences: new FakeSystemPreferences({ locale }),
    });
    await app.addCoolingItem();
    expect(await exportText(app)).toContain(expectedCells);
  },
);

it.each(["Ben & Jerry's", '{{count}}', 'a, "b";\nc', '👨‍👩‍👧‍👦', '7-Eleven'])(
  'keeps the text %j as typed',
  async text => {
    const app = await startTestApp();
    await app.logUse(await app.addItem({ name: text }), { note: text });
    expect(await exportRows(app)).toMatchObject([{ Item: text, Note: text }]);
  },
);

it.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  '\t=1',
  '=1\n+1',
  '＝1',
  '7-11',
  '007',
])('stops a spreadsheet from evaluating %j', async text => {
  const app = await startTestApp();
  await app.logUse(await app.addItem({ name: text }), { note: text });
  expect(await exportRows(app)).toMatchObject([
    { Item: `'${text}`, Note: `'${text}` },
  ]);
});

it('lists a broken use as kept once the use before it is deleted', async () => {
  const app = await startTestApp();
  const itemId = await app.addItem();
  const firstLogId = await app.logUse(itemId);
  await app.logUse(itemId);
  await app.runCommand(deleteLog(itemId, firstLogId));
  expect(await exportRows(app)).toMatchObject([{ Result: 'Kept' }]);
});

it.each([
  ['free', () => startTestApp(), ['2026-10-01']],
  ['pro', () => startProApp(), ['2026-10-01', '2026-09-30']],
])(
  'exports the history window of the %s tier',
  async (_tier, startApp, expectedDates) => {
    const app = await startApp();
    const itemId = await app.addItem();
    const windowStart = Date.parse('2026-10-01T00:00:00-04:00');
    await app.logUse(itemId, { usedAt: windowStart - 1 });
    await app.logUse(itemId, { usedAt: windowStart });
    expect((await exportRows(app)).map(row => row.Date)).toEqual(expectedDates);
  },
);

it('reports that there is nothing to export', async () => {
  const app = await startTestApp();
  await app.addItem();
  expect(await app.runCommand(exportHistory())).toBe('empty');
});

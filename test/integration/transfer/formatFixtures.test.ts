import { readFileSync } from 'node:fs';
import { FakeSyncStore } from '../../../dev/fakes/FakeSyncStore';
import cloudFixture from '../../fixtures/formats/cloud-v1.json';
import { restoreBackupText } from '../../support/sync/backupFiles';
import { startSyncedApp } from '../../support/sync/syncedApps';
import { startTestApp } from '../../support/TestApp';

const EXPECTED_STATE = {
  item: { name: 'Кофе ☕', category: 'food', currency: 'EUR' },
  costPerUse: 500,
  uses: [
    { id: 'log-1', kind: 'kept' },
    { id: 'log-2', kind: 'kept' },
    { id: 'log-3', kind: 'broken', actualCost: 720, note: 'Café with "Zoë"' },
  ],
  credits: [{ amount: 450 }, { amount: 500 }],
};

it('restores a backup of format 1', async () => {
  const app = await startTestApp();
  const path = require.resolve('../../fixtures/formats/backup-v1.json');
  await restoreBackupText(app, readFileSync(path, 'utf8'));
  expect(app.getItemState('coffee')).toMatchObject(EXPECTED_STATE);
});

it('pulls cloud payloads of format 1', async () => {
  const syncStore = new FakeSyncStore();
  syncStore.cloud.putRecords(cloudFixture);
  const app = await startSyncedApp(syncStore);
  expect(app.getItemState('coffee')).toMatchObject(EXPECTED_STATE);
});

import {
  openBackup,
  saveBackup,
} from '../../../src/runtime/transfer/backupCommands';
import { restoreRecords } from '../../../src/store/commands/dataCommands';
import type { TestApp } from '../TestApp';

export async function saveBackupText(app: TestApp) {
  await app.runCommand(saveBackup());
  return app.services.files.savedFiles.at(-1)!.text;
}

export function openBackupText(app: TestApp, text: string) {
  app.services.files.setPickedText(text);
  return app.runCommand(openBackup(() => {}));
}

export async function restoreBackupText(app: TestApp, text: string) {
  const result = await openBackupText(app, text);
  if (result.status !== 'opened') {
    throw new Error(`openBackup returned ${JSON.stringify(result)}`);
  }
  await app.runCommand(restoreRecords(result.preview.backup));
}

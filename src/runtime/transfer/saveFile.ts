import type { TextFile } from '../../services/Files';
import type { Services } from '../../services/Services';

/** `empty`: there was nothing to save, so the picker did not open. */
export type SaveOutcome = 'saved' | 'cancelled' | 'failed' | 'empty';

export async function saveFile(
  { files, logError }: Services,
  file: TextFile,
): Promise<SaveOutcome> {
  try {
    return await files.saveFile(file);
  } catch (error) {
    logError(`Saving "${file.name}" failed`, error);
    return 'failed';
  }
}

import {
  CachesDirectoryPath,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { Files, PickedFile, TextFile } from '../services/Files';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

/** Reads through a temporary copy, because a provider's URI is not a file path. */
async function readDocument(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri);
  try {
    return await readFile(path, 'utf8');
  } finally {
    await unlink(path);
  }
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: providers report JSON under several MIME types.
    const [{ uri, name, size }] = await pick();
    return {
      name: name ?? '',
      sizeBytes: size ?? 0,
      readText: () => readDocument(uri),
    };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

async function saveFile({
  name,
  mimeType,
  text,
}: TextFile): Promise<'saved' | 'cancelled'> {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, text, 'utf8');
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName: name,
      mimeType,
      copy: true,
    });
    if (error) {
      throw new Error(`saveDocuments failed for "${name}": ${error}`);
    }
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) {
      return 'cancelled';
    }
    throw error;
  } finally {
    await unlink(path);
  }
}

export const documentFiles: Files = { pickFile, saveFile };

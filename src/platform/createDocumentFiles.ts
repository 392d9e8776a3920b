import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { Files, PickedFile, TextFile } from '../services/Files';
import type { TextFiles } from './TextFiles';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

/** Reads through a temporary copy, because a provider's URI is not a file path. */
async function readDocument(
  textFiles: TextFiles,
  uri: string,
): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  try {
    return await textFiles.readFile(copy.localUri);
  } finally {
    await textFiles.deleteFile(copy.localUri);
  }
}

async function pickFile(textFiles: TextFiles): Promise<PickedFile | null> {
  try {
    // No type filter: providers report JSON under several MIME types.
    const [{ uri, name, size }] = await pick();
    return {
      name: name ?? '',
      sizeBytes: size ?? 0,
      readText: () => readDocument(textFiles, uri),
    };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

async function saveFile(
  textFiles: TextFiles,
  { name, mimeType, text }: TextFile,
): Promise<'saved' | 'cancelled'> {
  const uri = await textFiles.writeTemporaryFile(name, text);
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [uri],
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
    await textFiles.deleteFile(uri);
  }
}

export function createDocumentFiles(textFiles: TextFiles): Files {
  return {
    pickFile: () => pickFile(textFiles),
    saveFile: file => saveFile(textFiles, file),
  };
}

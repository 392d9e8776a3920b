import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { createDocumentFiles } from '../../../src/platform/createDocumentFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const mockKeepLocalCopy = keepLocalCopy as jest.Mock;
const mockPick = pick as jest.Mock;
const mockSaveDocuments = saveDocuments as jest.Mock;

const BACKUP = {
  name: 'backup.json',
  mimeType: 'application/json',
  text: '{}',
};
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const COPY_URI = 'file:///caches/import';

function createFixture() {
  const textByUri = new Map<string, string>();
  const files = createDocumentFiles({
    writeTemporaryFile: async (name, text) => {
      const uri = `file:///tmp/${name}`;
      textByUri.set(uri, text);
      return uri;
    },
    readFile: async uri => textByUri.get(uri)!,
    deleteFile: async uri => {
      textByUri.delete(uri);
    },
  });
  return { files, textByUri };
}

describe('saveFile', () => {
  it('gives the picker a file that contains the text', async () => {
    const { files, textByUri } = createFixture();
    let savedText;
    mockSaveDocuments.mockImplementation(async ({ sourceUris: [uri] }) => {
      savedText = textByUri.get(uri);
      return [{ error: null }];
    });

    await files.saveFile(BACKUP);

    expect(savedText).toBe(BACKUP.text);
  });

  it('returns cancelled when the picker is dismissed', async () => {
    mockSaveDocuments.mockRejectedValue(CANCELLATION);

    expect(await createFixture().files.saveFile(BACKUP)).toBe('cancelled');
  });

  it('deletes the temporary file after a failure', async () => {
    const { files, textByUri } = createFixture();
    mockSaveDocuments.mockResolvedValue([{ error: 'ENOSPC' }]);

    await expect(files.saveFile(BACKUP)).rejects.toThrow('ENOSPC');

    expect(textByUri.size).toBe(0);
  });
});

describe('pickFile', () => {
  async function readPickedBackup() {
    const { files, textByUri } = createFixture();
    textByUri.set(COPY_URI, BACKUP.text);
    mockPick.mockResolvedValue([{ uri: 'content://provider/1' }]);
    mockKeepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: COPY_URI },
    ]);
    const file = await files.pickFile();
    return { text: await file!.readText(), textByUri };
  }

  it('reads the local copy of the document', async () => {
    const { text } = await readPickedBackup();

    expect(text).toBe(BACKUP.text);
  });

  it('deletes the local copy after reading it', async () => {
    const { textByUri } = await readPickedBackup();

    expect(textByUri.size).toBe(0);
  });

  it('returns null when the picker is dismissed', async () => {
    mockPick.mockRejectedValue(CANCELLATION);

    expect(await createFixture().files.pickFile()).toBeNull();
  });
});

import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { TextFiles } from '../TextFiles';

/** Not a static import: the library is linked on Android only, and throws on load elsewhere. */
function importFileSystem(): Promise<typeof FileSystem> {
  return import('@dr.pogodin/react-native-fs');
}

export const cacheTextFiles: TextFiles = {
  writeTemporaryFile: async (name, text) => {
    const { CachesDirectoryPath, writeFile } = await importFileSystem();
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, text, 'utf8');
    return encodeURI(`file://${path}`);
  },
  readFile: async uri => {
    const { readFile } = await importFileSystem();
    return readFile(decodeURIComponent(uri), 'utf8');
  },
  deleteFile: async uri => {
    const { unlink } = await importFileSystem();
    await unlink(decodeURIComponent(uri));
  },
};

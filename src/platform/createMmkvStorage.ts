import { MMKVLoader } from 'react-native-mmkv-storage';
import type { KeyValueStorage } from '../services/KeyValueStorage';

/** MMKV returns null for a missing key, and undefined when the store did not open. */
function requireOpenStore<T>(result: T | undefined, operation: string): T {
  if (result === undefined) {
    throw new Error(`MMKV ${operation} failed: the store is not open`);
  }
  return result;
}

export function createMmkvStorage(): KeyValueStorage {
  // The per-type key index is rewritten for every new key, and Bide never reads it.
  const mmkv = new MMKVLoader()
    .withInstanceID('bide')
    .disableIndexing()
    .initialize();
  return {
    getString: key =>
      requireOpenStore(mmkv.getString(key), `getString("${key}")`),
    setString: (key, value) => {
      mmkv.setString(key, value);
    },
    removeKey: key => {
      mmkv.removeItem(key);
    },
    listKeys: async () =>
      requireOpenStore(await mmkv.indexer.getKeys(), 'getKeys()'),
  };
}

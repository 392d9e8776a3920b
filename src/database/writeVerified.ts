import type { KeyValueStorage } from '../services/KeyValueStorage';
import { StorageWriteError } from './errors';

/** MMKV reports success for a failed write, so only reading back proves one. */
export function writeVerified(
  storage: KeyValueStorage,
  key: string,
  value: string,
): void {
  let storedValue: string | null;
  try {
    storage.setString(key, value);
    storedValue = storage.getString(key);
  } catch (error) {
    throw new StorageWriteError(key, String(error));
  }
  if (storedValue !== value) {
    throw new StorageWriteError(key, 'the value read back differs');
  }
}

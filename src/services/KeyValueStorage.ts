export interface KeyValueStorage {
  /** Returns null for a missing key. Throws if the store cannot be read. */
  getString(key: string): string | null;
  /** Can fail without throwing, so callers verify by reading back. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): Promise<readonly string[]>;
}

/** A write was not stored. The previous state is intact. */
export class StorageWriteError extends Error {
  constructor(key: string, detail: string) {
    super(`Write to key "${key}" failed: ${detail}`);
    this.name = 'StorageWriteError';
  }
}

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Stored formatVersion ${storedVersion} exceeds supported version ${supportedVersion}`,
    );
    this.name = 'NewerFormatError';
  }
}

/** A write was not stored. The previous state is intact. */
export class StorageWriteError extends Error {
  constructor(key: string, detail: string) {
    super(`Write to key "${key}" failed: ${detail}`);
    this.name = 'StorageWriteError';
  }
}

/** Storage answered every read, but neither the root nor its mirror is valid. */
export class CorruptRootError extends Error {
  constructor(chunkCount: number) {
    super(`Storage holds ${chunkCount} chunks but no valid root or mirror`);
    this.name = 'CorruptRootError';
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

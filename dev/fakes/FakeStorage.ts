import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { Emitter } from '../../src/utils/Emitter';

/** `drop` keeps the old value and `truncate` stores half of the new one; neither throws. */
export type WriteFailureMode = 'throw' | 'drop' | 'truncate';

interface WriteFailure {
  readonly mode: WriteFailureMode;
  /** The inclusive range of `writeCount` values that fail. */
  readonly first: number;
  readonly last: number;
}

/** Notifies with each key that changes. Only `setString` counts as a write. */
export class FakeStorage extends Emitter<string> implements KeyValueStorage {
  readonly entries: Map<string, string>;
  writeCount = 0;
  private remainingReadFailures = 0;
  private writeFailure: WriteFailure | null = null;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    super();
    this.entries = new Map(entries);
  }

  getString(key: string): string | null {
    this.assertReadable();
    return this.entries.get(key) ?? null;
  }

  setString(key: string, value: string): void {
    const failureMode = this.getNextWriteFailure();
    this.writeCount += 1;
    if (failureMode === 'throw') {
      throw new Error(`Simulated write failure for key=${key}`);
    }
    if (failureMode === 'drop') {
      return;
    }
    const storedValue =
      failureMode === 'truncate' ? value.slice(0, value.length / 2) : value;
    this.entries.set(key, storedValue);
    this.notifyListeners(key);
  }

  removeKey(key: string): void {
    this.entries.delete(key);
    this.notifyListeners(key);
  }

  async listKeys(): Promise<readonly string[]> {
    this.assertReadable();
    return Array.from(this.entries.keys());
  }

  /** Makes the next `readCount` reads throw. */
  failReads(readCount: number = Infinity): void {
    this.remainingReadFailures = readCount;
  }

  /** Fails one write. `ordinal` 1 is the next write. */
  failWrite(ordinal: number, mode: WriteFailureMode = 'throw'): void {
    const first = this.writeCount + ordinal;
    this.writeFailure = { mode, first, last: first };
  }

  /** Fails every write from `ordinal` onwards. `ordinal` 1 is the next write. */
  failWritesFrom(ordinal: number, mode: WriteFailureMode = 'throw'): void {
    this.writeFailure = {
      mode,
      first: this.writeCount + ordinal,
      last: Infinity,
    };
  }

  clearFailures(): void {
    this.remainingReadFailures = 0;
    this.writeFailure = null;
  }

  getNextWriteFailure(): WriteFailureMode | null {
    if (this.writeFailure === null) {
      return null;
    }
    const { mode, first, last } = this.writeFailure;
    const writeNumber = this.writeCount + 1;
    return writeNumber >= first && writeNumber <= last ? mode : null;
  }

  private assertReadable(): void {
    if (this.remainingReadFailures > 0) {
      this.remainingReadFailures -= 1;
      throw new Error('Simulated read failure');
    }
  }
}

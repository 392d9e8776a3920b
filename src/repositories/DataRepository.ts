import {
  getChunkKey,
  isChunkKey,
  ROOT_KEY,
  ROOT_MIRROR_KEY,
} from '../database/keys';
import { FORMAT_VERSION, type MigrationContext } from '../database/migrations';
import { findValidRoot, readRoot } from '../database/readRoot';
import { rebuildRoot } from '../database/rebuildRoot';
import type { DeviceState, Root } from '../database/rootSchema';
import { writeVerified } from '../database/writeVerified';
import type { Ledger } from '../engine/records';
import type { Services } from '../services/Services';
import { listOrphanedKeys, listReplacedKeys } from './garbageKeys';
import { readLedger, writeLedger, type StoredLedger } from './ledgerChunks';

/** Everything that Bide persists. */
export interface AppData {
  readonly ledgers: readonly Ledger[];
  readonly device: DeviceState;
}

type RepositoryServices = Pick<Services, 'storage' | 'logError'>;

function quarantineChunks(
  device: DeviceState,
  corruptChunkIds: readonly number[],
): DeviceState {
  return {
    ...device,
    // A null cursor forces a full pull, which recovers the lost records from the cloud.
    sync: { ...device.sync, cursor: null },
    quarantinedChunkIds: [...device.quarantinedChunkIds, ...corruptChunkIds],
    hasCorruptionNotice: true,
  };
}

/**
 * Stores `AppData` copy-on-write: changed chunks go under new keys, and one write of
 * the root commits them. MMKV has no transactions, so this is what makes a save atomic.
 */
export class DataRepository {
  private readonly services: RepositoryServices;
  private root: Root | null = null;
  /** Parallel to `root.ledgers`. Undefined where a ledger must be rewritten whole. */
  private storedLedgers: readonly (StoredLedger | undefined)[] = [];
  /** Exceeds `root.nextChunkId` after a failed save, whose root may be stored. */
  private nextChunkId = 0;
  /** Stored chunks that `root` does not reference. They can hold deleted names and notes. */
  private garbageKeys = new Set<string>();

  constructor(services: RepositoryServices) {
    this.services = services;
  }

  /** Rejects without writing if the store is unreadable, is corrupt or has a newer format. */
  async loadData(context: MigrationContext): Promise<AppData> {
    const { storage, logError } = this.services;
    const chunkKeys = (await storage.listKeys()).filter(isChunkKey);
    const root = readRoot(storage, chunkKeys.length, context);
    const data = this.readData(root);
    this.garbageKeys = new Set(listOrphanedKeys(chunkKeys, root));
    try {
      // Persists migrations and quarantine, and repairs the root or its mirror.
      this.saveData(data);
    } catch (error) {
      // Existing records open on a full disk, but no chunk may precede the first root.
      if (chunkKeys.length === 0) {
        throw error;
      }
      logError('Writing the root at launch failed', error);
    }
    return data;
  }

  /** Makes `loadData` succeed after a `CorruptRootError`. Never replaces a valid root. */
  async recoverRoot(context: MigrationContext): Promise<void> {
    const { storage } = this.services;
    const chunkKeys = (await storage.listKeys()).filter(isChunkKey);
    if (findValidRoot(storage, context) === null) {
      const root = rebuildRoot(storage, chunkKeys, context);
      writeVerified(storage, ROOT_KEY, JSON.stringify(root));
    }
  }

  /** Stores all of `data`, or throws `StorageWriteError`. */
  saveData({ ledgers, device }: AppData): void {
    const { storage, logError } = this.services;
    const previousRoot = this.root;
    if (previousRoot === null) {
      throw new Error('saveData was called before loadData succeeded');
    }
    const { storedLedgers, writtenKeys } = this.writeLedgers(ledgers);
    const root: Root = {
      formatVersion: FORMAT_VERSION,
      nextChunkId: this.nextChunkId,
      device,
      ledgers: storedLedgers.map(stored => stored.index),
    };
    const rootJson = JSON.stringify(root);
    try {
      writeVerified(storage, ROOT_KEY, rootJson);
    } catch (error) {
      // The root may be stored although its verification failed, so its chunks stay for now.
      writtenKeys.forEach(key => this.garbageKeys.add(key));
      throw error;
    }
    this.root = root;
    this.storedLedgers = storedLedgers;
    listReplacedKeys(previousRoot, root).forEach(key =>
      this.garbageKeys.add(key),
    );

    // The save is committed. Garbage must stay while a stale mirror references it.
    try {
      writeVerified(storage, ROOT_MIRROR_KEY, rootJson);
      this.garbageKeys.forEach(key => storage.removeKey(key));
      this.garbageKeys.clear();
    } catch (error) {
      logError('Cleanup after a commit failed', error);
    }
  }

  private readData(root: Root): AppData {
    let { device } = root;
    const ledgers: Ledger[] = [];
    this.storedLedgers = root.ledgers.map(index => {
      const { ledger, corruptChunkIds } = readLedger(
        this.services.storage,
        index,
      );
      ledgers.push(ledger);
      if (corruptChunkIds.length === 0) {
        return { ledger, index };
      }
      device = quarantineChunks(device, corruptChunkIds);
      return undefined;
    });
    this.root = root;
    this.nextChunkId = root.nextChunkId;
    return { ledgers, device };
  }

  /** Writes the changed chunks. On failure it removes them, to free the space for later saves. */
  private writeLedgers(ledgers: readonly Ledger[]): {
    storedLedgers: StoredLedger[];
    writtenKeys: string[];
  } {
    const { storage } = this.services;
    const writtenKeys: string[] = [];
    const writeChunk = (json: string): number => {
      const chunkId = this.nextChunkId++;
      const key = getChunkKey(chunkId);
      // A save that was interrupted before this launch may have used the same key.
      this.garbageKeys.delete(key);
      writtenKeys.push(key);
      writeVerified(storage, key, json);
      return chunkId;
    };
    try {
      const storedLedgers = ledgers.map((ledger, index) =>
        writeLedger(ledger, this.storedLedgers[index], writeChunk),
      );
      return { storedLedgers, writtenKeys };
    } catch (error) {
      writtenKeys.forEach(key => storage.removeKey(key));
      throw error;
    }
  }
}

import {
  getChunkKey,
  isChunkKey,
  ROOT_KEY,
  ROOT_MIRROR_KEY,
} from '../database/keys';
import { FORMAT_VERSION, type MigrationContext } from '../database/migrations';
import { readRoot } from '../database/readRoot';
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
    // A full pull brings back whatever the cloud holds of the lost records.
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
  /** Runs ahead of the root after a failed save, whose root write may have landed. */
  private nextChunkId = 0;

  constructor(services: RepositoryServices) {
    this.services = services;
  }

  /** Rejects without writing if the store is unreadable or has a newer format. */
  async loadData(context: MigrationContext): Promise<AppData> {
    const { storage, logError } = this.services;
    const chunkKeys = (await storage.listKeys()).filter(isChunkKey);
    const data = this.readData(readRoot(storage, chunkKeys.length, context));
    try {
      // Persists migrations and quarantine, and repairs the root or its mirror.
      this.commitData(data, root => listOrphanedKeys(chunkKeys, root));
    } catch (error) {
      // Existing records open on a full disk, but no chunk may precede the first root.
      if (chunkKeys.length === 0) {
        throw error;
      }
      logError('Writing the root at launch failed', error);
    }
    return data;
  }

  /** Stores all of `data`, or throws `StorageWriteError`. */
  saveData(data: AppData): void {
    const previousRoot = this.root;
    if (previousRoot === null) {
      throw new Error('saveData was called before loadData succeeded');
    }
    this.commitData(data, root => listReplacedKeys(previousRoot, root));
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

  private writeChunk(json: string): number {
    const chunkId = this.nextChunkId++;
    writeVerified(this.services.storage, getChunkKey(chunkId), json);
    return chunkId;
  }

  private commitData(
    { ledgers, device }: AppData,
    listGarbageKeys: (root: Root) => string[],
  ): void {
    const { storage, logError } = this.services;
    const storedLedgers = ledgers.map((ledger, position) =>
      writeLedger(ledger, this.storedLedgers[position], json =>
        this.writeChunk(json),
      ),
    );
    const root: Root = {
      formatVersion: FORMAT_VERSION,
      nextChunkId: this.nextChunkId,
      device,
      ledgers: storedLedgers.map(stored => stored.index),
    };
    const rootJson = JSON.stringify(root);
    writeVerified(storage, ROOT_KEY, rootJson);
    this.root = root;
    this.storedLedgers = storedLedgers;

    // The commit stands from here on. Garbage must stay while a stale mirror references it.
    try {
      writeVerified(storage, ROOT_MIRROR_KEY, rootJson);
      listGarbageKeys(root).forEach(key => storage.removeKey(key));
    } catch (error) {
      logError('Cleanup after a commit failed', error);
    }
  }
}

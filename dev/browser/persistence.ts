import { createStore, get, promisifyRequest } from 'idb-keyval';
import type { Unsubscribe } from '../../src/services/Subscribable';
import { FakeCloud } from '../fakes/FakeCloud';
import { FakeStorage } from '../fakes/FakeStorage';
import type { StatefulFake } from '../fakes/StatefulFake';

// IndexedDB, because the large sample on two phones and the cloud exceeds localStorage's quota.
const withStore = createStore('bide-preview', 'state');

/** A value of undefined deletes the key. */
const queuedWrites = new Map<string, unknown>();

const subscriptions: Unsubscribe[] = [];

function getPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

function flushWrites(): Promise<void> {
  return withStore('readwrite', store => {
    queuedWrites.forEach((value, key) =>
      value === undefined ? store.delete(key) : store.put(value, key),
    );
    queuedWrites.clear();
    // An explicit commit completes even if the page unloads.
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
}

window.addEventListener('beforeunload', flushWrites);

export function readValue<Value>(key: string): Promise<Value | undefined> {
  return get(key, withStore);
}

/** Writes of the same task share one transaction. */
export function writeValue(key: string, value: unknown): void {
  if (queuedWrites.size === 0) {
    setTimeout(flushWrites);
  }
  queuedWrites.set(key, value);
}

export function deleteValues(prefix: string): Promise<void> {
  return withStore('readwrite', store =>
    promisifyRequest(store.delete(getPrefixRange(prefix))),
  );
}

/** Also stops saving, so that a late change of a fake cannot reach the next device. */
export function erasePersistedState(): Promise<void> {
  subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  queuedWrites.clear();
  return deleteValues('');
}

/** Restores the state of `fake` from `key`, and saves each later change. */
export async function persistFake<State extends object>(
  key: string,
  fake: StatefulFake<State>,
): Promise<void> {
  const savedState = await readValue<State>(key);
  if (savedState !== undefined) {
    fake.setState(savedState);
  }
  subscriptions.push(fake.subscribeToState(() => writeValue(key, fake.state)));
}

export async function openCloud(): Promise<FakeCloud> {
  const cloud = new FakeCloud();
  await persistFake('cloud', cloud);
  return cloud;
}

export async function openStorage(prefix: string): Promise<FakeStorage> {
  const range = getPrefixRange(prefix);
  const entries = await withStore('readonly', store =>
    promisifyRequest<[string, string][]>(store.getAll(range)),
  );
  const storage = new FakeStorage(entries);
  subscriptions.push(
    storage.subscribe(key => {
      const value = storage.entries.get(key);
      writeValue(prefix + key, value === undefined ? undefined : [key, value]);
    }),
  );
  return storage;
}

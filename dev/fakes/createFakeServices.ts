import type { Services } from '../../src/services/Services';
import { Emitter } from '../../src/utils/Emitter';
import { createIdGenerator } from './createIdGenerator';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeFiles } from './FakeFiles';
import { FakeHaptics } from './FakeHaptics';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeReminders } from './FakeReminders';
import { FakeSnapshotChannel } from './FakeSnapshotChannel';
import { FakeStorage } from './FakeStorage';
import { FakeSyncStore } from './FakeSyncStore';
import { FakeSystemPreferences } from './FakeSystemPreferences';
import { FakeWatchLink } from './FakeWatchLink';

interface LoggedError {
  readonly message: string;
  readonly error: unknown;
}

export interface FakeServices extends Services {
  readonly billing: FakeBilling;
  readonly clock: FakeClock;
  readonly files: FakeFiles;
  readonly haptics: FakeHaptics;
  readonly homeLink: Emitter;
  readonly lifecycle: FakeLifecycle;
  readonly reminders: FakeReminders;
  readonly storage: FakeStorage;
  readonly syncStore: FakeSyncStore;
  readonly systemPreferences: FakeSystemPreferences;
  readonly watch: FakeWatchLink;
  readonly widgets: FakeSnapshotChannel;
  /** The arguments of every `logError` call. */
  readonly loggedErrors: LoggedError[];
}

/**
 * Returns one device with a fresh install. Passing it to a second `createRuntime` is a
 * restart. Ids are deterministic, and distinct between devices that share a `FakeCloud`.
 */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  const clock = overrides.clock ?? new FakeClock();
  const syncStore = overrides.syncStore ?? new FakeSyncStore();
  const loggedErrors = overrides.loggedErrors ?? [];
  return {
    billing: new FakeBilling(clock),
    clock,
    DateTimePicker: () => null,
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    homeLink: new Emitter(),
    lifecycle: new FakeLifecycle(),
    reminders: new FakeReminders(clock),
    storage: new FakeStorage(),
    syncStore,
    systemPreferences: new FakeSystemPreferences(),
    watch: new FakeWatchLink(),
    widgets: new FakeSnapshotChannel(),
    createId: createIdGenerator(`device${syncStore.deviceNumber}-`),
    loggedErrors,
    logError: (message, error) => {
      loggedErrors.push({ message, error });
    },
    ...overrides,
  };
}

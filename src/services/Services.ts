import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { Files } from './Files';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Lifecycle } from './Lifecycle';
import type { Reminders } from './Reminders';
import type { SnapshotChannel } from './SnapshotChannel';
import type { Subscribable } from './Subscribable';
import type { SyncStore } from './SyncStore';
import type { SystemPreferences } from './SystemPreferences';
import type { WatchLink } from './WatchLink';

/** Everything outside the JavaScript process. The entry point injects it. */
export interface Services {
  readonly billing: Billing;
  readonly clock: Clock;
  readonly DateTimePicker: DateTimePicker;
  readonly files: Files;
  readonly haptics: Haptics;
  /** Notifies when a reminder or a widget opens `bide://home` in the running app. */
  readonly homeLink: Subscribable;
  readonly lifecycle: Lifecycle;
  readonly reminders: Reminders;
  readonly storage: KeyValueStorage;
  readonly syncStore: SyncStore;
  readonly systemPreferences: SystemPreferences;
  readonly watch: WatchLink;
  readonly widgets: SnapshotChannel;
  createId(): string;
  /** Writes a handled error to the device log. */
  logError(message: string, error: unknown): void;
}

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type InboxEntry = {
  entryId: string;
  json: string;
};

export interface Spec extends TurboModule {
  getStatus(): Promise<'unavailable' | 'notInstalled' | 'installed'>;
  readSnapshot(): Promise<string | null>;
  /** Persists `json` and sends it now or when a watch appears. Resolves without a watch. */
  publishSnapshot(json: string): Promise<void>;
  /** Oldest first. */
  readInbox(): Promise<InboxEntry[]>;
  removeInboxEntries(entryIds: ReadonlyArray<string>): Promise<void>;
  readonly onInboxChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWatchLink');

import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  readSnapshot(): Promise<string | null>;
  /** Writes `json` atomically where the widgets read it, then reloads them. */
  publishSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgets');

import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Writes `text` as UTF-8, after U+FEFF if `hasByteOrderMark`. Returns the `file://` URI. */
  writeTemporaryFile(
    name: string,
    text: string,
    hasByteOrderMark: boolean,
  ): Promise<string>;
  /** Replaces invalid UTF-8 with U+FFFD. */
  readFile(uri: string): Promise<string>;
  deleteFile(uri: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeTextFilesIOS');

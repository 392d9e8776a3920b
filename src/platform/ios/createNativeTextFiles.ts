import type { Spec } from '../specs/NativeTextFilesIOS';
import type { TextFiles } from '../TextFiles';

const BYTE_ORDER_MARK_PATTERN = /^\ufeff/;

export function createNativeTextFiles(nativeModule: Spec): TextFiles {
  return {
    // Conversion to NSString can drop a leading byte-order mark, which Excel needs in a CSV file.
    writeTemporaryFile: (name, text) =>
      nativeModule.writeTemporaryFile(
        name,
        text.replace(BYTE_ORDER_MARK_PATTERN, ''),
        BYTE_ORDER_MARK_PATTERN.test(text),
      ),
    readFile: uri => nativeModule.readFile(uri),
    deleteFile: uri => nativeModule.deleteFile(uri),
  };
}

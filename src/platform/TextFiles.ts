/** UTF-8 files in the app's sandbox, addressed by percent-encoded `file://` URIs. */
export interface TextFiles {
  /** Returns the URI of the new file. */
  writeTemporaryFile(name: string, text: string): Promise<string>;
  readFile(uri: string): Promise<string>;
  deleteFile(uri: string): Promise<void>;
}

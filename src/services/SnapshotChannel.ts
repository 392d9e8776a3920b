/** Holds the latest snapshot JSON for the widgets or the watch. */
export interface SnapshotChannel {
  /** Returns the last published JSON, also after a restart, or null. */
  readSnapshot(): Promise<string | null>;
  publishSnapshot(json: string): Promise<void>;
}

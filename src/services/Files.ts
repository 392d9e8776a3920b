export interface PickedFile {
  readonly name: string;
  readonly sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface TextFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

/** The system's document picker. */
export interface Files {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  saveFile(file: TextFile): Promise<'saved' | 'cancelled'>;
}

import type { Files, PickedFile, TextFile } from '../../src/services/Files';

export class FakeFiles implements Files {
  readonly savedFiles: TextFile[] = [];
  /** What `pickFile` returns. Null simulates cancelling. */
  pickedFile: PickedFile | null = null;
  saveOutcome: 'saved' | 'cancelled' | 'failed' = 'saved';

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }

  async saveFile(file: TextFile): Promise<'saved' | 'cancelled'> {
    if (this.saveOutcome === 'failed') {
      throw new Error(`Simulated failure to save name=${file.name}`);
    }
    if (this.saveOutcome === 'saved') {
      this.savedFiles.push(file);
    }
    return this.saveOutcome;
  }

  setPickedText(text: string, name: string = 'backup.json'): void {
    const sizeBytes = new TextEncoder().encode(text).length;
    this.pickedFile = { name, sizeBytes, readText: async () => text };
  }
}

import type { Files, PickedFile, TextFile } from '../../src/services/Files';

async function readText(file: File): Promise<string> {
  // `File.text` strips a byte-order mark, which a phone's file system does not.
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(
    await file.arrayBuffer(),
  );
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file === undefined
    ? null
    : { name: file.name, sizeBytes: file.size, readText: () => readText(file) };
}

async function saveFile({ name, mimeType, text }: TextFile): Promise<'saved'> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'saved';
}

export const browserFiles: Files = { pickFile, saveFile };

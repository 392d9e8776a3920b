import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** Returns everything under `directory`, relative to the project root. */
export function listProjectFiles(directory: string) {
  return readdirSync(path.join(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: 'utf8',
  }).map(entry => path.posix.join(directory, entry));
}

/** Returns the first capture group of each match of `pattern`. */
export function listCaptures(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { kotlin } from './kotlin';
import type { Language } from './Language';
import { swift } from './swift';

const LANGUAGES = [swift, kotlin];

export interface Selection {
  readonly language: Language;
  readonly paths: readonly string[];
}

function listRepositoryFiles(pathspecs: readonly string[]): string[] {
  const output = execFileSync(
    'git',
    [
      'ls-files',
      '-z',
      '--cached',
      '--others',
      '--exclude-standard',
      '--',
      ...pathspecs,
    ],
    { encoding: 'utf8' },
  );
  return output.split('\0').filter(path => existsSync(path));
}

/** `args` holds language names and paths. Without any, every native file is selected. */
export function selectFiles(args: readonly string[]): Selection[] {
  const namedLanguages = LANGUAGES.filter(({ name }) => args.includes(name));
  const paths = listRepositoryFiles(
    args.filter(arg => !LANGUAGES.some(({ name }) => name === arg)),
  );
  const selections = (namedLanguages.length > 0 ? namedLanguages : LANGUAGES)
    .map(language => ({
      language,
      paths: paths.filter(path => path.endsWith(language.extension)),
    }))
    .filter(selection => selection.paths.length > 0);
  if (selections.length === 0) {
    throw new Error(`No Swift or Kotlin file matches args=${args.join(' ')}`);
  }
  return selections;
}

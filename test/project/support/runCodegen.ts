import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from './projectFiles';

/** Returns the text of each generated file whose path matches `pathPattern`. */
export function runCodegen(platform: 'android' | 'ios', pathPattern: RegExp) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bide-codegen-'));
  try {
    execFileSync(
      'npx',
      [
        'react-native',
        'codegen',
        '--platform',
        platform,
        '--outputPath',
        outputDirectory,
      ],
      { cwd: PROJECT_ROOT, stdio: 'pipe' },
    );
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter(entry => pathPattern.test(entry))
      .map(entry => readFileSync(path.join(outputDirectory, entry), 'utf8'));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

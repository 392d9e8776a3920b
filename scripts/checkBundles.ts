import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];

/** Keyed by `platform-arch`. hermes-compiler has no binary for other hosts. */
const HERMESC_PATHS: Readonly<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

function runCommand(executable: string, args: readonly string[]): void {
  execFileSync(executable, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.ts',
    '--dev=false',
    // Release builds for Hermes skip minification too.
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
}

function assertOnlyReleaseModules(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  if (!modulePaths.includes('index.ts')) {
    throw new Error(`The source map of ${bundlePath} does not list index.ts`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      modulePath.startsWith(directory + path.sep),
    ),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules: ${forbiddenPaths.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = HERMESC_PATHS[host];
  if (compilerPath === undefined) {
    console.warn(`Bytecode not compiled: no hermesc binary for host=${host}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(require.resolve(`hermes-compiler/hermesc/${compilerPath}`), [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${path.basename(bytecodePath)}: ${statSync(bytecodePath).size} bytes`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  assertOnlyReleaseModules(bundlePath);
  compileBytecode(bundlePath);
}

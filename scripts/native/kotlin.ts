import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { CheckResult, Language } from './Language';
import { runCheck, runTool, summarizeSuite } from './runTool';

const CORE_DIRECTORY = 'android/core';
const TEST_DIRECTORY = `${CORE_DIRECTORY}/src/test/kotlin/app/bide/core`;
const OUTPUT_DIRECTORY = `${CORE_DIRECTORY}/build/kotlinc`;

/** JUnit 4, Hamcrest and org.json. The default is Debian's. */
const LIBRARY_CLASSPATH =
  process.env.BIDE_KOTLIN_CLASSPATH ??
  ['junit4', 'hamcrest', 'json-android']
    .map(name => `/usr/share/java/${name}.jar`)
    .join(path.delimiter);

/** Compiles for the Kotlin version of the Gradle build, against the Java 8 library. */
function compileCore(): CheckResult {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  return runCheck('Kotlin compilation', 'kotlinc', [
    '-Werror',
    ...['-language-version', '2.1', '-api-version', '2.1', '-Xjdk-release=1.8'],
    ...['-classpath', LIBRARY_CLASSPATH, '-d', OUTPUT_DIRECTORY],
    `${CORE_DIRECTORY}/src`,
  ]);
}

function runJUnit(): CheckResult {
  const testClasses = readdirSync(TEST_DIRECTORY)
    .filter(fileName => fileName.endsWith('Test.kt'))
    .map(fileName => `app.bide.core.${path.basename(fileName, '.kt')}`);
  const { isSuccess, output } = runTool('kotlin', [
    '-Dbide.fixturesDirectory=test/fixtures/protocol',
    ...['-classpath', OUTPUT_DIRECTORY + path.delimiter + LIBRARY_CLASSPATH],
    'org.junit.runner.JUnitCore',
    ...testClasses,
  ]);
  // JUnit ends with "OK (3 tests)" or "Tests run: 3,  Failures: 1".
  const runCount = Number(
    /^(?:OK \(|Tests run: )(\d+)/m.exec(output)?.[1] ?? 0,
  );
  const failedCount = Number(/Failures: (\d+)$/m.exec(output)?.[1] ?? 0);
  return summarizeSuite(
    { name: 'Kotlin tests', passedCount: runCount - failedCount, failedCount },
    isSuccess,
  );
}

export const kotlin: Language = {
  name: 'kotlin',
  extension: '.kt',
  coreDirectory: CORE_DIRECTORY,

  checkFiles(paths: readonly string[]): CheckResult[] {
    return [
      runCheck('Kotlin syntax and format', 'ktlint', ['--relative', ...paths]),
    ];
  },

  formatFiles(paths: readonly string[]): CheckResult {
    return runCheck('Kotlin format', 'ktlint', [
      '--format',
      '--relative',
      ...paths,
    ]);
  },

  runCoreTests(): CheckResult {
    const compilation = compileCore();
    return compilation.failedCount > 0 ? compilation : runJUnit();
  },
};

import type { CheckResult, Language } from './Language';
import { runCheck, runTool, summarizeSuite } from './runTool';

const CORE_DIRECTORY = 'ios/BideCore';

function countTestCases(output: string, outcome: 'passed' | 'failed'): number {
  const pattern = new RegExp(`^Test Case '.+' ${outcome} `, 'gm');
  return output.match(pattern)?.length ?? 0;
}

export const swift: Language = {
  name: 'swift',
  extension: '.swift',
  coreDirectory: CORE_DIRECTORY,

  checkFiles(paths: readonly string[]): CheckResult[] {
    return [
      runCheck('Swift syntax', 'swiftc', ['-frontend', '-parse', ...paths]),
      runCheck('Swift format', 'swift', [
        'format',
        'lint',
        '--strict',
        ...paths,
      ]),
    ];
  },

  formatFiles(paths: readonly string[]): CheckResult {
    return runCheck('Swift format', 'swift', [
      'format',
      '--in-place',
      ...paths,
    ]);
  },

  runCoreTests(): CheckResult {
    const { isSuccess, output } = runTool('swift', [
      'test',
      '--package-path',
      CORE_DIRECTORY,
      '-Xswiftc',
      '-warnings-as-errors',
    ]);
    const passedCount = countTestCases(output, 'passed');
    const failedCount = countTestCases(output, 'failed');
    return summarizeSuite(
      { name: 'Swift tests', passedCount, failedCount },
      isSuccess,
    );
  },
};

import { spawnSync } from 'node:child_process';
import type { CheckResult } from './Language';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

interface ToolResult {
  readonly isSuccess: boolean;
  readonly output: string;
}

/** Runs `command` from PATH, and prints its output only if it fails. */
export function runTool(command: string, args: readonly string[]): ToolResult {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw new Error(
      `Cannot run command=${command} (${error.message}). Put it on PATH, or on Debian run: source .ci/native-toolchain.sh`,
    );
  }
  const output = stdout + stderr;
  if (status !== 0) {
    console.error(output);
  }
  return { isSuccess: status === 0, output };
}

/** Runs `command` as a single check that passes if it exits with 0. */
export function runCheck(
  name: string,
  command: string,
  args: readonly string[],
): CheckResult {
  const { isSuccess } = runTool(command, args);
  return {
    name,
    passedCount: isSuccess ? 1 : 0,
    failedCount: isSuccess ? 0 : 1,
  };
}

/** A suite that crashed or ran no test counts as at least one failure. */
export function summarizeSuite(
  counts: CheckResult,
  isSuccess: boolean,
): CheckResult {
  const minFailedCount = isSuccess && counts.passedCount > 0 ? 0 : 1;
  return {
    ...counts,
    failedCount: Math.max(counts.failedCount, minFailedCount),
  };
}

export interface CheckResult {
  readonly name: string;
  readonly passedCount: number;
  readonly failedCount: number;
}

export interface Language {
  /** The command-line argument that selects the language. */
  readonly name: string;
  readonly extension: string;
  /** The package that compiles without an SDK. */
  readonly coreDirectory: string;
  checkFiles(paths: readonly string[]): CheckResult[];
  formatFiles(paths: readonly string[]): CheckResult;
  runCoreTests(): CheckResult;
}

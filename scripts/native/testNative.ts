// Usage: npm run test:native [-- swift|kotlin] [path...]
// A core's tests run if any of its files is selected.
import type { CheckResult } from './Language';
import { selectFiles, type Selection } from './selectFiles';

function runChecks({ language, paths }: Selection): CheckResult[] {
  const results = language.checkFiles(paths);
  return paths.some(path => path.startsWith(`${language.coreDirectory}/`))
    ? [...results, language.runCoreTests()]
    : results;
}

let totalPassedCount = 0;
let totalFailedCount = 0;
for (const selection of selectFiles(process.argv.slice(2))) {
  console.log(
    `Checking ${selection.paths.length} ${selection.language.extension} files`,
  );
  for (const { name, passedCount, failedCount } of runChecks(selection)) {
    const outcome = failedCount === 0 ? 'PASS' : 'FAIL';
    console.log(
      `${outcome} ${name} (${passedCount}/${passedCount + failedCount})`,
    );
    totalPassedCount += passedCount;
    totalFailedCount += failedCount;
  }
}
console.log(`${totalPassedCount} passed, ${totalFailedCount} failed`);
process.exitCode = totalFailedCount === 0 ? 0 : 1;

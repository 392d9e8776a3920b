// Usage: npm run format:native [-- swift|kotlin] [path...]
import { selectFiles } from './selectFiles';

for (const { language, paths } of selectFiles(process.argv.slice(2))) {
  if (language.formatFiles(paths).failedCount > 0) {
    process.exitCode = 1;
  }
}

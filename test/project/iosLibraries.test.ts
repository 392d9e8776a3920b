import { readdirSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import reactNativeConfig from '../../react-native.config';
import { PROJECT_ROOT, readProjectFile } from './support/projectFiles';

/** App Store Connect requires a purpose string for calls into these, even unreachable ones. */
const PROTECTED_FRAMEWORK_PATTERN =
  /["'](AssetsLibrary|AVFoundation|Contacts|CoreBluetooth|CoreLocation|EventKit|HealthKit|Photos|Speech)["']/;

function listPodspecPaths(packageName: string) {
  const directory = `node_modules/${packageName}`;
  return readdirSync(path.join(PROJECT_ROOT, directory))
    .filter(fileName => fileName.endsWith('.podspec'))
    .map(fileName => `${directory}/${fileName}`);
}

const linkedPodspecPaths = Object.keys(packageJson.dependencies)
  .filter(name => reactNativeConfig.dependencies[name]?.platforms.ios !== null)
  .flatMap(listPodspecPaths);

it.each(linkedPodspecPaths)(
  '%s links no framework that needs a purpose string',
  podspecPath => {
    expect(readProjectFile(podspecPath)).not.toMatch(
      PROTECTED_FRAMEWORK_PATTERN,
    );
  },
);

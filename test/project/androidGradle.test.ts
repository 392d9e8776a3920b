import { existsSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { getKotlinPackage, readGradleModule } from './support/gradleProject';
import {
  listCaptures,
  listProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
} from './support/projectFiles';
import { readXcodeTarget } from './support/xcodeProject';

const [app, common, wear] = ['app', 'common', 'wear'].map(readGradleModule);
const rootScript = readProjectFile('android/build.gradle');
const moduleNames = listCaptures(
  readProjectFile('android/settings.gradle'),
  /^include\(":(\w+)"\)/gm,
);
const filePaths = listProjectFiles('android').filter(
  filePath => !/\/(build|\.cxx|\.gradle)\//.test(filePath),
);

it('includes every directory that has a build script', () => {
  const scriptedModules = listCaptures(
    filePaths.join('\n'),
    /^android\/(\w+)\/build\.gradle$/gm,
  );

  expect([...moduleNames].sort()).toEqual(scriptedModules.sort());
});

it("keeps every Kotlin file in a module's source set, under its package", () => {
  const misplacedPaths = filePaths
    .filter(filePath => filePath.endsWith('.kt'))
    .filter(filePath => {
      const packagePath = getKotlinPackage(readProjectFile(filePath))
        .split('.')
        .join('/');
      const sourceSet = `android/(${moduleNames.join('|')})/src/(main|test)/(java|kotlin)`;
      return !new RegExp(`^${sourceSet}/${packagePath}$`).test(
        path.posix.dirname(filePath),
      );
    });

  expect(misplacedPaths).toEqual([]);
});

it('exposes the core module through the common module', () => {
  expect(common.buildScript).toContain('api(project(":core"))');
});

it("has the package's version", () => {
  expect(listCaptures(rootScript, /bideVersionName = "(.+)"/g)).toEqual([
    packageJson.version,
  ]);
});

it("has the iOS app's id", () => {
  expect(listCaptures(rootScript, /bideApplicationId = "(.+)"/g)).toEqual([
    readXcodeTarget('Bide').settings.PRODUCT_BUNDLE_IDENTIFIER,
  ]);
});

it("has the Kotlin version of React Native's Gradle plugin, as the Compose compiler requires", () => {
  const catalog = readProjectFile(
    'node_modules/@react-native/gradle-plugin/gradle/libs.versions.toml',
  );

  expect(listCaptures(rootScript, /kotlinVersion = "(.+)"/g)).toEqual([
    listCaptures(catalog, /^kotlin = "(.+)"/gm)[0],
  ]);
});

it('bundles an entry file that exists', () => {
  const [entryFile] = listCaptures(
    app.buildScript,
    /entryFile = file\("(.+)"\)/g,
  );

  expect(existsSync(path.join(PROJECT_ROOT, 'android/app', entryFile))).toBe(
    true,
  );
});

it('gives the phone and watch apps different version codes', () => {
  const versionCodes = listCaptures(
    app.buildScript + wear.buildScript,
    /versionCode = (.+)/g,
  );

  expect(new Set(versionCodes).size).toBe(2);
});

describe.each([app, wear])('application module $name', ({ buildScript }) => {
  it('takes its id and version from the root project', () => {
    expect(buildScript).toContain(
      'applicationId = rootProject.ext.bideApplicationId\n',
    );
    expect(buildScript).toContain(
      'versionName = rootProject.ext.bideVersionName\n',
    );
  });

  it('depends on the common module', () => {
    expect(buildScript).toContain('implementation(project(":common"))');
  });

  it('optimizes releases with R8', () => {
    expect(buildScript).toContain('minifyEnabled = true');
    expect(buildScript).toContain('"proguard-android-optimize.txt"');
  });

  it('signs releases with the upload key only', () => {
    const scripts = buildScript + readProjectFile('android/signing.gradle');

    expect(buildScript).toContain('apply from: "../signing.gradle"');
    expect(listCaptures(scripts, /signingConfigs\.(\w+)/g)).toEqual([
      'release',
    ]);
  });
});

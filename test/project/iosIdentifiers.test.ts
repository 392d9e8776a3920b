import appJson from '../../app.json';
import packageJson from '../../package.json';
import { listCaptures, readProjectFile } from './support/projectFiles';
import { readXcodeTarget } from './support/xcodeProject';

const targets = ['Bide', 'BideWatch', 'BideWidgets'].map(readXcodeTarget);
const [app, watch, widgets] = targets;
const appBundleId = app.settings.PRODUCT_BUNDLE_IDENTIFIER;

function readSwiftIdentifier(name: string) {
  const source = readProjectFile('ios/Shared/Identifiers.swift');
  return listCaptures(source, new RegExp(`let ${name} = .*?"(.+)"`, 'g'))[0];
}

describe.each(targets)('target $name', target => {
  it('takes its id and versions from the build settings', () => {
    expect(target.info).toMatchObject({
      CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    });
  });

  it("has the package's version and the app's build number", () => {
    expect(target.settings).toMatchObject({
      MARKETING_VERSION: packageJson.version,
      CURRENT_PROJECT_VERSION: app.settings.CURRENT_PROJECT_VERSION,
    });
  });

  it.each([
    'PRODUCT_BUNDLE_IDENTIFIER',
    'MARKETING_VERSION',
    'CURRENT_PROJECT_VERSION',
    'CODE_SIGN_ENTITLEMENTS',
  ])('has the same %s in Debug and Release', key => {
    expect(target.debugSettings[key]).toBe(target.settings[key]);
  });
});

it("nests the embedded bundle ids under the app's", () => {
  expect(watch.settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
    `${appBundleId}.watchkitapp`,
  );
  expect(widgets.settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
    `${appBundleId}.widgets`,
  );
});

it('pairs the single-target watch app with the app', () => {
  expect(watch.info).toMatchObject({
    WKApplication: true,
    WKCompanionAppBundleIdentifier: appBundleId,
  });
  expect(watch.info).not.toHaveProperty('WKWatchKitApp');
});

it.each([app, widgets])(
  'entitles $name to the App Group that Swift uses',
  target => {
    expect(
      target.entitlements['com.apple.security.application-groups'],
    ).toEqual([readSwiftIdentifier('appGroup')]);
  },
);

it('entitles the app to the CloudKit container that Swift uses', () => {
  expect(app.entitlements).toMatchObject({
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.icloud-container-identifiers': [
      readSwiftIdentifier('cloudContainer'),
    ],
  });
});

it('registers the scheme of the Home URL', () => {
  const [scheme] = readSwiftIdentifier('homeURL').split(':');

  expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([scheme]);
});

it('opens the Home URL that JavaScript listens for', () => {
  expect(readProjectFile('src/platform/homeLink.ts')).toContain(
    `'${readSwiftIdentifier('homeURL')}'`,
  );
});

it('renders the root component that JavaScript registers', () => {
  expect(listCaptures(app.sourceText, /withModuleName: "(\w+)"/g)).toEqual([
    appJson.name,
  ]);
});

it('names its scene delegate in the scene manifest', () => {
  const [className] = listCaptures(
    app.sourceText,
    /class (\w+):.*UIWindowSceneDelegate/g,
  );
  const [configuration] =
    app.info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(configuration.UISceneDelegateClassName).toBe(
    `$(PRODUCT_MODULE_NAME).${className}`,
  );
});

it('permits only the refresh task of react-native-background-fetch', () => {
  expect(app.info).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

it('has one deployment target in the Podfile and the project', () => {
  const [podfileTarget] = listCaptures(
    readProjectFile('ios/Podfile'),
    /^deployment_target = '(.+)'/gm,
  );

  expect(Number(podfileTarget)).toBe(
    Number(app.settings.IPHONEOS_DEPLOYMENT_TARGET),
  );
});

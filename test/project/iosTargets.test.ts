import {
  listCaptures,
  listProjectFiles,
  readProjectFile,
} from './support/projectFiles';
import { readXcodeTarget } from './support/xcodeProject';

const targets = ['Bide', 'BideWatch', 'BideWidgets'].map(readXcodeTarget);
const [app, watch, widgets] = targets;

function listBuildInputs(directory: string) {
  return listProjectFiles(directory).filter(file =>
    /\.(swift|mm?|xcassets|xcprivacy|xcstrings)$/.test(file),
  );
}

describe.each(targets)('target $name', target => {
  const builtPaths = [...target.sourcePaths, ...target.resourcePaths];

  it('builds exactly the files of its directory, besides shared ones', () => {
    const ownPaths = builtPaths.filter(file => !file.startsWith('ios/Shared/'));

    expect(ownPaths.sort()).toEqual(
      listBuildInputs(`ios/${target.name}`).sort(),
    );
  });

  it('compiles every shared file whose declarations it uses', () => {
    const unavailableNames = listBuildInputs('ios/Shared')
      .filter(file => file.endsWith('.swift') && !builtPaths.includes(file))
      .flatMap(file =>
        listCaptures(readProjectFile(file), /^(?:enum|struct|func) (\w+)/gm),
      );

    expect(
      unavailableNames.filter(name =>
        new RegExp(`\\b${name}\\b`).test(target.sourceText),
      ),
    ).toEqual([]);
  });

  it('bundles every colour and image that it names', () => {
    const assetNames = listCaptures(
      target.resourcePaths
        .filter(file => file.endsWith('.xcassets'))
        .flatMap(listProjectFiles)
        .join('\n'),
      /(\w+)\.\w+set\/Contents\.json/g,
    );
    const usedNames = [
      ...listCaptures(target.sourceText, /Color\((?:named: )?"(\w+)"\)/g),
      ...Object.values(target.info.UILaunchScreen ?? {}),
      target.settings.ASSETCATALOG_COMPILER_GLOBAL_ACCENT_COLOR_NAME,
      target.settings.ASSETCATALOG_COMPILER_APPICON_NAME,
    ].filter(Boolean);

    expect(assetNames).toEqual(expect.arrayContaining(usedNames));
  });

  it('links BideCore', () => {
    expect(target.linkedPackages).toEqual(['BideCore']);
  });

  it('bundles a privacy manifest', () => {
    expect(target.resourcePaths).toContain(
      `ios/${target.name}/PrivacyInfo.xcprivacy`,
    );
  });

  it('declares no permission prompt', () => {
    expect(
      Object.keys(target.info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([]);
  });
});

it('builds every shared file in some target', () => {
  const builtPaths = targets.flatMap(target => [
    ...target.sourcePaths,
    ...target.resourcePaths,
  ]);

  expect(builtPaths).toEqual(
    expect.arrayContaining(listBuildInputs('ios/Shared')),
  );
});

it('builds the watch app and the widgets before the app', () => {
  expect(app.dependencyNames.sort()).toEqual([watch.name, widgets.name]);
});

it('embeds the watch app in Watch/', () => {
  expect(app.embeddedProducts).toContainEqual({
    product: 'BideWatch.app',
    dstSubfolderSpec: 16,
    dstPath: '$(CONTENTS_FOLDER_PATH)/Watch',
  });
});

it('embeds the widgets in PlugIns/', () => {
  expect(app.embeddedProducts).toContainEqual({
    product: 'BideWidgets.appex',
    dstSubfolderSpec: 13,
    dstPath: '',
  });
});

it.each([app, watch])('has a shared scheme that launches $name', target => {
  const scheme = readProjectFile(
    `ios/Bide.xcodeproj/xcshareddata/xcschemes/${target.name}.xcscheme`,
  );

  expect(
    listCaptures(scheme, /<LaunchAction.*?BlueprintIdentifier = "(\w+)"/gs),
  ).toEqual([target.id]);
});

it('offers the iPad app on visionOS', () => {
  expect(app.settings).toMatchObject({
    TARGETED_DEVICE_FAMILY: '1,2',
    SUPPORTS_XR_DESIGNED_FOR_IPHONE_IPAD: 'YES',
  });
});

it('leaves the MMKV store in its default, backed-up directory', () => {
  expect(app.info).not.toHaveProperty('appGroupId');
  expect(app.info).not.toHaveProperty('disableMMKVBackup');
});

import { parse as parsePbxproj } from '@bacons/xcode/json';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { readProjectFile } from './projectFiles';

type Dictionary = Record<string, any>;

const { objects, rootObject } = parsePbxproj(
  readProjectFile('ios/Bide.xcodeproj/project.pbxproj'),
) as Dictionary;
const project = objects[rootObject];

function listFilePaths(id: string, parentPath: string): [string, string][] {
  const node = objects[id];
  const nodePath = path.posix.join(parentPath, node.path ?? '');
  return node.children
    ? node.children.flatMap(childId => listFilePaths(childId, nodePath))
    : [[id, nodePath]];
}

const pathByFileId = new Map(listFilePaths(project.mainGroup, 'ios'));

function readBuildSettings(
  owner: Dictionary,
  configurationName: string,
): Dictionary {
  return objects[owner.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === configurationName)
    .buildSettings;
}

function readPlist(pathInIos: string) {
  return parsePlist(readProjectFile(`ios/${pathInIos}`)) as Dictionary;
}

export function readXcodeTarget(name: string) {
  const id: string = project.targets.find(
    targetId => objects[targetId].name === name,
  );
  const target = objects[id];
  const phases: Dictionary[] = target.buildPhases.map(
    phaseId => objects[phaseId],
  );

  function listBuildFiles(phaseType: string): Dictionary[] {
    return phases
      .filter(phase => phase.isa === phaseType)
      .flatMap(phase =>
        phase.files.map(fileId => ({ ...objects[fileId], phase })),
      );
  }

  function listPaths(phaseType: string) {
    return listBuildFiles(phaseType).map(file =>
      pathByFileId.get(file.fileRef)!,
    );
  }

  function resolveSettings(configurationName: string) {
    return {
      ...readBuildSettings(project, configurationName),
      ...readBuildSettings(target, configurationName),
    };
  }

  const settings = resolveSettings('Release');
  const sourcePaths = listPaths('PBXSourcesBuildPhase');
  return {
    id,
    name,
    settings,
    debugSettings: resolveSettings('Debug'),
    info: readPlist(settings.INFOPLIST_FILE),
    entitlements: settings.CODE_SIGN_ENTITLEMENTS
      ? readPlist(settings.CODE_SIGN_ENTITLEMENTS)
      : {},
    sourcePaths,
    sourceText: sourcePaths.map(readProjectFile).join('\n'),
    resourcePaths: listPaths('PBXResourcesBuildPhase'),
    linkedPackages: listBuildFiles('PBXFrameworksBuildPhase').flatMap(
      file => objects[file.productRef]?.productName ?? [],
    ),
    dependencyNames: target.dependencies.map(
      dependencyId => objects[objects[dependencyId].target].name,
    ),
    embeddedProducts: listBuildFiles('PBXCopyFilesBuildPhase').map(
      ({ fileRef, phase }) => ({
        product: objects[fileRef].path,
        dstSubfolderSpec: phase.dstSubfolderSpec,
        dstPath: phase.dstPath,
      }),
    ),
  };
}

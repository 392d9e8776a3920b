import {
  readGradleModule,
  readXmlElements,
  type GradleModule,
} from './support/gradleProject';
import { listCaptures, readProjectFile } from './support/projectFiles';

const modules = ['app', 'common', 'wear'].map(readGradleModule);
const [app, common, wear] = modules;

function listXmlPaths(module: GradleModule) {
  return module.filePaths.filter(filePath => filePath.endsWith('.xml'));
}

function readXmlText(module: GradleModule) {
  return listXmlPaths(module).map(readProjectFile).join('\n');
}

/** Resources are written `type/name`, such as `string/app_name`. */
function listDefinitions(module: GradleModule) {
  const files = module.filePaths.flatMap(filePath => {
    const match = /\/res\/(?!values)([a-z]+)[\w-]*\/(\w+)\.\w+$/.exec(filePath);
    return match ? [`${match[1]}/${match[2]}`] : [];
  });
  const values = listXmlPaths(module)
    .flatMap(readXmlElements)
    .filter(({ tag }) =>
      ['bool', 'color', 'dimen', 'string', 'style'].includes(tag),
    )
    .map(({ tag, attributes }) => `${tag}/${attributes.name}`);
  const ids = listCaptures(readXmlText(module), /@\+(id\/\w+)/g);
  return [...files, ...values, ...ids];
}

/** Omits AppCompat's resources, whose names start with `abc_`. */
function listXmlReferences(module: GradleModule) {
  return listCaptures(readXmlText(module), /@(\w+\/(?!abc_)[\w.]+)/g);
}

function listKotlinReferences(
  module: GradleModule,
  className: 'R' | 'CommonR',
) {
  const pattern = new RegExp(`(?<![\\w.])${className}\\.(\\w+\\.\\w+)`, 'g');
  return listCaptures(module.sourceText, pattern).map(reference =>
    reference.replace('.', '/'),
  );
}

function listMissing(expected: string[], actual: string[]) {
  return expected.filter(value => !actual.includes(value));
}

describe.each(modules)('module $name', module => {
  it('defines every resource that its XML references', () => {
    const definitions = [module, common].flatMap(listDefinitions);

    expect(listMissing(listXmlReferences(module), definitions)).toEqual([]);
  });

  it('defines every resource that its Kotlin reads from R', () => {
    expect(
      listMissing(listKotlinReferences(module, 'R'), listDefinitions(module)),
    ).toEqual([]);
  });

  it('finds every resource that its Kotlin reads from CommonR', () => {
    expect(
      listMissing(
        listKotlinReferences(module, 'CommonR'),
        listDefinitions(common),
      ),
    ).toEqual([]);
  });

  it("uses only the theme's colours", () => {
    const colors = listCaptures(
      (readXmlText(module) + module.sourceText).toLowerCase(),
      /(?:#|0xff)([0-9a-f]{6})\b/g,
    );
    const themeColors = listCaptures(
      readProjectFile('src/theme.ts'),
      /#([0-9a-f]{6})/g,
    );

    expect(listMissing(colors, themeColors)).toEqual([]);
  });
});

it.each([app, wear])(
  'defines the app name in module $name, where no library can override it',
  module => {
    expect(listDefinitions(module)).toContain('string/app_name');
  },
);

it('has no unused resource', () => {
  const references = modules.flatMap(module => [
    ...listXmlReferences(module),
    ...listKotlinReferences(module, 'R'),
    ...listKotlinReferences(module, 'CommonR'),
  ]);

  expect(listMissing(modules.flatMap(listDefinitions), references)).toEqual([]);
});

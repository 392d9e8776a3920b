import appJson from '../../app.json';
import packageJson from '../../package.json';
import { readGradleModule, readKotlinConstant } from './support/gradleProject';
import {
  listCaptures,
  listProjectFiles,
  readProjectFile,
} from './support/projectFiles';
import { runCodegen } from './support/runCodegen';

const KOTLIN_PRIMITIVES = {
  void: 'Unit',
  boolean: 'Boolean',
  double: 'Double',
};

const app = readGradleModule('app');
const { jsSrcsDir, android } = packageJson.codegenConfig;
const specNames = listCaptures(
  listProjectFiles(jsSrcsDir).join('\n'),
  /\/(Native\w+)\.ts$/gm,
)
  .filter(name => !name.endsWith('IOS'))
  .map(name => `${name}Spec`);
const javaSpecs = runCodegen('android', /Spec\.java$/);

/** `javaType` may start with `@Nullable`. */
function toKotlinType(javaType: string) {
  const name = javaType.replace('@Nullable ', '');
  return (KOTLIN_PRIMITIVES[name] ?? name) + (name === javaType ? '' : '?');
}

function listAbstractMethods(javaSource: string) {
  const declarations = javaSource.matchAll(
    /public abstract (.+) (\w+)\((.*)\);/g,
  );
  return Array.from(declarations, ([, returnType, name, parameters]) => ({
    name,
    parameterTypes: listCaptures(parameters, /(?:^|, )([^,]+) \w+/g).map(
      toKotlinType,
    ),
    returnType: toKotlinType(returnType),
  }));
}

function listOverrides(kotlinSource: string) {
  const declarations = kotlinSource.matchAll(
    /^ {4}override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/gm,
  );
  return Array.from(declarations, ([, name, parameters, returnType]) => ({
    name,
    parameterTypes: listCaptures(parameters, /: ([\w?]+)/g),
    returnType: returnType ?? 'Unit',
  }));
}

it('registers exactly the modules that have an Android spec', () => {
  expect(listCaptures(app.sourceText, /(\w+)\.NAME to /g).sort()).toEqual(
    [...specNames].sort(),
  );
});

it('adds the package to the React host', () => {
  expect(app.sourceText).toMatch(/packageList = .*BidePackage\(\)/);
});

describe.each(specNames)('%s', specName => {
  const javaSource =
    javaSpecs.find(source => source.includes(`class ${specName} `)) ?? '';
  const kotlinSource =
    app.sources.find(source => source.includes(`) : ${specName}(`)) ?? '';

  it('is imported from the package that codegen is configured with', () => {
    expect(kotlinSource).toContain(
      `import ${android.javaPackageName}.${specName}\n`,
    );
  });

  it('is registered with the class that extends it', () => {
    const [className] = listCaptures(kotlinSource, /^class (\w+)/gm);

    expect(app.sourceText).toContain(`${specName}.NAME to ::${className},`);
  });

  it("has each method overridden with codegen's types", () => {
    const expectedMethods = listAbstractMethods(javaSource);

    expect(expectedMethods).not.toEqual([]);
    expect(listOverrides(kotlinSource)).toEqual(
      expect.arrayContaining(expectedMethods),
    );
  });

  it('has each of its events emitted', () => {
    const emitterPattern = /(emitOn\w+)\(/g;

    expect(listCaptures(kotlinSource, emitterPattern)).toEqual(
      listCaptures(javaSource, emitterPattern),
    );
  });
});

it('renders the root component that JavaScript registers', () => {
  expect(
    listCaptures(app.sourceText, /getMainComponentName\(\): String = "(\w+)"/g),
  ).toEqual([appJson.name]);
});

it.each([
  ['HOME_URL', 'src/platform/homeLink.ts'],
  ['TASK_KEY', 'src/platform/registerBackgroundTasks.ts'],
])('shares %s with %s', (constantName, filePath) => {
  expect(readProjectFile(filePath)).toContain(
    `'${readKotlinConstant(app, constantName)}'`,
  );
});

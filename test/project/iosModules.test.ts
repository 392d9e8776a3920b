import packageJson from '../../package.json';
import { listCaptures, readProjectFile } from './support/projectFiles';
import { runCodegen } from './support/runCodegen';
import { readXcodeTarget } from './support/xcodeProject';

/** How the generated Swift header declares each Swift type, in codegen's spelling. */
const OBJC_TYPES = {
  Void: 'void',
  Bool: 'BOOL',
  Double: 'double',
  NSNumber: 'NSNumber *',
  String: 'NSString *',
  'String?': 'NSString * _Nullable',
  '[String]': 'NSArray *',
  '[Any]': 'NSArray *',
  '@escaping Resolve': 'RCTPromiseResolveBlock',
  '@escaping Reject': 'RCTPromiseRejectBlock',
};

const [specHeader] = runCodegen('ios', /\/BideSpecs\.h$/);
const moduleNames = listCaptures(specHeader, /@protocol (\w+)Spec /g);
const { modulesProvider } = packageJson.codegenConfig.ios;
const sources = readXcodeTarget('Bide').sourcePaths.map(readProjectFile);

function findSource(declaration: string) {
  const source = sources.find(text => text.includes(declaration));
  if (source === undefined) {
    throw new Error(`No source of target Bide has declaration=${declaration}`);
  }
  return source;
}

function readSpecBlock(opening: string) {
  return listCaptures(specHeader, new RegExp(`${opening} (.*?)@end`, 'gs'))[0];
}

/** `message` is a method declaration without its types, or a call without its receiver. */
function parseSelector(message: string) {
  return listCaptures(message, /(\w+:)/g).join('') || message.trim();
}

function listObjcMethods(source: string) {
  return Array.from(
    source.matchAll(/^- \((.+?)\)([^;{]+)/gm),
    ([, returnType, signature]) => ({
      selector: parseSelector(signature.replace(/\(.+?\)/g, '')),
      parameterTypes: listCaptures(signature, /\((.+?)\)/g),
      returnType,
    }),
  );
}

function listSwiftMethods(source: string) {
  const declarations = source.matchAll(
    /@objc public func (\w+)\(([^{]*)\)(?: -> (\w+))? \{/g,
  );
  return Array.from(declarations, ([, name, parameterList, returnType]) => {
    const parameters = [
      ...parameterList.matchAll(/(\w+)(?: \w+)?: ([^,\n]+)/g),
    ];
    const labels = parameters.map(([, label]) =>
      label === '_' ? ':' : `${label}:`,
    );
    return {
      selector: name + labels.join(''),
      parameterTypes: parameters.map(([, , type]) => OBJC_TYPES[type]),
      returnType: OBJC_TYPES[returnType ?? 'Void'],
    };
  });
}

function listSelectors(methods: { selector: string }[]) {
  return methods.map(method => method.selector);
}

it('provides exactly the modules that codegen declares', () => {
  expect(Object.keys(modulesProvider).sort()).toEqual([...moduleNames].sort());
});

describe.each(moduleNames)('%s', moduleName => {
  const specMethods = listObjcMethods(
    readSpecBlock(`@protocol ${moduleName}Spec`),
  );
  const shim = findSource(`@implementation ${modulesProvider[moduleName]} `);
  const [swiftClassName] = listCaptures(shim, /(\w+) \*_module;/g);
  const swiftMethods = listSwiftMethods(findSource(`@objc(${swiftClassName})`));

  it('registers its shim under its own name and spec', () => {
    expect(shim).toContain(`return @"${moduleName}";`);
    expect(shim).toContain(`<${moduleName}Spec>`);
    expect(shim).toContain(`::${moduleName}SpecJSI>`);
  });

  it("implements codegen's methods in its shim", () => {
    expect(specMethods).not.toEqual([]);
    expect(listObjcMethods(shim)).toEqual(expect.arrayContaining(specMethods));
  });

  it("implements codegen's methods in Swift", () => {
    expect(swiftMethods).toEqual(expect.arrayContaining(specMethods));
  });

  it('calls exactly the selectors that Swift exposes', () => {
    const calledSelectors = listCaptures(shim, /\[_module ([^\]{]+)/g).map(
      parseSelector,
    );

    expect(calledSelectors.sort()).toEqual(listSelectors(swiftMethods).sort());
  });

  it('emits exactly the events that codegen declares', () => {
    const emitterPattern = /(emitOn\w+)/g;
    const specBase = readSpecBlock(`@interface ${moduleName}SpecBase`);

    expect(listCaptures(shim, emitterPattern)).toEqual(
      listCaptures(specBase, emitterPattern),
    );
  });
});

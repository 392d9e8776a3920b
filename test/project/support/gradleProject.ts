import { XMLParser } from 'fast-xml-parser';
import {
  listCaptures,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';

export interface XmlElement {
  readonly tag: string;
  readonly attributes: Record<string, string>;
  readonly descendants: XmlElement[];
}

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
});

function flattenNodes(nodes): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, ...node }) => {
    const [tag] = Object.keys(node);
    if (tag === '#text') {
      return [];
    }
    const descendants = flattenNodes(node[tag]);
    return [{ tag, attributes, descendants }, ...descendants];
  });
}

/** Returns every element in document order. Throws if the file is not well-formed. */
export function readXmlElements(filePath: string) {
  return flattenNodes(xmlParser.parse(readProjectFile(filePath), true));
}

export function listAttributeValues(
  elements: XmlElement[],
  tag: string,
  attributeName = 'android:name',
) {
  return elements
    .filter(element => element.tag === tag)
    .flatMap(element => element.attributes[attributeName] ?? []);
}

export function readGradleModule(name: string) {
  const directory = `android/${name}`;
  const buildScript = readProjectFile(`${directory}/build.gradle`);
  const filePaths = listProjectFiles(`${directory}/src/main`);
  const sourcePaths = filePaths.filter(filePath => filePath.endsWith('.kt'));
  const sources = sourcePaths.map(readProjectFile);
  return {
    name,
    buildScript,
    namespace: listCaptures(buildScript, /namespace = "(.+)"/g)[0],
    manifest: readXmlElements(`${directory}/src/main/AndroidManifest.xml`),
    filePaths,
    sources,
    sourceText: sources.join('\n'),
  };
}

export type GradleModule = ReturnType<typeof readGradleModule>;

export function readKotlinConstant(module: GradleModule, name: string) {
  const [value] = listCaptures(
    module.sourceText,
    new RegExp(`const val ${name} = "(.+)"`, 'g'),
  );
  if (value === undefined) {
    throw new Error(`Module ${module.name} has no constant with name=${name}`);
  }
  return value;
}

export function getKotlinPackage(source: string) {
  return listCaptures(source, /^package (.+)/gm)[0];
}

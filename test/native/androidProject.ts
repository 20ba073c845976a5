import { XMLParser } from 'fast-xml-parser';
import { listFiles, readText } from './projectFiles';

export const APPLICATION_ID = 'org.santalikeyboard.app';
export const MAIN_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/org/santalikeyboard/app`;

/** Attributes have no namespace prefix. Child elements are always arrays. */
type XmlElement = Record<string, string> & {
  [childName: string]: XmlElement[];
};

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export function readXml(relativePath: string): XmlElement {
  return parser.parse(readText(relativePath), true);
}

/** Returns the first group of each match of the global `pattern`. */
export function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export function readAllKotlin(): string {
  return listFiles(KOTLIN_DIRECTORY, '.kt').map(readText).join('\n');
}

import path from 'node:path';

import { compileDictionary } from '../dictionary/compileDictionary';
import { readDictionaryTable } from '../dictionary/dictionaryTable';
import { writeOutputFile } from './writeOutputFile';

export function buildDictionary(outputDirectory: string): void {
  writeOutputFile(
    path.join(outputDirectory, 'dictionary.json'),
    JSON.stringify(compileDictionary(readDictionaryTable())),
  );
}

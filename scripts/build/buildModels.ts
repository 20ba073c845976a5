import path from 'node:path';
import { MODEL_NAMES } from '../../src/engine/prediction/modelFormat';
import { compileModel } from '../words/compileModel';
import { readEditedWords } from '../words/wordEdits';
import { readNestedCounts } from '../words/wordTables';
import { writeOutputFile } from './writeOutputFile';

export function buildModels(outputDirectory: string): void {
  for (const script of ['olchiki', 'latin'] as const) {
    const tables = {
      words: readEditedWords(script),
      bigrams: readNestedCounts(script, 'bigrams'),
      suffixes:
        script === 'olchiki' ? readNestedCounts(script, 'suffixes') : new Map(),
    };
    writeOutputFile(
      path.join(outputDirectory, 'models', `${MODEL_NAMES[script]}.bin`),
      new Uint8Array(compileModel(tables, script)),
    );
  }
}

/** Builds `build/`. Arguments name the steps to run; the default is all. */
import path from 'node:path';
import { buildDictionary } from './buildDictionary';
import { buildEngine } from './buildEngine';
import { buildModels } from './buildModels';
import { buildPronunciations } from './buildPronunciations';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build');

const STEPS: Record<string, (outputDirectory: string) => void> = {
  models: buildModels,
  pronunciations: buildPronunciations,
  dictionary: buildDictionary,
  engine: buildEngine,
};

const selectedNames = process.argv.slice(2);
const stepNames = selectedNames.length > 0 ? selectedNames : Object.keys(STEPS);
for (const stepName of stepNames) {
  STEPS[stepName](OUTPUT_DIRECTORY);
}

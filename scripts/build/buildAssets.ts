/** Builds `build/`. Arguments name the steps to run; the default is all. */
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build');

const STEPS: Record<string, () => Promise<void>> = {
  models: async () =>
    (await import('./buildModels')).buildModels(OUTPUT_DIRECTORY),
  pronunciations: async () =>
    (await import('./buildPronunciations')).buildPronunciations(
      OUTPUT_DIRECTORY,
    ),
  dictionary: async () =>
    (await import('./buildDictionary')).buildDictionary(OUTPUT_DIRECTORY),
  engine: async () =>
    (await import('./buildEngine')).buildEngine(OUTPUT_DIRECTORY),
};

async function buildAssets(stepNames: string[]): Promise<void> {
  for (const stepName of stepNames) {
    await STEPS[stepName]();
  }
}

buildAssets(
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS),
);

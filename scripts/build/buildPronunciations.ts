import { readFileSync } from 'node:fs';
import path from 'node:path';
import { writeOutputFile } from './writeOutputFile';

export const PRONUNCIATION_TABLE_PATH = path.resolve(
  __dirname,
  '../../dict/english_pronunciations.tsv',
);

/** The model is the table's sorted ASCII rows, without the header row. */
export function compilePronunciations(): Uint8Array<ArrayBuffer> {
  const [, ...rows] = readFileSync(PRONUNCIATION_TABLE_PATH, 'ascii')
    .trim()
    .split(/\r?\n/);
  return new TextEncoder().encode(`${rows.sort().join('\n')}\n`);
}

export function buildPronunciations(outputDirectory: string): void {
  writeOutputFile(
    path.join(outputDirectory, 'models/pronunciation.bin'),
    compilePronunciations(),
  );
}

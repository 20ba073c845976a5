/** Reads and writes `dict/dictionary.tsv`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type {
  DictionaryEntry,
  SourceId,
} from '../../src/services/dictionary/dictionaryEntry';
import { readTable } from './readTable';

const TABLE_PATH = path.resolve(__dirname, '../../dict/dictionary.tsv');
const COLUMN_NAMES = [
  'headword',
  'pos',
  'senses',
  'example',
  'variants',
  'sources',
  'spelling',
  'frequency',
];

/** A term of this weight is written without it. */
const DEFAULT_WEIGHT = 1;

export interface WeightedTerm {
  text: string;
  /** How well the sources support this meaning. */
  weight: number;
}

export interface TableEntry
  extends Omit<DictionaryEntry, 'id' | 'romanized' | 'senses'> {
  senses: WeightedTerm[][];
}

export function splitList(cell: string): string[] {
  return cell === '' ? [] : cell.split(', ');
}

/** Parses `water=12; rain=7 | to rain`. A term without a weight gets `defaultWeight`. */
export function parseSenses(
  cell: string,
  defaultWeight: number,
): WeightedTerm[][] {
  return cell
    .split(' | ')
    .filter(sense => sense !== '')
    .map(sense =>
      sense.split('; ').map(term => {
        const [text, weight] = term.split('=');
        return { text, weight: weight ? Number(weight) : defaultWeight };
      }),
    );
}

function formatTerm({ text, weight }: WeightedTerm): string {
  return weight === DEFAULT_WEIGHT ? text : `${text}=${weight}`;
}

export function formatSenses(senses: WeightedTerm[][]): string[] {
  return senses.map(sense => sense.map(term => term.text).join(', '));
}

export function readDictionaryTable(): TableEntry[] {
  return readTable(TABLE_PATH).map(row => ({
    headword: row.headword,
    pos: row.pos as TableEntry['pos'],
    senses: parseSenses(row.senses, DEFAULT_WEIGHT),
    example: row.example || null,
    variants: splitList(row.variants),
    sourceIds: splitList(row.sources) as SourceId[],
    isSpellingConfirmed: row.spelling === 'confirmed',
    frequency: Number(row.frequency),
  }));
}

export function writeDictionaryTable(entries: TableEntry[]): void {
  const rows = [...entries]
    .sort((a, b) => (a.headword < b.headword ? -1 : 1))
    .map(entry => [
      entry.headword,
      entry.pos,
      entry.senses.map(sense => sense.map(formatTerm).join('; ')).join(' | '),
      entry.example ?? '',
      entry.variants.join(', '),
      entry.sourceIds.join(', '),
      entry.isSpellingConfirmed ? 'confirmed' : 'converted',
      entry.frequency,
    ]);
  writeFileSync(
    TABLE_PATH,
    [COLUMN_NAMES, ...rows].map(row => `${row.join('\t')}\n`).join(''),
  );
}

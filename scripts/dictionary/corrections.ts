/** Reads `dict/dictionary_corrections.tsv`, which overrides the sources. */
import path from 'node:path';

import type { DictionaryEntry } from '../../src/services/dictionary/dictionaryEntry';
import { parseSenses, splitList, type WeightedTerm } from './dictionaryTable';
import { readTable } from './readTable';

const TABLE_PATH = path.resolve(
  __dirname,
  '../../dict/dictionary_corrections.tsv',
);
/** Added to a term's weight from the sources. It equals about two agreeing sources. */
const DEFAULT_WEIGHT = 6;

export interface Correction {
  headword: string;
  /** '' keeps the sources' part of speech. */
  pos: DictionaryEntry['pos'];
  /** They come before the senses of the sources. */
  senses: WeightedTerm[][];
  /** Terms of the sources to drop. `*` drops every term that `senses` lacks. */
  removedTerms: string[];
  /** Spellings whose entries are merged into this one. */
  variants: string[];
  isModelLabelled: boolean;
}

export function readCorrections(): Correction[] {
  return readTable(TABLE_PATH).map(row => ({
    headword: row.headword,
    pos: row.pos as Correction['pos'],
    senses: parseSenses(row.senses, DEFAULT_WEIGHT),
    removedTerms: splitList(row.removed_terms),
    variants: splitList(row.variants),
    isModelLabelled: row.labelled_by === 'model',
  }));
}

import type { Script } from '../../language/lexicon';
import { findLowerBound, type IndexRange } from './indexRange';
import {
  CHARACTER_BASES,
  decodeSections,
  getEndingContexts,
  SHARES_BY_LEVEL,
  type ModelSections,
} from './modelFormat';
import { findMaximum, splitTiers } from './rangeMaximum';
import { StringTable } from './stringTable';
import { RangeStream, type WordList, type WordStream } from './wordStream';

/** The successors of one context. */
interface BigramRow extends IndexRange {
  /** Converts a successor's share to a bigram count. */
  weight: number;
}

/**
 * The bundled bigram counts of one previous word. A word's count is the sum of
 * its weighted shares in `rows` and its weighted share of all words.
 */
interface BigramContext {
  rows: BigramRow[];
  unigramWeight: number;
  total: number;
}

/** A bundled model, read in place. Words are lowercase. A null buffer has none. */
export class LanguageModel {
  /** The sum of all words' shares, which quantization moves away from 1. */
  readonly shareSum: number;
  private readonly sections: ModelSections;
  private readonly words: StringTable;
  private readonly contexts: StringTable;
  private readonly suffixes: StringTable;
  private readonly wordList: WordList;
  private readonly successorList: WordList;
  private readonly suffixList: WordList;

  constructor(buffer: ArrayBuffer | null, script: Script) {
    const sections = decodeSections(buffer);
    const createTable = (name: 'word' | 'context' | 'suffix'): StringTable =>
      new StringTable(
        sections[`${name}Offsets`],
        sections[`${name}Characters`],
        CHARACTER_BASES[script],
      );
    this.sections = sections;
    this.shareSum = sections.shareSum[0] ?? 0;
    this.words = createTable('word');
    this.contexts = createTable('context');
    this.suffixes = createTable('suffix');
    this.wordList = this.createList('word', index =>
      this.words.getString(index),
    );
    this.successorList = this.createList('successor', index =>
      this.words.getString(sections.successorWords[index]),
    );
    this.suffixList = this.createList('suffix', index =>
      this.suffixes.getString(index).slice(1),
    );
  }

  /** Returns the index of `word`, or -1. */
  findWord(word: string): number {
    return this.words.findIndex(word);
  }

  /** Returns 0 for an index of -1, and for a word that is never to be offered. */
  getShare(wordIndex: number): number {
    return wordIndex < 0 ? 0 : this.wordList.getValue(wordIndex);
  }

  getCaseMask(wordIndex: number): number {
    return this.sections.wordCaseMasks[wordIndex] ?? 0;
  }

  hasPrefix(prefix: string): boolean {
    return this.words.hasPrefix(prefix);
  }

  streamWords(prefix: string): WordStream {
    return new RangeStream(this.wordList, this.words.findRange(prefix));
  }

  /** Streams the suffixes that begin with `prefix` and can follow `stem`. */
  streamSuffixes(stem: string, prefix: string): WordStream {
    const range = this.suffixes.findRange(stem.slice(-1) + prefix);
    return new RangeStream(this.suffixList, range);
  }

  /** Combines the row of `previousWord` with the row of its longest known ending. */
  getBigramContext(previousWord: string): BigramContext {
    const { contextTotals, contextBackoffShares, successorOffsets } =
      this.sections;
    const endingIndex = getEndingContexts(previousWord)
      .map(ending => this.contexts.findIndex(ending))
      .find(index => index >= 0);
    const indexes = [
      this.contexts.findIndex(previousWord),
      endingIndex ?? -1,
    ].filter(index => index >= 0);

    const total = indexes.length > 0 ? contextTotals[indexes[0]] : 0;
    const rows: BigramRow[] = [];
    let weight = total;
    for (const index of indexes) {
      const start = successorOffsets[index];
      rows.push({ start, end: successorOffsets[index + 1], weight });
      weight *= contextBackoffShares[index];
    }
    return { rows, unigramWeight: weight, total };
  }

  getSuccessorShare(row: BigramRow, wordIndex: number): number {
    const index = this.findSuccessor(row, wordIndex);
    return index < row.end && this.sections.successorWords[index] === wordIndex
      ? this.successorList.getValue(index)
      : 0;
  }

  streamSuccessors(row: BigramRow, prefix: string): WordStream {
    const { start, end } = this.words.findRange(prefix);
    return new RangeStream(this.successorList, {
      start: this.findSuccessor(row, start),
      end: this.findSuccessor(row, end),
    });
  }

  private findSuccessor(row: BigramRow, wordIndex: number): number {
    const { successorWords } = this.sections;
    return findLowerBound(successorWords, wordIndex, row.start, row.end);
  }

  private createList(
    name: 'word' | 'successor' | 'suffix',
    getWord: (index: number) => string,
  ): WordList {
    const levels = this.sections[`${name}Levels`];
    const tiers = splitTiers(levels, this.sections[`${name}Maxima`]);
    return {
      findMaxIndex: (start, end) =>
        levels.indexOf(findMaximum(tiers, start, end), start),
      getValue: index => SHARES_BY_LEVEL[levels[index]],
      getWord,
    };
  }
}

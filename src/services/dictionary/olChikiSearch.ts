/** Searches Ol Chiki text. Results are entry offsets. */
import { createSearchKey } from '../../language/spelling';
import type { DictionaryData } from './dictionaryData';
import { readEntry, type DictionaryEntry } from './dictionaryEntry';
import { getVariantKey } from './searchKeys';
import { findCompletions, findRecord } from './sortedIndex';
import {
  listOlChikiStems,
  precedesCompletion,
  selectStem,
  type StemMatch,
} from './stems';

interface SpellingMatches {
  /** Entries that have the text as headword or variant, with or without marks. */
  exact: number[];
  /** Entries whose spelling differs in a way that writers vary. */
  similar: number[];
}

/** Lower is closer; null if only the variant key matches. */
function getSpellingDistance(
  entry: DictionaryEntry,
  text: string,
): number | null {
  const spellings = [entry.headword, ...entry.variants];
  const key = createSearchKey(text);
  const distance = [
    entry.headword === text,
    spellings.includes(text),
    spellings.some(spelling => createSearchKey(spelling) === key),
  ].indexOf(true);
  return distance < 0 ? null : distance;
}

export function findSpellings(
  data: DictionaryData,
  text: string,
): SpellingMatches {
  const record = findRecord(data.spellings, getVariantKey(text));
  const matches = (record?.entryOffsets ?? []).map(offset => ({
    offset,
    distance: getSpellingDistance(readEntry(data.entries, offset), text),
  }));
  return {
    exact: matches
      .filter(match => match.distance !== null)
      .sort((a, b) => a.distance! - b.distance! || a.offset - b.offset)
      .map(match => match.offset),
    similar: matches
      .filter(match => match.distance === null)
      .map(match => match.offset),
  };
}

/** Returns the entry that `word` is most likely an inflection of, or null. */
function findStem(data: DictionaryData, word: string): StemMatch | null {
  const letterCount = createSearchKey(word).length;
  return selectStem(
    listOlChikiStems(word).flatMap(stem => {
      const { exact, similar } = findSpellings(data, stem);
      return [...exact, ...similar].slice(0, 1).map(offset => ({
        offset,
        endingLength: letterCount - createSearchKey(stem).length,
        frequency: readEntry(data.entries, offset).frequency,
      }));
    }),
  );
}

/**
 * Returns the one entry that `word` leads to, directly or by its stem, or none.
 * An exact match with a frequency of 0 competes with the inexact ones.
 */
export function findWord(data: DictionaryData, word: string): number[] {
  const { exact, similar } = findSpellings(data, word);
  if (exact.length > 0 && readEntry(data.entries, exact[0]).frequency > 0) {
    return exact.slice(0, 1);
  }
  const stem = findStem(data, word);
  const offsets = [
    ...exact.slice(0, 1),
    ...similar,
    ...(stem ? [stem.offset] : []),
  ];
  return offsets.length > 0 ? [Math.min(...offsets)] : [];
}

export function searchOlChiki(data: DictionaryData, query: string): number[] {
  const key = createSearchKey(query);
  if (key === '') {
    return [];
  }
  const { exact, similar } = findSpellings(data, query);
  const completions = findCompletions(data.headwords, key)?.entryOffsets ?? [];
  const stem = findStem(data, query);
  const stems = stem ? [stem.offset] : [];
  // A common word in another spelling, or with a clear ending, precedes rarer completions.
  const leadingMatches = [
    ...similar.filter(offset => offset < (completions[0] ?? Infinity)),
    ...(stem && precedesCompletion(stem, completions[0]) ? stems : []),
  ].sort((a, b) => a - b);
  const words = query.match(/[ᱚ-ᱽ]+/g) ?? [];
  const wordMatches = query.includes(' ')
    ? words.flatMap(word => findWord(data, word))
    : [];
  return [
    ...exact,
    ...leadingMatches,
    ...completions,
    ...similar,
    ...stems,
    ...wordMatches,
  ];
}

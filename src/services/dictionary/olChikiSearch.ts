/** Searches Ol Chiki text. Results are entry offsets. */
import { createSearchKey } from '../../language/spelling';
import type { DictionaryData } from './dictionaryData';
import { readEntry, type DictionaryEntry } from './dictionaryEntry';
import { getVariantKey } from './searchKeys';
import { findCompletions, findRecord } from './sortedIndex';
import { listOlChikiStems, scoreStem } from './stems';

/** A shorter ending is more often the start of a word that is still being typed. */
const MIN_EVIDENT_ENDING_LENGTH = 2;

interface SpellingMatches {
  /** Entries that have the text as headword or variant, with or without marks. */
  exact: number[];
  /** Entries whose spelling differs in a way that writers vary. */
  similar: number[];
  /** Of the most frequent of them all, in a million words. */
  frequency: number;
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
    frequency: record?.frequency ?? 0,
  };
}

interface StemMatch {
  offset: number;
  endingLength: number;
}

/** Returns the entry that `word` is most likely an inflection of, or null. */
function findStem(data: DictionaryData, word: string): StemMatch | null {
  const matches = listOlChikiStems(word).flatMap(stem => {
    const { exact, similar, frequency } = findSpellings(data, stem);
    return [...exact, ...similar].slice(0, 1).map(offset => ({
      offset,
      endingLength: word.length - stem.length,
      score: scoreStem(createSearchKey(stem).length, frequency),
    }));
  });
  return matches.sort((a, b) => b.score - a.score)[0] ?? null;
}

/** Returns the one entry that `word` leads to, directly or by its stem, or none. An entry that is not in use yields to a stem. */
export function findWord(data: DictionaryData, word: string): number[] {
  const { exact, similar, frequency } = findSpellings(data, word);
  if (exact.length > 0 && frequency > 0) {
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
  const inexactMatches = [...similar, ...(stem ? [stem.offset] : [])].sort(
    (a, b) => a - b,
  );
  // A common word in another spelling, or with a clear ending, precedes rarer completions.
  const leadingMatches = inexactMatches.filter(
    offset =>
      offset < completions[0] &&
      (offset !== stem?.offset ||
        stem.endingLength >= MIN_EVIDENT_ENDING_LENGTH),
  );
  const words = query.split(' ');
  const wordMatches =
    words.length > 1
      ? words.flatMap(word => findWord(data, word.replace(/[^ᱚ-ᱽ]/g, '')))
      : [];
  return [
    ...exact,
    ...leadingMatches,
    ...completions,
    ...inexactMatches,
    ...wordMatches,
  ];
}

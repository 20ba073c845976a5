/** Searches Latin text, which may be English or romanized Santali. Results are entry offsets. */
import type { DictionaryData } from './dictionaryData';
import { readEntry, type DictionaryEntry } from './dictionaryEntry';
import { getBaseForms } from './englishForms';
import {
  getEnglishKey,
  getEnglishWords,
  getRomanKey,
  getRomanPrefixKeys,
  removeDiacritics,
} from './searchKeys';
import { findCompletions, findRecord, type IndexRecord } from './sortedIndex';
import {
  listRomanStems,
  precedesCompletion,
  selectStem,
  type StemMatch,
} from './stems';

/** A query that is a word of both languages is read as Santali only if that word is this much more frequent. */
const ENGLISH_PREFERENCE = 8;
/** An inflected English word is taken to be this much rarer than its base form. */
const INFLECTION_DIVISOR = 4;
/** The less likely language loses its second place when it is this much rarer. */
const NEGLIGIBLE_RATIO = 20;
/** For each way that a query can match a romanized word, how much less likely it means that word. */
const ROMAN_MATCH_DIVISORS = {
  exactWithDiacritics: 1e-6,
  exact: 1,
  ignoringDiacritics: 4,
  keyOnly: 20,
};
/** Words and the punctuation that senses have. Any other character matches nothing. */
const SENSE_TEXT = /^[a-z0-9¼-¾⅛-⅞ ,.:;()/&"“”]+$/;
/** The roman key is loose, so only a common word is accepted as a stem. Per million words. */
const MIN_ROMAN_STEM_FREQUENCY = 20;

function findEnglishRecord(index: string, key: string): IndexRecord | null {
  const record = findRecord(index, key);
  if (record) {
    return record;
  }
  for (const baseForm of getBaseForms(key)) {
    const baseRecord = findRecord(index, baseForm);
    if (baseRecord) {
      return {
        ...baseRecord,
        frequency: baseRecord.frequency / INFLECTION_DIVISOR,
      };
    }
  }
  return null;
}

function getRomanMatchKind(
  entry: DictionaryEntry,
  text: string,
): keyof typeof ROMAN_MATCH_DIVISORS {
  const plainText = removeDiacritics(text);
  const typedText = text.toLowerCase().normalize('NFC').replace(/['ʼ]/g, '’');
  if (entry.romanized === typedText) {
    return typedText === plainText ? 'exact' : 'exactWithDiacritics';
  }
  return removeDiacritics(entry.romanized) === plainText
    ? 'ignoringDiacritics'
    : 'keyOnly';
}

/** The frequency of the result is 0 if its first entry has other letters than `text`. */
function findRomanRecord(
  data: DictionaryData,
  text: string,
): IndexRecord | null {
  const record = findRecord(data.roman.keys, getRomanKey(text));
  if (!record) {
    return null;
  }
  const matches = record.entryOffsets
    .map(offset => {
      const entry = readEntry(data.entries, offset);
      const kind = getRomanMatchKind(entry, text);
      const likelihood = (1 + entry.frequency) / ROMAN_MATCH_DIVISORS[kind];
      return { offset, kind, likelihood };
    })
    .sort((a, b) => b.likelihood - a.likelihood || a.offset - b.offset);
  return {
    key: record.key,
    frequency: matches[0].kind === 'keyOnly' ? 0 : matches[0].likelihood,
    entryOffsets: matches.map(match => match.offset),
  };
}

function findRomanCompletions(
  data: DictionaryData,
  text: string,
): IndexRecord | null {
  const records = getRomanPrefixKeys(text).flatMap(
    key => findCompletions(data.roman, key) ?? [],
  );
  return records.length > 0
    ? {
        key: text,
        frequency: Math.max(...records.map(record => record.frequency)),
        entryOffsets: records
          .flatMap(record => record.entryOffsets)
          .sort((a, b) => a - b),
      }
    : null;
}

/** Returns the entry that `key` is most likely an inflection of, or null. */
function findRomanStem(data: DictionaryData, key: string): StemMatch | null {
  return selectStem(
    listRomanStems(key).flatMap(stem => {
      const record = findRecord(data.roman.keys, getRomanKey(stem));
      if (!record || record.frequency < MIN_ROMAN_STEM_FREQUENCY) {
        return [];
      }
      return {
        offset: record.entryOffsets[0],
        endingLength: key.length - stem.length,
        frequency: record.frequency,
      };
    }),
  );
}

/** The likelier language leads. The best entry of the other is second, so that it stays in view. */
function mergeLanguages(
  english: IndexRecord | null,
  roman: IndexRecord | null,
): number[] {
  if (!english || !roman) {
    return (english ?? roman)?.entryOffsets ?? [];
  }
  const isEnglish = english.frequency * ENGLISH_PREFERENCE >= roman.frequency;
  const [first, second] = isEnglish ? [english, roman] : [roman, english];
  const isSecondNegligible =
    first.frequency >= second.frequency * NEGLIGIBLE_RATIO;
  return isSecondNegligible
    ? [...first.entryOffsets, ...second.entryOffsets]
    : [
        first.entryOffsets[0],
        second.entryOffsets[0],
        ...first.entryOffsets,
        ...second.entryOffsets,
      ];
}

function hasWords(sense: string, records: IndexRecord[]): boolean {
  const senseKey = getEnglishKey(sense);
  // The substring test rejects most senses before the costlier split into words.
  return (
    records.every(({ key }) => senseKey.includes(key)) &&
    records.every(({ key }) => getEnglishWords(sense).includes(key))
  );
}

/** Returns the entries with one sense that has every word of `text`. */
function findGlossMatches(data: DictionaryData, text: string): number[] {
  const key = getEnglishKey(text);
  if (!key.includes(' ')) {
    return findEnglishRecord(data.glossWords, key)?.entryOffsets ?? [];
  }
  const words = SENSE_TEXT.test(key) ? [...new Set(getEnglishWords(text))] : [];
  const records = words.map(word => findEnglishRecord(data.glossWords, word));
  if (words.length === 0 || !records.every(record => record !== null)) {
    return [];
  }
  // Each list is truncated, so the shortest is the most likely to be complete.
  const [shortest] = [...records].sort(
    (a, b) =>
      a.entryOffsets.length - b.entryOffsets.length ||
      a.frequency - b.frequency,
  );
  return shortest.entryOffsets.filter(offset =>
    readEntry(data.entries, offset).senses.some(sense =>
      hasWords(sense, records),
    ),
  );
}

function findExactMatches(data: DictionaryData, text: string): number[] {
  return mergeLanguages(
    findEnglishRecord(data.english.keys, getEnglishKey(text)),
    findRomanRecord(data, text),
  );
}

/** Returns the best entry of each word, or none if a word has no entry. */
function findEachWord(data: DictionaryData, text: string): number[] {
  const offsets = text.split(' ').map(word => findExactMatches(data, word)[0]);
  return offsets.every(offset => offset !== undefined) ? offsets : [];
}

export function searchLatin(data: DictionaryData, query: string): number[] {
  const text = query.replace(/([a-z])\.$/i, '$1');
  const englishKey = getEnglishKey(text);
  const romanKey = getRomanKey(text);
  if (romanKey === '') {
    return [];
  }
  const exactMatches = findExactMatches(data, text);
  const englishCompletions = findCompletions(data.english, englishKey);
  const completions = mergeLanguages(
    englishCompletions,
    findRomanCompletions(data, text),
  );
  const glossMatches = findGlossMatches(data, text);
  const isUnmatched =
    exactMatches.length === 0 &&
    !englishCompletions &&
    glossMatches.length === 0;
  const stem = isUnmatched ? findRomanStem(data, romanKey) : null;
  const offsets = [
    ...exactMatches,
    ...(stem && precedesCompletion(stem, completions[0]) ? [stem.offset] : []),
    ...completions,
    ...glossMatches,
  ];
  return offsets.length > 0 ? offsets : findEachWord(data, text);
}

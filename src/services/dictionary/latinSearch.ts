/** Searches Latin text, which may be English or romanized Santali. Results are entry offsets. */
import type { DictionaryData } from './dictionaryData';
import { readEntry, type DictionaryEntry } from './dictionaryEntry';
import { getBaseForms } from './englishForms';
import {
  getEnglishKey,
  getEnglishWords,
  getRomanKey,
  removeDiacritics,
} from './searchKeys';
import { findCompletions, findRecord, type IndexRecord } from './sortedIndex';
import { listRomanStems, scoreStem } from './stems';

/** A query that is a word of both languages is read as Santali only if that word is this much more frequent. */
const ENGLISH_PREFERENCE = 4;
/** An inflected English word is taken to be this much rarer than its base form. */
const INFLECTION_DIVISOR = 4;
/** The less likely language loses its second place when it is this much rarer. */
const NEGLIGIBLE_RATIO = 20;
/** For each result of `getRomanDistance`, how much less likely the query means that word. */
const DISTANCE_DIVISORS = [1e-6, 1, 50];
const LOOSE_DISTANCE = 2;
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

/** Lower is closer: the same diacritics, then the same letters, then only the same key. */
function getRomanDistance(entry: DictionaryEntry, text: string): number {
  const plainText = removeDiacritics(text);
  const typedText = text.toLowerCase().normalize('NFC').replace(/['ʼ]/g, '’');
  if (typedText !== plainText && entry.romanized === typedText) {
    return 0;
  }
  return removeDiacritics(entry.romanized) === plainText ? 1 : LOOSE_DISTANCE;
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
      const distance = getRomanDistance(entry, text);
      const likelihood = (1 + entry.frequency) / DISTANCE_DIVISORS[distance];
      return { offset, distance, likelihood };
    })
    .sort((a, b) => b.likelihood - a.likelihood || a.offset - b.offset);
  return {
    key: record.key,
    frequency:
      matches[0].distance === LOOSE_DISTANCE ? 0 : matches[0].likelihood,
    entryOffsets: matches.map(match => match.offset),
  };
}

function findRomanStem(data: DictionaryData, key: string): number[] {
  return listRomanStems(key)
    .flatMap(stem => findRecord(data.roman.keys, getRomanKey(stem)) ?? [])
    .filter(record => record.frequency >= MIN_ROMAN_STEM_FREQUENCY)
    .sort(
      (a, b) =>
        scoreStem(b.key.length, b.frequency) -
        scoreStem(a.key.length, a.frequency),
    )
    .slice(0, 1)
    .map(record => record.entryOffsets[0]);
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

/** Returns the entries with one sense that has every word of `key`. */
function findGlossMatches(data: DictionaryData, key: string): number[] {
  const records = key
    .split(' ')
    .map(word => findEnglishRecord(data.glossWords, word));
  if (!records.every(record => record !== null)) {
    return [];
  }
  if (records.length === 1) {
    return records[0].entryOffsets;
  }
  const [rarest] = [...records].sort((a, b) => a.frequency - b.frequency);
  return rarest.entryOffsets.filter(offset =>
    readEntry(data.entries, offset).senses.some(sense => {
      const senseWords = getEnglishWords(sense);
      return records.every(record => senseWords.includes(record.key));
    }),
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
  const offsets = [
    ...findExactMatches(data, text),
    ...mergeLanguages(
      findCompletions(data.english, englishKey),
      findCompletions(data.roman, romanKey),
    ),
    ...findGlossMatches(data, englishKey),
  ];
  if (offsets.length > 0) {
    return offsets;
  }
  return text.includes(' ')
    ? findEachWord(data, text)
    : findRomanStem(data, romanKey);
}

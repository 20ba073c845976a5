/** Searches Latin text, which may be English or romanized Santali. Results are entry offsets. */
import type { DictionaryData } from './dictionaryData';
import { readEntry } from './dictionaryEntry';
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
/** How much less likely a query is to mean a word that it spells loosely or inflects. */
const INEXACT_MATCH_DIVISOR = 20;
/** The roman key is loose, so only a common word is accepted as a stem. Per million words. */
const MIN_ROMAN_STEM_FREQUENCY = 20;

function discountRecord(record: IndexRecord): IndexRecord {
  return { ...record, frequency: record.frequency / INEXACT_MATCH_DIVISOR };
}

function findEnglishRecord(index: string, key: string): IndexRecord | null {
  const record = findRecord(index, key);
  if (record) {
    return record;
  }
  for (const baseForm of getBaseForms(key)) {
    const baseRecord = findRecord(index, baseForm);
    if (baseRecord) {
      return discountRecord(baseRecord);
    }
  }
  return null;
}

/** Entries whose romanization has the query's diacritics come first, then those with its letters. */
function findRomanRecord(
  data: DictionaryData,
  text: string,
): IndexRecord | null {
  const record = findRecord(data.roman.keys, getRomanKey(text));
  if (!record) {
    return null;
  }
  const plainText = removeDiacritics(text);
  const typedText = text.toLowerCase().normalize('NFC').replace(/['ʼ]/g, '’');
  const matches = record.entryOffsets
    .map(offset => {
      const { romanized, isSpellingConfirmed } = readEntry(
        data.entries,
        offset,
      );
      const hasSameLetters = removeDiacritics(romanized) === plainText;
      const hasSameDiacritics =
        typedText !== plainText && romanized === typedText;
      const score =
        2 * Number(hasSameDiacritics) +
        Number(hasSameLetters && isSpellingConfirmed);
      return { offset, score };
    })
    .sort((a, b) => b.score - a.score || a.offset - b.offset);
  const entryOffsets = matches.map(match => match.offset);
  // The record's frequency is that of its first entry.
  const isFrequentWord =
    matches[0].score > 0 && entryOffsets[0] === record.entryOffsets[0];
  return {
    ...(isFrequentWord ? record : discountRecord(record)),
    entryOffsets,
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
    first.frequency > second.frequency * INEXACT_MATCH_DIVISOR;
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

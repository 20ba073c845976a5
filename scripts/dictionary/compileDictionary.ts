/** Compiles table entries into the strings that the app searches. */
import { createSearchKey } from '../../src/language/spelling';
import { romanize } from '../../src/language/transliteration/romanize';
import type { DictionaryData } from '../../src/services/dictionary/dictionaryData';
import { formatEntry } from '../../src/services/dictionary/dictionaryEntry';
import { getBaseForms } from '../../src/services/dictionary/englishForms';
import {
  getEnglishKey,
  getEnglishWords,
  getRomanKey,
  getVariantKey,
} from '../../src/services/dictionary/searchKeys';
import {
  MAX_RESULT_COUNT,
  type IndexRecord,
} from '../../src/services/dictionary/sortedIndex';
import {
  formatSenses,
  type TableEntry,
  type WeightedTerm,
} from './dictionaryTable';
import { getEnglishFrequency } from './englishWords';
import { formatIndex, formatPrefixIndex } from './formatIndex';

/** Scores are natural logarithms, so a penalty of 1 divides by 2.7. */
const FREQUENCY_EXPONENT = 0.3;
const MINOR_SENSE_EXPONENT = 0.7;
const UNCONFIRMED_PENALTY = 1;
const PHRASE_PENALTY = 0.3;
const QUALIFIER_PENALTY = 0.5;
/** For "trees", an entry glossed "tree" competes with one glossed "trees" at this cost. */
const BASE_FORM_PENALTY = 2.5;

/** A longer term is a definition, which the search finds by its words. */
const MAX_KEY_WORD_COUNT = 4;

interface LocatedEntry extends TableEntry {
  offset: number;
  romanized: string;
}

/** For each key, the score of each entry offset. */
type ScoreTable = Map<string, Map<number, number>>;

function getTopWeight(entry: TableEntry): number {
  return Math.max(...entry.senses.flat().map(term => term.weight));
}

/** Scores `entry` as the translation of `term`: a frequent word whose main, agreed meaning it is. */
function scoreTerm(entry: TableEntry, term: WeightedTerm): number {
  return (
    Math.log(term.weight) +
    MINOR_SENSE_EXPONENT * Math.log(term.weight / getTopWeight(entry)) +
    FREQUENCY_EXPONENT * Math.log(1 + entry.frequency) -
    (entry.isSpellingConfirmed ? 0 : UNCONFIRMED_PENALTY) -
    (entry.headword.includes(' ') ? PHRASE_PENALTY : 0)
  );
}

function sortByRank(entries: TableEntry[]): TableEntry[] {
  return entries
    .map(entry => ({
      entry,
      score: (1 + entry.frequency) * Math.sqrt(getTopWeight(entry)),
    }))
    .sort(
      (a, b) =>
        Number(b.entry.isSpellingConfirmed) -
          Number(a.entry.isSpellingConfirmed) ||
        b.score - a.score ||
        a.entry.headword.length - b.entry.headword.length,
    )
    .map(({ entry }) => entry);
}

function addScore(
  table: ScoreTable,
  key: string,
  offset: number,
  score: number,
): void {
  const scores = table.get(key) ?? new Map<number, number>();
  table.set(
    key,
    scores.set(offset, Math.max(score, scores.get(offset) ?? -Infinity)),
  );
}

function createEnglishRecords(table: ScoreTable): IndexRecord[] {
  return [...table].map(([key, scores]) => ({
    key,
    frequency: Math.round(getEnglishFrequency(key)),
    entryOffsets: [...scores]
      .sort((a, b) => b[1] - a[1] || a[0] - b[0])
      .slice(0, MAX_RESULT_COUNT)
      .map(([offset]) => offset),
  }));
}

function scoreWholeTerms(entries: LocatedEntry[]): ScoreTable {
  const table: ScoreTable = new Map();
  for (const entry of entries) {
    for (const term of entry.senses.flat()) {
      const score = scoreTerm(entry, term);
      const [head] = term.text.split(' (');
      for (const text of [term.text, head]) {
        const key = getEnglishKey(text);
        if (key.split(' ').length <= MAX_KEY_WORD_COUNT) {
          addScore(
            table,
            key,
            entry.offset,
            text === term.text ? score : score - QUALIFIER_PENALTY,
          );
        }
      }
    }
  }
  return table;
}

/** Where "tree" has a better entry than "trees" has, adds the entries of "tree" to "trees". */
function addBaseFormEntries(table: ScoreTable): ScoreTable {
  table.forEach((scores, key) => {
    // "mother" is no form of "moth", nor "seed" of "see", nor "hardly" of "hard".
    const baseForms = /(er|eed|ly)$/.test(key) ? [] : getBaseForms(key);
    const baseScores = baseForms.map(form => table.get(form)).find(Boolean);
    if (
      baseScores &&
      Math.max(...baseScores.values()) - BASE_FORM_PENALTY >
        Math.max(...scores.values())
    ) {
      baseScores.forEach((score, offset) =>
        addScore(table, key, offset, score - BASE_FORM_PENALTY),
      );
    }
  });
  return table;
}

function scoreGlossWords(entries: LocatedEntry[]): ScoreTable {
  const table: ScoreTable = new Map();
  for (const entry of entries) {
    for (const term of entry.senses.flat()) {
      const words = getEnglishWords(term.text);
      const score = scoreTerm(entry, term) - Math.log(words.length);
      words.forEach(word => addScore(table, word, entry.offset, score));
    }
  }
  return table;
}

/** `entries` are sorted by rank, and so are the offsets of each record. */
function createSantaliRecords(
  entries: LocatedEntry[],
  getKeys: (entry: LocatedEntry) => string[],
): IndexRecord[] {
  const records = new Map<string, IndexRecord>();
  for (const entry of entries) {
    for (const key of new Set(getKeys(entry))) {
      const record = records.get(key) ?? {
        key,
        frequency: Math.round(entry.frequency),
        entryOffsets: [],
      };
      record.entryOffsets.push(entry.offset);
      records.set(key, record);
    }
  }
  return [...records.values()];
}

function listRomanizations({ romanized, variants }: LocatedEntry): string[] {
  // Between vowels, people write ᱲ as r or as d: orak and odak.
  return [
    romanized,
    romanized.replace(/ṛ(?=[aeiouạō])/g, 'd'),
    ...variants.map(romanize),
  ];
}

export function compileDictionary(tableEntries: TableEntry[]): DictionaryData {
  let text = '';
  const entries = sortByRank(tableEntries).map(entry => {
    const locatedEntry = {
      ...entry,
      offset: text.length,
      romanized: romanize(entry.headword),
    };
    text += formatEntry({
      ...locatedEntry,
      senses: formatSenses(entry.senses),
    });
    return locatedEntry;
  });
  return {
    entries: text,
    headwords: formatPrefixIndex(
      createSantaliRecords(entries, entry => [createSearchKey(entry.headword)]),
    ),
    spellings: formatIndex(
      createSantaliRecords(entries, entry =>
        [entry.headword, ...entry.variants].map(getVariantKey),
      ),
    ),
    roman: formatPrefixIndex(
      createSantaliRecords(entries, entry =>
        listRomanizations(entry).map(getRomanKey),
      ),
    ),
    english: formatPrefixIndex(
      createEnglishRecords(addBaseFormEntries(scoreWholeTerms(entries))),
    ),
    glossWords: formatIndex(createEnglishRecords(scoreGlossWords(entries))),
  };
}

/** Reads the Santali sources, and weights them by how much they resemble conversation. */
import { extractWords, getWordScript } from '../../src/language/tokenizer';
import {
  findOccurrences,
  readLines,
  readWordCounts,
  type Sentence,
} from './corpus';
import { weightConversation } from './weightConversation';
import { addCount, type Counts } from './wordTables';

/** A sentence that occurs in several sources counts once, for the first. */
const TEXT_WEIGHTS: Record<string, number> = {
  'corpus/santali/common_voice.txt': 4,
  'corpus/santali/tatoeba.txt': 3,
  'corpus/santali/hembram.txt': 3,
  'dictionary/parallel_sentences.tsv': 3,
  'corpus/santali/in22_gen.txt': 4,
  'corpus/santali/flores_dev.txt': 1,
  'corpus/santali/mmloso.txt': 1,
  'corpus/santali/indiccorp.txt': 0.5,
  'corpus/santali/mozilla_ui.txt': 0.2,
};

/** The weight of one use in a table of word counts. */
const COUNT_TABLE_WEIGHTS: Record<string, number> = {
  'corpus/santali/tatoeba_word_counts.tsv': 1.5,
  'corpus/santali/unilex_word_counts.tsv': 0.1,
};

/** The count that a word gains by being in a list. A table's first column is read. */
const WORD_LIST_WEIGHTS: Record<string, number> = {
  'corpus/santali/indiccorp_words.txt': 0.05,
  'corpus/santali/ofdn_words.txt': 0.05,
  'dictionary/wiktionary.tsv': 30,
  'dictionary/odisha_course_2018.tsv': 30,
  'dictionary/hembram_open_dictionary.tsv': 5,
  'dictionary/hembram_categories.tsv': 5,
  'dictionary/hembram_glossary_sat_eng.tsv': 0.2,
  'dictionary/hembram_plant_names.tsv': 0.2,
  'dictionary/gatitos_ol_chiki.tsv': 0.5,
  'dictionary/cldr_emoji_names.tsv': 0.2,
  'terminology/cldr.tsv': 0.2,
};

/** Tatoeba's stock characters. */
const INFLATED_NAMES = ['ᱴᱚᱢ', 'ᱢᱮᱨᱤ', 'ᱡᱤᱨᱤ'];
const INFLATED_NAME_FACTOR = 0.02;

export interface SantaliSources {
  sentences: Sentence[];
  /** Counts from word lists and count tables. */
  listedCounts: Counts;
}

function readFirstColumn(dataDirectory: string, fileName: string): string[] {
  return readLines(dataDirectory, fileName).map(line => line.split('\t')[0]);
}

function extractSantaliWords(text: string): string[] {
  return extractWords(text).filter(word => getWordScript(word) === 'olchiki');
}

function readSentences(dataDirectory: string): Sentence[] {
  const sources = Object.entries(TEXT_WEIGHTS).map(([fileName, weight]) => ({
    lines: readFirstColumn(dataDirectory, fileName),
    weight,
  }));
  // A first count decides whether the period in `ᱜᱤᱫᱽᱨᱟ.` is a mark.
  const firstCounts: Counts = new Map();
  for (const word of sources.flatMap(({ lines }) =>
    lines.flatMap(extractSantaliWords),
  )) {
    addCount(firstCounts, word, 1);
  }
  const frequencies = {
    getFrequency: (word: string) => firstCounts.get(word) ?? 0,
  };

  const sentences = new Map<string, Sentence>();
  for (const { lines, weight } of sources) {
    for (const text of lines.flatMap(line => line.split(/(?<=[᱾᱿?!]) /))) {
      const occurrences = findOccurrences(text, 'olchiki', frequencies);
      const key = occurrences.map(({ word }) => word).join(' ');
      if (!sentences.has(key)) {
        sentences.set(key, {
          text,
          occurrences: occurrences.filter(
            ({ word }) => !INFLATED_NAMES.includes(word),
          ),
          weight,
        });
      }
    }
  }
  return weightConversation([...sentences.values()]);
}

function readListedCounts(dataDirectory: string): Counts {
  const counts: Counts = new Map();
  for (const [fileName, weight] of Object.entries(COUNT_TABLE_WEIGHTS)) {
    for (const [text, count] of readWordCounts(dataDirectory, fileName)) {
      for (const word of extractSantaliWords(text)) {
        const factor = INFLATED_NAMES.includes(word) ? INFLATED_NAME_FACTOR : 1;
        addCount(counts, word, weight * factor * count);
      }
    }
  }
  for (const [fileName, weight] of Object.entries(WORD_LIST_WEIGHTS)) {
    const words = readFirstColumn(dataDirectory, fileName).flatMap(
      extractSantaliWords,
    );
    new Set(words).forEach(word => addCount(counts, word, weight));
  }
  return counts;
}

export function readSantaliSources(dataDirectory: string): SantaliSources {
  return {
    sentences: readSentences(dataDirectory),
    listedCounts: readListedCounts(dataDirectory),
  };
}

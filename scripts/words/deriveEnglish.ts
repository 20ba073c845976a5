import { en_IN } from '@faker-js/faker';
import offensivePhrases from 'naughty-words/en.json';
import { isWord } from '../../src/language/tokenizer';
import { sumValues } from '../../src/math/numbers';
import {
  findOccurrences,
  readLines,
  readWordCounts,
  type Sentence,
} from './corpus';
import { estimateBigrams } from './estimateBigrams';
import { countWords, flattenCounts, scaleCounts } from './estimateFrequencies';
import { addCount, MILLION, type Counts, type WordTables } from './wordTables';

const TEXT_WEIGHTS: Record<string, number> = {
  'corpus/english/tatoeba.txt': 1,
  'corpus/english/common_voice.txt': 0.5,
};
const COUNT_TABLE = 'corpus/english/word_counts.tsv';
/** The count table's part of each frequency. The sentences give the rest. */
const COUNT_TABLE_SHARE = 0.3;
const INDIAN_NAME_SHARE = 1 / MILLION;
const MAX_BIGRAM_COUNT = 80000;

/** Tatoeba's stock characters. */
const INFLATED_NAMES =
  /^(?:tom|mary|sami|layla|ziri|yanni|fadil|mennad)(?:'s|'ll|'d)?$/;
const INFLATED_NAME_SHARE = 20 / MILLION;
/** Entries of the offensive list, or their inflections, whose usual sense is harmless. */
const HARMLESS_WORD =
  /^(?:escort|snatch|spiced|suck|cocked|butting|pegging|domination|hardcore|nipple|swastika|undressing|skeet|snowballing|shrimping|bareback|bondage)/;
const STORABLE_WORD = /^[ -ÿ]+$/;

function listIndianNames(): string[] {
  const { person, location } = en_IN;
  return (
    [
      person?.first_name?.male,
      person?.first_name?.female,
      person?.last_name?.generic,
      location?.city_name,
      location?.state,
    ]
      .flatMap(names => names ?? [])
      .flatMap(name => name.split(' '))
      // The list of cities has damaged entries, such as "AlipurdUrban Agglomerationr".
      .filter(
        name => /^[A-Z][a-z]{2,}$/.test(name) && !/agglomeration/i.test(name),
      )
  );
}

/** Returns the offensive single words, and their inflections that are in `shares`. */
function listOffensiveWords(shares: Counts): string[] {
  return offensivePhrases.filter(isWord).flatMap(word => [
    word,
    ...[word, word + word.slice(-1), word.replace(/e$/, '')]
      .flatMap(stem => [`${stem}ed`, `${stem}ing`])
      .concat(
        `${word}s`,
        `${word}'s`,
        /(?:s|ch)$/.test(word) ? `${word}es` : [],
      )
      .filter(inflection => shares.has(inflection)),
  ]);
}

export function deriveEnglish(dataDirectory: string): WordTables {
  const sentences: Sentence[] = Object.entries(TEXT_WEIGHTS).flatMap(
    ([fileName, weight]) =>
      readLines(dataDirectory, fileName).map(line => ({
        text: line,
        occurrences: findOccurrences(line, 'latin').filter(
          ({ word }) => !INFLATED_NAMES.test(word),
        ),
        weight,
      })),
  );
  const sentenceShares = scaleCounts(
    countWords(sentences),
    1 - COUNT_TABLE_SHARE,
  );

  // The table is spell-checked, so it decides which words exist. It lists the
  // most frequent case of a word first.
  const table = readWordCounts(dataDirectory, COUNT_TABLE).filter(
    ([word]) => isWord(word) && STORABLE_WORD.test(word),
  );
  const tableTotal = sumValues(table.map(([, count]) => count));
  const spellings = new Map<string, string>();
  const shares: Counts = new Map();
  function addWord(spelling: string, share: number): void {
    const word = spelling.toLowerCase();
    if (!spellings.has(word)) {
      spellings.set(word, spelling);
      shares.set(word, sentenceShares.get(word) ?? 0);
    }
    addCount(shares, word, share);
  }
  for (const [spelling, count] of table) {
    const share = (COUNT_TABLE_SHARE * count) / tableTotal;
    const isInflated = INFLATED_NAMES.test(spelling.toLowerCase());
    addWord(
      spelling,
      isInflated ? Math.min(share, INFLATED_NAME_SHARE) : share,
    );
  }
  new Set(listIndianNames()).forEach(name => addWord(name, INDIAN_NAME_SHARE));

  const offensiveWords = listOffensiveWords(shares).filter(
    word => !HARMLESS_WORD.test(word),
  );
  offensiveWords.forEach(word => shares.delete(word));
  const words: Counts = new Map(offensiveWords.map(word => [word, 0]));
  const flatShares = flattenCounts(shares);
  scaleCounts(flatShares, MILLION).forEach((frequency, word) =>
    words.set(spellings.get(word) ?? word, frequency),
  );
  return {
    words,
    bigrams: estimateBigrams(sentences, flatShares, MAX_BIGRAM_COUNT),
    suffixes: new Map(),
  };
}

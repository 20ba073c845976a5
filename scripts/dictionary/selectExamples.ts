/** Chooses each entry's example among the phrases that recur in the corpus. */
import { createDictionary } from '../../src/services/dictionary/dictionary';
import { compileDictionary } from './compileDictionary';
import type { CorpusStatistics } from './corpusStatistics';
import type { TableEntry } from './dictionaryTable';

/** These follow the word that they belong to, so a phrase does not start with one. */
const ENCLITIC_POS = ['postposition', 'particle', 'suffix', 'conjunction'];
/** A term of this weight has a modern source, or two sources. */
const MIN_RELIABLE_WEIGHT = 3;
const MAX_GLOSS_LENGTH = 40;

/** Scores are natural logarithms, added to the phrase's frequency and cohesion. */
const COHESION_EXPONENT = 0.35;
const THREE_WORD_BONUS = 1;
const CONTENT_WORD_BONUS = 2.5;
const INFLECTION_PENALTY = 1.5;
const UNRELIABLE_GLOSS_PENALTY = 4;

interface PhraseWord {
  text: string;
  entry: TableEntry;
}

function isReliable(entry: TableEntry): boolean {
  return entry.senses[0][0].weight >= MIN_RELIABLE_WEIGHT;
}

function isContentWord({ entry }: PhraseWord): boolean {
  return !ENCLITIC_POS.includes(entry.pos);
}

function isSelfContained(words: PhraseWord[]): boolean {
  return (
    isContentWord(words[0]) &&
    words[words.length - 1].entry.pos !== 'conjunction'
  );
}

/** Returns the pointwise mutual information of the phrase's weakest pair of adjacent words. */
function getCohesion(words: PhraseWord[], corpus: CorpusStatistics): number {
  return Math.min(
    ...words.slice(1).map(({ text }, index) => {
      const previous = words[index].text;
      return Math.log(
        corpus.getFrequency(`${previous} ${text}`) /
          corpus.getFrequency(previous) /
          corpus.getFrequency(text),
      );
    }),
  );
}

/** Scores `words` as an example of `target`: common, cohesive, and glossed with confidence. */
function scorePhrase(
  words: PhraseWord[],
  target: PhraseWord,
  corpus: CorpusStatistics,
): number {
  const otherWords = words.filter(word => word.entry !== target.entry);
  const inflectedWords = words.filter(
    ({ text, entry }) =>
      text !== entry.headword && !entry.variants.includes(text),
  );
  return (
    Math.log(corpus.getFrequency(words.map(word => word.text).join(' '))) +
    COHESION_EXPONENT * getCohesion(words, corpus) +
    (words.length >= 3 ? THREE_WORD_BONUS : 0) +
    (otherWords.some(isContentWord) ? CONTENT_WORD_BONUS : 0) -
    INFLECTION_PENALTY * inflectedWords.length -
    UNRELIABLE_GLOSS_PENALTY *
      otherWords.filter(word => !isReliable(word.entry)).length
  );
}

export function addExamples(
  entries: TableEntry[],
  corpus: CorpusStatistics,
): TableEntry[] {
  const dictionary = createDictionary(compileDictionary(entries));
  const entriesById = new Map(entries.map(entry => [entry.headword, entry]));
  const examples = new Map<TableEntry, { phrase: string; score: number }>();
  for (const phrase of corpus.recurringPhrases) {
    const words = dictionary
      .glossPhrase(phrase)
      .filter(({ gloss }) => gloss.length <= MAX_GLOSS_LENGTH)
      .map(({ text, entryId }) => ({ text, entry: entriesById.get(entryId)! }));
    if (words.length < phrase.split(' ').length || !isSelfContained(words)) {
      continue;
    }
    for (const word of words) {
      const score = scorePhrase(words, word, corpus);
      const showsHeadword =
        word.text.startsWith(word.entry.headword) &&
        words.some(other => other.entry !== word.entry);
      if (
        showsHeadword &&
        score > (examples.get(word.entry)?.score ?? -Infinity)
      ) {
        examples.set(word.entry, { phrase, score });
      }
    }
  }
  return entries.map(entry => ({
    ...entry,
    example: examples.get(entry)?.phrase ?? null,
  }));
}

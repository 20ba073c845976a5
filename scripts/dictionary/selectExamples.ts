/** Chooses each entry's example among the phrases that recur in the corpus. */
import { sumValues } from '../../src/math/numbers';
import {
  createDictionary,
  type GlossedWord,
} from '../../src/services/dictionary/dictionary';
import { compileDictionary } from './compileDictionary';
import type { CorpusStatistics } from './corpusStatistics';
import type { TableEntry } from './dictionaryTable';

/** These follow the word that they belong to, so a phrase does not start with one. */
const ENCLITIC_POS = ['postposition', 'particle', 'suffix', 'conjunction'];
/** A term of this weight has a modern source, or two sources. */
const MIN_RELIABLE_WEIGHT = 3;
/** A term of this weight has two modern sources, or a correction. */
const MIN_AGREED_WEIGHT = 6;
/** A second sense with this share of the first one's weight may be the one meant. */
const AMBIGUITY_RATIO = 0.8;
const MAX_GLOSS_LENGTH = 30;
const MIN_RARE_STEM_LENGTH = 4;
const PREPOSED_WORD = /^(ᱵᱟ(ᱝ|ᱹᱧ|ᱢ|ᱭ|ᱠᱚ)|ᱟᱞᱚᱢ|ᱟᱹᱰᱤ|ᱢᱤᱫ(ᱴᱟᱹ?ᱝ)?|ᱫᱚ)$/;
const FINITE_VERB = /(ᱼᱟ|ᱠᱟᱱᱟ|ᱮᱱᱟ|ᱮᱫᱟ|ᱟᱠᱟᱫᱟ|ᱜᱮᱭᱟ)[ᱭᱢ]?$/;

/** Scores are natural logarithms, added to the phrase's frequency and cohesion. */
const COHESION_EXPONENT = 0.35;
const THREE_WORD_BONUS = 0.5;
const CONTENT_WORD_BONUS = 2.5;
const FRAGMENT_PENALTY = 8;
const VARIANT_PENALTY = 20;
const INFLECTION_PENALTY = 1.5;
const UNRELIABLE_GLOSS_PENALTY = 5;
const UNCERTAIN_GLOSS_PENALTY = 1.2;

interface PhraseWord extends GlossedWord {
  entry: TableEntry;
}

function isReliable(entry: TableEntry): boolean {
  return entry.senses[0][0].weight >= MIN_RELIABLE_WEIGHT;
}

function isContentWord({ entry }: PhraseWord): boolean {
  return !ENCLITIC_POS.includes(entry.pos);
}

function isUninflected({ text, entry }: PhraseWord): boolean {
  return text === entry.headword || entry.variants.includes(text);
}

/** Santali puts the verb last, and negatives, pronouns and conjunctions before what they belong to. */
function isSelfContained(words: PhraseWord[]): boolean {
  const lastWord = words[words.length - 1];
  return (
    isContentWord(words[0]) &&
    !['conjunction', 'pronoun'].includes(lastWord.entry.pos) &&
    !PREPOSED_WORD.test(lastWord.text) &&
    !words.slice(0, -1).some(word => FINITE_VERB.test(word.text))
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

/** A word is glossed with its first sense, so it suits an example if that sense is certain. */
function getGlossPenalty({ entry, gloss }: PhraseWord): number {
  if (!isReliable(entry) || gloss.length > MAX_GLOSS_LENGTH) {
    return UNRELIABLE_GLOSS_PENALTY;
  }
  const [weight, secondWeight = 0] = entry.senses.map(sense => sense[0].weight);
  const uncertainties = [
    weight < MIN_AGREED_WEIGHT,
    secondWeight > AMBIGUITY_RATIO * weight,
  ];
  return UNCERTAIN_GLOSS_PENALTY * uncertainties.filter(Boolean).length;
}

/** Scores `words` as an example of `target`: common, cohesive, and glossed with confidence. */
function scorePhrase(
  words: PhraseWord[],
  target: TableEntry,
  corpus: CorpusStatistics,
): number {
  const phrase = words.map(word => word.text).join(' ');
  const targetWords = target.headword.split(' ');
  const otherWords = words.filter(
    word => word.entry !== target && !targetWords.includes(word.text),
  );
  if (otherWords.length === 0) {
    return -Infinity;
  }
  const inflectedWords = words.filter(word => !isUninflected(word));
  return (
    Math.log(corpus.getFrequency(phrase)) +
    COHESION_EXPONENT * getCohesion(words, corpus) +
    (words.length >= 3 ? THREE_WORD_BONUS : 0) +
    (otherWords.some(isContentWord) ? CONTENT_WORD_BONUS : 0) -
    (isSelfContained(words) ? 0 : FRAGMENT_PENALTY) -
    (phrase.includes(target.headword) ? 0 : VARIANT_PENALTY) -
    INFLECTION_PENALTY * inflectedWords.length -
    sumValues(otherWords.map(getGlossPenalty))
  );
}

/** Returns the entries whose headword `words` spell: alone, with an ending, or as several words. */
function listTargets(
  words: PhraseWord[],
  entriesById: Map<string, TableEntry>,
): TableEntry[] {
  return words.flatMap((word, index) => {
    const { text, entry } = word;
    const laterWords = words.slice(index + 1).map(later => later.text);
    const compounds = laterWords.flatMap(
      (_, count) =>
        entriesById.get([text, ...laterWords.slice(0, count + 1)].join(' ')) ??
        [],
    );
    // A short, rare headword is more often the chance start of another word than its stem.
    const isPlausibleStem =
      text.startsWith(entry.headword) &&
      (isReliable(entry) || entry.headword.length >= MIN_RARE_STEM_LENGTH);
    return isUninflected(word) || isPlausibleStem
      ? [entry, ...compounds]
      : compounds;
  });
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
      .map(word => ({ ...word, entry: entriesById.get(word.entryId)! }));
    if (words.length !== phrase.split(' ').length) {
      continue;
    }
    for (const target of listTargets(words, entriesById)) {
      const score = scorePhrase(words, target, corpus);
      if (score > (examples.get(target)?.score ?? -Infinity)) {
        examples.set(target, { phrase, score });
      }
    }
  }
  return entries.map(entry => ({
    ...entry,
    example: examples.get(entry)?.phrase ?? null,
  }));
}

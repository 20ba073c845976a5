import { isWord } from '../../language/tokenizer';
import {
  computeScore,
  LEARNED_BIGRAM_WEIGHT,
  LEARNED_WORD_WEIGHT,
  type ScoreTotals,
} from './score';
import { CANDIDATE_COUNT } from './types';
import type { Vocabulary } from './vocabulary';
import {
  compareScoredWords,
  type ScoredWord,
  type WordStream,
} from './wordStream';

/** A word outside the lexicon that was used once may be a typo: it needs this many letters. */
const MIN_UNCONFIRMED_PREFIX_LENGTH = 3;

/** One table's contribution to the bigram count and the frequency of each word. */
interface Term {
  bigramWeight: number;
  frequencyWeight: number;
  /** `wordIndex` is the word's index in the bundled model, or -1. */
  getValue(word: string, wordIndex: number): number;
  streamWords(prefix: string): WordStream;
}

interface Cursor {
  term: Term;
  stream: WordStream;
  /** The score that one unit of the stream's value adds. */
  unitScore: number;
  readCount: number;
}

/**
 * Scores and ranks the words after one previous word. Learning invalidates it.
 * The loops that run for each word use indexes: QuickJS allocates an iterator for `for…of`.
 */
export class Ranker {
  private readonly terms: Term[];
  private readonly totals: ScoreTotals;
  private readonly scores = new Map<string, number>();

  constructor(
    readonly vocabulary: Vocabulary,
    readonly previousWord: string | null,
  ) {
    const { model, learned } = vocabulary;
    const bundledTerm: Term = {
      bigramWeight: 0,
      frequencyWeight: vocabulary.baseWeight,
      getValue: (_, wordIndex) => model.getShare(wordIndex),
      streamWords: prefix => model.streamWords(prefix),
    };
    const learnedTerm: Term = {
      bigramWeight: 0,
      frequencyWeight: LEARNED_WORD_WEIGHT,
      getValue: word => learned.words.getCount(word),
      streamWords: prefix =>
        learned.words.streamWords(
          vocabulary.script,
          prefix,
          prefix.length >= MIN_UNCONFIRMED_PREFIX_LENGTH,
        ),
    };
    this.terms = [bundledTerm, learnedTerm];
    this.totals = {
      bigramTotal: null,
      frequencyTotal: vocabulary.getFrequencyTotal(),
    };
    if (previousWord === null) {
      return;
    }

    const context = model.getBigramContext(previousWord);
    const successors = learned.bigrams.getSuccessors(previousWord);
    bundledTerm.bigramWeight = context.unigramWeight;
    for (const row of context.rows) {
      this.terms.push({
        bigramWeight: row.weight,
        frequencyWeight: 0,
        getValue: (_, wordIndex) => model.getSuccessorShare(row, wordIndex),
        streamWords: prefix => model.streamSuccessors(row, prefix),
      });
    }
    this.terms.push({
      bigramWeight: LEARNED_BIGRAM_WEIGHT,
      frequencyWeight: 0,
      getValue: successors.getCount,
      streamWords: successors.streamWords,
    });
    this.totals.bigramTotal =
      context.total + LEARNED_BIGRAM_WEIGHT * successors.total;
  }

  getScore(word: string): number {
    let score = this.scores.get(word);
    if (score === undefined) {
      const wordIndex = this.vocabulary.model.findWord(word);
      let bigramCount = 0;
      let frequency = 0;
      for (let index = 0; index < this.terms.length; index++) {
        const term = this.terms[index];
        const value = term.getValue(word, wordIndex);
        bigramCount += term.bigramWeight * value;
        frequency += term.frequencyWeight * value;
      }
      score = computeScore(bigramCount, frequency, this.totals);
      this.scores.set(word, score);
    }
    return score;
  }

  /**
   * Returns the best words that begin with `prefix`, by Fagin's threshold
   * algorithm: each term streams its words in descending order, so no unseen
   * word can score more than the streams' current values together. Words that
   * score less than `minScore` are left out, and so are those that fail `isEligible`.
   */
  rankCompletions(
    prefix: string,
    minScore: number = 0,
    isEligible: (word: string) => boolean = () => true,
  ): ScoredWord[] {
    const cursors: Cursor[] = [];
    for (const term of this.terms) {
      const stream = term.streamWords(prefix);
      if (stream.value > 0) {
        const unitScore = computeScore(
          term.bigramWeight,
          term.frequencyWeight,
          this.totals,
        );
        cursors.push({ term, stream, unitScore, readCount: 0 });
      }
    }
    const seenWords = new Set<string>();
    const best: ScoredWord[] = [];

    while (this.canImprove(best, cursors, minScore)) {
      const word = readNextWord(cursors);
      if (seenWords.has(word)) {
        continue;
      }
      seenWords.add(word);
      const scored = { word, value: this.getScore(word) };
      if (
        scored.value >= minScore &&
        isAmongBest(scored, best) &&
        isEligible(word) &&
        this.canOffer(word, prefix)
      ) {
        best.push(scored);
        best.sort(compareScoredWords).splice(CANDIDATE_COUNT);
      }
    }
    return best;
  }

  /** Returns whether an unread word could enter `best`. */
  private canImprove(
    best: ScoredWord[],
    cursors: Cursor[],
    minScore: number,
  ): boolean {
    let bigramCount = 0;
    let frequency = 0;
    for (let index = 0; index < cursors.length; index++) {
      const { term, stream } = cursors[index];
      bigramCount += term.bigramWeight * stream.value;
      frequency += term.frequencyWeight * stream.value;
    }
    const bound = computeScore(bigramCount, frequency, this.totals);
    const last: ScoredWord | undefined = best[CANDIDATE_COUNT - 1];
    if (bound === last?.value) {
      // A word that reaches the bound has each stream's current value, so it is
      // alphabetically at or after each stream's current word.
      return cursors.every(
        ({ stream }) => stream.value === 0 || stream.getWord() < last.word,
      );
    }
    return bound >= minScore && bound > (last?.value ?? 0);
  }

  private canOffer(word: string, prefix: string): boolean {
    const { vocabulary } = this;
    return (
      !vocabulary.isExcluded(word) &&
      (vocabulary.isBundled(word) ||
        // A damaged store can hold any text.
        (isWord(word) &&
          (prefix.length >= MIN_UNCONFIRMED_PREFIX_LENGTH ||
            vocabulary.learned.words.isConfirmed(word))))
    );
  }
}

/**
 * Reads from the stream that adds most to the bound. Its priority falls with
 * each read, so that a run of equal values cannot starve the other streams.
 */
function readNextWord(cursors: Cursor[]): string {
  let next = cursors[0];
  let maxPriority = 0;
  for (let index = 0; index < cursors.length; index++) {
    const cursor = cursors[index];
    const priority =
      (cursor.unitScore * cursor.stream.value) / (1 + cursor.readCount) ** 2;
    if (priority > maxPriority) {
      maxPriority = priority;
      next = cursor;
    }
  }
  const word = next.stream.getWord();
  next.stream.advance();
  next.readCount++;
  return word;
}

function isAmongBest(scored: ScoredWord, best: ScoredWord[]): boolean {
  return (
    best.length < CANDIDATE_COUNT ||
    compareScoredWords(scored, best[CANDIDATE_COUNT - 1]) < 0
  );
}

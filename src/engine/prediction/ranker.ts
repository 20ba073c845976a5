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

/** Scores and ranks the words after one previous word. Learning invalidates it. */
export class Ranker {
  private readonly terms: Term[];
  private readonly totals: ScoreTotals;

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
    const wordIndex = this.vocabulary.model.findWord(word);
    return this.combineValues(
      this.terms.map(term => term.getValue(word, wordIndex)),
    );
  }

  /**
   * Returns the best words that begin with `prefix`, by Fagin's threshold
   * algorithm: each term streams its words in descending order, so no unseen
   * word can score more than the streams' current values together. Words that
   * score less than `minScore` are left out.
   */
  rankCompletions(prefix: string, minScore: number = 0): ScoredWord[] {
    const streams = this.terms.map(term => term.streamWords(prefix));
    const heads = streams.map(readNext => readNext());
    const seenWords = new Set<string>();
    const best: ScoredWord[] = [];

    while (this.canImprove(best, heads, minScore)) {
      heads.forEach((head, index) => {
        if (!head) {
          return;
        }
        heads[index] = streams[index]();
        if (seenWords.has(head.word)) {
          return;
        }
        seenWords.add(head.word);
        const scored = { word: head.word, value: this.getScore(head.word) };
        if (
          scored.value >= minScore &&
          isAmongBest(scored, best) &&
          this.canOffer(head.word, prefix)
        ) {
          best.push(scored);
          best.sort(compareScoredWords).splice(CANDIDATE_COUNT);
        }
      });
    }
    return best;
  }

  private canImprove(
    best: ScoredWord[],
    heads: (ScoredWord | null)[],
    minScore: number,
  ): boolean {
    // A word that reaches the bound equals every head in value, so it is
    // alphabetically at or after each of them.
    let lastWord = '';
    for (const head of heads) {
      lastWord = head && head.word > lastWord ? head.word : lastWord;
    }
    const bound = this.combineValues(heads.map(head => head?.value ?? 0));
    return (
      bound > 0 &&
      bound >= minScore &&
      isAmongBest({ word: lastWord, value: bound }, best)
    );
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

  /** `values` has one value for each term. */
  private combineValues(values: number[]): number {
    let bigramCount = 0;
    let frequency = 0;
    for (let index = 0; index < values.length; index++) {
      bigramCount += this.terms[index].bigramWeight * values[index];
      frequency += this.terms[index].frequencyWeight * values[index];
    }
    return computeScore(bigramCount, frequency, this.totals);
  }
}

function isAmongBest(scored: ScoredWord, best: ScoredWord[]): boolean {
  return (
    best.length < CANDIDATE_COUNT ||
    compareScoredWords(scored, best[CANDIDATE_COUNT - 1]) < 0
  );
}

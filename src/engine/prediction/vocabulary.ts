import {
  BASE_FREQUENCY_TOTAL,
  type Lexicon,
  type Script,
} from '../../language/lexicon';
import type { LearnedData } from '../learning/learnedData';
import type { LanguageModel } from './languageModel';
import { LEARNED_WORD_WEIGHT } from './score';

/** The lexicon holds many such words that a user would take for new. */
const MAX_RARE_SHARE = 0.000005;
const ENGLISH_INFLECTION = /(?:'s|e?s|z|ed|ers?|ing?)$/;

/** The bundled and learned words of one script. All words are lowercase. */
export class Vocabulary implements Lexicon {
  /** Converts a bundled word's share to its base frequency. */
  readonly baseWeight: number;

  constructor(
    readonly script: Script,
    readonly model: LanguageModel,
    readonly learned: LearnedData,
  ) {
    this.baseWeight =
      model.shareSum > 0 ? BASE_FREQUENCY_TOTAL / model.shareSum : 0;
  }

  getFrequency(word: string): number {
    return this.isExcluded(word)
      ? 0
      : this.baseWeight * this.model.getShare(this.model.findWord(word)) +
          LEARNED_WORD_WEIGHT * this.learned.words.getCount(word);
  }

  getFrequencyTotal(): number {
    return (
      this.baseWeight * this.model.shareSum +
      LEARNED_WORD_WEIGHT * this.learned.words.getTotal(this.script)
    );
  }

  hasPrefix(prefix: string): boolean {
    return this.model.hasPrefix(prefix) || this.learned.words.hasPrefix(prefix);
  }

  isBundled(word: string): boolean {
    return this.model.findWord(word) >= 0;
  }

  /** Returns whether `word` is outside the lexicon, or nearly unused in it. */
  isRare(word: string): boolean {
    return this.model.getShare(this.model.findWord(word)) < MAX_RARE_SHARE;
  }

  /**
   * Returns whether the user removed `word`, or the model blocks it. An English
   * word outside the lexicon is blocked if it inflects a blocked word.
   */
  isExcluded(word: string): boolean {
    let index = this.model.findWord(word);
    if (index < 0 && this.script === 'latin') {
      index = this.model.findWord(word.replace(ENGLISH_INFLECTION, ''));
    }
    return (
      (index >= 0 && this.model.getShare(index) === 0) ||
      this.learned.removedWords.has(word)
    );
  }

  getCaseMask(word: string): number {
    const index = this.model.findWord(word);
    return index >= 0
      ? this.model.getCaseMask(index)
      : this.learned.words.getCaseMask(word);
  }
}

import {
  BASE_FREQUENCY_TOTAL,
  type Lexicon,
  type Script,
} from '../../language/lexicon';
import type { LearnedData } from '../learning/learnedData';
import type { LanguageModel } from './languageModel';
import { LEARNED_WORD_WEIGHT } from './score';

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

  /** Returns whether the user removed `word`, or the model lists it as offensive. */
  isExcluded(word: string): boolean {
    const index = this.model.findWord(word);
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

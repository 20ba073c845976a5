import { PHAARKAA } from '../../language/olChiki';
import type { WordFrequencies } from '../../language/spelling';
import { isCodeOrAddress } from '../../language/tokenizer';
import {
  getLastRun,
  getLastWords,
  type WordInContext,
} from '../prediction/textAnalysis';

/** Ends a word whatever follows. */
const SEPARATOR = /[^\S\ufeff]|[,;?!…–—"“”()[\]|।॥᱾᱿]/;
/** Ends a word, unless an address or the rest of an Ol Chiki word follows. */
const AMBIGUOUS_SEPARATOR = /[-.:]/;
const UP_TO_LAST_SEPARATOR = new RegExp(`^.*(?:${SEPARATOR.source})`);

/** Decides which words each typed character commits. */
export class CommitDetector {
  /** The words before an ambiguous separator, and their text; null if none wait. */
  private deferred: { text: string; words: WordInContext[] } | null = null;

  constructor(
    private readonly frequencies: WordFrequencies,
    private readonly commitWord: (word: WordInContext) => void,
  ) {}

  /** `textBefore` ends with the character that was just typed. */
  handleText(textBefore: string): void {
    // While the text remains, the separator that ends its run commits it.
    if (
      this.deferred &&
      getLastRun(textBefore.trimEnd()).includes(this.deferred.text)
    ) {
      this.deferred = null;
    }
    this.commitDeferredWords();

    const lastCharacter = textBefore.slice(-1);
    if (SEPARATOR.test(lastCharacter)) {
      const text = textBefore.slice(0, -1);
      this.getUncommittedWords(text).forEach(this.commitWord);
    } else if (AMBIGUOUS_SEPARATOR.test(lastCharacter)) {
      this.deferred = {
        text: getLastRun(textBefore).slice(0, -1),
        words: this.getUncommittedWords(textBefore),
      };
    }
  }

  commitDeferredWords(): void {
    this.deferred?.words.forEach(this.commitWord);
    this.deferred = null;
  }

  /** Returns the words after the last separator of `text`. */
  private getUncommittedWords(text: string): WordInContext[] {
    const run = getLastRun(text);
    if (isCodeOrAddress(run)) {
      return [];
    }
    const { length } = run.replace(UP_TO_LAST_SEPARATOR, '');
    return getLastWords(text, length, this.frequencies).filter(
      ({ word }) => !word.endsWith(PHAARKAA),
    );
  }
}

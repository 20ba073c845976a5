import { PHAARKAA } from '../../language/olChiki';
import type { WordFrequencies } from '../../language/spelling';
import { isCodeOrAddress } from '../../language/tokenizer';
import {
  getLastRun,
  getLastWords,
  type WordInContext,
} from '../prediction/textAnalysis';

/** Ends a word whatever follows. */
const SEPARATOR = /[^\S\ufeff]|[|।॥᱾᱿]/;
/** Ends a word, unless a digit or a symbol follows, as in a password. */
const PUNCTUATION = /[,;?!…–—"“”()[\]]/;
/** May be inside an address or an Ol Chiki word; or is the last code unit of an emoji. */
const AMBIGUOUS_CHARACTER = /[-.:\u2600-\u27bf\udc00-\udfff\ufe0f]/;
const COMMITTED_TEXT = new RegExp(
  `^.*(?:${SEPARATOR.source}|${PUNCTUATION.source})`,
);

/** Words that the next character, or the end of the field, commits or discards. */
interface DeferredWords {
  /** Their run of text, without its last code unit. */
  text: string;
  words: WordInContext[];
  /** Whether the separator that ends the run reads these words again. */
  isAmbiguous: boolean;
}

/** Decides which words each typed character commits. */
export class CommitDetector {
  private deferred: DeferredWords | null = null;

  constructor(
    private readonly frequencies: WordFrequencies,
    private readonly commitWord: (word: WordInContext) => void,
  ) {}

  /** `textBefore` ends with the character that was just typed. */
  handleText(textBefore: string): void {
    const lastCharacter = textBefore.slice(-1);
    const isPunctuation = PUNCTUATION.test(lastCharacter);
    if (this.deferred) {
      const run = getLastRun(textBefore.trimEnd());
      const isSameRun = run.includes(this.deferred.text);
      if (isSameRun && (this.deferred.isAmbiguous || isCodeOrAddress(run))) {
        this.deferred = null;
      } else if (isSameRun && isPunctuation) {
        return;
      }
      this.commitDeferredWords();
    }

    const isAmbiguous = AMBIGUOUS_CHARACTER.test(lastCharacter);
    if (isAmbiguous || isPunctuation) {
      this.deferred = {
        text: getLastRun(textBefore).slice(0, -1),
        words: this.getUncommittedWords(
          isAmbiguous ? textBefore : textBefore.slice(0, -1),
        ),
        isAmbiguous,
      };
    } else if (SEPARATOR.test(lastCharacter)) {
      this.getUncommittedWords(textBefore.slice(0, -1)).forEach(
        this.commitWord,
      );
    }
  }

  commitDeferredWords(): void {
    this.deferred?.words.forEach(this.commitWord);
    this.deferred = null;
  }

  /** Returns the words after the last separator or punctuation of `text`. */
  private getUncommittedWords(text: string): WordInContext[] {
    const run = getLastRun(text);
    if (isCodeOrAddress(run)) {
      return [];
    }
    const { length } = run.replace(COMMITTED_TEXT, '');
    return getLastWords(text, length, this.frequencies).filter(
      ({ word }) => !word.endsWith(PHAARKAA),
    );
  }
}

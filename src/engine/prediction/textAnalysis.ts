/** Reads the words at the cursor. Only the last few runs of text are examined. */
import type { Script } from '../../language/lexicon';
import {
  INVISIBLE_RANGES,
  normalizeSpelling,
  type WordFrequencies,
} from '../../language/spelling';
import {
  getWordScript,
  isCodeOrAddress,
  isWord,
  LATIN_LETTER_RANGES,
  MAX_WORD_LENGTH,
  tokenize,
  type Token,
} from '../../language/tokenizer';
import { CLAUSE_STARTS, NUMBER_CONTEXTS, SENTENCE_STARTS } from './modelFormat';

/** Enough for a word, a spaced quotation mark and a spaced comma before it. */
const CONTEXT_RUN_COUNT = 3;

const CLAUSE_END = /[,;:]$/;
const NUMBER = /^[0-9᱐-᱙][0-9᱐-᱙,.:]*$/;

const WORD_CHARACTERS: Record<Script, RegExp> = {
  olchiki: new RegExp(`[-.:~ᱚ-ᱽ${INVISIBLE_RANGES}]`),
  latin: new RegExp(`['’${LATIN_LETTER_RANGES}${INVISIBLE_RANGES}]`),
};

interface UnfinishedWord {
  /** As typed, with any ASCII substitutes. Empty between words. */
  typedText: string;
  /** The clean spelling, in lowercase. */
  prefix: string;
}

export interface WordInContext {
  /** The clean spelling, in the typed case. */
  word: string;
  previousWord: string | null;
}

/** Returns the text after the last whitespace. */
export function getLastRun(text: string): string {
  return getTrailingText(text, /[\S\ufeff]/);
}

function getTrailingText(text: string, characterPattern: RegExp): string {
  let start = text.length;
  while (start > 0 && characterPattern.test(text[start - 1])) {
    start--;
  }
  return text.slice(start);
}

/**
 * Returns the word of `script` that ends at the cursor, or null inside a
 * number, an address or an overlong word. `isMarkLikely` tells whether the final substitute of
 * a clean `prefix` is a mark, as in `ᱠᱟ.`, and not punctuation.
 */
export function getUnfinishedWord(
  textBefore: string,
  script: Script,
  isMarkLikely: (prefix: string) => boolean,
): UnfinishedWord | null {
  const run = getLastRun(textBefore);
  if (isCodeOrAddress(run.replace(/^.*[᱾᱿]/, ''))) {
    return /[.?!]$/.test(run) ? { typedText: '', prefix: '' } : null;
  }
  const trailingText = getTrailingText(run, WORD_CHARACTERS[script]);
  if (trailingText.length >= MAX_WORD_LENGTH) {
    return null;
  }
  // The longest ending that is a word: a quotation mark or a period may precede it.
  for (let start = 0; start < trailingText.length; start++) {
    const typedText = trailingText.slice(start);
    // With a letter after it, a final substitute or apostrophe is part of the word.
    const word = normalizeSpelling(
      typedText + (script === 'latin' ? 'a' : 'ᱟ'),
    );
    const prefix = word.slice(0, -1).toLowerCase();
    if (isWord(word)) {
      return /[-.:]$/.test(typedText) && !isMarkLikely(prefix)
        ? { typedText: '', prefix: '' }
        : { typedText, prefix };
    }
  }
  return { typedText: '', prefix: '' };
}

/** Returns the end of `text` that decides the previous word of a word after it. */
export function getContextText(text: string): string {
  const runs = text.split(' ');
  let start = runs.length;
  let runCount = 0;
  while (start > 0 && runCount < CONTEXT_RUN_COUNT) {
    start--;
    if (runs[start] !== '') {
      runCount++;
    }
  }
  return runs.slice(start).join(' ');
}

/**
 * Returns the context of the word at `tokens[index]`: the lowercase word before
 * it, a sentence start, a clause start or a number; or null at the start of the
 * field and after an address, a symbol or a word of the other script.
 */
export function findPreviousWord(
  tokens: Token[],
  index: number,
  script: Script,
): string | null {
  do {
    index--;
  } while (
    tokens[index]?.kind === 'punctuation' &&
    !CLAUSE_END.test(tokens[index].text)
  );
  if (index < 0) {
    return null;
  }
  const { kind, text } = tokens[index];
  switch (kind) {
    case 'word':
      return getWordScript(text) === script ? text.toLowerCase() : null;
    case 'sentenceEnd':
      return SENTENCE_STARTS[script];
    case 'punctuation':
      return CLAUSE_STARTS[script];
    case 'other':
      return NUMBER.test(text) ? NUMBER_CONTEXTS[script] : null;
  }
}

/** Returns the context of a word that follows `contextText`; see `findPreviousWord`. */
export function getPreviousWord(
  contextText: string,
  script: Script,
  frequencies: WordFrequencies,
): string | null {
  const tokens = tokenize(contextText, frequencies);
  return findPreviousWord(tokens, tokens.length, script);
}

/** Returns the words in the last `length` code units of `text`, which hold no space. */
export function getLastWords(
  text: string,
  length: number,
  frequencies: WordFrequencies,
): WordInContext[] {
  const start = text.length - length;
  const earlierTokens = tokenize(
    getContextText(text.slice(0, start)),
    frequencies,
  );
  const tokens = [
    ...earlierTokens,
    ...tokenize(text.slice(start), frequencies),
  ];
  return tokens.flatMap(({ kind, text: word }, index) =>
    kind === 'word' && index >= earlierTokens.length
      ? {
          word,
          previousWord: findPreviousWord(tokens, index, getWordScript(word)),
        }
      : [],
  );
}

import type { Script } from './lexicon';
import { normalizeSpelling, type WordFrequencies } from './spelling';

export interface Token {
  /** `other` is a number, an address, a code or a symbol: never a word. */
  kind: 'word' | 'sentenceEnd' | 'punctuation' | 'other';
  /** The clean spelling, in the typed case. */
  text: string;
}

export const MAX_WORD_LENGTH = 32;

const OL_CHIKI_WORD = '[ᱚ-ᱷ][ᱚ-ᱽ]*';
/** The inside of a character class. */
export const LATIN_LETTER_RANGES = 'A-Za-zÀ-ÖØ-öø-ɏ';
const LATIN_LETTER = `[${LATIN_LETTER_RANGES}]`;
const LATIN_WORD = `${LATIN_LETTER}+(?:'${LATIN_LETTER}+)*`;
const SENTENCE_END = '[᱾᱿.?!\\n]';
const PUNCTUATION = `[-–—,;:…"“”‘'()[\\]ᱸ-ᱽ]`;

const TOKENS = new RegExp(
  `(${OL_CHIKI_WORD}|${LATIN_WORD})|(${SENTENCE_END})|(${PUNCTUATION})|\\S`,
  'g',
);
const WHOLE_WORD = new RegExp(`^(?:${OL_CHIKI_WORD}|${LATIN_WORD})$`);
const CODE_OR_ADDRESS = new RegExp(
  `[0-9᱐-᱙@/\\\\_=#$%&+^]|[.:]${LATIN_LETTER}`,
);

/**
 * Splits `text` into tokens. A run without spaces that holds a digit or looks
 * like an address is one `other` token, so that no part of it counts as a word.
 * `frequencies` is passed to `normalizeSpelling`.
 */
export function tokenize(text: string, frequencies?: WordFrequencies): Token[] {
  const tokens: Token[] = [];
  for (const run of text.match(/[\S\ufeff]+|\n/g) ?? []) {
    // Most runs are one clean word. Only ᱸ can need normalizing inside one.
    if (isWord(run) && !run.includes('ᱸ')) {
      tokens.push({ kind: 'word', text: run });
    } else if (run === '\n') {
      tokens.push({ kind: 'sentenceEnd', text: run });
    } else {
      tokens.push(...tokenizeRun(normalizeSpelling(run, frequencies)));
    }
  }
  return tokens;
}

function tokenizeRun(run: string): Token[] {
  if (isCodeOrAddress(run)) {
    const other: Token = { kind: 'other', text: run };
    const lastCharacter = run.slice(-1);
    return /[᱾᱿.?!]/.test(lastCharacter)
      ? [other, { kind: 'sentenceEnd', text: lastCharacter }]
      : [other];
  }
  const tokens: Token[] = [];
  for (let match = TOKENS.exec(run); match; match = TOKENS.exec(run)) {
    tokens.push({ kind: getTokenKind(match), text: match[0] });
  }
  return tokens;
}

function getTokenKind(match: RegExpExecArray): Token['kind'] {
  const [, word, sentenceEnd, punctuation] = match;
  if (word && word.length <= MAX_WORD_LENGTH) {
    return 'word';
  }
  if (sentenceEnd) {
    return 'sentenceEnd';
  }
  return punctuation ? 'punctuation' : 'other';
}

/** Returns whether `run`, a text without spaces, is a number, code or address. */
export function isCodeOrAddress(run: string): boolean {
  return CODE_OR_ADDRESS.test(run);
}

/** Returns whether `text` is exactly one word of either script. */
export function isWord(text: string): boolean {
  return text.length <= MAX_WORD_LENGTH && WHOLE_WORD.test(text);
}

export function getWordScript(word: string): Script {
  return word[0] >= '᱐' && word[0] <= '᱿' ? 'olchiki' : 'latin';
}

/** Returns the words of `text` in their clean spelling and typed case. */
export function extractWords(text: string): string[] {
  return tokenize(text)
    .filter(token => token.kind === 'word')
    .map(token => token.text);
}

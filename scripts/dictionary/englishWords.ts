/** Frequency and letter case of English words, from the keyboard's word table. */
import { getEnglishKey } from '../../src/services/dictionary/searchKeys';
import { addCount, readCounts, type Counts } from '../words/wordTables';

/** A phrase is taken to be this much rarer than its rarest word. */
const PHRASE_DIVISOR = 20;
const ALWAYS_CAPITALIZED =
  /^(i|\w+(uary|ember)|april|june|july|august|october|(mon|tues|wednes|thurs|fri|satur|sun)day)$/;

const FREQUENCIES: Counts = new Map();
const SPELLINGS = new Map<string, string>();
readCounts('latin', 'words').forEach((frequency, word) => {
  addCount(FREQUENCIES, getEnglishKey(word), frequency);
  SPELLINGS.set(word.toLowerCase(), word);
});

/** Returns the uses in a million words of `key`, a result of `getEnglishKey`. */
export function getEnglishFrequency(key: string): number {
  const frequencies = key.split(' ').map(word => FREQUENCIES.get(word) ?? 0);
  return (
    Math.min(...frequencies) / (frequencies.length > 1 ? PHRASE_DIVISOR : 1)
  );
}

/** Gives each word its usual case. Returns null if a capitalized word is not English: a foreign name. */
export function normalizeGlossCase(gloss: string): string | null {
  let hasForeignName = false;
  const text = gloss.replace(/’/g, "'").replace(/[\p{L}']+/gu, word => {
    const lowercaseWord = word.toLowerCase();
    const spelling = SPELLINGS.get(lowercaseWord);
    if (word === lowercaseWord && !ALWAYS_CAPITALIZED.test(word)) {
      return word;
    }
    hasForeignName ||= spelling === undefined;
    return spelling ?? word;
  });
  return hasForeignName ? null : text;
}

/** Returns whether a result of `normalizeGlossCase` names a people, a place or a language. */
export function hasProperName(gloss: string): boolean {
  return gloss
    .split(' ')
    .some(
      word =>
        /^[A-Z]/.test(word) && !ALWAYS_CAPITALIZED.test(word.toLowerCase()),
    );
}

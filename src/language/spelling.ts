import type { Lexicon } from './lexicon';
import {
  GAAHLAA_TTUDDAAG,
  MUCAAD,
  MU_GAAHLAA_TTUDDAAG,
  PHAARKAA,
  RELAA,
} from './olChiki';

export type WordFrequencies = Pick<Lexicon, 'getFrequency'>;

/** Zero-width and direction characters, as the inside of a character class. */
export const INVISIBLE_RANGES = '\\u00ad\\u200b-\\u200f\\u2060\\ufeff';

const NONSTANDARD_CHARACTER = new RegExp(
  `[-.:~|।॥ᱸ’\\u00a0\\u202f${INVISIBLE_RANGES}]`,
);
const INVISIBLE_CHARACTERS = new RegExp(`[${INVISIBLE_RANGES}]`, 'g');
const NO_BREAK_SPACES = /[\u00a0\u202f]/g;
const IGNORED_IN_SEARCH = new RegExp(`[-.:~|।॥ᱸ-᱿'’${INVISIBLE_RANGES}]+`, 'g');

/**
 * Returns the clean spelling of `text`: marks for their ASCII substitutes, ᱾
 * for other sentence ends, and no invisible characters or outer spaces. Latin
 * case is kept.
 *
 * A period or colon after a word's last vowel is either a mark or punctuation.
 * `frequencies` selects the more frequent word; without it, the period is ᱾
 * and the colon is ᱺ.
 */
export function normalizeSpelling(
  text: string,
  frequencies?: WordFrequencies,
): string {
  if (!NONSTANDARD_CHARACTER.test(text)) {
    return text.trim();
  }
  return mergeNasalMarks(
    text
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(NO_BREAK_SPACES, ' ')
      .replace(/’/g, "'")
      .replace(/[|।॥]/g, MUCAAD)
      .replace(/([ᱚᱟᱤᱩᱮᱳ]ᱸ?)\.(?=[ᱚ-᱾,?!~]|-[ᱚ-ᱷ])/g, `$1${GAAHLAA_TTUDDAAG}`)
      .replace(/([ᱚᱟᱤᱩᱮᱳ]):(?=[ᱚ-ᱽ])/g, `$1${MU_GAAHLAA_TTUDDAAG}`)
      .replace(/([ᱚ-ᱽ])~/g, `$1${RELAA}`)
      .replace(/([ᱚ-ᱽ])-(?=[ᱚ-ᱷ])/g, `$1${PHAARKAA}`)
      .replace(/([ᱚ-ᱽ]+)(\.+|:)/g, (_, word: string, punctuation: string) =>
        resolveWordEnding(word, punctuation, frequencies),
      )
      .replace(/([ᱚ-ᱽ] )\.(?!\S)/g, `$1${MUCAAD}`),
  ).trim();
}

function mergeNasalMarks(text: string): string {
  return text.replace(/ᱸᱹ|ᱹᱸ/g, MU_GAAHLAA_TTUDDAAG);
}

function resolveWordEnding(
  word: string,
  punctuation: string,
  frequencies: WordFrequencies | undefined,
): string {
  if (punctuation.length > 1) {
    return word + punctuation;
  }
  const isPeriod = punctuation === '.';
  const markedWord = mergeNasalMarks(
    word + (isPeriod ? GAAHLAA_TTUDDAAG : MU_GAAHLAA_TTUDDAAG),
  );
  const isMark =
    /[ᱚᱟᱤᱩᱮᱳ]ᱸ?$/.test(word) &&
    (frequencies
      ? frequencies.getFrequency(markedWord) > frequencies.getFrequency(word)
      : !isPeriod);
  return isMark ? markedWord : word + (isPeriod ? MUCAAD : punctuation);
}

/**
 * Returns a key that is equal for all spellings of `text`. It has no marks,
 * mark substitutes, sentence ends, apostrophes or case, and single spaces.
 * No rule depends on context, so a part of a text gives a part of its key.
 */
export function createSearchKey(text: string): string {
  return text
    .replace(IGNORED_IN_SEARCH, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .toLowerCase();
}

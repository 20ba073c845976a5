import type { Lexicon } from '../lexicon';
import { convertIndicToPhonemes, getIndicScript } from './indicPhonemes';
import { readSantaliWord, spellForeignWord, splitCompound } from './readings';
import {
  segmentIndic,
  segmentSantaliIndic,
  segmentSantaliOdia,
} from './rules/indicRules';

/** `unknown` lets the words decide. */
export type IndicLanguage = 'santali' | 'other' | 'unknown';

/** Spellings that Santali uses in these scripts, and Hindi, Bengali and Odia rarely do. */
const SANTALI_SPELLINGS = [
  // ᱟᱹ: a nukta or a period after the sign aa, or the Bengali length mark alone.
  '[\\u093e\\u0906]\\u093c|[\\u0b3e\\u0b06]\\.(?!$)|\\u09d7',
  // A checked ᱜ: ∞, or a visarga after the sign aa.
  '∞|\\u093e\\u0903|\\u09be\\u0983',
  // A virama that ends a word. In Hindi it follows an inherent vowel.
  '[\\u0905-\\u0914\\u093e-\\u094c][कचतप]\\u094d$',
  '\\u0b4d(?![\\u0b15-\\u0b39\\u0b5f\\u0b71])',
  // The palatal or velar nasal outside a conjunct.
  '(?:^|[^\\u094d\\u09cd\\u0b4d])[ञङঞଞ](?![\\u094d\\u09cd\\u0b4d].)',
];

/** A text is Santali if this share of its words has such a spelling. */
const MIN_SANTALI_WORD_SHARE = 0.25;
/** Fewer words cannot show their language, and this is a Santali keyboard. */
const MIN_FOREIGN_WORD_COUNT = 3;
/** A word this rare may be two words that the writer ran together. */
const MAX_COMPOUND_READING_SCORE = -14;

function transliterateSantaliWord(
  word: string,
  hasSantaliSpelling: boolean,
  lexicon: Lexicon,
): string {
  const segmentWord =
    getIndicScript(word) === 'odia' ? segmentSantaliOdia : segmentSantaliIndic;
  const segments = segmentWord(convertIndicToPhonemes(word, true));
  const reading = readSantaliWord(segments, lexicon);
  const mayBeCompound =
    hasSantaliSpelling && reading.score < MAX_COMPOUND_READING_SCORE;
  const text =
    (mayBeCompound && splitCompound(segments, lexicon)) || reading.text;
  // A final period ends the sentence, unless it stood for ᱹ.
  const isMark =
    /[ᱹᱺ]$/.test(text) || (hasSantaliSpelling && /\u0b3e\.$/.test(word));
  return word.endsWith('.') && !isMark ? `${text}.` : text;
}

function transliterateForeignWord(word: string, lexicon: Lexicon): string {
  return word.replace(/[^.]+/g, letters =>
    spellForeignWord(
      segmentIndic(convertIndicToPhonemes(letters, false)),
      lexicon,
    ),
  );
}

/** Writes each of a text's Devanagari, Bengali and Odia words in Ol Chiki. */
export function transliterateIndicWords(
  words: string[],
  language: IndicLanguage,
  lexicon: Lexicon,
): string[] {
  const pattern = new RegExp(SANTALI_SPELLINGS.join('|'));
  const hasSantaliSpellings = words.map(
    word => language !== 'other' && pattern.test(word),
  );
  const isSantaliText =
    language === 'santali' ||
    (language === 'unknown' && words.length < MIN_FOREIGN_WORD_COUNT) ||
    hasSantaliSpellings.filter(Boolean).length >=
      words.length * MIN_SANTALI_WORD_SHARE;
  return words.map((word, index) =>
    isSantaliText || hasSantaliSpellings[index]
      ? transliterateSantaliWord(word, hasSantaliSpellings[index], lexicon)
      : transliterateForeignWord(word, lexicon),
  );
}

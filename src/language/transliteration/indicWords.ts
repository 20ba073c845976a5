import type { Lexicon } from '../lexicon';
import { convertIndicToPhonemes } from './indicPhonemes';
import { findBestReading } from './readings';
import { segmentIndic, segmentSantaliIndic } from './rules/indicRules';

/** Spellings that Santali uses in these scripts, and Hindi, Bengali and Odia do not. */
const SANTALI_SPELLINGS = [
  // ᱟᱹ: a nukta or a period after ा, or the Bengali length mark alone.
  '[\\u093e\\u0906]\\u093c|[\\u0b3e\\u0b06]\\.[\\u0b00-\\u0b7f]|\\u09d7',
  // A checked ᱜ: ∞, or a visarga after ा.
  '[\\u0b00-\\u0b7f]∞|\\u093e\\u0903|\\u09be\\u0983',
  // A virama that ends a word. Hindi has it after an inherent vowel only.
  '[\\u0905-\\u0914\\u093e-\\u094c][कचतप]\\u094d(?![\\u0915-\\u0939\\u200c\\u200d])',
  '\\u0b4d(?![\\u0b15-\\u0b39\\u0b5f\\u0b71])',
  // ञ, ঞ or ଞ at the start of a word.
  '(?:^|\\s)[ञঞଞ]',
];

export function hasSantaliOrthography(text: string): boolean {
  return new RegExp(SANTALI_SPELLINGS.join('|')).test(text);
}

export function transliterateIndicWord(
  word: string,
  isSantali: boolean,
  lexicon: Lexicon,
): string {
  const segmentWord = isSantali ? segmentSantaliIndic : segmentIndic;
  const { text } = findBestReading(
    segmentWord(convertIndicToPhonemes(word, isSantali)),
    lexicon,
  );
  // A final period ends the sentence, unless it stood for ᱹ.
  return word.endsWith('.') && !/[ᱹᱺ]$/.test(text) ? `${text}.` : text;
}

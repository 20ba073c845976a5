import type { Lexicon } from '../lexicon';
import { DIGITS, DOUBLE_MUCAAD, MUCAAD } from '../olChiki';
import { transliterateIndicWords, type IndicLanguage } from './indicWords';
import { transliterateLatinWords, type LatinLanguage } from './latinWords';
import { createPronunciationTable } from './pronunciationTable';

export type SpokenLanguage = 'sat' | 'hi' | 'en' | 'bn' | 'or';

export interface Transliterator {
  /**
   * Writes the Latin, Devanagari, Bengali and Odia words and digits of `text` in
   * Ol Chiki. Without `spokenLanguage`, the words decide how they are read.
   */
  transliterate(text: string, spokenLanguage?: SpokenLanguage): string;
}

interface TransliteratorOptions {
  lexicon: Lexicon;
  /** Called once, at the first Latin word. With null, English is read by rule. */
  loadPronunciationModel: () => ArrayBuffer | null;
}

/* Pattern sources: a literal would be compiled when the engine starts. */
const LATIN_LETTER = '[\\p{Script=Latin}\\u{1d400}-\\u{1d6a3}]';
const LATIN_RUN = `${LATIN_LETTER}(?:${LATIN_LETTER}|[\\u0300-\\u036fʼ˺])*`;
/** An apostrophe can mark a checked consonant, and -a is the suffix of menak’-a. */
const LATIN_WORD = `${LATIN_RUN}(?:['’]${LATIN_RUN})*['’]?(?:-[aA][eEyY]?(?!-|${LATIN_LETTER}))?`;
/** The letters and signs of each block, without its digits and symbols. */
const [DEVANAGARI_RUN, BENGALI_RUN, ODIA_RUN] = [
  '\\u0900-\\u0963\\u0971-\\u097f',
  '\\u0980-\\u09e3\\u09f0\\u09f1\\u09fc\\u09fe',
  '\\u0b00-\\u0b63\\u0b71',
].map(letters => `[${letters}][${letters}\\u200c\\u200d]*`);
/**
 * Santali in Odia script adds a period for ᱹ, ∞ for a checked ᱜ, and at times a
 * hyphen before another checked consonant.
 */
const INDIC_WORD = `${DEVANAGARI_RUN}|${BENGALI_RUN}|${ODIA_RUN}(?:[∞.]${ODIA_RUN})*(?:∞|-[ଜଦବ]\\u0b4d(?!${ODIA_RUN}))?\\.?`;
/** The digit of a keycap emoji stays. */
const DIGIT = '[0-9०-९০-৯୦-୯０-９](?![\\ufe0f\\u20e3])';

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const isIndic = /[०-୯]/.test(digit);
  // Indic digits begin at 6 in their row of 16 code points, and the others at 0.
  return DIGITS[(codePoint % 16) - (isIndic ? 6 : 0)];
}

/** Hindi, Bengali and Odia recognizers use Latin letters for English words. */
function getLanguagesByScript(
  spokenLanguage?: SpokenLanguage,
): [LatinLanguage, IndicLanguage] {
  if (spokenLanguage === undefined) {
    return ['unknown', 'unknown'];
  }
  return spokenLanguage === 'sat'
    ? ['santali', 'santali']
    : ['english', 'other'];
}

/** Converts all matches together, since a word's neighbours show its language. */
function replaceWords(
  text: string,
  wordPattern: string,
  convertWords: (words: string[]) => string[],
): string {
  const pattern = new RegExp(wordPattern, 'gu');
  const words = convertWords(text.match(pattern) ?? []);
  let wordIndex = 0;
  return text.replace(pattern, () => words[wordIndex++]);
}

export function createTransliterator({
  lexicon,
  loadPronunciationModel,
}: TransliteratorOptions): Transliterator {
  const pronunciations = createPronunciationTable(loadPronunciationModel);
  return {
    transliterate(text, spokenLanguage) {
      const [latinLanguage, indicLanguage] =
        getLanguagesByScript(spokenLanguage);
      const withoutLatin = replaceWords(
        text.normalize('NFC'),
        LATIN_WORD,
        words =>
          transliterateLatinWords(
            words,
            latinLanguage,
            lexicon,
            pronunciations,
          ),
      );
      return replaceWords(withoutLatin, INDIC_WORD, words =>
        transliterateIndicWords(words, indicLanguage, lexicon),
      )
        .replace(new RegExp(DIGIT, 'g'), convertDigit)
        .replace(/॥|।।/g, DOUBLE_MUCAAD)
        .replace(/[।৷]/g, MUCAAD)
        .replace(/[॰৽]/g, '.');
    },
  };
}

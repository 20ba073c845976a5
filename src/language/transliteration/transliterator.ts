import type { Lexicon } from '../lexicon';
import { DIGITS, DOUBLE_MUCAAD, MUCAAD } from '../olChiki';
import { hasSantaliOrthography, transliterateIndicWord } from './indicWords';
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

export interface TransliteratorOptions {
  lexicon: Lexicon;
  /** Called once, at the first Latin word. With null, English is read by rule. */
  loadPronunciationModel: () => ArrayBuffer | null;
}

/* Pattern sources: a literal would be compiled when the engine starts. */
const LATIN_LETTER = '[\\p{Script=Latin}\\u{1d400}-\\u{1d6a3}]';
const LATIN_RUN = `${LATIN_LETTER}(?:${LATIN_LETTER}|[\\u0300-\\u036fʼ˺])*`;
/** An apostrophe can mark a checked consonant, and -a is the suffix of menak’-a. */
const LATIN_WORD = `(?:${LATIN_RUN})(?:['’]${LATIN_RUN})*['’]?(?:-[aA][eEyY]?(?!-|${LATIN_LETTER}))?`;
const INDIC_BLOCKS = ['\\u0900-\\u097f', '\\u0980-\\u09ff', '\\u0b00-\\u0b7f'];
const INDIC_WORD = INDIC_BLOCKS.map(
  block => `(?:(?=[\\p{L}\\p{M}])[${block}][\\u200c\\u200d]*)+`,
);
/** Santali in Odia script adds ∞ for a checked ᱜ, and a period for ᱹ. */
const ODIA_WORD = `(?:${INDIC_WORD[2]}∞?(?:\\.(?=[${INDIC_BLOCKS[2]}]))?)+\\.?`;
/** The digit of a keycap emoji stays. */
const DIGIT = '[0-9०-९০-৯୦-୯０-９](?![\\ufe0f\\u20e3])';

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const isIndic = /[०-୯]/.test(digit);
  // Indic digits begin at 6 in their row of 16 code points, and the others at 0.
  return DIGITS[(codePoint % 16) - (isIndic ? 6 : 0)];
}

function getLatinLanguage(spokenLanguage?: SpokenLanguage): LatinLanguage {
  if (spokenLanguage === undefined) {
    return 'unknown';
  }
  // Hindi, Bengali and Odia recognizers use Latin letters for English words.
  return spokenLanguage === 'sat' ? 'santali' : 'english';
}

export function createTransliterator({
  lexicon,
  loadPronunciationModel,
}: TransliteratorOptions): Transliterator {
  const pronunciations = createPronunciationTable(loadPronunciationModel);

  function replaceLatinWords(text: string, language: LatinLanguage): string {
    const pattern = new RegExp(LATIN_WORD, 'gu');
    const words = transliterateLatinWords(
      text.match(pattern) ?? [],
      language,
      lexicon,
      pronunciations,
    );
    let wordIndex = 0;
    return text.replace(pattern, () => words[wordIndex++]);
  }

  function replaceIndicWords(text: string, isSantali: boolean): string {
    return text.replace(
      new RegExp([INDIC_WORD[0], INDIC_WORD[1], ODIA_WORD].join('|'), 'gu'),
      word => transliterateIndicWord(word, isSantali, lexicon),
    );
  }

  return {
    transliterate(text, spokenLanguage) {
      const source = text.normalize('NFC');
      const isSantali = spokenLanguage
        ? spokenLanguage === 'sat'
        : hasSantaliOrthography(source);
      return replaceIndicWords(
        replaceLatinWords(source, getLatinLanguage(spokenLanguage)),
        isSantali,
      )
        .replace(new RegExp(DIGIT, 'g'), convertDigit)
        .replace(/॥|।।/g, DOUBLE_MUCAAD)
        .replace(/[।৷]/g, MUCAAD)
        .replace(/[॰৽]/g, '.');
    },
  };
}

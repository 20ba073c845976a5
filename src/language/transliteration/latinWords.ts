import type { Lexicon } from '../lexicon';
import { guessEnglishPhonemes, hasEnglishSpelling } from './englishPhonemes';
import {
  convertLatinToPhonemes,
  hasSantaliDiacritics,
  segmentEverydayLatin,
  segmentScholarlyLatin,
} from './latinSegments';
import type { PronunciationTable } from './pronunciationTable';
import { findBestReading, UNKNOWN_WORD_SCORE } from './readings';
import { segmentEnglish } from './rules/englishRules';

/** `unknown` lets the words decide. */
export type LatinLanguage = 'santali' | 'english' | 'unknown';

interface LatinWord {
  santaliText: string;
  /** Null for a word that cannot be English. */
  englishPhonemes: string | null;
  /** The log odds that the word, taken alone, is English. */
  englishLogOdds: number;
}

/** This is a Santali keyboard: "are" and "gate" alone are ᱟᱨᱮ and ᱜᱟᱛᱮ. */
const ENGLISH_LOG_PRIORS: Record<LatinLanguage, number> = {
  santali: -7,
  unknown: -4,
  english: 7,
};
/** The log odds for a word that neither the table nor the lexicon has. */
const ENGLISH_SPELLING_LOG_ODDS = 8;
const UNLISTED_WORD_LOG_ODDS = -3;
/** Neighbouring words tend to share a language, but one loan proves little. */
const MAX_NEIGHBOUR_LOG_ODDS = 4;
const MAX_CONTEXT_LOG_ODDS = 7;
const CONTEXT_WORD_COUNT = 3;

function clamp(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}

function analyzeWord(
  word: string,
  lexicon: Lexicon,
  pronunciations: PronunciationTable,
): LatinWord {
  const phonemes = convertLatinToPhonemes(word);
  if (hasSantaliDiacritics(word)) {
    return {
      santaliText: findBestReading(segmentScholarlyLatin(phonemes), lexicon)
        .text,
      englishPhonemes: null,
      englishLogOdds: -Infinity,
    };
  }
  const santali = findBestReading(segmentEverydayLatin(phonemes), lexicon);
  const pronunciation = pronunciations.find(
    phonemes.replace(/’$/, '').replace(/’/g, "'"),
  );
  if (pronunciation) {
    return {
      santaliText: santali.text,
      englishPhonemes: pronunciation.phonemes,
      englishLogOdds: pronunciation.logProbability - santali.score,
    };
  }
  const letters = phonemes.replace(/[^a-z]/g, '');
  const unlistedLogOdds = hasEnglishSpelling(letters)
    ? ENGLISH_SPELLING_LOG_ODDS
    : UNLISTED_WORD_LOG_ODDS;
  const isChecked = /[kctph]’(?!s$)/.test(phonemes);
  return {
    santaliText: santali.text,
    englishPhonemes: guessEnglishPhonemes(letters),
    englishLogOdds:
      (isChecked ? UNLISTED_WORD_LOG_ODDS : unlistedLogOdds) +
      UNKNOWN_WORD_SCORE -
      santali.score,
  };
}

function getContextLogOdds(words: LatinWord[], index: number): number {
  const neighbours = [
    ...words.slice(Math.max(0, index - CONTEXT_WORD_COUNT), index),
    ...words.slice(index + 1, index + 1 + CONTEXT_WORD_COUNT),
  ];
  const sum = neighbours.reduce(
    (total, word) => total + clamp(word.englishLogOdds, MAX_NEIGHBOUR_LOG_ODDS),
    0,
  );
  return clamp(sum, MAX_CONTEXT_LOG_ODDS);
}

/** A final apostrophe is a quotation mark, unless it stood for a checked consonant. */
function getClosingQuote(latinWord: string, olChikiWord: string): string {
  const isQuote = /['’]$/.test(latinWord) && !/[ᱜᱡᱫᱵ]ᱽ?$/.test(olChikiWord);
  return isQuote ? latinWord.slice(-1) : '';
}

/** Writes each of a text's Latin words as Santali or, by sound, as English. */
export function transliterateLatinWords(
  words: string[],
  language: LatinLanguage,
  lexicon: Lexicon,
  pronunciations: PronunciationTable,
): string[] {
  const analyses = words.map(word =>
    analyzeWord(word, lexicon, pronunciations),
  );
  return analyses.map((word, index) => {
    const logOdds =
      word.englishLogOdds +
      ENGLISH_LOG_PRIORS[language] +
      (language === 'unknown' ? getContextLogOdds(analyses, index) : 0);
    const text =
      word.englishPhonemes !== null && logOdds > 0
        ? findBestReading(segmentEnglish(word.englishPhonemes), lexicon).text
        : word.santaliText;
    return text + getClosingQuote(words[index], text);
  });
}

import { clampValue, sumValues } from '../../math/numbers';
import type { Lexicon } from '../lexicon';
import {
  guessEnglishPhonemes,
  hasEnglishSpelling,
  hasIndianSpelling,
} from './englishPhonemes';
import { convertLatinToPhonemes, hasSantaliDiacritics } from './latinPhonemes';
import type { PronunciationTable } from './pronunciationTable';
import {
  readSantaliWord,
  spellForeignWord,
  UNKNOWN_WORD_SCORE,
} from './readings';
import { segmentEnglish } from './rules/englishRules';
import { segmentEverydayLatin } from './rules/everydayRules';
import { segmentScholarlyLatin } from './rules/scholarlyRules';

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
  santali: -5,
  unknown: -2,
  english: 7,
};
/** A word on its own is hardly an English function word, however frequent those are. */
const MAX_LONE_WORD_LOG_PROBABILITY = -8;
/** Added for a word that is in the English table and has no Santali reading. */
const UNATTESTED_WORD_LOG_ODDS = 4;
const SPELLING_LOG_ODDS = { indian: -10, neutral: -3, english: 8 };
/** Neighbouring words tend to share a language, but one loan proves little. */
const MAX_NEIGHBOUR_LOG_ODDS = 5;
const MAX_CONTEXT_LOG_ODDS = 11;
const CONTEXT_WORD_COUNT = 3;

function limitMagnitude(value: number, limit: number): number {
  return clampValue(value, -limit, limit);
}

/** Returns the log odds of English for a word that the table lacks, from its letters. */
function getSpellingLogOdds(phonemes: string): number {
  if (hasIndianSpelling(phonemes)) {
    return SPELLING_LOG_ODDS.indian;
  }
  return SPELLING_LOG_ODDS[
    hasEnglishSpelling(phonemes) ? 'english' : 'neutral'
  ];
}

function analyzeWord(
  word: string,
  maxLogProbability: number,
  lexicon: Lexicon,
  pronunciations: PronunciationTable,
): LatinWord {
  const phonemes = convertLatinToPhonemes(word);
  if (hasSantaliDiacritics(word)) {
    return {
      santaliText: readSantaliWord(segmentScholarlyLatin(phonemes), lexicon)
        .text,
      englishPhonemes: null,
      englishLogOdds: -Infinity,
    };
  }
  const santali = readSantaliWord(segmentEverydayLatin(phonemes), lexicon);
  const letters = phonemes.replace(/[^a-z]/g, '');
  const pronunciation = pronunciations.findWord(
    phonemes.replace(/’$/, '').replace(/’/g, "'"),
  );
  const listedLogOdds = santali.isAttested ? 0 : UNATTESTED_WORD_LOG_ODDS;
  return {
    santaliText: santali.text,
    englishPhonemes: pronunciation?.phonemes ?? guessEnglishPhonemes(letters),
    englishLogOdds: pronunciation
      ? Math.min(pronunciation.logProbability, maxLogProbability) -
        santali.score +
        listedLogOdds
      : getSpellingLogOdds(phonemes) + UNKNOWN_WORD_SCORE - santali.score,
  };
}

function getContextLogOdds(words: LatinWord[], index: number): number {
  const neighbours = [
    ...words.slice(Math.max(0, index - CONTEXT_WORD_COUNT), index),
    ...words.slice(index + 1, index + 1 + CONTEXT_WORD_COUNT),
  ];
  const logOdds = neighbours.map(word =>
    limitMagnitude(word.englishLogOdds, MAX_NEIGHBOUR_LOG_ODDS),
  );
  return limitMagnitude(sumValues(logOdds), MAX_CONTEXT_LOG_ODDS);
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
  const maxLogProbability =
    words.length === 1 ? MAX_LONE_WORD_LOG_PROBABILITY : 0;
  const analyses = words.map(word =>
    analyzeWord(word, maxLogProbability, lexicon, pronunciations),
  );
  return analyses.map((word, index) => {
    const logOdds =
      word.englishLogOdds +
      ENGLISH_LOG_PRIORS[language] +
      (language === 'unknown' ? getContextLogOdds(analyses, index) : 0);
    const text =
      word.englishPhonemes !== null && logOdds > 0
        ? spellForeignWord(segmentEnglish(word.englishPhonemes), lexicon)
        : word.santaliText;
    return text + getClosingQuote(words[index], text);
  });
}

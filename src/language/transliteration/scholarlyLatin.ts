import type { Lexicon } from '../lexicon';
import { convertLatinToPhonemes, segmentScholarlyLatin } from './latinSegments';
import { readSantaliWord } from './readings';

export interface ScholarlyTransliteration {
  text: string;
  /** Whether every word of `text` is in the lexicon. */
  isAttested: boolean;
}

/** Converts a dictionary headword, where a letter without a diacritic is meant as such. */
export function transliterateScholarlyLatin(
  headword: string,
  lexicon: Lexicon,
): ScholarlyTransliteration {
  const readings = convertLatinToPhonemes(headword)
    .split(/\s+|-(?![ae])/)
    .map(phonemes => readSantaliWord(segmentScholarlyLatin(phonemes), lexicon))
    .filter(reading => reading.text !== '');
  return {
    text: readings.map(reading => reading.text).join(' '),
    isAttested:
      readings.length > 0 && readings.every(reading => reading.isAttested),
  };
}

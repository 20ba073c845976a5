import type { Lexicon } from '../lexicon';
import { convertLatinToPhonemes } from './latinPhonemes';
import { readSantaliWord } from './readings';
import { segmentScholarlyLatin } from './rules/scholarlyRules';
import type { Segment } from './segments';

interface ScholarlyTransliteration {
  text: string;
  /** Whether every word of `text` is in the lexicon. */
  isAttested: boolean;
}

const MAX_SHORT_WORD_SEGMENT_COUNT = 5;
const MAX_SHORT_WORD_COST = 0.5;
const MAX_LONG_WORD_COST = 1.5;

/** A short word that gains or loses a mark is another word: dag is not ᱫᱟᱜ. */
function removeCostlySpellings(segments: Segment[]): Segment[] {
  const maxCost =
    segments.length <= MAX_SHORT_WORD_SEGMENT_COUNT
      ? MAX_SHORT_WORD_COST
      : MAX_LONG_WORD_COST;
  return segments.map(segment =>
    Object.fromEntries(
      Object.entries(segment).filter(([, cost]) => cost <= maxCost),
    ),
  );
}

/** Converts a dictionary headword, where a letter without a diacritic is meant as such. */
export function transliterateScholarlyLatin(
  headword: string,
  lexicon: Lexicon,
): ScholarlyTransliteration {
  const readings = convertLatinToPhonemes(headword)
    .split(/\s+|-(?![ae])/)
    .map(phonemes =>
      readSantaliWord(
        removeCostlySpellings(segmentScholarlyLatin(phonemes)),
        lexicon,
      ),
    )
    .filter(reading => reading.text !== '');
  return {
    text: readings.map(reading => reading.text).join(' '),
    isAttested:
      readings.length > 0 && readings.every(reading => reading.isAttested),
  };
}

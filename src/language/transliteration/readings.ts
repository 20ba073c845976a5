import type { Lexicon } from '../lexicon';
import type { Segment } from './segments';
import { searchBeams, spellByRule, type Beam } from './spellingSearch';

/** One way to write a source word in Ol Chiki. */
export interface Reading {
  text: string;
  /** The log of the word's share of Santali text, less the cost of its spelling. */
  score: number;
  isAttested: boolean;
}

const TOTAL_FREQUENCY = 1500;
/** A transcript or a headword is spelled more carefully than chat, which the costs describe. */
const COST_WEIGHT = 2;
/** A known word that scores less loses to the spelling by rule. */
export const UNKNOWN_WORD_SCORE = -17;
const MIN_STEM_SEGMENT_COUNT = 3;
const MAX_STEM_COST = 2.5;
/** A stem may be this much less likely for each further segment that it covers. */
const STEM_SCORE_PER_SEGMENT = 2;

function findKnownWord(beam: Beam, lexicon: Lexicon): Reading | null {
  let best: Reading | null = null;
  for (const { text, cost } of beam) {
    const score =
      Math.log(lexicon.getFrequency(text) / TOTAL_FREQUENCY) -
      COST_WEIGHT * cost;
    if (score > (best?.score ?? UNKNOWN_WORD_SCORE)) {
      best = { text, score, isAttested: true };
    }
  }
  return best;
}

/**
 * Santali chains suffixes, so an unknown word often begins with a known one.
 * That stem keeps its spelling, and the rest is spelled by rule.
 */
export function spellUnknownWord(
  segments: Segment[],
  beams: Beam[],
  lexicon: Lexicon,
): string {
  let bestScore = -Infinity;
  let stemText = '';
  let stemSegmentCount = 0;
  for (let count = MIN_STEM_SEGMENT_COUNT; count < segments.length; count++) {
    const stem = findKnownWord(
      beams[count].filter(spelling => spelling.cost <= MAX_STEM_COST),
      lexicon,
    );
    if (stem && stem.score + count * STEM_SCORE_PER_SEGMENT > bestScore) {
      bestScore = stem.score + count * STEM_SCORE_PER_SEGMENT;
      stemText = stem.text;
      stemSegmentCount = count;
    }
  }
  return spellByRule(segments.slice(stemSegmentCount), stemText);
}

/** Returns the likeliest known word that `segments` can spell, or else a spelling by rule. */
export function findBestReading(
  segments: Segment[],
  lexicon: Lexicon,
): Reading {
  const beams = searchBeams(segments, lexicon);
  return (
    findKnownWord(beams[segments.length], lexicon) ?? {
      text: spellUnknownWord(segments, beams, lexicon),
      score: UNKNOWN_WORD_SCORE,
      isAttested: false,
    }
  );
}

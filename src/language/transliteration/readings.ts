import { BASE_FREQUENCY_TOTAL, type Lexicon } from '../lexicon';
import type { Segment } from './segments';
import { searchBeams, spellByRule, type Beam } from './spellingSearch';

/** One way to write a source word in Ol Chiki. */
interface Reading {
  text: string;
  /** The log of the word's share of Santali text, less the cost of its spelling. */
  score: number;
  isAttested: boolean;
}

/** A transcript or a headword is spelled with more care than chat, which the costs describe. */
const COST_WEIGHT = 2;
/** A known word that scores less loses to the spelling by rule. */
export const UNKNOWN_WORD_SCORE = -19;
/** A higher frequency is no evidence for a foreign word: "said" is not ᱥᱮᱫ. */
const MAX_LOAN_LOG_PROBABILITY = -11;
/** For each segment after the second: a short word that changes is another word. */
const MAX_LOAN_COST_PER_SEGMENT = 0.6;
const MIN_STEM_SEGMENT_COUNT = 4;
const MAX_STEM_COST = 1.5;
/** A stem may be this much less likely for each further segment that it covers. */
const STEM_SCORE_PER_SEGMENT = 2;
const MIN_PART_SEGMENT_COUNT = 3;
const MIN_COMPOUND_SCORE = -22;
/** A second word this frequent is a suffix, which stays attached. */
const MIN_SUFFIX_SCORE = -6.5;

function findKnownWord(
  beam: Beam,
  lexicon: Lexicon,
  maxLogProbability = 0,
): Reading | null {
  let best: Reading | null = null;
  for (const { text, cost } of beam) {
    const logProbability = Math.log(
      lexicon.getFrequency(text) / BASE_FREQUENCY_TOTAL,
    );
    const score =
      Math.min(logProbability, maxLogProbability) - COST_WEIGHT * cost;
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
export function readSantaliWord(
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

/** Returns the two known words that `segments` spell, with a space between them, or null. */
export function splitCompound(
  segments: Segment[],
  lexicon: Lexicon,
): string | null {
  const beams = searchBeams(segments, lexicon);
  const lastCount = segments.length - MIN_PART_SEGMENT_COUNT;
  let bestScore = MIN_COMPOUND_SCORE;
  let compound: string | null = null;
  for (let count = MIN_PART_SEGMENT_COUNT; count <= lastCount; count++) {
    const first = findKnownWord(beams[count], lexicon);
    if (first) {
      const second = readSantaliWord(segments.slice(count), lexicon);
      if (first.score + second.score > bestScore) {
        bestScore = first.score + second.score;
        compound =
          second.score < MIN_SUFFIX_SCORE
            ? `${first.text} ${second.text}`
            : null;
      }
    }
  }
  return compound;
}

/** Returns the spelling that Santali writers use for a loan, or else one by rule. */
export function spellForeignWord(
  segments: Segment[],
  lexicon: Lexicon,
): string {
  const maxCost = (segments.length - 2) * MAX_LOAN_COST_PER_SEGMENT;
  const beam = searchBeams(segments, lexicon)[segments.length].filter(
    spelling => spelling.cost <= maxCost,
  );
  return (
    findKnownWord(beam, lexicon, MAX_LOAN_LOG_PROBABILITY)?.text ??
    spellByRule(segments)
  );
}

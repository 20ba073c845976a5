const BIGRAM_WEIGHT = 0.6;
const UNIGRAM_WEIGHT = 0.4;

/** Added to a word's frequency for each use, up to `MAX_LEARNED_COUNT` uses. */
export const LEARNED_WORD_WEIGHT = 5;
export const MAX_LEARNED_COUNT = 20;
/** Added to a bigram's count for each use. */
export const LEARNED_BIGRAM_WEIGHT = 6;

export interface ScoreTotals {
  /** The sum of the previous word's bigram counts; null without a previous word. */
  bigramTotal: number | null;
  frequencyTotal: number;
}

export function computeScore(
  bigramCount: number,
  frequency: number,
  { bigramTotal, frequencyTotal }: ScoreTotals,
): number {
  const unigramShare = frequency > 0 ? frequency / frequencyTotal : 0;
  if (bigramTotal === null) {
    return unigramShare;
  }
  const bigramShare = bigramCount > 0 ? bigramCount / bigramTotal : 0;
  return BIGRAM_WEIGHT * bigramShare + UNIGRAM_WEIGHT * unigramShare;
}

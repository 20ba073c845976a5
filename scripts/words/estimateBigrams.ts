/**
 * Estimates bigram counts by interpolated absolute discounting. The count that
 * a word's row gives up goes to the row of its ending, as in Kneser-Ney.
 */
import { getEndingContexts } from '../../src/engine/prediction/modelFormat';
import { isWord } from '../../src/language/tokenizer';
import { sumValues } from '../../src/math/numbers';
import type { Sentence } from './corpus';
import {
  BACKOFF_WORD,
  ensureMap,
  type Counts,
  type NestedCounts,
} from './wordTables';

/** Occurrences taken from each bigram. */
const WORD_DISCOUNT = 0.8;
const ENDING_DISCOUNT = 0.95;
/** Added to each row's back-off, so that a rare word relies on its ending. */
const BACKOFF_PRIOR_COUNT = 2;
/** A row takes as many bytes in the model as this many bigrams, and must gain as much. */
const ROW_COST = 5;
const MIN_ENDING_SUCCESSOR_COUNT = 200;
/** A row's total grows with the root of its evidence, so that the user's bigrams still count. */
const TOTAL_SCALE = 10;
const TOTAL_EXPONENT = 0.4;
const ENDING_TOTAL = 10;

interface Evidence {
  weight: number;
  occurrenceCount: number;
}
type Rows = Map<string, Map<string, Evidence>>;

function addEvidence(
  rows: Rows,
  context: string,
  word: string,
  weight: number,
): void {
  const row = ensureMap(rows, context);
  const evidence = row.get(word) ?? { weight: 0, occurrenceCount: 0 };
  evidence.weight += weight;
  evidence.occurrenceCount++;
  row.set(word, evidence);
}

function getDiscountedWeight(evidence: Evidence, discount: number): number {
  return evidence.weight * (1 - discount / evidence.occurrenceCount);
}

/** Returns the row's discounted weights, with the remainder under `BACKOFF_WORD`. */
function discountRow(row: Map<string, Evidence>, discount: number): Counts {
  const counts: Counts = new Map();
  let remainder = BACKOFF_PRIOR_COUNT;
  row.forEach((evidence, word) => {
    const count = getDiscountedWeight(evidence, discount);
    counts.set(word, count);
    remainder += evidence.weight - count;
  });
  return counts.set(BACKOFF_WORD, remainder);
}

function collectEndingRows(wordRows: Rows): Rows {
  const endingRows: Rows = new Map();
  wordRows.forEach((row, previousWord) => {
    for (const ending of new Set(getEndingContexts(previousWord))) {
      row.forEach((evidence, word) => {
        const weight = evidence.weight / evidence.occurrenceCount;
        addEvidence(endingRows, ending, word, weight);
      });
    }
  });
  return new Map(
    [...endingRows].filter(([, row]) => row.size >= MIN_ENDING_SUCCESSOR_COUNT),
  );
}

/**
 * Returns the `maxBigramCount` bigrams with the most evidence. `shares` holds
 * each lowercase word's share of the lexicon; other words are left out.
 */
export function estimateBigrams(
  sentences: Sentence[],
  shares: Counts,
  maxBigramCount: number,
): NestedCounts {
  const wordRows: Rows = new Map();
  for (const { occurrences, weight } of sentences) {
    for (const { word, previousWord } of occurrences) {
      if (previousWord !== null && shares.has(word)) {
        addEvidence(wordRows, previousWord, word, weight);
      }
    }
  }
  const rows: NestedCounts = new Map();
  wordRows.forEach((row, context) => {
    if (shares.has(context) || !isWord(context)) {
      rows.set(context, discountRow(row, WORD_DISCOUNT));
    }
  });
  collectEndingRows(wordRows).forEach((row, context) =>
    rows.set(context, discountRow(row, ENDING_DISCOUNT)),
  );
  pruneRows(rows, shares, maxBigramCount);
  rows.forEach((row, context) => {
    const evidence = sumValues(row.values());
    const total = wordRows.has(context)
      ? TOTAL_SCALE * evidence ** TOTAL_EXPONENT
      : ENDING_TOTAL;
    row.forEach((count, word) => row.set(word, (count * total) / evidence));
  });
  return rows;
}

/** Moves the bigrams that tell least beyond their word's own share into the back-off. */
function pruneRows(
  rows: NestedCounts,
  shares: Counts,
  maxBigramCount: number,
): void {
  const bigrams: { row: Counts; word: string; gain: number }[] = [];
  for (const row of rows.values()) {
    const total = sumValues(row.values());
    row.forEach((count, word) => {
      const share = shares.get(word);
      if (share) {
        const gain = count * Math.log1p(count / total / share);
        bigrams.push({ row, word, gain });
      }
    });
  }
  bigrams.sort((first, second) => second.gain - first.gain);
  for (const { row, word } of bigrams.slice(maxBigramCount)) {
    row.set(BACKOFF_WORD, (row.get(BACKOFF_WORD) ?? 0) + (row.get(word) ?? 0));
    row.delete(word);
  }
  const keptBigrams = bigrams.slice(0, maxBigramCount);
  const minGain = keptBigrams[keptBigrams.length - 1].gain;
  const rowGains = new Map<Counts, number>();
  for (const { row, gain } of keptBigrams) {
    rowGains.set(row, (rowGains.get(row) ?? 0) + gain - minGain);
  }
  rows.forEach((row, context) => {
    if ((rowGains.get(row) ?? 0) <= ROW_COST * minGain) {
      rows.delete(context);
    }
  });
}

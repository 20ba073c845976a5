import { findCorrectedPrefixes } from './corrections';
import type { Ranker } from './ranker';
import { findSuffixedWords } from './suffixedWords';
import { CANDIDATE_COUNT, type KeyNeighbours } from './types';
import type { Vocabulary } from './vocabulary';
import { compareScoredWords, type ScoredWord } from './wordStream';

/** Alternatives are searched when fewer than three exact completions reach this score. */
const MIN_LIKELY_SCORE = 0.0001;

const CONTRACTION_ENDING = /(?:[dmst]|ll|re|ve)$/;

/** Returns the first `CANDIDATE_COUNT` distinct words of `words`. */
function selectDistinctWords(words: ScoredWord[]): ScoredWord[] {
  const best: ScoredWord[] = [];
  for (const scored of words) {
    if (
      best.length < CANDIDATE_COUNT &&
      !best.some(({ word }) => word === scored.word)
    ) {
      best.push(scored);
    }
  }
  return best;
}

function selectBestWords(words: ScoredWord[]): ScoredWord[] {
  return selectDistinctWords([...words].sort(compareScoredWords));
}

function getThresholdScore(best: ScoredWord[]): number {
  return best[CANDIDATE_COUNT - 1]?.value ?? 0;
}

/** Returns the best of `best` and the completions of `prefix`, scaled by `weight`. */
function addCompletions(
  best: ScoredWord[],
  ranker: Ranker,
  prefix: string,
  weight: number,
): ScoredWord[] {
  const completions = ranker
    .rankCompletions(prefix, getThresholdScore(best) / weight)
    .map(({ word, value }) => ({ word, value: value * weight }));
  return completions.length > 0
    ? selectBestWords([...best, ...completions])
    : best;
}

/** Returns the best lowercase words that begin with one of `prefixes`. */
export function findCompletions(prefixes: string[], ranker: Ranker): string[] {
  let best: ScoredWord[] = [];
  for (const prefix of prefixes) {
    best = addCompletions(best, ranker, prefix, 1);
  }
  return best.map(({ word }) => word);
}

/** Returns the best of `completions`, suffixed stems and corrections. */
function addAlternatives(
  completions: ScoredWord[],
  prefix: string,
  ranker: Ranker,
  keyNeighbours: KeyNeighbours,
): ScoredWord[] {
  const { vocabulary } = ranker;
  let best = selectBestWords([
    ...completions,
    ...findSuffixedWords(prefix, ranker, getThresholdScore(completions)),
  ]);
  for (const correction of findCorrectedPrefixes(
    prefix,
    vocabulary.script,
    vocabulary,
    keyNeighbours,
  )) {
    best = addCompletions(best, ranker, correction.prefix, correction.weight);
  }
  return best;
}

/** Returns whether `prefix` is a contraction without its apostrophe, such as "im". */
function isUnmarkedContraction(
  prefix: string,
  vocabulary: Vocabulary,
): boolean {
  const contraction = prefix.replace(CONTRACTION_ENDING, "'$&");
  return contraction !== prefix && vocabulary.isBundled(contraction);
}

/**
 * Returns the lowercase candidates for `prefix`, best first. The two best exact
 * completions always stay; when few are likely, alternatives compete for the
 * remaining slots.
 */
export function findCandidates(
  prefix: string,
  ranker: Ranker,
  keyNeighbours: KeyNeighbours,
): string[] {
  const { vocabulary } = ranker;
  // The space bar enters a complete word in one tap too, so it is ranked only for a free slot.
  const skippedWord = vocabulary.getCaseMask(prefix) === 0 ? prefix : '';
  const completions = ranker.rankCompletions(
    prefix,
    0,
    word => word !== skippedWord,
  );
  const needsAlternatives =
    prefix !== '' &&
    (getThresholdScore(completions) < MIN_LIKELY_SCORE ||
      isUnmarkedContraction(prefix, vocabulary));
  const best = needsAlternatives
    ? selectDistinctWords([
        ...completions.slice(0, CANDIDATE_COUNT - 1),
        ...addAlternatives(completions, prefix, ranker, keyNeighbours),
      ]).sort(compareScoredWords)
    : completions;
  const words = best.map(({ word }) => word);
  const hasFreeSlot = words.length < CANDIDATE_COUNT && !words.includes(prefix);
  return hasFreeSlot && vocabulary.getFrequency(prefix) > 0
    ? [prefix, ...words]
    : words;
}

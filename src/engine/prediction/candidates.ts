import { findCorrectedPrefixes } from './corrections';
import type { Ranker } from './ranker';
import { findSuffixedWords } from './suffixedWords';
import { CANDIDATE_COUNT, type KeyNeighbours } from './types';
import { compareScoredWords, type ScoredWord } from './wordStream';

/** Exact completions have run short when fewer than three reach this score. */
const MIN_LIKELY_SCORE = 0.00003;

/** Returns the best distinct words of `words`, best first. */
function selectBestWords(words: ScoredWord[]): ScoredWord[] {
  const best: ScoredWord[] = [];
  for (const scored of [...words].sort(compareScoredWords)) {
    if (
      best.length < CANDIDATE_COUNT &&
      !best.some(({ word }) => word === scored.word)
    ) {
      best.push(scored);
    }
  }
  return best;
}

function getScoreToBeat(best: ScoredWord[]): number {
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
    .rankCompletions(prefix, getScoreToBeat(best) / weight)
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

/**
 * Returns the lowercase candidates for `prefix`: its exact completions and,
 * when those run short, suffixed stems and corrections.
 */
export function findCandidates(
  prefix: string,
  ranker: Ranker,
  keyNeighbours: KeyNeighbours,
): string[] {
  const { vocabulary } = ranker;
  // The space bar enters a complete word in one tap too, so it gives up its position.
  const skippedWord = vocabulary.getCaseMask(prefix) === 0 ? prefix : '';
  let best = ranker.rankCompletions(prefix, 0, skippedWord);
  if (prefix !== '' && getScoreToBeat(best) < MIN_LIKELY_SCORE) {
    best = selectBestWords([
      ...best,
      ...findSuffixedWords(prefix, ranker, getScoreToBeat(best)),
    ]);
    for (const correction of findCorrectedPrefixes(
      prefix,
      vocabulary.script,
      vocabulary,
      keyNeighbours,
    )) {
      best = addCompletions(best, ranker, correction.prefix, correction.weight);
    }
  }
  const words = best.map(({ word }) => word);
  const hasRoom = words.length < CANDIDATE_COUNT && !words.includes(prefix);
  return hasRoom && vocabulary.getFrequency(prefix) > 0
    ? [prefix, ...words]
    : words;
}

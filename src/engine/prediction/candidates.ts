import { findCorrectedPrefixes } from './corrections';
import type { Ranker } from './ranker';
import { findSuffixedWords } from './suffixedWords';
import { CANDIDATE_COUNT, type KeyNeighbours } from './types';
import { compareScoredWords, type ScoredWord } from './wordStream';

/** Exact completions have run short when fewer than three reach this score. */
const MIN_LIKELY_SCORE = 0.0001;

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
    ...findSuffixedWords(prefix, ranker, getScoreToBeat(completions)),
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

/**
 * Returns the lowercase candidates for `prefix`. The two best exact completions
 * always come first; when completions run short, alternatives compete for the
 * remaining positions.
 */
export function findCandidates(
  prefix: string,
  ranker: Ranker,
  keyNeighbours: KeyNeighbours,
): string[] {
  const { vocabulary } = ranker;
  // The space bar enters a complete word in one tap too, so it gives up its position.
  const skippedWord = vocabulary.getCaseMask(prefix) === 0 ? prefix : '';
  const completions = ranker.rankCompletions(prefix, 0, skippedWord);
  const isShort =
    prefix !== '' && getScoreToBeat(completions) < MIN_LIKELY_SCORE;
  const best = isShort
    ? [
        ...completions.slice(0, CANDIDATE_COUNT - 1),
        ...addAlternatives(completions, prefix, ranker, keyNeighbours),
      ]
    : completions;
  const words = [...new Set(best.map(({ word }) => word))].slice(
    0,
    CANDIDATE_COUNT,
  );
  const hasRoom = words.length < CANDIDATE_COUNT && !words.includes(prefix);
  return hasRoom && vocabulary.getFrequency(prefix) > 0
    ? [prefix, ...words]
    : words;
}

import type { Ranker } from './ranker';
import { CANDIDATE_COUNT } from './types';
import type { ScoredWord } from './wordStream';

export const MIN_STEM_LENGTH = 3;
export const MAX_SUFFIX_LENGTH = 8;

/** Scales a stem's score and a suffix's share to the score of the unseen word. */
const SUFFIXED_WORD_WEIGHT = 0.1;
/** Below the scores of known stems, so that it fills only free slots. */
const UNKNOWN_STEM_SCORE = 0.0000001;
const MIN_UNKNOWN_STEM_LENGTH = 4;

/** An unknown stem, such as a name, counts only once its suffix has begun. */
function getStemScore(stem: string, prefix: string, ranker: Ranker): number {
  if (ranker.vocabulary.getFrequency(stem) > 0) {
    return ranker.getScore(stem);
  }
  return stem.length >= MIN_UNKNOWN_STEM_LENGTH && stem !== prefix
    ? UNKNOWN_STEM_SCORE
    : 0;
}

/**
 * Returns words that begin with `prefix` and consist of a stem
 * and a productive suffix, with estimated scores above `minScore`.
 */
export function findSuffixedWords(
  prefix: string,
  ranker: Ranker,
  minScore: number,
): ScoredWord[] {
  const { vocabulary } = ranker;
  const words: ScoredWord[] = [];
  const minLength = Math.max(
    MIN_STEM_LENGTH,
    prefix.length - MAX_SUFFIX_LENGTH,
  );
  for (let length = minLength; length <= prefix.length; length++) {
    const stem = prefix.slice(0, length);
    const weight = SUFFIXED_WORD_WEIGHT * getStemScore(stem, prefix, ranker);
    if (weight <= minScore) {
      continue;
    }
    const suffixes = vocabulary.model.streamSuffixes(
      stem,
      prefix.slice(length),
    );
    const maxWordCount = words.length + CANDIDATE_COUNT;
    while (words.length < maxWordCount && weight * suffixes.value > minScore) {
      const word = stem + suffixes.getWord();
      if (word !== prefix && !vocabulary.isExcluded(word)) {
        words.push({ word, value: weight * suffixes.value });
      }
      suffixes.advance();
    }
  }
  return words;
}

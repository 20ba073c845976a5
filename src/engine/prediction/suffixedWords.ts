import type { Ranker } from './ranker';
import { CANDIDATE_COUNT } from './types';
import type { ScoredWord } from './wordStream';

export const MIN_STEM_LENGTH = 3;
export const MAX_SUFFIX_LENGTH = 8;

/** Scales a stem's score and a suffix's share to the score of the unseen word. */
const SUFFIXED_WORD_WEIGHT = 0.1;

/**
 * Returns words that begin with `prefix` and consist of a known stem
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
    if (vocabulary.getFrequency(stem) === 0) {
      continue;
    }
    const weight = SUFFIXED_WORD_WEIGHT * ranker.getScore(stem);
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

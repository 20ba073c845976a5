/**
 * The first word of a field has no previous word, so frequency ranks it alone.
 * Frequency favours words that never begin a sentence, such as ᱫᱚ and "of", and
 * after much typing a new word ranks below the user's frequent ones.
 */
import { findCandidates } from './candidates';
import { SENTENCE_STARTS } from './modelFormat';
import type { Ranker } from './ranker';
import { CANDIDATE_COUNT, type KeyNeighbours } from './types';
import type { Vocabulary } from './vocabulary';

/** The corpus has too few uses of a less frequent word to show whether it begins sentences. */
const MIN_FREQUENT_SHARE = 0.0003;

/** Returns false for a frequent word that is rarer at a sentence start than elsewhere. */
function canBeginSentence(word: string, vocabulary: Vocabulary): boolean {
  const { model, learned, script } = vocabulary;
  const wordIndex = model.findWord(word);
  const share = model.getShare(wordIndex);
  if (share < MIN_FREQUENT_SHARE) {
    return true;
  }
  const { rows } = model.getBigramContext(SENTENCE_STARTS[script]);
  return (
    rows.length === 0 ||
    model.getSuccessorShare(rows[0], wordIndex) >= share ||
    learned.bigrams.getCount(SENTENCE_STARTS[script], word) > 0
  );
}

/** Returns the lowercase candidates of a field that holds only `prefix`. */
export function findFirstWords(
  prefix: string,
  ranker: Ranker,
  keyNeighbours: KeyNeighbours,
): string[] {
  const { vocabulary } = ranker;
  if (prefix === '') {
    return ranker
      .rankCompletions('', 0, word => canBeginSentence(word, vocabulary))
      .map(({ word }) => word);
  }
  const words = findCandidates(prefix, ranker, keyNeighbours);
  const taughtWord = vocabulary.learned.taughtWords.findLatestWord(prefix);
  const isMissing =
    taughtWord !== null &&
    taughtWord !== prefix &&
    !words.includes(taughtWord) &&
    // A damaged store can name a word that was not learned.
    vocabulary.learned.words.isConfirmed(taughtWord);
  return isMissing
    ? [...words.slice(0, CANDIDATE_COUNT - 1), taughtWord]
    : words;
}

/**
 * Gives more weight to sentences that read like conversation. Questions and
 * first- or second-person pronouns label the sentences, and a naive Bayes
 * classifier extends the label to those with similar words and verb endings.
 */
import { sumValues } from '../../src/math/numbers';
import type { Sentence } from './corpus';
import { addCount, type Counts } from './wordTables';

const CONVERSATION_MARKER =
  /[?!]|(?:^| )(?:ᱤᱧ|ᱟᱢ|ᱟᱞᱮ|ᱟᱵᱚ|ᱟᱯᱮ|ᱟᱞᱟᱝ|ᱟᱹᱞᱤᱧ|ᱟᱵᱮᱱ|ᱟᱞᱚᱢ|ᱵᱟᱹᱧ|ᱵᱟᱢ)(?:ᱟᱹ?ᱜ|[ᱭᱣ]ᱟᱜ|ᱫᱚ|ᱨᱮᱱ)?(?= )/;
/** Multiplies the weight of a sentence that is certainly conversation. */
const MAX_CONVERSATION_FACTOR = 8;
const FEATURE_PRIOR_COUNT = 5;
const ENDING_LENGTH = 3;

function getFeatures({ occurrences }: Sentence): string[] {
  return occurrences.flatMap(({ word }) => [
    word,
    `-${word.slice(-ENDING_LENGTH)}`,
  ]);
}

function getLogOdds(probability: number): number {
  return Math.log(probability / (1 - probability));
}

export function weightConversation(sentences: Sentence[]): Sentence[] {
  const markedCounts: Counts = new Map();
  const totalCounts: Counts = new Map();
  for (const sentence of sentences) {
    const markCount = Number(CONVERSATION_MARKER.test(sentence.text));
    for (const feature of getFeatures(sentence)) {
      addCount(markedCounts, feature, markCount);
      addCount(totalCounts, feature, 1);
    }
  }
  const prior =
    sumValues(markedCounts.values()) / sumValues(totalCounts.values());

  return sentences.map(sentence => {
    const markCount = Number(CONVERSATION_MARKER.test(sentence.text));
    const evidence = getFeatures(sentence).map(feature => {
      // The sentence's own use of the feature is left out.
      const markedCount = (markedCounts.get(feature) ?? 0) - markCount;
      const totalCount = (totalCounts.get(feature) ?? 0) - 1;
      const probability =
        (markedCount + FEATURE_PRIOR_COUNT * prior) /
        (totalCount + FEATURE_PRIOR_COUNT);
      return getLogOdds(probability) - getLogOdds(prior);
    });
    // Features are far from independent, so their sum overstates the evidence.
    const logOdds = sumValues(evidence) / Math.sqrt(evidence.length + 1);
    const factor = 1 + (MAX_CONVERSATION_FACTOR - 1) / (1 + Math.exp(-logOdds));
    return { ...sentence, weight: sentence.weight * factor };
  });
}

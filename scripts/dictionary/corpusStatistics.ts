/** What the Santali corpus says about spellings and phrases. */
import type { Lexicon } from '../../src/language/lexicon';
import { getWordScript, tokenize } from '../../src/language/tokenizer';
import { loadLexicon } from '../words/loadLexicon';
import { readSantaliSources } from '../words/santaliSources';
import { addCount, MILLION, type Counts } from '../words/wordTables';

const MAX_PHRASE_WORD_COUNT = 4;
const MIN_PHRASE_SENTENCE_COUNT = 2;

export interface CorpusStatistics {
  lexicon: Lexicon;
  /** Phrases that occur in several sentences, and that no sentence consists of. */
  recurringPhrases: string[];
  /** Returns the uses of a word or phrase in a million words, with conversation weighted up. */
  getFrequency(text: string): number;
  /** Returns whether a sentence has the word or phrase. */
  isInRunningText(text: string): boolean;
  /** Returns whether each word of `text` is in a sentence or in a word list. */
  isAttested(text: string): boolean;
}

/** Returns the Ol Chiki words and phrases of a sentence. A phrase spans nothing else. */
function listPhrases(text: string, lexicon: Lexicon): string[] {
  let openPhrases: string[] = [];
  return tokenize(text, lexicon).flatMap(token => {
    const isSantaliWord =
      token.kind === 'word' && getWordScript(token.text) === 'olchiki';
    openPhrases = isSantaliWord
      ? [
          token.text,
          ...openPhrases.map(phrase => `${phrase} ${token.text}`),
        ].slice(0, MAX_PHRASE_WORD_COUNT)
      : [];
    return openPhrases;
  });
}

export function readCorpusStatistics(dataDirectory: string): CorpusStatistics {
  const lexicon = loadLexicon('olchiki');
  const weights: Counts = new Map();
  const sentenceCounts: Counts = new Map();
  const wholeSentences = new Set<string>();
  let totalWeight = 0;
  for (const { text, occurrences, weight } of readSantaliSources(dataDirectory)
    .sentences) {
    totalWeight += weight * occurrences.length;
    wholeSentences.add(occurrences.map(({ word }) => word).join(' '));
    for (const phrase of new Set(listPhrases(text, lexicon))) {
      addCount(weights, phrase, weight);
      addCount(sentenceCounts, phrase, 1);
    }
  }
  return {
    lexicon,
    recurringPhrases: [...sentenceCounts]
      .filter(
        ([phrase, count]) =>
          count >= MIN_PHRASE_SENTENCE_COUNT &&
          phrase.includes(' ') &&
          !wholeSentences.has(phrase),
      )
      .map(([phrase]) => phrase),
    getFrequency: text => (MILLION * (weights.get(text) ?? 0)) / totalWeight,
    isInRunningText: text => weights.has(text),
    isAttested: text =>
      text
        .split(' ')
        .every(word => weights.has(word) || lexicon.getFrequency(word) > 0),
  };
}

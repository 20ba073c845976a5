import type { Script } from '../../language/lexicon';
import { PHAARKAA } from '../../language/olChiki';
import { normalizeSpelling } from '../../language/spelling';
import { getWordScript } from '../../language/tokenizer';
import { CommitDetector } from '../learning/commitDetector';
import { LearnedData } from '../learning/learnedData';
import type { EngineHost } from '../protocol';
import { findCandidates, findCompletions } from './candidates';
import { findFirstWords } from './firstWords';
import { LanguageModel } from './languageModel';
import { applyTypedCase, getCaseMask } from './letterCase';
import { isSentenceStart, MODEL_NAMES } from './modelFormat';
import { Ranker } from './ranker';
import {
  getContextText,
  getPreviousWord,
  getUnfinishedWord,
  type WordInContext,
} from './textAnalysis';
import type { KeyNeighbours, Prediction, Predictor } from './types';
import { Vocabulary } from './vocabulary';

/** A new word is certain to appear on its first letter after this many uses. */
const TAUGHT_USE_COUNT = 3;

/** Models and learned tables load on first use. */
export function createPredictor(host: EngineHost): Predictor {
  const learned = new LearnedData(host);
  const vocabularies: Partial<Record<Script, Vocabulary>> = {};
  const santaliFrequencies = {
    getFrequency: (word: string) => getVocabulary('olchiki').getFrequency(word),
  };
  const commitDetector = new CommitDetector(santaliFrequencies, learnWord);
  /** Reused for each letter of a word. Null after learned data or the field changes. */
  let lastRanker: { text: string; ranker: Ranker } | null = null;

  function getVocabulary(script: Script): Vocabulary {
    return (vocabularies[script] ??= new Vocabulary(
      script,
      new LanguageModel(host.loadModel(MODEL_NAMES[script]), script),
      learned,
    ));
  }

  /** Returns the ranker of the word that follows `textBefore`. */
  function getRanker(textBefore: string, script: Script): Ranker {
    const text = getContextText(textBefore);
    const vocabulary = getVocabulary(script);
    if (
      lastRanker?.text !== text ||
      lastRanker.ranker.vocabulary !== vocabulary
    ) {
      const previousWord = getPreviousWord(text, script, santaliFrequencies);
      lastRanker = { text, ranker: new Ranker(vocabulary, previousWord) };
    }
    return lastRanker.ranker;
  }

  /** Compares the best word that begins with `prefix` to the word without its final mark. */
  function isMarkLikely(prefix: string): boolean {
    const vocabulary = getVocabulary('olchiki');
    const ranker = new Ranker(vocabulary, null);
    const markedScore = ranker.rankCompletions(prefix)[0]?.value ?? 0;
    return (
      prefix.endsWith(PHAARKAA) ||
      markedScore > ranker.getScore(prefix.slice(0, -1))
    );
  }

  function getPrediction(
    textBefore: string,
    script: Script,
    keyNeighbours: KeyNeighbours,
  ): Prediction {
    const unfinishedWord = getUnfinishedWord(textBefore, script, isMarkLikely);
    if (!unfinishedWord) {
      return { typedText: '', candidates: [] };
    }
    const { typedText, prefix } = unfinishedWord;
    const text = textBefore.slice(0, textBefore.length - typedText.length);
    const ranker = getRanker(text, script);
    const isFirstWord = text.trim() === '';
    const words = isFirstWord
      ? findFirstWords(prefix, ranker, keyNeighbours)
      : findCandidates(prefix, ranker, keyNeighbours);
    if (script === 'olchiki') {
      return { typedText, candidates: words };
    }
    const startsSentence = isFirstWord || isSentenceStart(ranker.previousWord);
    const impliedMask = typedText === '' && startsSentence ? 1 : 0;
    const candidates = words.map(word =>
      applyTypedCase(
        word,
        ranker.vocabulary.getCaseMask(word) | impliedMask,
        typedText,
      ),
    );
    return { typedText, candidates };
  }

  function learnWord({ word, previousWord }: WordInContext): void {
    const script = getWordScript(word);
    const vocabulary = getVocabulary(script);
    const lowercaseWord = word.toLowerCase();
    if (vocabulary.isExcluded(lowercaseWord)) {
      return;
    }
    // A sentence's first word has a capital whatever its own case is.
    const showsOwnCase =
      previousWord !== null && !isSentenceStart(previousWord);
    learned.addWord(lowercaseWord, previousWord, {
      isBundled: vocabulary.isBundled(lowercaseWord),
      caseMask: showsOwnCase ? getCaseMask(word) : null,
    });
    if (
      learned.words.getCount(lowercaseWord) === TAUGHT_USE_COUNT &&
      vocabulary.isRare(lowercaseWord)
    ) {
      learned.taughtWords.addWord(lowercaseWord);
    }
    lastRanker = null;
  }

  return {
    getPrediction,
    getCompletions: (textBefore, script, prefixes) =>
      findCompletions(prefixes, getRanker(textBefore, script)),
    getScore(textBefore, script, word) {
      const ranker = getRanker(textBefore, script);
      return ranker.vocabulary.isExcluded(word) ? 0 : ranker.getScore(word);
    },
    getLexicon: getVocabulary,
    learnFromText: textBefore => commitDetector.handleText(textBefore),
    removeWord(word) {
      learned.removeWord(normalizeSpelling(word).toLowerCase());
      lastRanker = null;
    },
    startField() {
      commitDetector.commitDeferredWords();
      learned.applyClearRequest();
      lastRanker = null;
    },
    finishField() {
      commitDetector.commitDeferredWords();
      lastRanker = null;
    },
    hasUnsavedChanges: () => learned.hasUnsavedChanges,
    save(timeMs) {
      learned.save(timeMs);
      lastRanker = null;
    },
  };
}

import {
  convertLatinToPhonemes,
  segmentEverydayLatin,
} from '../../language/transliteration/latinSegments';
import { createPronunciationTable } from '../../language/transliteration/pronunciationTable';
import {
  spellForeignWord,
  spellUnknownWord,
} from '../../language/transliteration/readings';
import { segmentEnglish } from '../../language/transliteration/rules/englishRules';
import {
  searchBeams,
  spellByRule,
  type Beam,
} from '../../language/transliteration/spellingSearch';
import {
  CANDIDATE_COUNT,
  type Prediction,
  type Predictor,
} from '../prediction/types';
import type { EngineHost } from '../protocol';

export interface RomanPredictor {
  /**
   * `typedText` is the Latin word before the cursor. If there is one, the first
   * candidate spells all of it. If not, the candidates are next words.
   */
  getRomanPrediction(textBefore: string): Prediction;
}

interface Candidate {
  text: string;
  /** The log of the predictor's score, less the weighted cost of the spelling. */
  score: number;
}

const MAX_WORD_LENGTH = 48;
const COST_WEIGHT = 1.5;
/** A known word that scores less loses the first position to the spelling by rule. */
const RULE_SPELLING_SCORE = -18;
const COMPLETION_PENALTY = 3;
const COMPLETED_PREFIX_COUNT = 3;
/** An English word's loan competes as if it were a less usual Santali spelling. */
const LOAN_PENALTY = 2;
/** Shorter English words are mostly Santali words too: do, are, am. */
const MIN_LOAN_LENGTH = 4;

function getTypedWord(textBefore: string): string {
  const match = /[a-z](?:['’]?-?[a-z])*['’]?$/i.exec(
    textBefore.slice(-MAX_WORD_LENGTH),
  );
  return match ? match[0] : '';
}

function sortByScore(candidates: Candidate[]): Candidate[] {
  return candidates.sort((first, second) => second.score - first.score);
}

export function createRomanPredictor(
  predictor: Predictor,
  host: EngineHost,
): RomanPredictor {
  const pronunciations = createPronunciationTable(() =>
    host.loadModel('pronunciation'),
  );

  function scoreWord(
    context: string,
    text: string,
    penalty: number,
  ): Candidate {
    const score = Math.log(predictor.getScore(context, 'olchiki', text));
    return { text, score: score - penalty };
  }

  function findKnownWords(
    context: string,
    beam: Beam,
    penalty: number,
  ): Candidate[] {
    const lexicon = predictor.getLexicon('olchiki');
    return beam
      .filter(({ text }) => lexicon.getFrequency(text) > 0)
      .map(({ text, cost }) =>
        scoreWord(context, text, COST_WEIGHT * cost + penalty),
      );
  }

  /** People type a loan in its English spelling: school, not skul. */
  function findLoans(context: string, typedWord: string): Candidate[] {
    const pronunciation =
      typedWord.length >= MIN_LOAN_LENGTH &&
      pronunciations.find(typedWord.toLowerCase());
    if (!pronunciation) {
      return [];
    }
    const segments = segmentEnglish(pronunciation.phonemes);
    const text = spellForeignWord(segments, predictor.getLexicon('olchiki'));
    const { score } = scoreWord(context, text, LOAN_PENALTY);
    return [{ text, score: Math.max(score, RULE_SPELLING_SCORE - 1) }];
  }

  function findCompletions(context: string, beam: Beam): Candidate[] {
    const prefixes = beam.slice(0, COMPLETED_PREFIX_COUNT);
    return predictor
      .getCompletions(
        context,
        'olchiki',
        prefixes.map(prefix => prefix.text),
      )
      .map(word => {
        const cost =
          prefixes.find(prefix => word.startsWith(prefix.text))?.cost ?? 0;
        return scoreWord(
          context,
          word,
          COST_WEIGHT * cost + COMPLETION_PENALTY,
        );
      });
  }

  function getCandidates(context: string, typedWord: string): string[] {
    const lexicon = predictor.getLexicon('olchiki');
    const segments = segmentEverydayLatin(convertLatinToPhonemes(typedWord));
    const beams = searchBeams(segments, lexicon);
    const beam = beams[segments.length];
    const [bestMatch, ...otherMatches] = sortByScore([
      ...findKnownWords(context, beam, 0),
      ...findLoans(context, typedWord),
      {
        text: spellUnknownWord(segments, beams, lexicon),
        score: RULE_SPELLING_SCORE,
      },
      { text: spellByRule(segments), score: RULE_SPELLING_SCORE },
    ]);
    const alternatives = sortByScore([
      ...otherMatches,
      ...findCompletions(context, beam),
    ]);
    const words = [bestMatch, ...alternatives].map(candidate => candidate.text);
    return [...new Set(words)].slice(0, CANDIDATE_COUNT);
  }

  return {
    getRomanPrediction(textBefore) {
      const typedText = getTypedWord(textBefore);
      const context = textBefore.slice(0, textBefore.length - typedText.length);
      return {
        typedText,
        candidates:
          typedText === ''
            ? predictor.getCompletions(context, 'olchiki', [''])
            : getCandidates(context, typedText),
      };
    },
  };
}

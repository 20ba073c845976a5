import {
  convertLatinToPhonemes,
  segmentEverydayLatin,
} from '../../language/transliteration/latinSegments';
import { createPronunciationTable } from '../../language/transliteration/pronunciationTable';
import { spellUnknownWord } from '../../language/transliteration/readings';
import { segmentEnglish } from '../../language/transliteration/rules/englishRules';
import {
  searchBeams,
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

const MAX_WORD_LENGTH = 48;
const COMPLETED_PREFIX_COUNT = 4;

function getTypedWord(textBefore: string): string {
  const match = /[a-z](?:['’]?-?[a-z])*['’]?$/i.exec(
    textBefore.slice(-MAX_WORD_LENGTH),
  );
  return match ? match[0] : '';
}

export function createRomanPredictor(
  predictor: Predictor,
  host: EngineHost,
): RomanPredictor {
  const pronunciations = createPronunciationTable(() =>
    host.loadModel('pronunciation'),
  );

  function rankKnownWords(context: string, beam: Beam): string[] {
    return beam
      .map(({ text, cost }) => ({
        text,
        score: Math.log(predictor.getScore(context, 'olchiki', text)) - cost,
      }))
      .filter(word => word.score > -Infinity)
      .sort((first, second) => second.score - first.score)
      .map(word => word.text);
  }

  function getCandidates(context: string, typedWord: string): string[] {
    const lexicon = predictor.getLexicon('olchiki');
    const segments = segmentEverydayLatin(convertLatinToPhonemes(typedWord));
    const beams = searchBeams(segments, lexicon);
    const beam = beams[segments.length];
    const pronunciation = pronunciations.find(typedWord.toLowerCase());
    const loans = pronunciation
      ? searchBeams(segmentEnglish(pronunciation.phonemes), lexicon).slice(
          -1,
        )[0]
      : [];
    const knownWords = rankKnownWords(context, [
      ...beam,
      ...loans.map(loan => ({ ...loan, cost: loan.cost + 3 })),
    ]);
    const candidates = [
      ...(knownWords.length > 0
        ? knownWords
        : [spellUnknownWord(segments, beams, lexicon)]),
      ...predictor.getCompletions(
        context,
        'olchiki',
        beam.slice(0, COMPLETED_PREFIX_COUNT).map(prefix => prefix.text),
      ),
    ];
    return [...new Set(candidates)].slice(0, CANDIDATE_COUNT);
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

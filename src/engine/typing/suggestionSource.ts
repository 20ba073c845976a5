import { getKeyNeighbours } from '../layout/keyNeighbours';
import type { InputLanguage } from '../layout/layouts';
import { createPredictor } from '../prediction/predictor';
import type { Prediction, Predictor } from '../prediction/types';
import type { EngineHost } from '../protocol';
import { createRomanPredictor } from '../roman/romanPredictor';
import type { Settings } from '../settings';

/** Routes a request to the predictor of its language, and remembers the last answer. */
export interface SuggestionSource {
  readonly predictor: Predictor;
  getPrediction(
    textBefore: string,
    language: InputLanguage,
    arrangement: Settings['olChikiArrangement'],
  ): Prediction;
  /** Call after anything that changes the learned data. */
  invalidatePrediction(): void;
}

export function createSuggestionSource(host: EngineHost): SuggestionSource {
  const predictor = createPredictor(host);
  const romanPredictor = createRomanPredictor(predictor, host);
  let lastRequest: {
    textBefore: string;
    language: InputLanguage;
    prediction: Prediction;
  } | null = null;

  return {
    predictor,
    getPrediction(textBefore, language, arrangement) {
      if (
        lastRequest?.textBefore !== textBefore ||
        lastRequest.language !== language
      ) {
        const prediction =
          language === 'roman'
            ? romanPredictor.getRomanPrediction(textBefore)
            : predictor.getPrediction(
                textBefore,
                language === 'english' ? 'latin' : 'olchiki',
                getKeyNeighbours(language, arrangement),
              );
        lastRequest = { textBefore, language, prediction };
      }
      return lastRequest.prediction;
    },
    invalidatePrediction() {
      lastRequest = null;
    },
  };
}

import {
  canMoveCursorByOffset,
  moveCursorOver,
  replaceSuffix,
} from '../editing/edits';
import { getLeadingLetters } from '../editing/textUnits';
import type { Prediction } from '../prediction/types';
import type { KeyboardState } from '../state/keyboardState';
import { learnFromText, settleLastEdit } from './learning';
import { convertToUpperCase, updateShift } from './shift';

const NO_PREDICTION: Prediction = { typedText: '', candidates: [] };

export function canSuggest({ field, settings }: KeyboardState): boolean {
  return field.allowsSuggestions && settings.prediction;
}

export function getPrediction(state: KeyboardState): Prediction {
  const { suggestions, language, settings } = state;
  const { textBefore, hasSelection } = state.mirror.snapshot;
  const isSuggesting = canSuggest(state);
  if (!suggestions || hasSelection || !(isSuggesting || language === 'roman')) {
    return NO_PREDICTION;
  }
  const prediction = suggestions.getPrediction(
    textBefore,
    language,
    settings.olChikiArrangement,
  );
  if (isSuggesting) {
    return prediction;
  }
  // Roman typing converts with prediction off, so its one conversion still shows.
  const { typedText, candidates } = prediction;
  return { typedText, candidates: typedText ? candidates.slice(0, 1) : [] };
}

/** Returns the candidates as the strip shows them, following the shift key. */
export function getCandidates(state: KeyboardState): string[] {
  const { typedText, candidates } = getPrediction(state);
  if (state.language !== 'english' || state.shift === 'off') {
    return candidates;
  }
  if (state.shift === 'locked' || state.field.capitalization === 'characters') {
    return candidates.map(convertToUpperCase);
  }
  return typedText
    ? candidates
    : candidates.map(word => convertToUpperCase(word[0]) + word.slice(1));
}

export function selectCandidate(state: KeyboardState, word: string): void {
  const { typedText } = getPrediction(state);
  settleLastEdit(state);
  const replacedText = typedText + skipRestOfWord(state, typedText);
  // An existing space after the word is reused.
  if (state.mirror.snapshot.textAfter[0] === ' ' && replacedText !== '') {
    replaceSuffix(state, replacedText, word);
    skipOrInsertSpace(state);
  } else {
    replaceSuffix(state, replacedText, word + ' ');
  }
  learnFromText(state, state.mirror.snapshot.textBefore);
  state.typedLetterCount = 0;
  state.lastEdit = { type: 'candidate' };
  updateShift(state);
}

/**
 * With the cursor inside a word, a candidate replaces all of it. A word that
 * the user has just begun in front of another one leaves that one alone.
 */
function skipRestOfWord(state: KeyboardState, typedText: string): string {
  const rest = getLeadingLetters(state.mirror.snapshot.textAfter);
  const isNewWord = state.typedLetterCount >= typedText.length;
  if (rest === '' || isNewWord || !canMoveCursorByOffset(state)) {
    return '';
  }
  moveCursorOver(state, rest, 1);
  return rest;
}

function skipOrInsertSpace(state: KeyboardState): void {
  if (canMoveCursorByOffset(state)) {
    moveCursorOver(state, ' ', 1);
  } else {
    replaceSuffix(state, '', ' ');
  }
}

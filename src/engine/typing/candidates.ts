import { MARKS } from '../../language/olChiki';
import {
  canMoveCursorByOffset,
  moveCursorOver,
  replaceSuffix,
} from '../editing/edits';
import { getRestOfWord, startsWithLetter } from '../editing/textUnits';
import type { Prediction } from '../prediction/types';
import type { KeyboardState } from '../state/keyboardState';
import { finalizeLastEdit, learnFromText } from './learning';
import { convertToUpperCase, updateShift } from './shift';
import { getWordSeparator, isClosingPunctuation } from './spacing';

export const FIRST_CANDIDATES_TIMER = 'firstCandidates';
/** Long enough for the host to put the keys on the screen. A touch ends the delay. */
export const FIRST_CANDIDATES_DELAY_MS = 50;

const NO_PREDICTION: Prediction = { typedText: '', candidates: [] };

/** It ignores the field and the prediction setting, since Roman typing always converts. */
export function getPrediction(state: KeyboardState): Prediction {
  const { suggestions, language, settings } = state;
  const { textBefore, hasSelection } = state.mirror.snapshot;
  return suggestions && !hasSelection
    ? suggestions.getPrediction(
        textBefore,
        language,
        settings.olChikiArrangement,
      )
    : NO_PREDICTION;
}

/** Call at an engine's first `show`: the keys then appear before a model is read from disk. */
export function deferFirstCandidates(state: KeyboardState): void {
  if (state.suggestions) {
    state.output.startTimer(FIRST_CANDIDATES_TIMER, FIRST_CANDIDATES_DELAY_MS);
  }
}

/** Returns the candidates as the strip shows them, following the shift key. */
export function getCandidates(state: KeyboardState): string[] {
  if (
    !state.field.allowsSuggestions ||
    !state.settings.prediction ||
    state.output.isTimerRunning(FIRST_CANDIDATES_TIMER)
  ) {
    return [];
  }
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
  finalizeLastEdit(state);
  const replacedText = typedText + skipRestOfWord(state, typedText);
  const { textBefore, textAfter } = state.mirror.snapshot;
  const newText = typedText ? word : getWordSeparator(textBefore) + word;
  const nextCharacter = textAfter.charAt(0);
  const isBeforePunctuation = isClosingPunctuation(textBefore, nextCharacter);
  if (isBeforePunctuation) {
    replaceSuffix(state, replacedText, newText);
  } else if (nextCharacter === ' ' && canMoveCursorByOffset(state)) {
    replaceSuffix(state, replacedText, newText);
    moveCursorOver(state, ' ', 1);
  } else {
    replaceSuffix(state, replacedText, newText + ' ');
  }
  learnFromText(state, state.mirror.snapshot.textBefore.trimEnd() + ' ');
  state.typedLetterCount = 0;
  state.lastEdit = isBeforePunctuation ? null : { type: 'candidate' };
  updateShift(state);
}

/** Call before typing `text`: a mark or closing punctuation joins the selected word. */
export function joinToCandidate(state: KeyboardState, text: string): void {
  const { textBefore, textAfter } = state.mirror.snapshot;
  if (
    state.lastEdit?.type !== 'candidate' ||
    !textBefore.endsWith(' ') ||
    !(isClosingPunctuation(textBefore, text) || MARKS.includes(text))
  ) {
    return;
  }
  // In front of another word, the space is still needed.
  if (startsWithLetter(textAfter) && canMoveCursorByOffset(state)) {
    moveCursorOver(state, ' ', -1);
  } else {
    replaceSuffix(state, ' ', '');
  }
}

/**
 * With the cursor inside a word, a candidate replaces all of it. The text after
 * the cursor stays if the user has just begun a word in front of it, and in
 * Roman typing, whose candidates spell only the letters before the cursor.
 */
function skipRestOfWord(state: KeyboardState, typedText: string): string {
  const isNewWord = state.typedLetterCount >= typedText.length;
  if (
    isNewWord ||
    state.language === 'roman' ||
    !canMoveCursorByOffset(state)
  ) {
    return '';
  }
  const rest = getRestOfWord(typedText, state.mirror.snapshot.textAfter);
  if (rest !== '') {
    moveCursorOver(state, rest, 1);
  }
  return rest;
}

import { MARKS } from '../../language/olChiki';
import {
  canMoveCursorByOffset,
  moveCursorOver,
  replaceSuffix,
} from '../editing/edits';
import { getLeadingLetters, startsWithLetter } from '../editing/textUnits';
import type { Prediction } from '../prediction/types';
import type { KeyboardState } from '../state/keyboardState';
import { learnFromText, settleLastEdit } from './learning';
import { convertToUpperCase, updateShift } from './shift';

const NO_PREDICTION: Prediction = { typedText: '', candidates: [] };
/** No space precedes these. ᱾ is not among them: it is written after a space. */
const CLOSING_PUNCTUATION = new Set(".,?!:;)]}…”’'");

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
  const nextCharacter = state.mirror.snapshot.textAfter.charAt(0);
  const isBeforePunctuation = CLOSING_PUNCTUATION.has(nextCharacter);
  if (isBeforePunctuation) {
    replaceSuffix(state, replacedText, word);
  } else if (nextCharacter === ' ' && canMoveCursorByOffset(state)) {
    replaceSuffix(state, replacedText, word);
    moveCursorOver(state, ' ', 1);
  } else {
    replaceSuffix(state, replacedText, word + ' ');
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
    !(CLOSING_PUNCTUATION.has(text) || MARKS.includes(text))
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

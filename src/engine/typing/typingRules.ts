/** What the character, space, backspace and enter keys do to the text. */
import {
  GAAHLAA_TTUDDAAG,
  MU_GAAHLAA_TTUDDAAG,
  MU_TTUDDAG,
} from '../../language/olChiki';
import {
  deleteBackward,
  insertText,
  replaceSuffix,
  sendEnterKey,
  stepCursor,
} from '../editing/edits';
import { startsWithLetter } from '../editing/textUnits';
import type { Direction } from '../panels/actions';
import type { KeyboardState } from '../state/keyboardState';
import { joinToCandidate } from './candidates';
import {
  insertSentenceEnd,
  isSecondSpace,
  undoSentenceEnd,
} from './doubleSpace';
import { learnFromText, resetTypedWord, finalizeLastEdit } from './learning';
import {
  continuesRomanWord,
  convertRomanWord,
  undoRomanConversion,
} from './romanConversion';
import { updateShift } from './shift';

const COMPLEMENTARY_MARKS: Record<string, string | undefined> = {
  [MU_TTUDDAG]: GAAHLAA_TTUDDAAG,
  [GAAHLAA_TTUDDAAG]: MU_TTUDDAG,
};
const ENDS_WITH_DIGIT = /[0-9᱐-᱙]$/;

/** Types one character, one emoji, or a letter with its mark. */
export function typeText(state: KeyboardState, text: string): void {
  const isLetter = isWordCharacter(state, text);
  if (isLetter || !convertRomanWord(state, text)) {
    joinToCandidate(state, text);
    finalizeLastEdit(state);
    insertComposedText(state, text);
    recordTypedText(state, text, isLetter);
  }
  if (
    state.page !== 'pad' &&
    (text === "'" || continuesRomanWord(state, text))
  ) {
    state.page = 'letters';
  }
  updateShift(state);
}

function isWordCharacter(state: KeyboardState, text: string): boolean {
  return startsWithLetter(text) || continuesRomanWord(state, text);
}

/** ᱸ and ᱹ, in either order, become ᱺ. A password keeps every key as typed. */
function insertComposedText(state: KeyboardState, text: string): void {
  const { textBefore, hasSelection } = state.mirror.snapshot;
  const complement = COMPLEMENTARY_MARKS[text];
  if (
    complement &&
    textBefore.endsWith(complement) &&
    !hasSelection &&
    !state.field.isSecret
  ) {
    replaceSuffix(state, complement, MU_GAAHLAA_TTUDDAAG);
  } else {
    insertText(state, text);
  }
}

function recordTypedText(
  state: KeyboardState,
  text: string,
  isLetter: boolean,
): void {
  if (isLetter) {
    state.typedLetterCount += text.length;
  }
  // The Latin letters of Roman typing are not English words.
  if (state.typedLetterCount > 0 && state.language !== 'roman') {
    learnFromText(state, state.mirror.snapshot.textBefore);
  }
  if (text.trim() === '') {
    state.typedLetterCount = 0;
  }
}

export function typeSpace(state: KeyboardState): void {
  const { lastEdit, timeMs } = state;
  const { textBefore } = state.mirror.snapshot;
  if (lastEdit?.type === 'candidate') {
    // The candidate brought its own space, which this press stands for.
    state.lastEdit = { type: 'space', timeMs };
  } else if (isSecondSpace(state)) {
    insertSentenceEnd(state);
    updateShift(state);
  } else {
    typeText(state, ' ');
    state.lastEdit ??= { type: 'space', timeMs };
  }
  // After punctuation a word follows; after a digit, often another number.
  if (
    state.page !== 'pad' &&
    !state.guide &&
    !ENDS_WITH_DIGIT.test(textBefore)
  ) {
    state.page = 'letters';
  }
}

export function typeBackspace(
  state: KeyboardState,
  unit: 'character' | 'word',
): void {
  if (!undoRomanConversion(state) && !undoSentenceEnd(state)) {
    finalizeLastEdit(state);
    const deletedText = deleteBackward(state, unit);
    // Deleting a separator returns to a word that is already counted.
    state.typedLetterCount =
      unit === 'character' && isWordCharacter(state, deletedText)
        ? Math.max(0, state.typedLetterCount - 1)
        : 0;
  }
  updateShift(state);
}

export function typeEnter(state: KeyboardState): void {
  const { acceptsNewline, enterKey } = state.field;
  if (acceptsNewline && enterKey.actionId === null) {
    typeText(state, '\n');
    return;
  }
  const isConverted = convertRomanWord(state, '');
  if (!isConverted) {
    finalizeLastEdit(state);
  }
  if (
    isConverted ||
    (state.typedLetterCount > 0 && state.language !== 'roman')
  ) {
    learnFromText(state, state.mirror.snapshot.textBefore + '\n');
  }
  state.lastEdit = null;
  state.typedLetterCount = 0;
  sendEnterKey(state);
  updateShift(state);
}

export function moveCursor(state: KeyboardState, direction: Direction): void {
  resetTypedWord(state);
  stepCursor(state, direction);
  updateShift(state);
}

import type { Capitalization } from '../fields/fieldProfile';
import type { KeyboardState } from '../state/keyboardState';

const DOUBLE_TAP_TIMEOUT_MS = 350;
/** Enough text to see the end of the previous sentence. */
const CONTEXT_LENGTH = 24;

const WORD_START = /(^|\s)["'“‘([]*$/;
const SENTENCE_START = /(^|\n|[.?!᱾᱿।]["'”’)\]]*\s)\s*["'“‘([]*$/;
const ABBREVIATION = /(^|[^A-Za-z])([A-Za-z]\.){2,}\s+$/;

export function pressShift(state: KeyboardState): void {
  const isDoubleTap =
    state.timeMs - state.lastShiftTapTimeMs <= DOUBLE_TAP_TIMEOUT_MS;
  const canLock = state.shift !== 'locked';
  state.lastShiftTapTimeMs = canLock ? state.timeMs : -Infinity;
  if (isDoubleTap && canLock) {
    state.shift = 'locked';
  } else {
    state.shift = state.shift === 'off' ? 'on' : 'off';
  }
}

/** Call when the text before the cursor or the language has changed. */
export function updateShift(state: KeyboardState): void {
  state.lastShiftTapTimeMs = -Infinity;
  if (state.shift === 'locked' || state.shiftPointerId !== null) {
    return;
  }
  const { textBefore, isReadable, position } = state.mirror.snapshot;
  // A placeholder letter keeps unknown text from looking like the field's start.
  const isStartKnown = isReadable || position === textBefore.length;
  const text = isStartKnown ? textBefore : 'x' + textBefore;
  const isCapital =
    state.language === 'english' &&
    needsCapital(text.slice(-CONTEXT_LENGTH), state.field.capitalization);
  state.shift = isCapital ? 'on' : 'off';
}

function needsCapital(
  textBefore: string,
  capitalization: Capitalization,
): boolean {
  switch (capitalization) {
    case 'none':
      return false;
    case 'characters':
      return true;
    case 'words':
      return WORD_START.test(textBefore);
    case 'sentences':
      return SENTENCE_START.test(textBefore) && !ABBREVIATION.test(textBefore);
  }
}

/** `ß` stays, because its capital form is two letters. */
export function convertToUpperCase(text: string): string {
  const upperCase = text.toUpperCase();
  return upperCase.length === text.length ? upperCase : text;
}

/** Roman typing: a separator converts the Latin word, and backspace undoes that. */
import { DOUBLE_MUCAAD, MUCAAD } from '../../language/olChiki';
import { replaceSuffix } from '../editing/edits';
import type { KeyboardState } from '../state/keyboardState';
import { getPrediction } from './candidates';

/** These write checked consonants and the phaarkaa, so they continue a word. */
const WORD_PUNCTUATION = ["'", '’', '-'];

export function continuesRomanWord(
  state: KeyboardState,
  text: string,
): boolean {
  return (
    state.language === 'roman' &&
    state.typedLetterCount > 0 &&
    WORD_PUNCTUATION.includes(text)
  );
}

/**
 * Replaces the Latin word that the user just typed with its first candidate and
 * `separator`. Returns false, and edits nothing, if there is none to convert.
 */
export function convertRomanWord(
  state: KeyboardState,
  separator: string,
): boolean {
  if (
    state.language !== 'roman' ||
    state.typedLetterCount === 0 ||
    state.lastEdit?.type === 'undoneConversion'
  ) {
    return false;
  }
  const { typedText, candidates } = getPrediction(state);
  if (typedText === '') {
    return false;
  }
  const needsSpace = separator === MUCAAD || separator === DOUBLE_MUCAAD;
  const converted = candidates[0] + (needsSpace ? ' ' : '') + separator;
  replaceSuffix(state, typedText, converted);
  state.typedLetterCount = 0;
  state.lastEdit = {
    type: 'conversion',
    timeMs: state.timeMs,
    latin: typedText,
    converted,
    textBefore: state.mirror.snapshot.textBefore,
  };
  return true;
}

/** Returns false if the last edit was no conversion. The next space keeps the Latin word. */
export function undoRomanConversion(state: KeyboardState): boolean {
  const { lastEdit } = state;
  if (
    lastEdit?.type !== 'conversion' ||
    !state.mirror.snapshot.textBefore.endsWith(lastEdit.converted)
  ) {
    return false;
  }
  replaceSuffix(state, lastEdit.converted, lastEdit.latin);
  state.lastEdit = { type: 'undoneConversion' };
  state.typedLetterCount = lastEdit.latin.length;
  return true;
}

/** Roman typing: a separator converts the Latin word, and backspace undoes that. */
import { DOUBLE_MUCAAD, MUCAAD } from '../../language/olChiki';
import { replaceSuffix } from '../editing/edits';
import { getLastRun } from '../prediction/textAnalysis';
import type { KeyboardState } from '../state/keyboardState';
import { getPrediction } from './candidates';
import { closesQuotation } from './spacing';

/** These write checked consonants and the phaarkaa, so they continue a word. */
const WORD_PUNCTUATION = ["'", '’', '-'];
/** A mention, an email address or a link stays in Latin letters. */
const ADDRESS = /@|^https?:|^www\./i;

export function continuesRomanWord(
  state: KeyboardState,
  text: string,
): boolean {
  const { textBefore } = state.mirror.snapshot;
  return (
    state.language === 'roman' &&
    state.typedLetterCount > 0 &&
    WORD_PUNCTUATION.includes(text) &&
    !textBefore.endsWith(text) &&
    !closesQuotation(textBefore, text)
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
    state.lastEdit?.type === 'undoneConversion' ||
    ADDRESS.test(getLastRun(state.mirror.snapshot.textBefore) + separator)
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

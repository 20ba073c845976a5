/** Two spaces end the sentence, and backspace undoes that. */
import { MUCAAD } from '../../language/olChiki';
import { replaceSuffix } from '../editing/edits';
import { startsWithLetter } from '../editing/textUnits';
import type { KeyboardState } from '../state/keyboardState';
import { finalizeLastEdit } from './learning';

const DOUBLE_SPACE_TIMEOUT_MS = 1000;
/** A digit, a closing sign, or the last code unit of an emoji. */
const SENTENCE_FINAL_SYMBOL =
  /[0-9᱐-᱙%)\]"'”’\udc00-\udfff\ufe0f\u2600-\u27bf]/;

export function isSecondSpace(state: KeyboardState): boolean {
  const { lastEdit, field } = state;
  const { textBefore } = state.mirror.snapshot;
  const lastCharacter = textBefore.charAt(textBefore.length - 2);
  return (
    lastEdit !== null &&
    'timeMs' in lastEdit &&
    state.timeMs - lastEdit.timeMs <= DOUBLE_SPACE_TIMEOUT_MS &&
    field.kind === 'text' &&
    textBefore.endsWith(' ') &&
    (startsWithLetter(lastCharacter) ||
      SENTENCE_FINAL_SYMBOL.test(lastCharacter))
  );
}

/** Replaces the space before the cursor. */
export function insertSentenceEnd(state: KeyboardState): void {
  const text = state.language === 'english' ? '. ' : ` ${MUCAAD} `;
  finalizeLastEdit(state);
  replaceSuffix(state, ' ', text);
  state.lastEdit = { type: 'sentenceEnd', text };
}

/** Restores the first space. Returns false if the last edit was no sentence end. */
export function undoSentenceEnd(state: KeyboardState): boolean {
  const { lastEdit } = state;
  if (
    lastEdit?.type !== 'sentenceEnd' ||
    !state.mirror.snapshot.textBefore.endsWith(lastEdit.text)
  ) {
    return false;
  }
  replaceSuffix(state, lastEdit.text, ' ');
  state.lastEdit = null;
  return true;
}

/** Edits of the field, as the commands that each kind of host needs. */
import type { Direction } from '../panels/actions';
import type { KeyboardState } from '../state/keyboardState';
import {
  isHighSurrogate,
  truncateTextAfter,
  truncateTextBefore,
} from './textSnapshot';
import {
  getFirstCursorStep,
  getLastCursorStep,
  getLastTextUnit,
  getLastWord,
  splitTextUnits,
} from './textUnits';

/** With less known text than this beside the cursor, the engine reads more. */
const MIN_CONTEXT_LENGTH = 32;
const PRINTABLE_ASCII = /^[ -~]+$/;

function isIos(state: KeyboardState): boolean {
  return state.environment.platform === 'ios';
}

function offsetPosition(state: KeyboardState, offset: number): number | null {
  const { position } = state.mirror.snapshot;
  return position === null ? null : Math.max(0, position + offset);
}

export function insertText(state: KeyboardState, rawText: string): void {
  const text = rawText.normalize('NFC');
  if (state.field.kind === 'terminal') {
    const type = PRINTABLE_ASCII.test(text) ? 'sendCharacters' : 'insertText';
    state.output.emit({ type, text });
    return;
  }
  state.output.emit({ type: 'insertText', text });
  state.mirror.applyEdit(
    {
      textBefore: truncateTextBefore(state.mirror.snapshot.textBefore + text),
      hasSelection: false,
      position: offsetPosition(state, text.length),
    },
    state.timeMs,
  );
}

/** `text` must be the end of the text before the cursor. */
function deleteSuffix(state: KeyboardState, text: string): void {
  const { textBefore } = state.mirror.snapshot;
  state.output.emit({
    type: 'deleteText',
    length: text.length,
    backspaceCount: splitTextUnits(text).length,
  });
  state.mirror.applyEdit(
    {
      textBefore: textBefore.slice(0, -text.length),
      position: offsetPosition(state, -text.length),
    },
    state.timeMs,
  );
}

/**
 * Replaces `oldText`, which ends at the cursor. The common beginning stays, so
 * completing a word deletes nothing: on iOS the app decides what a deletion removes.
 */
export function replaceSuffix(
  state: KeyboardState,
  oldText: string,
  newText: string,
): void {
  let commonLength = 0;
  while (
    commonLength < oldText.length &&
    oldText[commonLength] === newText[commonLength] &&
    !isHighSurrogate(oldText.charCodeAt(commonLength))
  ) {
    commonLength += 1;
  }
  if (commonLength < oldText.length) {
    deleteSuffix(state, oldText.slice(commonLength));
  }
  if (commonLength < newText.length) {
    insertText(state, newText.slice(commonLength));
  }
}

/** Returns the deleted text, or '' if the engine does not know it. */
export function deleteBackward(
  state: KeyboardState,
  unit: 'character' | 'word',
): string {
  const { mirror, output } = state;
  const { textBefore, hasSelection } = mirror.snapshot;
  if (hasSelection) {
    output.emit({ type: 'deleteSelection' });
    mirror.applyEdit({ hasSelection: false }, state.timeMs);
    return '';
  }
  if (textBefore === '') {
    // Text may exist that the engine cannot read, and code fields listen for this key.
    output.emit(
      isIos(state)
        ? { type: 'deleteText', length: 1, backspaceCount: 1 }
        : { type: 'sendKey', key: 'backspace' },
    );
    rereadText(state);
    return '';
  }
  const deletedText =
    unit === 'word' ? getLastWord(textBefore) : getLastTextUnit(textBefore);
  deleteSuffix(state, deletedText);
  prefetchTextBefore(state);
  return deletedText;
}

export function sendEnterKey(state: KeyboardState): void {
  const { actionId } = state.field.enterKey;
  state.output.emit(
    actionId === null
      ? { type: 'sendKey', key: 'enter' }
      : { type: 'performEditorAction', actionId },
  );
  rereadText(state);
}

/** `text` must be the text next to the cursor in `direction`. */
export function moveCursorOver(
  state: KeyboardState,
  text: string,
  direction: Direction,
): void {
  const { textBefore, textAfter } = state.mirror.snapshot;
  const offset = direction * text.length;
  const position = offsetPosition(state, offset);
  const knownText = textBefore + textAfter;
  const splitIndex = textBefore.length + offset;
  state.output.emit({ type: 'moveCursor', offset, position });
  state.mirror.applyEdit(
    {
      textBefore: truncateTextBefore(knownText.slice(0, splitIndex)),
      textAfter: truncateTextAfter(knownText.slice(splitIndex)),
      position,
    },
    state.timeMs,
  );
}

export function canMoveCursorByOffset(state: KeyboardState): boolean {
  const { position, hasSelection } = state.mirror.snapshot;
  return !hasSelection && (position !== null || isIos(state));
}

export function stepCursor(state: KeyboardState, direction: Direction): void {
  const { textBefore, textAfter, isReadable, hasSelection } =
    state.mirror.snapshot;
  const step =
    direction < 0
      ? getLastCursorStep(textBefore)
      : getFirstCursorStep(textAfter);
  if (step !== '' && canMoveCursorByOffset(state)) {
    moveCursorOver(state, step, direction);
    if ((direction < 0 ? textBefore : textAfter).length < MIN_CONTEXT_LENGTH) {
      state.mirror.verifyText();
    }
  } else if (isIos(state)) {
    // iOS ends the context at a line break, so an empty side is not the end.
    state.output.emit({
      type: 'moveCursor',
      offset: direction,
      position: null,
    });
    rereadText(state);
  } else if (step !== '' || hasSelection || !isReadable) {
    // At a known end of the text, an arrow key would move the focus instead.
    state.output.emit({
      type: 'sendKey',
      key: direction < 0 ? 'left' : 'right',
    });
    rereadText(state);
  }
}

function prefetchTextBefore(state: KeyboardState): void {
  const { textBefore, position, isReadable } = state.mirror.snapshot;
  const mayBeTruncated = isReadable && position !== textBefore.length;
  if (mayBeTruncated && textBefore.length < MIN_CONTEXT_LENGTH) {
    state.mirror.verifyText();
  }
}

function rereadText(state: KeyboardState): void {
  if (state.field.kind !== 'terminal') {
    state.mirror.expectUnknownEdit();
  }
}

import { clampValue } from '../../math/numbers';
import {
  MAX_TEXT_AFTER_LENGTH,
  MAX_TEXT_BEFORE_LENGTH,
  type EditCommand,
  type EngineCommand,
  type TextContext,
} from '../protocol';

/** A text field, for hosts that are written in TypeScript. */
export interface TextBuffer {
  text: string;
  selectionStart: number;
  selectionEnd: number;
}

/** The selection may be given in either direction, as Android reports it. */
export function createTextBuffer(
  text: string,
  selectionStart: number = text.length,
  selectionEnd: number = selectionStart,
): TextBuffer {
  return {
    text,
    selectionStart: clampValue(
      Math.min(selectionStart, selectionEnd),
      0,
      text.length,
    ),
    selectionEnd: clampValue(
      Math.max(selectionStart, selectionEnd),
      0,
      text.length,
    ),
  };
}

export function getTextContext(buffer: TextBuffer): TextContext {
  const { text, selectionStart, selectionEnd } = buffer;
  return {
    textBefore: text.slice(
      Math.max(0, selectionStart - MAX_TEXT_BEFORE_LENGTH),
      selectionStart,
    ),
    textAfter: text.slice(selectionEnd, selectionEnd + MAX_TEXT_AFTER_LENGTH),
    hasSelection: selectionStart !== selectionEnd,
    selectionStart,
    selectionEnd,
  };
}

const EDIT_COMMAND_TYPES: Record<EditCommand['type'], true> = {
  insertText: true,
  deleteText: true,
  deleteSelection: true,
  moveCursor: true,
  sendKey: true,
  sendCharacters: true,
};

export function isEditCommand(command: EngineCommand): command is EditCommand {
  return command.type in EDIT_COMMAND_TYPES;
}

/** Returns `buffer` after `command`, as an Android `EditText` applies it. */
export function applyEditCommand(
  buffer: TextBuffer,
  command: EditCommand,
): TextBuffer {
  switch (command.type) {
    case 'insertText':
    case 'sendCharacters':
      return replaceSelection(buffer, command.text);
    case 'deleteText':
      return deleteBeforeSelection(buffer, command.length);
    case 'deleteSelection':
      return replaceSelection(buffer, '');
    case 'moveCursor':
      return moveCursor(
        buffer,
        command.position ?? buffer.selectionEnd + command.offset,
      );
    case 'sendKey':
      return applyHardwareKey(buffer, command.key);
  }
}

function applyHardwareKey(
  buffer: TextBuffer,
  key: Extract<EditCommand, { type: 'sendKey' }>['key'],
): TextBuffer {
  const { text, selectionStart, selectionEnd } = buffer;
  const lengthBefore = getCodePointLength(text, selectionStart - 2);
  const lengthAfter = getCodePointLength(text, selectionEnd);
  switch (key) {
    case 'backspace':
      return selectionStart === selectionEnd
        ? deleteBeforeSelection(buffer, lengthBefore)
        : replaceSelection(buffer, '');
    case 'enter':
      return replaceSelection(buffer, '\n');
    case 'left':
      return moveCursor(buffer, selectionStart - lengthBefore);
    case 'right':
      return moveCursor(buffer, selectionEnd + lengthAfter);
  }
}

/** Returns 2 if a surrogate pair starts at `index`, and otherwise 1. */
function getCodePointLength(text: string, index: number): number {
  return (text.codePointAt(index) ?? 0) > 0xffff ? 2 : 1;
}

function replaceSelection(buffer: TextBuffer, replacement: string): TextBuffer {
  const textBefore = buffer.text.slice(0, buffer.selectionStart) + replacement;
  return createTextBuffer(
    textBefore + buffer.text.slice(buffer.selectionEnd),
    textBefore.length,
  );
}

function deleteBeforeSelection(buffer: TextBuffer, length: number): TextBuffer {
  const { text, selectionStart, selectionEnd } = buffer;
  const start = Math.max(0, selectionStart - length);
  return createTextBuffer(
    text.slice(0, start) + text.slice(selectionStart),
    start,
    start + selectionEnd - selectionStart,
  );
}

function moveCursor(buffer: TextBuffer, position: number): TextBuffer {
  return createTextBuffer(buffer.text, position);
}

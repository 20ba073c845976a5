import {
  MAX_TEXT_AFTER_LENGTH,
  MAX_TEXT_BEFORE_LENGTH,
  type TextContext,
} from '../protocol';

/** The engine's view of the text around the selection. */
export interface TextSnapshot {
  textBefore: string;
  textAfter: string;
  hasSelection: boolean;
  /** The offset of the selection's start in the field; null if unknown. */
  position: number | null;
  /** If false, `textBefore` holds only what was typed since the cursor last moved. */
  isReadable: boolean;
}

export const UNKNOWN_TEXT: TextSnapshot = {
  textBefore: '',
  textAfter: '',
  hasSelection: false,
  position: null,
  isReadable: false,
};

export function createSnapshot(context: TextContext): TextSnapshot {
  const position = getPosition(context.selectionStart, context.selectionEnd);
  return {
    textBefore: truncateTextBefore(context.textBefore ?? ''),
    textAfter: truncateTextAfter(context.textAfter ?? ''),
    hasSelection: context.hasSelection,
    position,
    isReadable: context.textBefore !== null,
  };
}

/** Android reports a selection in either direction, and an unknown one as -1. */
export function getPosition(
  selectionStart: number | null,
  selectionEnd: number | null,
): number | null {
  const position = Math.min(selectionStart ?? -1, selectionEnd ?? -1);
  return position < 0 ? null : position;
}

export function truncateTextBefore(text: string): string {
  const truncated = text.slice(-MAX_TEXT_BEFORE_LENGTH);
  return isLowSurrogate(truncated.charCodeAt(0))
    ? truncated.slice(1)
    : truncated;
}

export function truncateTextAfter(text: string): string {
  const truncated = text.slice(0, MAX_TEXT_AFTER_LENGTH);
  return isHighSurrogate(truncated.charCodeAt(truncated.length - 1))
    ? truncated.slice(0, -1)
    : truncated;
}

export function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

function isLowSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

/** Whether two snapshots show the same text, allowing for different truncation. */
export function isSameText(first: TextSnapshot, second: TextSnapshot): boolean {
  return (
    first.hasSelection === second.hasSelection &&
    !extendsPastStart(first, second) &&
    !extendsPastStart(second, first) &&
    isSameTextBefore(first.textBefore, second.textBefore) &&
    isSameTextAfter(first.textAfter, second.textAfter)
  );
}

/** Whether `other` has more text before the cursor than the whole field of `snapshot`. */
function extendsPastStart(
  snapshot: TextSnapshot,
  other: TextSnapshot,
): boolean {
  const { length } = snapshot.textBefore;
  return snapshot.position === length && other.textBefore.length > length;
}

function isSameTextBefore(first: string, second: string): boolean {
  return first === '' || second === ''
    ? first === second
    : first.endsWith(second) || second.endsWith(first);
}

function isSameTextAfter(first: string, second: string): boolean {
  return first === '' || second === ''
    ? first === second
    : first.startsWith(second) || second.startsWith(first);
}

/** The units in which text is deleted and the cursor moves. */
import { normalizeSpelling } from '../../language/spelling';
import { isWord } from '../../language/tokenizer';

// Ranges instead of `\p{Extended_Pictographic}`, which is slow to compile and
// misses emoji that are newer than the JavaScript engine.
const PICTOGRAPH = '[\\u00a9\\u00ae\\u203c-\\u3299\\u{1f000}-\\u{1faff}]';
const MODIFIERS =
  '[\\ufe0e\\ufe0f\\u20e3\\u{1f3fb}-\\u{1f3ff}\\u{e0020}-\\u{e007f}]*';
const FLAG = '[\\u{1f1e6}-\\u{1f1ff}]{2}';

/** One whole emoji, one line break, or else one code point. It needs the `u` flag. */
export const TEXT_UNIT_PATTERN = `${FLAG}|\\r\\n|${PICTOGRAPH}${MODIFIERS}(?:\\u200d${PICTOGRAPH}${MODIFIERS})*|[^]${MODIFIERS}`;

const TEXT_UNITS = new RegExp(TEXT_UNIT_PATTERN, 'gu');
const COMBINING_MARK = /^\p{M}/u;
const LETTER = /[\p{L}\p{M}]/u;

/** Longer than any emoji, and a multiple of a flag's length. */
const SEARCH_LENGTH = 32;

export function splitTextUnits(text: string): string[] {
  return text.match(TEXT_UNITS) ?? [];
}

/** Returns what one backspace deletes. A combining mark is deleted alone. */
export function getLastTextUnit(text: string): string {
  return splitTextUnits(text.slice(-SEARCH_LENGTH)).pop() ?? '';
}

/** Returns the last word of `text` with the spaces after it, or a line break. */
export function getLastWord(text: string): string {
  const wordEnd = text.trimEnd().length;
  if (text.includes('\n', wordEnd)) {
    return getLastTextUnit(text);
  }
  let wordStart = wordEnd;
  while (wordStart > 0 && text[wordStart - 1].trim() !== '') {
    wordStart -= 1;
  }
  return text.slice(wordStart);
}

/** Unlike backspace, the cursor passes a letter and its combining marks together. */
function splitCursorSteps(text: string): string[] {
  const steps: string[] = [];
  for (const unit of splitTextUnits(text)) {
    if (steps.length > 0 && COMBINING_MARK.test(unit)) {
      steps[steps.length - 1] += unit;
    } else {
      steps.push(unit);
    }
  }
  return steps;
}

export function getLastCursorStep(text: string): string {
  return splitCursorSteps(text.slice(-SEARCH_LENGTH)).pop() ?? '';
}

export function getFirstCursorStep(text: string): string {
  return splitCursorSteps(text.slice(0, SEARCH_LENGTH))[0] ?? '';
}

/** Ol Chiki marks count as letters. */
export function startsWithLetter(text: string): boolean {
  return LETTER.test(text.charAt(0));
}

/** Returns the start of `textAfter` that forms one word with `wordStart`. */
export function getRestOfWord(wordStart: string, textAfter: string): string {
  let suffix = textAfter.split(/\s/, 1)[0];
  while (suffix !== '' && !completesWord(wordStart, suffix)) {
    suffix = suffix.slice(0, -1);
  }
  return suffix;
}

function completesWord(wordStart: string, suffix: string): boolean {
  return (
    LETTER.test(suffix.slice(-1)) &&
    isWord(normalizeSpelling(wordStart + suffix))
  );
}

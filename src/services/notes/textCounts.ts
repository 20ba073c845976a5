import { TEXT_UNIT_PATTERN } from '../../engine/editing/textUnits';

export interface TextCounts {
  wordCount: number;
  /** An emoji, or a letter with its combining marks, counts once. Each Ol Chiki mark counts once. */
  characterCount: number;
}

const CHARACTER = new RegExp(
  `(?:${TEXT_UNIT_PATTERN})[\\p{M}\\u200c\\u200d]*`,
  'gu',
);
/** Runs of characters that never join the one before them, which need no match each. */
const SIMPLE_CHARACTERS = /[\n -~᱐-᱿]{3,}/g;

/**
 * A word continues across the ASCII substitutes for marks, as in ᱠᱟ.ᱢᱤ and
 * ᱢᱮᱱᱟᱜ-ᱟ. U+FE0F turns a letter or digit into an emoji, which is no word.
 */
const WORD =
  /[\p{L}\p{N}](?!\ufe0f)[\p{L}\p{N}\p{M}]*(?:[-.:~'’\u00ad\u200b-\u200d]{1,3}[\p{L}\p{N}][\p{L}\p{N}\p{M}]*)*/gu;

/** Longer than any emoji, so that text beyond it cannot change how an edit counts. */
const EDIT_CONTEXT_LENGTH = 64;

export function countText(text: string): TextCounts {
  let simpleCharacterCount = 0;
  // The ends of a run stay, since a mark may follow it.
  const remainingText = text.replace(SIMPLE_CHARACTERS, run => {
    simpleCharacterCount += run.length - 2;
    return run[0] + run[run.length - 1];
  });
  return {
    wordCount: countMatches(text, WORD),
    characterCount:
      simpleCharacterCount + countMatches(remainingText, CHARACTER),
  };
}

/** Returns the counts of `newText`, and counts only the part around its difference from `oldText`. */
export function recountText(
  oldCounts: TextCounts,
  oldText: string,
  newText: string,
): TextCounts {
  const shorterLength = Math.min(oldText.length, newText.length);
  const prefixLength = measureEqualRun(
    shorterLength,
    (start, end) => oldText.slice(start, end) === newText.slice(start, end),
  );
  const suffixLength = measureEqualRun(
    shorterLength - prefixLength,
    (start, end) =>
      sliceFromEnd(oldText, start, end) === sliceFromEnd(newText, start, end),
  );
  const countEditedPart = (text: string): TextCounts =>
    countText(
      text.slice(
        Math.max(0, prefixLength - EDIT_CONTEXT_LENGTH),
        text.length - suffixLength + EDIT_CONTEXT_LENGTH,
      ),
    );
  const removed = countEditedPart(oldText);
  const added = countEditedPart(newText);
  return {
    wordCount: oldCounts.wordCount - removed.wordCount + added.wordCount,
    characterCount:
      oldCounts.characterCount - removed.characterCount + added.characterCount,
  };
}

/** Returns the longest beginning of `text` with at most `maxCharacterCount` whole characters. */
export function truncateText(text: string, maxCharacterCount: number): string {
  let length = 0;
  CHARACTER.lastIndex = 0;
  for (
    let count = 0;
    count < maxCharacterCount && CHARACTER.test(text);
    count++
  ) {
    length = CHARACTER.lastIndex;
  }
  return text.slice(0, length);
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Bisects with whole-slice comparisons, which run natively, unlike a loop over characters. */
function measureEqualRun(
  maxLength: number,
  isRangeEqual: (start: number, end: number) => boolean,
): number {
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isRangeEqual(low, middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function sliceFromEnd(text: string, start: number, end: number): string {
  return text.slice(text.length - end, text.length - start);
}

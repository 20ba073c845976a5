import type { IndexRange } from './indexRange';

/** A lowercase word with its share, count or score. */
export interface ScoredWord {
  word: string;
  value: number;
}

/** Returns the next word in the order of `compareScoredWords`, or null at the end. */
export type WordStream = () => ScoredWord | null;

/** Words in alphabetical order, with values that can be searched by range. */
export interface WordList {
  /** Returns the first index of the highest value in a non-empty range. */
  findMaxIndex(start: number, end: number): number;
  getValue(index: number): number;
  getWord(index: number): string;
}

interface SearchedRange extends IndexRange {
  maxIndex: number;
  maxValue: number;
}

/** Orders by descending value, then alphabetically. */
export function compareScoredWords(
  first: ScoredWord,
  second: ScoredWord,
): number {
  return second.value - first.value || (first.word < second.word ? -1 : 1);
}

/** Streams the words of `range` that have a positive value. */
export function streamRange(list: WordList, range: IndexRange): WordStream {
  // In index order, so that the first of equal values is the first alphabetically.
  const ranges: SearchedRange[] = [];

  function insertRange(position: number, start: number, end: number): void {
    if (start < end) {
      const maxIndex = list.findMaxIndex(start, end);
      const maxValue = list.getValue(maxIndex);
      if (maxValue > 0) {
        ranges.splice(position, 0, { start, end, maxIndex, maxValue });
      }
    }
  }

  insertRange(0, range.start, range.end);
  let bestPosition = -1;
  return () => {
    // The last word's range is split only now: most streams are read once or twice.
    if (bestPosition >= 0) {
      const { start, end, maxIndex } = ranges.splice(bestPosition, 1)[0];
      insertRange(bestPosition, maxIndex + 1, end);
      insertRange(bestPosition, start, maxIndex);
    }
    bestPosition = ranges.length > 0 ? 0 : -1;
    for (let position = 1; position < ranges.length; position++) {
      if (ranges[position].maxValue > ranges[bestPosition].maxValue) {
        bestPosition = position;
      }
    }
    if (bestPosition < 0) {
      return null;
    }
    const { maxIndex, maxValue } = ranges[bestPosition];
    return { word: list.getWord(maxIndex), value: maxValue };
  };
}

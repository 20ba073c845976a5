import type { IndexRange } from './indexRange';

/** A lowercase word with its share, count or score. */
export interface ScoredWord {
  word: string;
  value: number;
}

/** A cursor over words in the order of `compareScoredWords`. */
export interface WordStream {
  /** The current word's value, or 0 after the last word. */
  readonly value: number;
  getWord(): string;
  advance(): void;
}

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

/** Streams the words of a range that have a positive value. */
export class RangeStream implements WordStream {
  value = 0;
  /** The unread words, in index order: the first of equal values is first alphabetically. */
  private readonly ranges: SearchedRange[] = [];
  private bestPosition = 0;

  constructor(private readonly list: WordList, { start, end }: IndexRange) {
    this.insertRange(start, end);
    this.selectBestRange();
  }

  getWord(): string {
    return this.list.getWord(this.ranges[this.bestPosition].maxIndex);
  }

  advance(): void {
    const { start, end, maxIndex } = this.ranges.splice(
      this.bestPosition,
      1,
    )[0];
    this.insertRange(maxIndex + 1, end);
    this.insertRange(start, maxIndex);
    this.selectBestRange();
  }

  private insertRange(start: number, end: number): void {
    if (start < end) {
      const maxIndex = this.list.findMaxIndex(start, end);
      const maxValue = this.list.getValue(maxIndex);
      this.ranges.splice(this.bestPosition, 0, {
        start,
        end,
        maxIndex,
        maxValue,
      });
    }
  }

  private selectBestRange(): void {
    const { ranges } = this;
    this.value = 0;
    for (let position = 0; position < ranges.length; position++) {
      if (ranges[position].maxValue > this.value) {
        this.value = ranges[position].maxValue;
        this.bestPosition = position;
      }
    }
  }
}

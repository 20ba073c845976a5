import type { IndexRange } from './indexRange';

const MAX_CACHED_RANGE_COUNT = 4096;

/** Sorted strings of one byte a character, searched in place. */
export class StringTable {
  /** Successive key presses and spelling variants share most of their prefixes. */
  private readonly rangesByPrefix = new Map<string, IndexRange>();

  constructor(
    private readonly offsets: Uint32Array,
    private readonly characters: Uint8Array,
    private readonly characterBase: number,
  ) {}

  getString(index: number): string {
    const { characters, characterBase } = this;
    const end = Math.min(this.offsets[index + 1], characters.length);
    const codes: number[] = [];
    for (let offset = this.offsets[index]; offset < end; offset++) {
      codes.push(characters[offset] + characterBase);
    }
    return String.fromCharCode.apply(null, codes);
  }

  /** Returns the index of `text`, or -1. */
  findIndex(text: string): number {
    const { start, end } = this.findRange(text);
    const length = this.offsets[start + 1] - this.offsets[start];
    return start < end && length === text.length ? start : -1;
  }

  /** Returns the range of the strings that begin with `prefix`. */
  findRange(prefix: string): IndexRange {
    if (prefix === '') {
      return { start: 0, end: Math.max(0, this.offsets.length - 1) };
    }
    let range = this.rangesByPrefix.get(prefix);
    if (!range) {
      range = this.narrowRange(this.findRange(prefix.slice(0, -1)), prefix);
      if (this.rangesByPrefix.size >= MAX_CACHED_RANGE_COUNT) {
        this.rangesByPrefix.clear();
      }
      this.rangesByPrefix.set(prefix, range);
    }
    return range;
  }

  /** All strings in `range` begin with `prefix` without its last character. */
  private narrowRange(range: IndexRange, prefix: string): IndexRange {
    const position = prefix.length - 1;
    const code = prefix.charCodeAt(position);
    const byte = code < this.characterBase ? code : code - this.characterBase;
    const start = this.findFirstIndex(range.start, range.end, position, byte);
    const end = this.findFirstIndex(start, range.end, position, byte + 1);
    return { start, end };
  }

  /** Returns the first index whose string has at least `byte` at `position`. */
  private findFirstIndex(
    start: number,
    end: number,
    position: number,
    byte: number,
  ): number {
    const { offsets, characters } = this;
    while (start < end) {
      const middle = (start + end) >>> 1;
      const offset = offsets[middle] + position;
      if (offset >= offsets[middle + 1] || characters[offset] < byte) {
        start = middle + 1;
      } else {
        end = middle;
      }
    }
    return start;
  }
}

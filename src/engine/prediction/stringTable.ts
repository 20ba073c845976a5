import type { IndexRange } from './indexRange';

const MAX_CACHE_SIZE = 512;
/** `findIndex` searches the cached range of a prefix of this length. */
const INDEXED_PREFIX_LENGTH = 2;

/** Sorted strings of one byte a character, searched in place. */
export class StringTable {
  /** Successive key presses and spelling variants share most of their prefixes. */
  private readonly rangesByPrefix = new Map<string, IndexRange>();
  /** Ranking looks the same few words up many times. */
  private readonly indexesByString = new Map<string, number>();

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
    const text = String.fromCharCode.apply(null, codes);
    cacheValue(this.indexesByString, text, index);
    return text;
  }

  /** Returns the index of `text`, or -1. */
  findIndex(text: string): number {
    return (
      this.indexesByString.get(text) ??
      cacheValue(this.indexesByString, text, this.searchIndex(text))
    );
  }

  /** Returns the range of the strings that begin with `prefix`. */
  findRange(prefix: string): IndexRange {
    if (prefix === '') {
      return { start: 0, end: Math.max(0, this.offsets.length - 1) };
    }
    return (
      this.rangesByPrefix.get(prefix) ??
      cacheValue(this.rangesByPrefix, prefix, this.searchRange(prefix))
    );
  }

  /** Most corrections fail this test, so it searches only once and caches no failure. */
  hasPrefix(prefix: string): boolean {
    const position = prefix.length - 1;
    const knownRange =
      position < 0 ? this.findRange('') : this.rangesByPrefix.get(prefix);
    if (knownRange) {
      return knownRange.start < knownRange.end;
    }
    const { start, end } = this.findRange(prefix.slice(0, position));
    const byte = this.getByte(prefix, position);
    const index = this.findFirstIndex(start, end, position, byte);
    return (
      index < end && this.characters[this.offsets[index] + position] === byte
    );
  }

  private getByte(text: string, position: number): number {
    const code = text.charCodeAt(position);
    return code < this.characterBase ? code : code - this.characterBase;
  }

  private searchIndex(text: string): number {
    const { offsets, characters, characterBase } = this;
    let { start, end } = this.findRange(text.slice(0, INDEXED_PREFIX_LENGTH));
    while (start < end) {
      const middle = (start + end) >>> 1;
      const offset = offsets[middle];
      const length = offsets[middle + 1] - offset;
      const sharedLength = Math.min(length, text.length);
      let difference = 0;
      for (
        let position = INDEXED_PREFIX_LENGTH;
        position < sharedLength && difference === 0;
        position++
      ) {
        difference =
          characters[offset + position] +
          characterBase -
          text.charCodeAt(position);
      }
      difference ||= length - text.length;
      if (difference === 0) {
        return middle;
      } else if (difference < 0) {
        start = middle + 1;
      } else {
        end = middle;
      }
    }
    return -1;
  }

  /** Narrows the range of `prefix` without its last character. */
  private searchRange(prefix: string): IndexRange {
    const position = prefix.length - 1;
    const range = this.findRange(prefix.slice(0, position));
    const byte = this.getByte(prefix, position);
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

function cacheValue<Value>(
  cache: Map<string, Value>,
  key: string,
  value: Value,
): Value {
  if (cache.size >= MAX_CACHE_SIZE) {
    cache.clear();
  }
  cache.set(key, value);
  return value;
}

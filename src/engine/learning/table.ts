import { findLowerBound, type IndexRange } from '../prediction/indexRange';
import type { WordList } from '../prediction/wordStream';

const KEY_SEPARATOR = '\n';
const VALUE_SIZE_BYTES = Uint32Array.BYTES_PER_ELEMENT;
/** Engines limit the number of arguments in a call. */
const MAX_ARGUMENT_COUNT = 16384;

/**
 * Sorted string keys with columns of unsigned integers. The encoding is the row
 * count, each column in turn, and the keys as UTF-16 lines.
 */
export class Table<Column extends string> {
  keys: string[] = [];
  readonly columns = {} as Record<Column, Uint32Array>;

  /** The table is empty if `bytes` is null or damaged. */
  constructor(
    private readonly columnNames: readonly Column[],
    bytes: ArrayBuffer | null,
  ) {
    this.keys = bytes ? decodeKeys(bytes, columnNames.length) : [];
    const rowCount = this.keys.length;
    columnNames.forEach((name, index) => {
      const offset = getColumnOffset(index, rowCount);
      this.columns[name] =
        bytes && rowCount > 0
          ? new Uint32Array(bytes, offset, rowCount)
          : new Uint32Array(0);
    });
  }

  encode(): ArrayBuffer {
    const rowCount = this.keys.length;
    const text = this.keys.join(KEY_SEPARATOR);
    const textOffset = getColumnOffset(this.columnNames.length, rowCount);
    const bytes = new ArrayBuffer(
      textOffset + text.length * Uint16Array.BYTES_PER_ELEMENT,
    );
    new Uint32Array(bytes, 0, 1)[0] = rowCount;
    this.columnNames.forEach((name, index) => {
      const offset = getColumnOffset(index, rowCount);
      new Uint32Array(bytes, offset, rowCount).set(this.columns[name]);
    });
    const codes = new Uint16Array(bytes, textOffset);
    for (let index = text.length - 1; index >= 0; index--) {
      codes[index] = text.charCodeAt(index);
    }
    return bytes;
  }

  /** Returns 0 if `key` has no row. */
  getValue(key: string, column: Column): number {
    const index = findLowerBound(this.keys, key, 0, this.keys.length);
    return this.keys[index] === key ? this.columns[column][index] : 0;
  }

  /** Returns the range of the keys that begin with `prefix`. */
  findRange(prefix: string): IndexRange {
    const { keys } = this;
    const start = findLowerBound(keys, prefix, 0, keys.length);
    const end = findLowerBound(keys, prefix + '\uffff', start, keys.length);
    return { start, end };
  }

  sumColumn(column: Column, { start, end }: IndexRange): number {
    const values = this.columns[column];
    let sum = 0;
    for (let index = start; index < end; index++) {
      sum += values[index];
    }
    return sum;
  }

  /** Returns the index of the row of `key`, which is added with zeros if missing. */
  ensureRow(key: string): number {
    const index = findLowerBound(this.keys, key, 0, this.keys.length);
    if (this.keys[index] !== key) {
      this.keys.splice(index, 0, key);
      for (const name of this.columnNames) {
        const values = new Uint32Array(this.keys.length);
        values.set(this.columns[name]);
        values.copyWithin(index + 1, index);
        values[index] = 0;
        this.columns[name] = values;
      }
    }
    return index;
  }

  removeRow(index: number): void {
    this.keys.splice(index, 1);
    for (const name of this.columnNames) {
      this.columns[name] = this.columns[name]
        .copyWithin(index, index + 1)
        .subarray(0, -1);
    }
  }

  /** Lists the keys, without their first `keyOffset` characters, by `column`. */
  createWordList(column: Column, keyOffset: number): WordList {
    const values = this.columns[column];
    return {
      findMaxIndex: (start, end) =>
        values.indexOf(getMaximum(values.subarray(start, end)), start),
      getValue: index => values[index],
      getWord: index => this.keys[index].slice(keyOffset),
    };
  }
}

/** Without a JIT compiler, one native call is ten times faster than a loop. */
export function getMaximum(values: Uint32Array): number {
  return Reflect.apply(Math.max, null, values);
}

export function getMinimum(values: Uint32Array): number {
  return Reflect.apply(Math.min, null, values);
}

function getColumnOffset(columnIndex: number, rowCount: number): number {
  return (1 + columnIndex * rowCount) * VALUE_SIZE_BYTES;
}

function decodeKeys(bytes: ArrayBuffer, columnCount: number): string[] {
  if (bytes.byteLength < VALUE_SIZE_BYTES || bytes.byteLength % 2 !== 0) {
    return [];
  }
  const rowCount = new Uint32Array(bytes, 0, 1)[0];
  const textOffset = getColumnOffset(columnCount, rowCount);
  if (textOffset >= bytes.byteLength) {
    return [];
  }
  const codes = new Uint16Array(bytes, textOffset);
  let text = '';
  for (let start = 0; start < codes.length; start += MAX_ARGUMENT_COUNT) {
    const chunk = codes.subarray(start, start + MAX_ARGUMENT_COUNT);
    text += Reflect.apply(String.fromCharCode, null, chunk);
  }
  const keys = text.split(KEY_SEPARATOR);
  return keys.length === rowCount ? keys : [];
}

/** The indexes from `start` up to, but excluding, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

/** Returns the first index from `start` whose value is at least `value`, or `end`. */
export function findLowerBound<Value extends number | string>(
  sortedValues: ArrayLike<Value>,
  value: Value,
  start: number,
  end: number,
): number {
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (sortedValues[middle] < value) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return start;
}

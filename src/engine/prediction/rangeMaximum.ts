/**
 * Range maximum queries in logarithmic time. The first tier of `maxima` holds
 * the maximum of each block of values, and each further tier does the same for
 * the tier before it.
 */
const BLOCK_LENGTH = 8;

export function buildMaxima(values: Uint8Array): Uint8Array<ArrayBuffer> {
  if (values.length <= BLOCK_LENGTH) {
    return new Uint8Array(0);
  }
  const tier = new Uint8Array(Math.ceil(values.length / BLOCK_LENGTH));
  values.forEach((value, index) => {
    const blockIndex = Math.floor(index / BLOCK_LENGTH);
    tier[blockIndex] = Math.max(tier[blockIndex], value);
  });
  return Uint8Array.from([...tier, ...buildMaxima(tier)]);
}

/** Returns `values`, followed by each tier of `maxima`. */
export function splitTiers(
  values: Uint8Array,
  maxima: Uint8Array,
): Uint8Array[] {
  if (values.length <= BLOCK_LENGTH) {
    return [values];
  }
  const length = Math.ceil(values.length / BLOCK_LENGTH);
  return [
    values,
    ...splitTiers(maxima.subarray(0, length), maxima.subarray(length)),
  ];
}

export function findMaximum(
  tiers: Uint8Array[],
  start: number,
  end: number,
): number {
  let maximum = 0;
  for (let depth = 0; start < end; depth++) {
    const tier = tiers[depth];
    const isLastTier = depth === tiers.length - 1;
    for (; start < end && (isLastTier || start % BLOCK_LENGTH); start++) {
      maximum = tier[start] > maximum ? tier[start] : maximum;
    }
    for (; start < end && end % BLOCK_LENGTH; end--) {
      maximum = tier[end - 1] > maximum ? tier[end - 1] : maximum;
    }
    start = (start / BLOCK_LENGTH) | 0;
    end = (end / BLOCK_LENGTH) | 0;
  }
  return maximum;
}

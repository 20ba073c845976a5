export function clampValue(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.max(minimum, Math.min(value, maximum));
}

export function sumValues(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) {
    sum += value;
  }
  return sum;
}

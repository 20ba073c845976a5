/** Bit `n` of a case mask is set when character `n` is uppercase. */
const MASK_BIT_COUNT = 32;

export function getCaseMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < Math.min(word.length, MASK_BIT_COUNT); index++) {
    if (word[index] !== word[index].toLowerCase()) {
      mask |= 1 << index;
    }
  }
  return mask >>> 0;
}

function applyCaseMask(word: string, mask: number): string {
  return mask === 0
    ? word
    : word.replace(/./g, (character, index: number) =>
        (mask >>> index) & 1 ? character.toUpperCase() : character,
      );
}

/**
 * Returns the lowercase `word` with the capitals of its own `caseMask` and
 * those of `typedText`. Two or more capitals alone make the whole word uppercase.
 */
export function applyTypedCase(
  word: string,
  caseMask: number,
  typedText: string,
): string {
  const typedMask = getCaseMask(typedText);
  return typedMask > 1 && typedText === typedText.toUpperCase()
    ? word.toUpperCase()
    : applyCaseMask(word, caseMask | typedMask);
}

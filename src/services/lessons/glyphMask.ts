/** The number of cells along each side of a mask. A row must fit a safe integer. */
export const MASK_SIZE = 48;

/** Row-major cells of the square tracing canvas: true where the glyph has ink. */
export type GlyphMask = boolean[];

/** Returns the rows as space-separated hexadecimal bit sets. */
export function encodeMask(mask: GlyphMask): string {
  return Array.from({ length: MASK_SIZE }, (_, row) => {
    const cells = mask.slice(row * MASK_SIZE, (row + 1) * MASK_SIZE);
    return parseInt(cells.map(Number).join(''), 2).toString(16);
  }).join(' ');
}

export function decodeMask(encodedMask: string): GlyphMask {
  return encodedMask.split(' ').flatMap(row => {
    const bits = parseInt(row, 16).toString(2).padStart(MASK_SIZE, '0');
    return [...bits].map(bit => bit === '1');
  });
}

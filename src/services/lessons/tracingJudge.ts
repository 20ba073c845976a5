import encodedMasks from '../../../assets/lessons/glyphs/masks.json';
import type { Point } from '../../engine/drawing/frames';
import { decodeMask, MASK_SIZE, type GlyphMask } from './glyphMask';

/** Coordinates run from 0 to 1 across the square canvas. */
export type Stroke = Point[];

export type TracingVerdict = 'incomplete' | 'offGlyph' | 'passed';

/** Distances are in mask cells. A line of the font is about 4.5 cells wide. */
const COVERAGE_RADIUS_CELLS = 4.5;
const TOLERANCE_CELLS = 2.3;
/**
 * Ol Chiki glyphs are dense, so most of a scribble lies near some line. Ink is
 * on the glyph only where a line runs at least this far in the ink's direction.
 */
const MIN_RUN_LENGTH_CELLS = 9;
/** The ink's direction is measured this far to each side, which ignores tremor. */
const DIRECTION_WINDOW_CELLS = 3;
/** Less ink than this is never a failure: it may be an accidental touch. */
const MIN_INK_LENGTH_CELLS = 30;

const MIN_COVERAGE = 0.9;
const MAX_STRAY_FRACTION = 0.25;

export function getGlyphMask(character: string): GlyphMask {
  const masks: Record<string, string> = encodedMasks;
  return decodeMask(masks[character]);
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the unit vector, or the zero vector for equal points. */
function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

/** Returns points one cell apart along `stroke`, so that finger speed has no effect. */
function sampleStroke(stroke: Stroke): Point[] {
  const points = stroke.map(({ x, y }) => ({
    x: x * MASK_SIZE,
    y: y * MASK_SIZE,
  }));
  const samples = points.slice(0, 1);
  let [sample] = samples;
  for (const point of points) {
    while (getDistance(sample, point) >= 1) {
      const direction = getDirection(sample, point);
      sample = { x: sample.x + direction.x, y: sample.y + direction.y };
      samples.push(sample);
    }
  }
  return samples;
}

function hasInk(mask: GlyphMask, x: number, y: number): boolean {
  return (
    x >= 0 && x < MASK_SIZE && mask[Math.floor(y) * MASK_SIZE + Math.floor(x)]
  );
}

/** Returns the centres of the glyph's cells within `radius` of `point`. */
function findGlyphCells(
  mask: GlyphMask,
  point: Point,
  radius: number,
): Point[] {
  const cells: Point[] = [];
  for (let y = Math.floor(point.y - radius) + 0.5; y <= point.y + radius; y++) {
    for (
      let x = Math.floor(point.x - radius) + 0.5;
      x <= point.x + radius;
      x++
    ) {
      if (hasInk(mask, x, y) && getDistance(point, { x, y }) <= radius) {
        cells.push({ x, y });
      }
    }
  }
  return cells;
}

/** Returns whether the glyph's line through `cell` runs along `direction`. */
function hasRun(mask: GlyphMask, cell: Point, direction: Point): boolean {
  let runLength = 1;
  for (const sign of [-1, 1]) {
    let offset = sign;
    while (
      runLength < MIN_RUN_LENGTH_CELLS &&
      hasInk(mask, cell.x + direction.x * offset, cell.y + direction.y * offset)
    ) {
      runLength++;
      offset += sign;
    }
  }
  return runLength >= MIN_RUN_LENGTH_CELLS;
}

function filterSamplesOnGlyph(mask: GlyphMask, samples: Point[]): Point[] {
  return samples.filter((sample, index) => {
    const direction = getDirection(
      samples[Math.max(index - DIRECTION_WINDOW_CELLS, 0)],
      samples[Math.min(index + DIRECTION_WINDOW_CELLS, samples.length - 1)],
    );
    return findGlyphCells(mask, sample, TOLERANCE_CELLS).some(cell =>
      hasRun(mask, cell, direction),
    );
  });
}

/** Returns the fraction of the glyph's cells that have a sample near them. */
function measureCoverage(mask: GlyphMask, samples: Point[]): number {
  const coveredCells = new Set<number>();
  for (const sample of samples) {
    for (const cell of findGlyphCells(mask, sample, COVERAGE_RADIUS_CELLS)) {
      coveredCells.add(cell.y * MASK_SIZE + cell.x);
    }
  }
  return coveredCells.size / mask.filter(Boolean).length;
}

/** The order and the direction of strokes do not matter. */
export function judgeTracing(
  character: string,
  strokes: Stroke[],
): TracingVerdict {
  const mask = getGlyphMask(character);
  const sampledStrokes = strokes.map(sampleStroke);
  const inkLength = sampledStrokes.flat().length;
  if (inkLength < MIN_INK_LENGTH_CELLS) {
    return 'incomplete';
  }
  const samplesOnGlyph = sampledStrokes.flatMap(samples =>
    filterSamplesOnGlyph(mask, samples),
  );
  if (1 - samplesOnGlyph.length / inkLength > MAX_STRAY_FRACTION) {
    return 'offGlyph';
  }
  return measureCoverage(mask, samplesOnGlyph) >= MIN_COVERAGE
    ? 'passed'
    : 'incomplete';
}

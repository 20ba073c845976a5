/** Finger strokes for tests, screenshots and the evaluation of the tracing judge. */
import type { Point } from '../../src/engine/drawing/frames';
import {
  MASK_SIZE,
  type GlyphMask,
} from '../../src/services/lessons/glyphMask';
import {
  getDistance,
  getGlyphMask,
  type Stroke,
} from '../../src/services/lessons/tracingJudge';

/** Clockwise from the cell above. */
const NEIGHBOUR_OFFSETS = [
  -MASK_SIZE,
  -MASK_SIZE + 1,
  1,
  MASK_SIZE + 1,
  MASK_SIZE,
  MASK_SIZE - 1,
  -1,
  -MASK_SIZE - 1,
];
const THINNING_PASS_COUNT = 12;
const MAX_STEP_LENGTH = 2.5 / MASK_SIZE;
const MIN_STROKE_POINT_COUNT = 4;

/** Returns whether a Zhang-Suen pass removes the cell. Passes alternate between two corners. */
function isRemovableCell(
  mask: GlyphMask,
  index: number,
  passIndex: number,
): boolean {
  const neighbours = NEIGHBOUR_OFFSETS.map(offset => mask[index + offset]);
  const [up, , right, , down, , left] = neighbours;
  const inkCount = neighbours.filter(Boolean).length;
  const transitionCount = neighbours.filter(
    (hasInk, neighbourIndex) =>
      !hasInk && neighbours[(neighbourIndex + 1) % neighbours.length],
  ).length;
  const isBoundary = inkCount > 2 && inkCount < 7 && transitionCount === 1;
  const isProtected =
    passIndex % 2 === 0
      ? right && down && (up || left)
      : up && left && (right || down);
  return isBoundary && !isProtected;
}

/** Returns the glyph's centre line, by Zhang-Suen thinning. */
function findCenterPoints(character: string): Point[] {
  let mask = getGlyphMask(character);
  for (let passIndex = 0; passIndex < THINNING_PASS_COUNT; passIndex++) {
    mask = mask.map(
      (hasInk, index, cells) =>
        hasInk && !isRemovableCell(cells, index, passIndex),
    );
  }
  return mask.flatMap((hasInk, index) =>
    hasInk
      ? {
          x: ((index % MASK_SIZE) + 0.5) / MASK_SIZE,
          y: (Math.floor(index / MASK_SIZE) + 0.5) / MASK_SIZE,
        }
      : [],
  );
}

/** Follows the centre line of the glyph, lifting the finger at each dead end. */
export function traceGlyph(character: string): Stroke[] {
  const remainingPoints = findCenterPoints(character);
  const strokes: Stroke[] = [];
  let position: Point = { x: 0, y: 0 };
  while (remainingPoints.length > 0) {
    const distances = remainingPoints.map(point =>
      getDistance(position, point),
    );
    const minDistance = Math.min(...distances);
    [position] = remainingPoints.splice(distances.indexOf(minDistance), 1);
    if (minDistance > MAX_STEP_LENGTH) {
      strokes.push([]);
    }
    strokes[strokes.length - 1].push(position);
  }
  return strokes.filter(stroke => stroke.length >= MIN_STROKE_POINT_COUNT);
}

/** Displaces `strokes` by a slow wave. `amplitude` is a fraction of the canvas. */
export function addJitter(
  strokes: Stroke[],
  amplitude: number,
  phase: number,
): Stroke[] {
  return strokes.map(stroke =>
    stroke.map(({ x, y }, index) => ({
      x: x + amplitude * Math.sin(phase + index / 4),
      y: y + amplitude * Math.cos(phase * 2 + index / 5),
    })),
  );
}

/** A zigzag of `lineCount` lines over the glyph's area, rotated by `angle` radians. */
export function createZigzag(lineCount: number, angle: number): Stroke {
  return Array.from({ length: lineCount + 1 }, (_, index) => {
    const along = index % 2 ? 0.36 : -0.36;
    const across = 0.72 * (index / lineCount - 0.5);
    return {
      x: 0.5 + along * Math.cos(angle) - across * Math.sin(angle),
      y: 0.5 + along * Math.sin(angle) + across * Math.cos(angle),
    };
  });
}

/** A spiral of `turnCount` turns from the centre to the edge of the glyph's area. */
export function createSpiral(turnCount: number): Stroke {
  const pointCount = turnCount * 24;
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / pointCount;
    const angle = 2 * Math.PI * turnCount * fraction;
    return {
      x: 0.5 + 0.33 * fraction * Math.cos(angle),
      y: 0.5 + 0.4 * fraction * Math.sin(angle),
    };
  });
}

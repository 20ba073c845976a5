import type { Point } from '../../engine/drawing/frames';
import { sumValues } from '../../math/numbers';
import {
  getDistance,
  judgeTracing,
  type Stroke,
  type TracingVerdict,
} from './tracingJudge';

/** Each point costs one view, so close points are dropped and the total is capped. */
const MIN_POINT_SPACING = 0.025;
export const MAX_POINT_COUNT = 400;

export interface Tracing {
  strokes: Stroke[];
  /** The verdict at the end of the last finished stroke. */
  verdict: TracingVerdict;
}

export const EMPTY_TRACING: Tracing = { strokes: [], verdict: 'incomplete' };

function hasMaxPointCount(tracing: Tracing): boolean {
  const pointCount = sumValues(tracing.strokes.map(stroke => stroke.length));
  return pointCount >= MAX_POINT_COUNT;
}

/** After a failure the canvas clears itself, so a child need not find the Clear button. */
export function startStroke(tracing: Tracing, point: Point): Tracing {
  const strokes = tracing.verdict === 'offGlyph' ? [] : tracing.strokes;
  return { strokes: [...strokes, [point]], verdict: 'incomplete' };
}

export function extendStroke(tracing: Tracing, point: Point): Tracing {
  const stroke = tracing.strokes[tracing.strokes.length - 1];
  // Clear can be pressed with a second finger during a stroke.
  if (
    !stroke ||
    hasMaxPointCount(tracing) ||
    getDistance(stroke[stroke.length - 1], point) < MIN_POINT_SPACING
  ) {
    return tracing;
  }
  return {
    ...tracing,
    strokes: [...tracing.strokes.slice(0, -1), [...stroke, point]],
  };
}

export function endStroke(tracing: Tracing, character: string): Tracing {
  const verdict = judgeTracing(character, tracing.strokes);
  const isPointLimitReached =
    verdict === 'incomplete' && hasMaxPointCount(tracing);
  return { ...tracing, verdict: isPointLimitReached ? 'offGlyph' : verdict };
}

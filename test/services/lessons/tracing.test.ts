import { createZigzag } from '../../../dev/lessons/simulatedStrokes';
import {
  EMPTY_TRACING,
  endStroke,
  extendStroke,
  MAX_POINT_COUNT,
  startStroke,
} from '../../../src/services/lessons/tracing';

const CENTER = { x: 0.5, y: 0.5 };

function drawStroke([firstPoint, ...points]) {
  return endStroke(
    points.reduce(extendStroke, startStroke(EMPTY_TRACING, firstPoint)),
    'ᱛ',
  );
}

test('a new stroke clears a failed tracing', () => {
  expect(startStroke(drawStroke(createZigzag(8, 0)), CENTER)).toEqual({
    strokes: [[CENTER]],
    verdict: 'incomplete',
  });
});

test('a tiny movement returns the same tracing, so nothing renders', () => {
  const tracing = startStroke(EMPTY_TRACING, CENTER);
  expect(extendStroke(tracing, { x: 0.501, y: 0.5 })).toBe(tracing);
});

test('a movement after Clear is ignored', () => {
  expect(extendStroke(EMPTY_TRACING, CENTER)).toBe(EMPTY_TRACING);
});

test('an endless stroke on one line stops at the point limit and asks for a new try', () => {
  const { strokes, verdict } = drawStroke(
    Array.from({ length: 1000 }, (_, index) => ({
      x: 0.19,
      y: index % 2 ? 0.4 : 0.6,
    })),
  );
  expect(strokes[0]).toHaveLength(MAX_POINT_COUNT);
  expect(verdict).toBe('offGlyph');
});

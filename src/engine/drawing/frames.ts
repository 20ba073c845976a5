import { sumValues } from '../../math/numbers';
import type { Frame } from '../protocol';

export interface Point {
  x: number;
  y: number;
}

/**
 * Rounds the edges to whole dp: adjacent frames leave no gap, and QuickJS
 * serializes integers several times faster than fractions.
 */
export function createFrame(
  x: number,
  y: number,
  width: number,
  height: number,
): Frame {
  const left = Math.round(x);
  const top = Math.round(y);
  return {
    x: left,
    y: top,
    width: Math.round(x + width) - left,
    height: Math.round(y + height) - top,
  };
}

/** Negative insets enlarge the frame. */
export function insetFrame(
  { x, y, width, height }: Frame,
  horizontalInset: number,
  verticalInset: number = horizontalInset,
): Frame {
  return {
    x: x + horizontalInset,
    y: y + verticalInset,
    width: width - 2 * horizontalInset,
    height: height - 2 * verticalInset,
  };
}

/** Returns cell `index` of a grid over `frame`, counting row by row. */
export function getGridCell(
  frame: Frame,
  index: number,
  columnCount: number,
  rowCount: number = 1,
): Frame {
  const width = frame.width / columnCount;
  const height = frame.height / rowCount;
  return createFrame(
    frame.x + (index % columnCount) * width,
    frame.y + Math.floor(index / columnCount) * height,
    width,
    height,
  );
}

/** Splits `row` into frames whose widths are proportional to `weights`. */
export function splitRow(row: Frame, weights: number[]): Frame[] {
  const unitWidth = row.width / sumValues(weights);
  return weights.map((weight, index) => {
    const x = row.x + sumValues(weights.slice(0, index)) * unitWidth;
    return createFrame(x, row.y, weight * unitWidth, row.height);
  });
}

/** Returns a frame of the given size with the centre of `frame`. */
export function centerFrame(
  frame: Frame,
  width: number,
  height: number,
): Frame {
  const { x, y } = getCenter(frame);
  return createFrame(x - width / 2, y - height / 2, width, height);
}

export function getCenter({ x, y, width, height }: Frame): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function containsPoint(frame: Frame, { x, y }: Point): boolean {
  return (
    y >= frame.y &&
    y < frame.y + frame.height &&
    x >= frame.x &&
    x < frame.x + frame.width
  );
}

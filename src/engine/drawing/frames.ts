import type { Frame } from '../protocol';

export interface Point {
  x: number;
  y: number;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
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

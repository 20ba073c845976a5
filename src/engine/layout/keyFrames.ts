import { sumValues } from '../../math/numbers';
import { createFrame, insetFrame } from '../drawing/frames';
import type { Frame } from '../protocol';
import type { Key } from './layouts';

export const ROW_WIDTH_UNITS = 10;

export interface PositionedKey {
  key: Key;
  /** The touch target. The targets of all keys cover `touchArea` with no gap. */
  frame: Frame;
  /** The key cap. */
  face: Frame;
}

interface KeyArea {
  keys: Frame;
  keysTouchArea: Frame;
  keyInset: { x: number; y: number };
}

export function positionKeys(rows: Key[][], area: KeyArea): PositionedKey[] {
  const { keys, keysTouchArea: touchArea, keyInset } = area;
  const rowHeight = keys.height / rows.length;
  const unitWidth = keys.width / ROW_WIDTH_UNITS;

  return rows.flatMap((row, rowIndex) => {
    const widths = resolveWidths(row);
    const y = keys.y + rowIndex * rowHeight;
    let x = keys.x + ((ROW_WIDTH_UNITS - sumValues(widths)) * unitWidth) / 2;

    return row.map((key, index) => {
      const width = widths[index] * unitWidth;
      const cell = createFrame(x, y, width, rowHeight);
      x += width;
      const left = index === 0 ? touchArea.x : cell.x;
      const right =
        index === row.length - 1
          ? touchArea.x + touchArea.width
          : cell.x + cell.width;
      const bottom =
        rowIndex === rows.length - 1
          ? touchArea.y + touchArea.height
          : cell.y + cell.height;
      return {
        key,
        frame: {
          x: left,
          y: cell.y,
          width: right - left,
          height: bottom - cell.y,
        },
        face: insetFrame(cell, keyInset.x, keyInset.y),
      };
    });
  });
}

function resolveWidths(row: Key[]): number[] {
  const fixedWidth = sumValues(row.map(key => key.width ?? 0));
  const flexibleCount = row.filter(key => key.width === null).length;
  return row.map(
    key => key.width ?? (ROW_WIDTH_UNITS - fixedWidth) / flexibleCount,
  );
}

import { hasOlChiki } from '../../language/olChiki';
import type { FontName, Frame, RectangleItem, TextItem } from '../protocol';
import { ICON_CODE_POINTS, type IconName } from './icons';

interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
  alignment?: TextItem['alignment'];
  maxLineCount?: number;
}

export function drawRectangle(
  { x, y, width, height }: Frame,
  radius: number,
  color: string,
): RectangleItem {
  return { type: 'rectangle', x, y, width, height, radius, color };
}

/** Text with any Ol Chiki in it uses the bundled font, since phones may have none. */
export function drawText(
  text: string,
  frame: Frame,
  style: TextStyle,
): TextItem {
  const font = hasOlChiki(text) ? 'olChiki' : 'system';
  return createTextItem(
    text,
    style.isBold ? `${font}Bold` : font,
    frame,
    style,
  );
}

export function drawIcon(
  icon: IconName,
  frame: Frame,
  style: TextStyle,
): TextItem {
  const glyph = String.fromCharCode(ICON_CODE_POINTS[icon]);
  return createTextItem(glyph, 'icon', frame, style);
}

function createTextItem(
  text: string,
  font: FontName,
  { x, y, width, height }: Frame,
  { size, color, alignment = 'center', maxLineCount = 1 }: TextStyle,
): TextItem {
  return {
    type: 'text',
    x,
    y,
    width,
    height,
    text,
    font,
    size,
    color,
    alignment,
    maxLineCount,
  };
}

import { RADII } from '../../styles/tokens';
import type { Button, ButtonContent } from '../panels/panel';
import type { DisplayItem, Frame } from '../protocol';
import { drawIcon, drawRectangle, drawText } from './displayItems';
import { createFrame, insetFrame } from './frames';
import type { ButtonColors, ButtonStyle, Palette } from './palette';

const SHADOW_OFFSET_DP = 1;
const LABEL_PADDING_DP = 2;
const HINT_SIZE = 10;
const HINT_HEIGHT_DP = 15;
const HINT_PADDING_DP = 3;
const MENU_SYMBOL_WIDTH_DP = 48;
const MENU_SYMBOL_SIZE = 18;
/** A base letter is wider than a mark, so they meet to the right of the centre. */
const MARK_OFFSET_EM = 0.15;

/** `style` overrides the button's own, to draw it pressed or selected. */
export function drawButton(
  button: Button,
  palette: Palette,
  style: ButtonStyle = button.style,
): DisplayItem[] {
  const { face, radius = RADII.key } = button;
  const colors = palette.buttons[style];
  const labelItems = drawContent(button.content, face, colors);
  if (colors.fill === null) {
    return labelItems;
  }
  const keyCap = drawRectangle(face, radius, colors.fill);
  if (button.role !== 'key' || style === 'pressed') {
    return [keyCap, ...labelItems];
  }
  const shadow = drawRectangle(face, radius, palette.shadow);
  shadow.y += SHADOW_OFFSET_DP;
  return [shadow, keyCap, ...labelItems];
}

export function drawContent(
  content: ButtonContent,
  face: Frame,
  colors: ButtonColors,
): DisplayItem[] {
  const { size } = content;
  switch (content.type) {
    case 'icon':
      return [drawIcon(content.icon, face, { size, color: colors.label })];
    case 'text': {
      const label = drawText(
        content.text,
        insetFrame(face, LABEL_PADDING_DP, 0),
        {
          size,
          color: content.isSecondary ? colors.secondaryLabel : colors.label,
          isBold: content.isBold,
        },
      );
      return content.hint
        ? [label, drawHint(content.hint, face, colors)]
        : [label];
    }
    case 'mark':
      return drawMark(content, face, colors);
    case 'menuItem':
      return drawMenuItem(content, face, colors);
  }
}

function drawHint(
  hint: string,
  { x, y, width }: Frame,
  colors: ButtonColors,
): DisplayItem {
  return drawText(
    hint,
    { x, y, width: width - HINT_PADDING_DP, height: HINT_HEIGHT_DP },
    { size: HINT_SIZE, color: colors.secondaryLabel, alignment: 'right' },
  );
}

function drawMark(
  { baseLetter, mark, size }: Extract<ButtonContent, { type: 'mark' }>,
  { x, y, width, height }: Frame,
  colors: ButtonColors,
): DisplayItem[] {
  const baseWidth = width / 2 + MARK_OFFSET_EM * size;
  return [
    drawText(baseLetter, createFrame(x, y, baseWidth, height), {
      size,
      color: colors.fadedLabel,
      alignment: 'right',
    }),
    drawText(mark, createFrame(x + baseWidth, y, width - baseWidth, height), {
      size,
      color: colors.label,
      alignment: 'left',
      isBold: true,
    }),
  ];
}

function drawMenuItem(
  { symbol, text, size }: Extract<ButtonContent, { type: 'menuItem' }>,
  face: Frame,
  colors: ButtonColors,
): DisplayItem[] {
  const symbolFrame = { ...face, width: MENU_SYMBOL_WIDTH_DP };
  const textFrame = {
    ...face,
    x: face.x + MENU_SYMBOL_WIDTH_DP,
    width: face.width - MENU_SYMBOL_WIDTH_DP - LABEL_PADDING_DP,
  };
  const color = colors.label;
  return [
    'icon' in symbol
      ? drawIcon(symbol.icon, symbolFrame, { size: MENU_SYMBOL_SIZE, color })
      : drawText(symbol.text, symbolFrame, { size, color, isBold: true }),
    drawText(text, textFrame, { size, color, alignment: 'left' }),
  ];
}

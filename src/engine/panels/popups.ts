/** The popups that a long press opens: variants, the layout menu and word removal. */
import { clampValue } from '../../math/numbers';
import { drawRectangle, drawText } from '../drawing/displayItems';
import {
  createFrame,
  getCenter,
  getGridCell,
  insetFrame,
} from '../drawing/frames';
import type { Palette } from '../drawing/palette';
import type { DisplayItem, Frame } from '../protocol';
import type { Action } from './actions';
import {
  createPanel,
  createTextNode,
  type Appearance,
  type Button,
  type ButtonContent,
  type Panel,
} from './panel';

export interface Popup {
  panel: Panel;
  /**
   * What lifting the finger chooses if it has not moved. A popup with null
   * stays open instead, until the next tap.
   */
  defaultButton: Button | null;
  /** False for a dialog, which only a separate tap may answer. */
  allowsSlide: boolean;
}

export interface PopupOption {
  id: string;
  label: string;
  action: Action;
  content: ButtonContent;
  isSelected?: boolean;
}

const CARD_RADIUS_DP = 12;
const CARD_PADDING_DP = 3;
const OPTION_RADIUS_DP = 9;
const SCREEN_MARGIN_DP = 3;
const VARIANT_WIDTH_DP = 44;
const MENU_COLUMN_COUNT = 2;
const MENU_ROW_HEIGHT_DP = 48;
const MAX_MENU_WIDTH_DP = 430;
const MAX_DIALOG_WIDTH_DP = 300;
const DIALOG_HEIGHT_DP = 144;

export function drawCard(
  frame: Frame,
  palette: Palette,
  color: string = palette.popup,
): DisplayItem[] {
  const shadowFrame = insetFrame({ ...frame, y: frame.y + 1 }, -1);
  return [
    drawRectangle(shadowFrame, CARD_RADIUS_DP + 1, palette.shadow),
    drawRectangle(frame, CARD_RADIUS_DP, color),
  ];
}

/** Returns a frame centred above `anchor`, moved as needed to stay on the keyboard. */
export function positionAbove(
  anchor: Frame,
  width: number,
  height: number,
  bounds: Frame,
): Frame {
  const maxX = bounds.width - width - SCREEN_MARGIN_DP;
  return createFrame(
    clampValue(getCenter(anchor).x - width / 2, SCREEN_MARGIN_DP, maxX),
    Math.max(1, anchor.y - height - 2),
    width,
    height,
  );
}

export function createVariantPopup(
  options: PopupOption[],
  anchor: Frame,
  appearance: Appearance,
): Popup {
  const { bounds, strip, labelScale } = appearance.geometry;
  const margin = SCREEN_MARGIN_DP + CARD_PADDING_DP;
  const optionWidth = Math.min(
    VARIANT_WIDTH_DP * labelScale,
    (bounds.width - 2 * margin) / options.length,
  );
  const rowWidth = optionWidth * options.length;
  // The first option lies above the key; the others extend right if they fit.
  const centerX = getCenter(anchor).x;
  const rightEdge = centerX - optionWidth / 2 + rowWidth + margin;
  const isReversed = rightEdge > bounds.width && centerX > bounds.width / 2;
  const shiftX = ((isReversed ? -1 : 1) * (rowWidth - optionWidth)) / 2;
  const card = positionAbove(
    { ...anchor, x: anchor.x + shiftX },
    rowWidth + 2 * CARD_PADDING_DP,
    strip.height,
    bounds,
  );
  const row = insetFrame(card, CARD_PADDING_DP);
  const buttons = options.map((option, index) => {
    const column = isReversed ? options.length - 1 - index : index;
    return createOptionButton(option, getGridCell(row, column, options.length));
  });
  const { palette } = appearance;
  // Parts of candidates beside the card would look like more options.
  const stripCover =
    card.y < strip.height / 2
      ? [drawRectangle(strip, 0, palette.background)]
      : [];
  return {
    panel: createPopupPanel(
      buttons,
      [...stripCover, ...drawCard(card, palette)],
      appearance,
    ),
    defaultButton: buttons[0],
    allowsSlide: true,
  };
}

export function createMenuPopup(
  options: PopupOption[],
  anchor: Frame,
  appearance: Appearance,
): Popup {
  const { geometry, palette } = appearance;
  const { bounds } = geometry;
  const rowCount = Math.ceil(options.length / MENU_COLUMN_COUNT);
  const card = positionAbove(
    anchor,
    Math.min(MAX_MENU_WIDTH_DP, bounds.width - 2 * SCREEN_MARGIN_DP),
    Math.min(rowCount * MENU_ROW_HEIGHT_DP + 2 * CARD_PADDING_DP, anchor.y - 4),
    bounds,
  );
  const grid = insetFrame(card, CARD_PADDING_DP);
  const buttons = options.map((option, index) => {
    // Options fill the first column before the second.
    const cellIndex =
      (index % rowCount) * MENU_COLUMN_COUNT + Math.floor(index / rowCount);
    const frame = getGridCell(grid, cellIndex, MENU_COLUMN_COUNT, rowCount);
    return createOptionButton(option, frame);
  });
  const items = [
    drawRectangle(bounds, 0, palette.scrim),
    ...drawCard(card, palette),
  ];
  return {
    panel: createPopupPanel(buttons, items, appearance),
    defaultButton: null,
    allowsSlide: true,
  };
}

export function createRemovalDialog(
  word: string,
  appearance: Appearance,
): Popup {
  const { geometry, palette, strings } = appearance;
  const { bounds } = geometry;
  const width = Math.min(MAX_DIALOG_WIDTH_DP, bounds.width - 32);
  const card = createFrame(
    (bounds.width - width) / 2,
    (bounds.height - DIALOG_HEIGHT_DP) / 2,
    width,
    DIALOG_HEIGHT_DP,
  );
  const content = insetFrame(card, 12);
  const wordFrame = { ...content, height: 36 };
  const questionFrame = { ...content, y: content.y + 36, height: 28 };
  const buttonRow = { ...content, y: content.y + 74, height: 46 };
  const colors = palette.buttons.popup;
  const choices: [string, string, Action][] = [
    ['popup:close', strings.cancel, { type: 'closePopup' }],
    ['popup:remove', strings.remove, { type: 'removeCandidate', word }],
  ];
  const buttons = choices.map(([id, label, action], index): Button => {
    const text: ButtonContent = {
      type: 'text',
      text: label,
      size: 16,
      isBold: true,
    };
    const frame = getGridCell(buttonRow, index, choices.length);
    return {
      ...createOptionButton({ id, label, action, content: text }, frame),
      style: action.type === 'removeCandidate' ? 'accent' : 'popup',
    };
  });
  const items = [
    drawRectangle(bounds, 0, palette.scrim),
    ...drawCard(card, palette),
    drawText(word, wordFrame, { size: 22, color: colors.label, isBold: true }),
    drawText(strings.removeQuestion, questionFrame, {
      size: 15,
      color: colors.secondaryLabel,
    }),
  ];
  const question = `${word}. ${strings.removeQuestion}`;
  return {
    panel: createPanel(buttons, palette, items, [
      createTextNode('popup:question', question, questionFrame),
    ]),
    defaultButton: null,
    allowsSlide: false,
  };
}

function createOptionButton(option: PopupOption, frame: Frame): Button {
  return {
    ...option,
    role: 'button',
    frame,
    face: frame,
    radius: OPTION_RADIUS_DP,
    style: option.isSelected ? 'accent' : 'popup',
  };
}

/** Adds a node below the options, with which a screen reader leaves the popup. */
function createPopupPanel(
  buttons: Button[],
  items: DisplayItem[],
  { geometry: { bounds }, palette, strings }: Appearance,
): Panel {
  const panel = createPanel(buttons, palette, items);
  const top = Math.max(...buttons.map(({ frame }) => frame.y + frame.height));
  const frame = { ...bounds, y: top, height: bounds.height - top };
  panel.nodes.push({
    ...createTextNode('popup:close', strings.close, frame),
    role: 'button',
  });
  return panel;
}

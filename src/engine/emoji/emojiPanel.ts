import { drawIcon, drawText } from '../drawing/displayItems';
import { createFrame, getGridCell, insetFrame } from '../drawing/frames';
import type { IconName } from '../drawing/icons';
import { scaleLabel } from '../layout/geometry';
import { positionKeys } from '../layout/keyFrames';
import { getEmojiBottomRow } from '../layout/layouts';
import { createGutterButtons } from '../panels/gutterButtons';
import { createKeyButton, type KeyOptions } from '../panels/keyButtons';
import {
  createPanel,
  createTextNode,
  type Appearance,
  type Button,
  type Panel,
} from '../panels/panel';
import type { Frame } from '../protocol';
import {
  EMOJI_CATEGORIES,
  getSkinToneVariants,
  type EmojiCategory,
} from './emojiCatalog';
import {
  countEmojiPages,
  getEmojiGrid,
  isRecentCategory,
  type EmojiView,
} from './emojiNavigation';

/** One size everywhere, because iOS keeps each emoji bitmap that it has drawn. */
export const EMOJI_SIZE = 26;

const CATEGORY_ICONS: Record<EmojiCategory, IconName> = {
  recent: 'time-outline',
  smileys: 'happy-outline',
  people: 'hand-left-outline',
  nature: 'paw-outline',
  food: 'fast-food-outline',
  travel: 'car-outline',
  activities: 'football-outline',
  objects: 'bulb-outline',
  symbols: 'heart-outline',
  flags: 'flag-outline',
};
const TAB_ICON_SIZE = 20;
const TAB_RADIUS_DP = 10;
const EMPTY_ICON_SIZE = 32;
const EMPTY_TEXT_SIZE = 15;

/** The category tabs, which take the place of the candidates. */
export function createEmojiStrip(
  view: EmojiView,
  { geometry, palette, strings }: Appearance,
): Panel {
  const buttons = EMOJI_CATEGORIES.map((category, categoryIndex): Button => {
    const isSelected = categoryIndex === view.categoryIndex;
    const frame = getGridCell(
      geometry.strip,
      categoryIndex,
      EMOJI_CATEGORIES.length,
    );
    return {
      id: `category:${category}`,
      label: strings.emojiCategories[category],
      role: 'button',
      action: { type: 'showEmojiCategory', categoryIndex },
      frame,
      face: insetFrame(frame, 1, 5),
      radius: TAB_RADIUS_DP,
      style: isSelected ? 'accent' : 'flat',
      content: {
        type: 'icon',
        icon: CATEGORY_ICONS[category],
        size: scaleLabel(TAB_ICON_SIZE, geometry),
      },
      isSelected,
    };
  });
  return createPanel(buttons, palette);
}

export function createEmojiPanel(
  view: EmojiView,
  skinTone: number,
  options: KeyOptions,
  appearance: Appearance,
): Panel {
  const { geometry, palette } = appearance;
  const { columnCount, rowCount, height } = getEmojiGrid(geometry);
  const gridFrame = { ...geometry.keys, height };
  const pageSize = columnCount * rowCount;
  // The recent list keeps the tone in which each emoji was typed.
  const tone = isRecentCategory(view) ? 0 : skinTone;
  const emojiButtons = view.emoji
    .slice(view.pageIndex * pageSize, (view.pageIndex + 1) * pageSize)
    .map((emoji, index) =>
      createEmojiButton(
        emoji,
        tone,
        getGridCell(gridFrame, index, columnCount, rowCount),
      ),
    );
  const buttons = [
    ...emojiButtons,
    ...createBottomRow(view, height, options, appearance),
    ...createGutterButtons(appearance),
  ];
  return emojiButtons.length > 0
    ? createPanel(buttons, palette)
    : createEmptyPanel(buttons, gridFrame, appearance);
}

function createEmojiButton(
  emoji: string,
  skinTone: number,
  frame: Frame,
): Button {
  const variants = getSkinToneVariants(emoji);
  const text = variants[skinTone] ?? emoji;
  return {
    id: `emoji:${emoji}`,
    // Screen readers name emoji themselves, in the device's language.
    label: text,
    role: 'key',
    action: { type: 'typeEmoji', text },
    longPressAction: variants.length
      ? { type: 'openSkinTones', variants }
      : undefined,
    frame,
    face: frame,
    style: 'flat',
    content: { type: 'text', text, size: EMOJI_SIZE },
  };
}

function createBottomRow(
  view: EmojiView,
  gridHeight: number,
  options: KeyOptions,
  appearance: Appearance,
): Button[] {
  const { geometry, strings } = appearance;
  const removeGrid = (frame: Frame): Frame => ({
    ...frame,
    y: frame.y + gridHeight,
    height: frame.height - gridHeight,
  });
  const categoryName =
    strings.emojiCategories[EMOJI_CATEGORIES[view.categoryIndex]];
  const pageCount = countEmojiPages(view, geometry);
  const spaceCaption =
    pageCount > 1
      ? `${categoryName} ${view.pageIndex + 1}/${pageCount}`
      : categoryName;
  return positionKeys([getEmojiBottomRow(options)], {
    keys: removeGrid(geometry.keys),
    keysTouchArea: removeGrid(geometry.keysTouchArea),
    keyInset: geometry.keyInset,
  }).map(key => createKeyButton(key, { ...options, spaceCaption }, appearance));
}

function createEmptyPanel(
  buttons: Button[],
  { x, y, width, height }: Frame,
  { palette, strings }: Appearance,
): Panel {
  const iconFrame = createFrame(x, y + height / 2 - 44, width, 44);
  const textFrame = createFrame(x + 16, y + height / 2, width - 32, 44);
  const color = palette.secondaryText;
  return createPanel(
    buttons,
    palette,
    [
      drawIcon('time-outline', iconFrame, { size: EMPTY_ICON_SIZE, color }),
      drawText(strings.noRecentEmoji, textFrame, {
        size: EMPTY_TEXT_SIZE,
        color,
        maxLineCount: 2,
      }),
    ],
    [createTextNode('noRecentEmoji', strings.noRecentEmoji, textFrame)],
  );
}

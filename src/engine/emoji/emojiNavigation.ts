import { clampValue } from '../../math/numbers';
import type { Geometry } from '../layout/geometry';
import type { Direction } from '../panels/actions';
import type { KeyboardState } from '../state/keyboardState';
import { scheduleSave } from '../typing/learning';
import { typeText } from '../typing/typingRules';
import { EMOJI_CATEGORIES, getCategoryEmoji } from './emojiCatalog';

export interface EmojiView {
  categoryIndex: number;
  pageIndex: number;
  /** A copy, so that the recent emoji do not move under the finger. */
  emoji: string[];
}

interface EmojiGrid {
  columnCount: number;
  rowCount: number;
  /** The height of the grid. The bottom row of keys takes the rest. */
  height: number;
}

const MIN_CELL_WIDTH_DP = 42;
const MIN_CELL_HEIGHT_DP = 38;
const MAX_COLUMN_COUNT = 14;
const MAX_ROW_COUNT = 4;
const GRID_SHARE_OF_HEIGHT = 0.8;
const MAX_RECENT_COUNT = 28;

export function getEmojiGrid({ keys }: Geometry): EmojiGrid {
  const height = Math.round(keys.height * GRID_SHARE_OF_HEIGHT);
  const columnCount = Math.floor(keys.width / MIN_CELL_WIDTH_DP);
  return {
    columnCount: clampValue(columnCount, 1, MAX_COLUMN_COUNT),
    rowCount: clampValue(
      Math.floor(height / MIN_CELL_HEIGHT_DP),
      1,
      MAX_ROW_COUNT,
    ),
    height,
  };
}

export function countEmojiPages(view: EmojiView, geometry: Geometry): number {
  const { columnCount, rowCount } = getEmojiGrid(geometry);
  return Math.max(1, Math.ceil(view.emoji.length / (columnCount * rowCount)));
}

export function isRecentCategory({ categoryIndex }: EmojiView): boolean {
  return EMOJI_CATEGORIES[categoryIndex] === 'recent';
}

export function showEmojiPanel(state: KeyboardState): void {
  const hasRecentEmoji = state.preferences.values.recentEmoji.length > 0;
  showEmojiCategory(
    state,
    EMOJI_CATEGORIES.indexOf(hasRecentEmoji ? 'recent' : 'smileys'),
  );
}

export function showEmojiCategory(
  state: KeyboardState,
  categoryIndex: number,
): EmojiView {
  const category = EMOJI_CATEGORIES[categoryIndex];
  const emoji =
    category === 'recent'
      ? state.preferences.values.recentEmoji
      : getCategoryEmoji(category);
  state.emojiView = { categoryIndex, pageIndex: 0, emoji };
  return state.emojiView;
}

/** Paging continues into the adjacent category, and wraps at both ends. */
export function changeEmojiPage(
  state: KeyboardState,
  direction: Direction,
): void {
  const { emojiView: view, appearance } = state;
  if (!view) {
    return;
  }
  const pageIndex = view.pageIndex + direction;
  if (
    pageIndex >= 0 &&
    pageIndex < countEmojiPages(view, appearance.geometry)
  ) {
    state.emojiView = { ...view, pageIndex };
    return;
  }
  const categoryCount = EMOJI_CATEGORIES.length;
  const nextView = showEmojiCategory(
    state,
    (view.categoryIndex + direction + categoryCount) % categoryCount,
  );
  if (direction < 0) {
    nextView.pageIndex = countEmojiPages(nextView, appearance.geometry) - 1;
  }
}

/** `skinTone` is the tone chosen from the popup; it becomes the grid's tone. */
export function typeEmoji(
  state: KeyboardState,
  text: string,
  skinTone: number = state.preferences.values.skinTone,
): void {
  typeText(state, text);
  if (!state.field.allowsLearning) {
    return;
  }
  const otherEmoji = state.preferences.values.recentEmoji.filter(
    emoji => emoji !== text,
  );
  // A write for each emoji would leave their sequence in the append-only store.
  state.preferences.updateValuesDeferred({
    recentEmoji: [text, ...otherEmoji].slice(0, MAX_RECENT_COUNT),
    skinTone,
  });
  scheduleSave(state);
}

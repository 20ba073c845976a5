/** What a finger does when it moves: slide to a key or option, drag the cursor, swipe. */
import { clampValue } from '../../math/numbers';
import {
  containsPoint,
  getCenter,
  insetFrame,
  type Point,
} from '../drawing/frames';
import { getEmojiGrid, changeEmojiPage } from '../emoji/emojiNavigation';
import { findButtonAt, type Button } from '../panels/panel';
import type { Popup } from '../panels/popups';
import type { KeyboardState } from '../state/keyboardState';
import { moveCursor } from '../typing/typingRules';
import type { ActiveTouch } from './touchHandler';

/** A finger may leave its key by this much and still type it. */
const KEY_HYSTERESIS_DP = 8;
const POPUP_SLIDE_THRESHOLD_DP = 10;
/** Sliding this far below the pressed key chooses no variant. */
const POPUP_CANCEL_DISTANCE_DP = 56;
const CURSOR_DRAG_THRESHOLD_DP = 22;
const CURSOR_STEP_DP = 11;
const SWIPE_THRESHOLD_DP = 36;

export function moveTouch(
  state: KeyboardState,
  touch: ActiveTouch,
  point: Point,
): void {
  const distanceX = point.x - touch.origin.x;
  switch (touch.mode) {
    case 'press':
      if (
        touch.button?.action?.type === 'space' &&
        Math.abs(distanceX) >= CURSOR_DRAG_THRESHOLD_DP
      ) {
        const direction = distanceX < 0 ? -1 : 1;
        touch.mode = 'cursorDrag';
        touch.origin = point;
        moveCursor(state, direction);
      } else if (
        isOnEmojiGrid(state, touch.origin) &&
        Math.abs(distanceX) >= SWIPE_THRESHOLD_DP
      ) {
        touch.mode = 'finished';
        touch.button = null;
        changeEmojiPage(state, distanceX < 0 ? 1 : -1);
      } else {
        touch.button = slideToButton(state, touch, point);
      }
      return;
    case 'cursorDrag':
      return dragCursor(state, touch, distanceX);
    case 'popupSlide':
      touch.button = state.popup && slideToOption(state.popup, touch, point);
      return;
    case 'repeat':
    case 'finished':
      return;
  }
}

function isOnEmojiGrid(state: KeyboardState, point: Point): boolean {
  if (!state.emojiView || state.popup) {
    return false;
  }
  const { geometry } = state.appearance;
  const { height } = getEmojiGrid(geometry);
  return containsPoint({ ...geometry.keysTouchArea, height }, point);
}

/** A slide between character keys changes the key. Leaving any other button cancels it. */
function slideToButton(
  state: KeyboardState,
  { button, panel }: ActiveTouch,
  point: Point,
): Button | null {
  if (
    !button ||
    containsPoint(insetFrame(button.frame, -KEY_HYSTERESIS_DP), point)
  ) {
    return button;
  }
  if (button.role !== 'key') {
    return null;
  }
  // A fast tap often drifts; it must never become Enter, a deletion or nothing.
  const { keys } = state.appearance.geometry;
  const y = clampValue(point.y, keys.y, keys.y + keys.height - 1);
  const target = findButtonAt(panel, { x: point.x, y });
  const isCorrection =
    button.action?.type === 'typeText' && target?.action?.type === 'typeText';
  return isCorrection ? target : button;
}

function dragCursor(
  state: KeyboardState,
  touch: ActiveTouch,
  distanceX: number,
): void {
  const direction = distanceX < 0 ? -1 : 1;
  const stepCount = Math.floor(Math.abs(distanceX) / CURSOR_STEP_DP);
  for (let step = 0; step < stepCount; step++) {
    moveCursor(state, direction);
  }
  const x = touch.origin.x + direction * stepCount * CURSOR_STEP_DP;
  touch.origin = { x, y: touch.origin.y };
}

function slideToOption(
  { panel, defaultButton }: Popup,
  touch: ActiveTouch,
  point: Point,
): Button | null {
  const { origin } = touch;
  const distance = Math.hypot(point.x - origin.x, point.y - origin.y);
  if (distance < POPUP_SLIDE_THRESHOLD_DP && touch.button === defaultButton) {
    return defaultButton;
  }
  if (!defaultButton) {
    return findButtonAt(panel, point);
  }
  if (point.y - origin.y > POPUP_CANCEL_DISTANCE_DP) {
    return null;
  }
  // Variants form one row, so the finger need not reach it.
  const getDistance = ({ frame }: Button): number =>
    Math.abs(getCenter(frame).x - point.x);
  return panel.buttons.reduce((nearest, option) =>
    getDistance(option) < getDistance(nearest) ? option : nearest,
  );
}

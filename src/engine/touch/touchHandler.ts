/** Turns touches and screen reader activations into actions. */
import { clampValue } from '../../math/numbers';
import type { Point } from '../drawing/frames';
import { findButtonAt, type Button, type Panel } from '../panels/panel';
import type { Renderer } from '../panels/renderer';
import type { EngineEvent } from '../protocol';
import type { KeyboardState } from '../state/keyboardState';
import { updateShift } from '../typing/shift';
import { typeBackspace } from '../typing/typingRules';
import { playKeyFeedback, playKeySound, playVibration } from './feedback';
import { moveTouch } from './gestures';
import { performAction } from './performAction';

export const HOLD_TIMER = 'hold';

const LONG_PRESS_DELAY_MS = 350;
const REPEAT_START_DELAY_MS = 400;
const CHARACTER_REPEAT_INTERVAL_MS = 55;
const WORD_REPEAT_INTERVAL_MS = 180;
const CHARACTER_REPEAT_COUNT = 20;

export interface ActiveTouch {
  pointerId: number;
  /** Only `press` and `popupSlide` perform the button's action on release. */
  mode: 'press' | 'popupSlide' | 'repeat' | 'cursorDrag' | 'finished';
  panel: Panel;
  /** The button drawn as pressed; null if the finger is on none. */
  button: Button | null;
  /** Where the current mode began. */
  origin: Point;
  lastPoint: Point;
  repeatCount: number;
  hasLongPressed: boolean;
}

type TouchEvent = Extract<EngineEvent, { type: 'touch' }>;

export function handleTouch(
  state: KeyboardState,
  renderer: Renderer,
  { phase, pointerId, x, y }: TouchEvent,
): void {
  const { bounds } = state.appearance.geometry;
  const point = { x: clampValue(x, 0, bounds.width - 1), y };
  const { touch } = state;
  if (phase === 'down') {
    point.y = clampValue(y, 0, bounds.height - 1);
    completeOverlappedTouch(state, pointerId);
    startTouch(state, renderer, pointerId, point);
  } else if (pointerId === state.shiftPointerId) {
    if (phase !== 'move') {
      state.shiftPointerId = null;
      updateShift(state);
    }
  } else if (touch?.pointerId === pointerId) {
    if (phase === 'cancel') {
      cancelTouch(state);
      return;
    }
    trackTouch(state, touch, point);
    if (phase === 'up') {
      releaseTouch(state, touch);
    }
  }
}

/** Completing the earlier touch first keeps the order, and applies its page change. */
function completeOverlappedTouch(
  state: KeyboardState,
  pointerId: number,
): void {
  const { touch } = state;
  if (state.shiftPointerId === pointerId) {
    state.shiftPointerId = null;
  }
  if (!touch) {
    return;
  }
  if (touch.button?.id === 'shift' && touch.pointerId !== pointerId) {
    state.shiftPointerId = touch.pointerId;
    // The hold was the start of a chord, not a request for caps lock.
    if (touch.hasLongPressed) {
      state.shift = 'on';
    }
  }
  releaseTouch(state, touch);
}

function getTouchablePanels(state: KeyboardState, renderer: Renderer): Panel[] {
  return state.popup
    ? [state.popup.panel]
    : [renderer.getKeysPanel(), renderer.getDrawnStrip()];
}

/** The voice panel extends over the strip, which then has no buttons. */
function findPanelAt(
  state: KeyboardState,
  renderer: Renderer,
  point: Point,
): Panel {
  if (state.popup) {
    return state.popup.panel;
  }
  const strip = renderer.getDrawnStrip();
  const isOnStrip = point.y < state.appearance.geometry.strip.height;
  return isOnStrip && strip.buttons.length > 0
    ? strip
    : renderer.getKeysPanel();
}

function startTouch(
  state: KeyboardState,
  renderer: Renderer,
  pointerId: number,
  point: Point,
): void {
  const panel = findPanelAt(state, renderer, point);
  const button = findButtonAt(panel, point);
  const touch: ActiveTouch = {
    pointerId,
    mode: 'press',
    panel,
    button,
    origin: point,
    lastPoint: point,
    repeatCount: 0,
    hasLongPressed: false,
  };
  state.touch = touch;
  if (!button?.action) {
    // A touch outside a popup only closes it.
    touch.mode = state.popup ? 'finished' : 'press';
    state.popup = null;
    return;
  }

  playKeyFeedback(state, button.action);
  if (button.action.type === 'backspace') {
    touch.mode = 'repeat';
    performAction(state, button.action, button.face);
    state.output.startTimer(HOLD_TIMER, REPEAT_START_DELAY_MS);
    return;
  }
  if (button.action.type === 'shift') {
    touch.mode = 'finished';
    performAction(state, button.action, button.face);
  }
  restartLongPress(state, button);
}

function restartLongPress(state: KeyboardState, button: Button | null): void {
  if (button?.longPressAction) {
    state.output.startTimer(HOLD_TIMER, LONG_PRESS_DELAY_MS);
  } else {
    state.output.cancelTimer(HOLD_TIMER);
  }
}

function trackTouch(
  state: KeyboardState,
  touch: ActiveTouch,
  point: Point,
): void {
  if (point.x === touch.lastPoint.x && point.y === touch.lastPoint.y) {
    return;
  }
  const { button } = touch;
  touch.lastPoint = point;
  moveTouch(state, touch, point);
  if (touch.button !== button) {
    restartLongPress(state, touch.button);
  }
}

function releaseTouch(
  state: KeyboardState,
  { mode, button }: ActiveTouch,
): void {
  state.touch = null;
  state.output.cancelTimer(HOLD_TIMER);
  if (button?.action && (mode === 'press' || mode === 'popupSlide')) {
    performAction(state, button.action, button.face);
  } else if (mode === 'popupSlide' && state.popup?.defaultButton) {
    state.popup = null;
  }
}

/** Ends the touch without its action, and closes the popup. */
export function cancelTouch(state: KeyboardState): void {
  state.touch = null;
  state.shiftPointerId = null;
  state.popup = null;
  state.output.cancelTimer(HOLD_TIMER);
}

export function handleHoldTimer(state: KeyboardState): void {
  const { touch } = state;
  const button = touch?.button;
  if (touch?.mode === 'repeat') {
    repeatBackspace(state, touch);
  } else if (touch && button?.longPressAction) {
    playVibration(state, 'longPress');
    performAction(state, button.longPressAction, button.face);
    touch.mode = state.popup?.allowsSlide ? 'popupSlide' : 'finished';
    touch.button = state.popup ? state.popup.defaultButton : button;
    touch.origin = touch.lastPoint;
    touch.hasLongPressed = true;
  }
}

function repeatBackspace(state: KeyboardState, touch: ActiveTouch): void {
  touch.repeatCount += 1;
  // A password is one long word, and a deletion by word would reveal its spaces.
  const isByWord =
    touch.repeatCount > CHARACTER_REPEAT_COUNT && !state.field.isSecret;
  if (state.mirror.snapshot.position !== 0) {
    playKeySound(state, { type: 'backspace' });
  }
  typeBackspace(state, isByWord ? 'word' : 'character');
  state.output.startTimer(
    HOLD_TIMER,
    isByWord ? WORD_REPEAT_INTERVAL_MS : CHARACTER_REPEAT_INTERVAL_MS,
  );
}

/** A popup that a screen reader opens stays open until an option is activated. */
export function handleActivation(
  state: KeyboardState,
  renderer: Renderer,
  { nodeId, isLongPress }: Extract<EngineEvent, { type: 'activate' }>,
): void {
  const button = getTouchablePanels(state, renderer)
    .flatMap(panel => panel.buttons)
    .find(({ id }) => id === nodeId);
  const action = isLongPress ? button?.longPressAction : button?.action;
  // This is all that a popup's close node does. It also drops a touch that the
  // screen reader passed through, which would type the key a second time.
  cancelTouch(state);
  if (button && action) {
    playKeyFeedback(state, action);
    performAction(state, action, button.face);
  }
}

import type { Action } from '../panels/actions';
import type { EngineCommand } from '../protocol';
import type { KeyboardState } from '../state/keyboardState';

type Sound = Extract<EngineCommand, { type: 'playSound' }>['sound'];
type VibrationPattern = Extract<EngineCommand, { type: 'vibrate' }>['pattern'];

const SOUNDS: Partial<Record<Action['type'], Sound>> = {
  space: 'space',
  backspace: 'delete',
  enter: 'enter',
};

export function playKeyFeedback(state: KeyboardState, action: Action): void {
  playKeySound(state, action);
  playVibration(state, 'tap');
}

export function playKeySound(state: KeyboardState, action: Action): void {
  if (state.settings.keySound && state.environment.hasFullAccess) {
    const sound = SOUNDS[action.type] ?? 'standard';
    state.output.emit({ type: 'playSound', sound });
  }
}

export function playVibration(
  state: KeyboardState,
  pattern: VibrationPattern,
): void {
  if (state.settings.vibration && state.environment.hasFullAccess) {
    state.output.emit({ type: 'vibrate', pattern });
  }
}

export function announceText(state: KeyboardState, text: string): void {
  if (state.environment.isScreenReaderEnabled) {
    state.output.emit({ type: 'announce', text });
  }
}

/** Decides when the predictor learns and when its data is written. */
import type { KeyboardState } from '../state/keyboardState';

export const SAVE_TIMER = 'save';

/** Long enough that a batch holds many words and so reveals no sentence. */
const SAVE_DELAY_MS = 30000;
const SAVE_RETRY_DELAY_MS = 500;

export function learnFromText(state: KeyboardState, textBefore: string): void {
  const { suggestions, field, settings } = state;
  if (!suggestions || !field.allowsLearning || !settings.prediction) {
    return;
  }
  suggestions.predictor.learnFromText(textBefore);
  suggestions.invalidatePrediction();
  if (suggestions.predictor.hasUnsavedChanges()) {
    scheduleSave(state);
  }
}

/**
 * Ends the special meaning of the last edit. A Roman conversion is learned only
 * now, because until the next key a backspace could undo it.
 */
export function finalizeLastEdit(state: KeyboardState): void {
  if (state.lastEdit?.type === 'conversion') {
    learnFromText(state, state.lastEdit.textBefore);
  }
  state.lastEdit = null;
}

/** Call before the cursor leaves the word: it then no longer counts as typed. */
export function resetTypedWord(state: KeyboardState): void {
  finalizeLastEdit(state);
  state.typedLetterCount = 0;
}

export function removeWord(state: KeyboardState, word: string): void {
  state.suggestions?.predictor.removeWord(word);
  state.suggestions?.invalidatePrediction();
  saveChanges(state);
}

export function scheduleSave({ output }: KeyboardState): void {
  if (!output.isTimerRunning(SAVE_TIMER)) {
    output.startTimer(SAVE_TIMER, SAVE_DELAY_MS);
  }
}

export function handleSaveTimer(state: KeyboardState): void {
  if (state.touch) {
    state.output.startTimer(SAVE_TIMER, SAVE_RETRY_DELAY_MS);
  } else {
    saveChanges(state);
  }
}

export function saveChanges(state: KeyboardState): void {
  state.preferences.saveValues();
  if (state.suggestions?.predictor.hasUnsavedChanges()) {
    state.suggestions.predictor.save(state.timeMs);
  }
}

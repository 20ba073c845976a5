/** What happens when the keyboard appears, hides or is reconfigured. */
import { DIGITS } from '../../language/olChiki';
import { showEmojiCategory } from '../emoji/emojiNavigation';
import type { ShowEvent } from '../fields/fieldClassifier';
import type { FieldProfile } from '../fields/fieldProfile';
import type { KeyGuide } from '../panels/keyButtons';
import type { Environment } from '../protocol';
import { readOneHandedModeChangeTimeMs, readSettings } from '../settings';
import type { KeyValueStore } from '../storage';
import { cancelTouch } from '../touch/touchHandler';
import { updateVoice } from '../typing/dictation';
import { openInitialLayout, selectLanguage } from '../typing/languages';
import { resetTypedWord, saveChanges } from '../typing/learning';
import { updateShift } from '../typing/shift';
import { updateAppearance, type KeyboardState } from './keyboardState';

export function showKeyboard(
  state: KeyboardState,
  field: FieldProfile,
  { isRestart, context }: ShowEvent,
): void {
  // Even a restart may be another field of a web page.
  updateVoice(state, voice => voice.closePanel());
  // Some apps restart the input after every key, which must not disturb typing.
  const isSameField =
    state.isVisible &&
    isRestart &&
    JSON.stringify(field) === JSON.stringify(state.field);
  if (isSameField) {
    const { textBefore } = state.mirror.snapshot;
    state.mirror.startField(context);
    if (state.mirror.snapshot.textBefore !== textBefore) {
      handleExternalEdit(state);
    }
    return;
  }

  finishField(state);
  state.isVisible = true;
  state.field = field;
  state.mirror.startField(context);
  state.suggestions?.predictor.startField();
  state.suggestions?.invalidatePrediction();
  openInitialLayout(state);
  showGuidedLayout(state);
  updateShift(state);
}

export function hideKeyboard(state: KeyboardState): void {
  updateVoice(state, voice => voice.closePanel());
  finishField(state);
  saveChanges(state);
  state.output.cancelAllTimers();
  state.isVisible = false;
  // The typed text must not stay in memory, or reach the next field.
  state.mirror.clearSnapshot();
  state.suggestions?.invalidatePrediction();
}

function finishField(state: KeyboardState): void {
  cancelTouch(state);
  resetTypedWord(state);
  if (state.isVisible) {
    state.suggestions?.predictor.finishField();
  }
}

/** The host app, or the user's finger in the field, changed the text or the selection. */
export function handleExternalEdit(state: KeyboardState): void {
  resetTypedWord(state);
  updateShift(state);
}

/** `store` is null before the first unlock, which leaves the defaults. */
export function loadSettings(
  state: KeyboardState,
  store: KeyValueStore | null,
): void {
  if (!store) {
    return;
  }
  const { oneHandedMode, oneHandedModeChangedAtMs } = state.preferences.values;
  state.settings = readSettings(store);
  state.oneHandedMode =
    oneHandedMode &&
    oneHandedModeChangedAtMs > readOneHandedModeChangeTimeMs(store)
      ? oneHandedMode
      : state.settings.oneHandedMode;
  state.suggestions?.invalidatePrediction();
  refreshAppearance(state);
}

export function applyEnvironment(
  state: KeyboardState,
  environment: Environment,
): void {
  state.environment = environment;
  state.voicePanel = null;
  refreshAppearance(state);
}

/** Touches, popups and emoji pages depend on positions that may have moved. */
function refreshAppearance(state: KeyboardState): void {
  const previousAppearance = state.appearance;
  updateAppearance(state);
  if (state.appearance !== previousAppearance) {
    cancelTouch(state);
    if (state.emojiView) {
      showEmojiCategory(state, state.emojiView.categoryIndex);
    }
  }
}

export function applyKeyGuide(state: KeyboardState, guide: KeyGuide): void {
  const { enabledCharacters, highlightedCharacter } = guide;
  const isActive = enabledCharacters !== null || highlightedCharacter !== null;
  state.guide = isActive ? { enabledCharacters, highlightedCharacter } : null;
  showGuidedLayout(state);
}

/** Shows the page that holds the highlighted key, or else the enabled ones. */
function showGuidedLayout(state: KeyboardState): void {
  if (!state.guide) {
    return;
  }
  const { enabledCharacters, highlightedCharacter } = state.guide;
  const characters = highlightedCharacter
    ? [highlightedCharacter]
    : enabledCharacters ?? [];
  selectLanguage(state, 'olchiki');
  if (
    characters.length > 0 &&
    characters.every(text => DIGITS.includes(text))
  ) {
    state.page = 'numerals';
  }
}

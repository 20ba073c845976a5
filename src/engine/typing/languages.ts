/** Which language a field opens in, and what the globe key does. */
import { hasPad, type InputLanguage } from '../layout/layouts';
import type { KeyboardState } from '../state/keyboardState';
import { resetTypedWord } from './learning';
import { updateShift } from './shift';

export function isRomanAvailable(state: KeyboardState): boolean {
  return state.suggestions !== null && state.field.kind === 'text';
}

function getSantaliLanguage(state: KeyboardState): InputLanguage {
  return state.preferences.values.isRomanChosen && isRomanAvailable(state)
    ? 'roman'
    : 'olchiki';
}

export function openInitialLayout(state: KeyboardState): void {
  const isEnglish =
    state.field.prefersAscii ||
    !state.environment.isStorageAvailable ||
    state.preferences.values.lastLayout === 'english';
  state.language = isEnglish ? 'english' : getSantaliLanguage(state);
  state.page = hasPad(state.field.kind) ? 'pad' : 'letters';
  state.emojiView = null;
  state.shift = 'off';
}

export function toggleLanguage(state: KeyboardState): void {
  selectLanguage(
    state,
    state.language === 'english' ? getSantaliLanguage(state) : 'english',
  );
}

export function selectLanguage(
  state: KeyboardState,
  language: InputLanguage,
): void {
  // Roman typing must not convert an English word, nor English learn a Roman one.
  if (language === 'roman' || state.language === 'roman') {
    resetTypedWord(state);
  }
  state.language = language;
  state.page = 'letters';
  state.emojiView = null;
  state.shift = 'off';
  updateShift(state);
  if (!state.field.prefersAscii) {
    state.preferences.updateValues(
      language === 'english'
        ? { lastLayout: 'english' }
        : { lastLayout: 'olchiki', isRomanChosen: language === 'roman' },
    );
  }
}

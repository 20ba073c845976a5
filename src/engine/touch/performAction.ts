import {
  showEmojiCategory,
  showEmojiPanel,
  changeEmojiPage,
  typeEmoji,
} from '../emoji/emojiNavigation';
import type { Action } from '../panels/actions';
import {
  getLayoutMenuOptions,
  getSkinToneOptions,
  getVariantOptions,
} from '../panels/popupOptions';
import {
  createMenuPopup,
  createRemovalDialog,
  createVariantPopup,
} from '../panels/popups';
import type { Frame } from '../protocol';
import { updateAppearance, type KeyboardState } from '../state/keyboardState';
import { selectCandidate } from '../typing/candidates';
import { updateVoice } from '../typing/dictation';
import { selectLanguage, toggleLanguage } from '../typing/languages';
import { removeWord } from '../typing/learning';
import { pressShift } from '../typing/shift';
import {
  typeBackspace,
  typeEnter,
  typeSpace,
  typeText,
} from '../typing/typingRules';
import { announceText } from './feedback';

/** Any action closes the open popup. A new popup appears above `anchor`. */
export function performAction(
  state: KeyboardState,
  action: Action,
  anchor: Frame,
): void {
  const { appearance } = state;
  const { strings } = appearance;
  state.popup = null;

  switch (action.type) {
    case 'typeText':
      return typeText(state, action.text);
    case 'typeEmoji':
      return typeEmoji(state, action.text, action.skinTone);
    case 'space':
      return typeSpace(state);
    case 'backspace':
      return typeBackspace(state, 'character');
    case 'enter':
      return typeEnter(state);
    case 'shift':
      return pressShift(state);
    case 'lockShift':
      state.shift = 'locked';
      return announceText(state, strings.capsLock);
    case 'selectCandidate':
      return selectCandidate(state, action.word);
    case 'removeCandidate':
      return removeWord(state, action.word);
    case 'showPage':
      state.page = action.page;
      state.emojiView = null;
      return announceText(state, strings.pages[action.page]);
    case 'showEmoji':
      showEmojiPanel(state);
      return announceText(state, strings.emoji);
    case 'showEmojiCategory':
      showEmojiCategory(state, action.categoryIndex);
      return;
    case 'changeEmojiPage':
      return changeEmojiPage(state, action.direction);
    case 'toggleLanguage':
      toggleLanguage(state);
      return announceText(state, strings.languages[state.language]);
    case 'selectLanguage':
      selectLanguage(state, action.language);
      return announceText(state, strings.languages[state.language]);
    case 'switchKeyboard':
      return state.output.emit({ type: 'switchKeyboard' });
    case 'setOneHandedMode':
      state.oneHandedMode = action.mode;
      state.preferences.updateValues({
        oneHandedMode: action.mode,
        oneHandedModeChangedAtMs: state.timeMs,
      });
      return updateAppearance(state);
    case 'openVoice':
      return updateVoice(state, voice => voice.openPanel());
    case 'voice':
      return updateVoice(state, voice =>
        voice.performAction(action.action, state.timeMs),
      );
    case 'openVariants': {
      const options = getVariantOptions(action.variants, appearance);
      state.popup = createVariantPopup(options, anchor, appearance);
      return;
    }
    case 'openSkinTones': {
      const options = getSkinToneOptions(
        action.variants,
        state.preferences.values.skinTone,
      );
      state.popup = createVariantPopup(options, anchor, appearance);
      return;
    }
    case 'openLayoutMenu':
      state.popup = createMenuPopup(
        getLayoutMenuOptions(state),
        anchor,
        appearance,
      );
      return;
    case 'openRemovalDialog':
      state.popup = createRemovalDialog(action.word, appearance);
      return announceText(state, strings.removeQuestion);
    case 'closePopup':
      return;
  }
}

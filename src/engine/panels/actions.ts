import type { InputLanguage, PageName } from '../layout/layouts';
import type { Settings } from '../settings';
import type { VoiceAction } from '../voice/voiceInput';

/** What a button does, as data. `performAction` is the one handler. */
export type Action =
  | { type: 'typeText'; text: string }
  | { type: 'typeEmoji'; text: string; skinTone?: number }
  | { type: 'space' }
  | { type: 'backspace' }
  | { type: 'enter' }
  | { type: 'shift' }
  | { type: 'lockShift' }
  | { type: 'selectCandidate'; word: string }
  | { type: 'removeCandidate'; word: string }
  | { type: 'showPage'; page: PageName }
  | { type: 'showEmoji' }
  | { type: 'showEmojiCategory'; categoryIndex: number }
  | { type: 'changeEmojiPage'; direction: Direction }
  | { type: 'toggleLanguage' }
  | { type: 'selectLanguage'; language: InputLanguage }
  | { type: 'switchKeyboard' }
  | { type: 'setOneHandedMode'; mode: Settings['oneHandedMode'] }
  | { type: 'openVoice' }
  | { type: 'voice'; action: VoiceAction }
  | { type: 'openVariants'; variants: string[] }
  | { type: 'openSkinTones'; variants: string[] }
  | { type: 'openLayoutMenu' }
  | { type: 'openRemovalDialog'; word: string }
  | { type: 'closePopup' };

export type Direction = -1 | 1;

import { EMOJI_SIZE } from '../emoji/emojiPanel';
import { scaleLabel } from '../layout/geometry';
import type { InputLanguage } from '../layout/layouts';
import type { KeyboardState } from '../state/keyboardState';
import { isRomanAvailable } from '../typing/languages';
import type { Action } from './actions';
import type { Appearance, ButtonContent } from './panel';
import type { PopupOption } from './popups';
import { getSpokenName } from './spokenNames';
import { LETTER_CAPTIONS, PAGE_CAPTIONS } from './structuralKeys';

const VARIANT_SIZE = 22;
const MENU_TEXT_SIZE = 14;

type MenuSymbol = Extract<ButtonContent, { type: 'menuItem' }>['symbol'];

export function getVariantOptions(
  variants: string[],
  appearance: Appearance,
): PopupOption[] {
  const size = scaleLabel(VARIANT_SIZE, appearance.geometry);
  return variants.map(text => ({
    id: `popup:${text}`,
    label: getSpokenName(text, appearance),
    action: { type: 'typeText', text },
    content: { type: 'text', text, size },
  }));
}

/** The current tone comes first, since lifting the finger in place chooses it. */
export function getSkinToneOptions(
  variants: string[],
  currentSkinTone: number,
): PopupOption[] {
  const options = variants.map(
    (text, skinTone): PopupOption => ({
      id: `popup:${text}`,
      label: text,
      action: { type: 'typeEmoji', text, skinTone },
      content: { type: 'text', text, size: EMOJI_SIZE },
    }),
  );
  return [...options.splice(currentSkinTone, 1), ...options];
}

export function getLayoutMenuOptions(state: KeyboardState): PopupOption[] {
  const { strings } = state.appearance;
  const languages: InputLanguage[] = isRomanAvailable(state)
    ? ['olchiki', 'roman', 'english']
    : ['olchiki', 'english'];
  const languageOptions = languages.map(language => ({
    ...createMenuOption(
      language,
      strings.languages[language],
      { text: LETTER_CAPTIONS[language] },
      { type: 'selectLanguage', language },
    ),
    isSelected: language === state.language,
  }));
  const otherKeyboards = createMenuOption(
    'otherKeyboards',
    strings.otherKeyboards,
    { icon: 'keypad-outline' },
    { type: 'switchKeyboard' },
  );
  const pageOptions = (['numerals', 'symbols'] as const).map(page =>
    createMenuOption(
      page,
      strings.pages[page],
      { text: PAGE_CAPTIONS[page] },
      { type: 'showPage', page },
    ),
  );
  const oneHanded = createMenuOption(
    'oneHanded',
    strings.oneHanded,
    { icon: 'hand-left-outline' },
    { type: 'setOneHandedMode', mode: 'right' },
  );
  const isInApp = state.environment.platform === 'app';
  return [
    ...languageOptions,
    ...(isInApp ? [] : [otherKeyboards]),
    ...pageOptions,
    createMenuOption(
      'emoji',
      strings.emoji,
      { icon: 'happy-outline' },
      { type: 'showEmoji' },
    ),
    ...(isInApp || state.oneHandedMode !== 'off' ? [] : [oneHanded]),
  ];
}

function createMenuOption(
  name: string,
  label: string,
  symbol: MenuSymbol,
  action: Action,
): PopupOption {
  return {
    id: `popup:${name}`,
    label,
    action,
    content: { type: 'menuItem', symbol, text: label, size: MENU_TEXT_SIZE },
  };
}

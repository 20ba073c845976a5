/** The label, action and spoken name of each key that types no character. */
import type { IconName } from '../drawing/icons';
import type { EnterKind } from '../fields/fieldProfile';
import { scaleLabel } from '../layout/geometry';
import type {
  InputLanguage,
  PageName,
  StructuralKeyName,
} from '../layout/layouts';
import type { Action } from './actions';
import type { KeyDescription, KeyOptions } from './keyButtons';
import type { Appearance, ButtonContent } from './panel';

const ICON_SIZE = 22;
const CAPTION_SIZE = 15;
const SPACE_CAPTION_SIZE = 14;

export const LETTER_CAPTIONS: Record<InputLanguage, string> = {
  olchiki: 'ᱚᱛᱜ',
  roman: 'aᱟ',
  english: 'ABC',
};
export const PAGE_CAPTIONS = {
  numerals: '᱑᱒᱓',
  symbols: '?123',
  moreSymbols: '=\\<',
  pad: '123',
};
/** Each language names itself, whatever the interface language. */
const SPACE_CAPTIONS: Record<InputLanguage, string> = {
  olchiki: 'ᱥᱟᱱᱛᱟᱲᱤ',
  roman: 'Roman Santali',
  english: 'English',
};
const ENTER_ICONS: Record<EnterKind, IconName> = {
  newline: 'return-down-back-outline',
  go: 'arrow-forward',
  search: 'search',
  send: 'send',
  next: 'chevron-forward',
  previous: 'chevron-back',
  done: 'checkmark',
};

export function describeStructuralKey(
  name: StructuralKeyName,
  options: KeyOptions,
  appearance: Appearance,
): KeyDescription {
  const { strings } = appearance;
  const describeIconKey = (
    label: string,
    action: Action,
    icon: IconName,
  ): KeyDescription =>
    createDescription(name, label, action, createIcon(icon, appearance));

  switch (name) {
    case 'backspace':
      return describeIconKey(
        strings.backspace,
        { type: name },
        'backspace-outline',
      );
    case 'previousPage':
      return describeIconKey(
        strings.previousPage,
        { type: 'changeEmojiPage', direction: -1 },
        'chevron-back',
      );
    case 'nextPage':
      return describeIconKey(
        strings.nextPage,
        { type: 'changeEmojiPage', direction: 1 },
        'chevron-forward',
      );
    case 'nextKeyboard':
      return describeNextKeyboardKey(appearance);
    case 'globe':
      return describeGlobe(options, appearance);
    case 'shift':
      return describeShift(options, appearance);
    case 'space':
      return describeSpace(options, appearance);
    case 'enter':
      return describeEnter(options, appearance);
    default:
      return describePageKey(name, options, appearance);
  }
}

function createDescription(
  id: string,
  label: string,
  action: Action,
  content: ButtonContent,
): KeyDescription {
  return { id, label, role: 'key', action, style: 'function', content };
}

function createIcon(icon: IconName, { geometry }: Appearance): ButtonContent {
  return { type: 'icon', icon, size: scaleLabel(ICON_SIZE, geometry) };
}

function createCaption(text: string, { geometry }: Appearance): ButtonContent {
  const size = scaleLabel(CAPTION_SIZE, geometry);
  return { type: 'text', text, size, isBold: true };
}

export function describeNextKeyboardKey(
  appearance: Appearance,
): KeyDescription {
  return {
    ...createDescription(
      'nextKeyboard',
      appearance.strings.nextKeyboard,
      { type: 'switchKeyboard' },
      createIcon('globe-outline', appearance),
    ),
    role: 'nextKeyboard',
  };
}

function describeGlobe(
  { language, needsNextKeyboardKey }: KeyOptions,
  appearance: Appearance,
): KeyDescription {
  // Beside the system's globe key, this one shows the other script instead.
  const content = needsNextKeyboardKey
    ? createCaption(language === 'english' ? 'ᱚᱞ' : 'EN', appearance)
    : createIcon('globe-outline', appearance);
  const label = appearance.strings.switchLanguage;
  return {
    ...createDescription('globe', label, { type: 'toggleLanguage' }, content),
    longPressAction: { type: 'openLayoutMenu' },
  };
}

function describeShift(
  { shift }: KeyOptions,
  appearance: Appearance,
): KeyDescription {
  const { strings } = appearance;
  const isLocked = shift === 'locked';
  return {
    id: 'shift',
    label: isLocked ? strings.capsLock : strings.shift,
    role: 'key',
    action: { type: 'shift' },
    longPressAction: { type: 'lockShift' },
    style: shift === 'off' ? 'function' : 'accent',
    content: createIcon(isLocked ? 'arrow-up-circle' : 'arrow-up', appearance),
    isSelected: shift !== 'off',
  };
}

function describeSpace(
  { page, language, spaceCaption }: KeyOptions,
  appearance: Appearance,
): KeyDescription {
  const { strings, geometry } = appearance;
  const isPad = page === 'pad' && !spaceCaption;
  return {
    id: 'space',
    label: strings.space,
    role: 'key',
    action: { type: 'space' },
    style: isPad ? 'function' : 'character',
    content: {
      type: 'text',
      text: spaceCaption ?? (isPad ? strings.space : SPACE_CAPTIONS[language]),
      size: scaleLabel(SPACE_CAPTION_SIZE, geometry),
      isSecondary: true,
    },
  };
}

function describeEnter(
  { enterKey: { kind, customLabel } }: KeyOptions,
  appearance: Appearance,
): KeyDescription {
  return {
    id: 'enter',
    label: customLabel ?? appearance.strings.enterActions[kind],
    role: 'key',
    action: { type: 'enter' },
    style: 'accent',
    content: customLabel
      ? createCaption(customLabel, appearance)
      : createIcon(ENTER_ICONS[kind], appearance),
  };
}

function describePageKey(
  page: PageName,
  { language }: KeyOptions,
  appearance: Appearance,
): KeyDescription {
  const caption =
    page === 'letters' ? LETTER_CAPTIONS[language] : PAGE_CAPTIONS[page];
  return createDescription(
    `page:${page}`,
    appearance.strings.pages[page],
    { type: 'showPage', page },
    createCaption(caption, appearance),
  );
}

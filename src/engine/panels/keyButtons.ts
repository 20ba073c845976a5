import { DOUBLE_MUCAAD, hasOlChiki, MUCAAD } from '../../language/olChiki';
import type { ButtonStyle } from '../drawing/palette';
import type { EnterKey } from '../fields/fieldProfile';
import { scaleLabel } from '../layout/geometry';
import { positionKeys, type PositionedKey } from '../layout/keyFrames';
import {
  getLayoutRows,
  getMarkBaseLetter,
  type CharacterKey,
  type LayoutOptions,
} from '../layout/layouts';
import type { EngineEvent } from '../protocol';
import type { ShiftState } from '../state/keyboardState';
import { convertToUpperCase } from '../typing/shift';
import { createGutterButtons } from './gutterButtons';
import {
  createPanel,
  type Appearance,
  type Button,
  type ButtonContent,
  type Panel,
} from './panel';
import { getSpokenName } from './spokenNames';
import { describeStructuralKey } from './structuralKeys';

export type KeyGuide = Omit<Extract<EngineEvent, { type: 'keyGuide' }>, 'type'>;

/** Plain data: its JSON is the key of the panel cache. */
export interface KeyOptions extends LayoutOptions {
  shift: ShiftState;
  enterKey: EnterKey;
  guide: KeyGuide | null;
  /** Replaces the language's name on the space bar. */
  spaceCaption?: string;
}

/** A button without its position. */
export type KeyDescription = Omit<Button, 'frame' | 'face'>;

const LATIN_LABEL_SIZE = 22;
const OL_CHIKI_LABEL_SIZE = 23;
const MARK_LABEL_SIZE = 21;
const PAD_LABEL_SIZE = 25;
/** The keys that a lesson leaves enabled, apart from its characters. */
const GUIDED_STRUCTURAL_KEYS = ['backspace', 'space', 'enter', 'nextKeyboard'];

export function createKeysPanel(
  options: KeyOptions,
  appearance: Appearance,
): Panel {
  const buttons = positionKeys(getLayoutRows(options), appearance.geometry).map(
    key => createKeyButton(key, options, appearance),
  );
  return createPanel(
    buttons.concat(createGutterButtons(appearance)),
    appearance.palette,
  );
}

export function createKeyButton(
  { key, frame, face }: PositionedKey,
  options: KeyOptions,
  appearance: Appearance,
): Button {
  const description =
    key.type === 'character'
      ? describeCharacterKey(key, options, appearance)
      : describeStructuralKey(key.name, options, appearance);
  const button = Object.assign(description, { frame, face });
  return options.guide ? applyGuide(button, options.guide) : button;
}

function describeCharacterKey(
  key: CharacterKey,
  { shift, page, guide }: KeyOptions,
  appearance: Appearance,
): KeyDescription {
  const isShifted = shift !== 'off' && page === 'letters';
  const text = isShifted ? convertToUpperCase(key.text) : key.text;
  const variants = isShifted
    ? key.variants.map(convertToUpperCase)
    : key.variants;
  // In a lesson, a digit's hint would reveal the answer.
  const hint = guide ? undefined : key.hint;
  const isPadDigit = page === 'pad' && !key.isAuxiliary;
  return {
    id: `key:${key.text}`,
    label: getSpokenName(text, appearance),
    role: 'key',
    action: { type: 'typeText', text },
    longPressAction: variants.length
      ? { type: 'openVariants', variants }
      : undefined,
    style: key.isAuxiliary ? 'function' : 'character',
    content: createCharacterContent(text, hint, isPadDigit, appearance),
  };
}

function createCharacterContent(
  text: string,
  hint: string | undefined,
  isPadDigit: boolean,
  { geometry }: Appearance,
): ButtonContent {
  const baseLetter = getMarkBaseLetter(text);
  if (baseLetter) {
    const size = scaleLabel(MARK_LABEL_SIZE, geometry);
    return { type: 'mark', baseLetter, mark: text, size };
  }
  const letterSize = hasOlChiki(text) ? OL_CHIKI_LABEL_SIZE : LATIN_LABEL_SIZE;
  const size = scaleLabel(isPadDigit ? PAD_LABEL_SIZE : letterSize, geometry);
  // The mucaad is a short hairline in the regular weight.
  const isBold = text === MUCAAD || text === DOUBLE_MUCAAD;
  return { type: 'text', text, size, hint, isBold };
}

function applyGuide(button: Button, guide: KeyGuide): Button {
  const { enabledCharacters, highlightedCharacter } = guide;
  const text = getTypedText(button);
  const isHighlighted = text !== null && text === highlightedCharacter;
  const isEnabled =
    isHighlighted ||
    enabledCharacters === null ||
    GUIDED_STRUCTURAL_KEYS.includes(button.id) ||
    (text !== null && enabledCharacters.includes(text));
  // The accent colour marks one key only, so Enter uses the function style.
  const ownStyle: ButtonStyle =
    button.style === 'accent' ? 'function' : button.style;
  const enabledStyle = isHighlighted ? 'accent' : ownStyle;
  return {
    ...button,
    action: isEnabled ? button.action : null,
    longPressAction: undefined,
    style: isEnabled ? enabledStyle : 'disabled',
    isSelected: isHighlighted,
  };
}

function getTypedText({ action }: Button): string | null {
  if (action?.type === 'space') {
    return ' ';
  }
  return action?.type === 'typeText' ? action.text : null;
}

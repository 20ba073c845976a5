import { voiceStrings } from '../../localization/voiceStrings';
import {
  centerFrame,
  getGridCell,
  insetFrame,
  splitRow,
} from '../drawing/frames';
import type { IconName } from '../drawing/icons';
import type { Appearance, Button } from '../panels/panel';
import { describeNextKeyboardKey } from '../panels/structuralKeys';
import type { Frame } from '../protocol';
import { SETTING_OPTIONS, type VoiceLanguage } from '../settings';
import type { VoiceActionName } from './voiceView';

const BUTTON_HEIGHT_DP = 48;
const BUTTON_GAP_DP = 8;
const MAX_TEXT_BUTTON_WIDTH_DP = 160;
const MAX_ROUND_BUTTON_SIZE_DP = 64;
const SIDE_BUTTON_RADIUS_DP = 12;
const CHIP_HEIGHT_DP = 34;
/** A chip's width is proportional to the length of its label plus this. */
const CHIP_PADDING_CHARACTERS = 3;

const ROUND_BUTTON_ICONS: Partial<Record<VoiceActionName, IconName>> = {
  start: 'mic',
  stop: 'stop',
};

export function createLanguageChips(
  row: Frame,
  selectedLanguage: VoiceLanguage,
  { uiLanguage }: Appearance,
): Button[] {
  const labels = voiceStrings[uiLanguage].languages;
  const languages = SETTING_OPTIONS.voiceLanguage;
  const frames = splitRow(
    row,
    languages.map(
      language => labels[language].length + CHIP_PADDING_CHARACTERS,
    ),
  );
  return languages.map((language, index) => {
    const frame = frames[index];
    const isSelected = language === selectedLanguage;
    return {
      id: `voice:${language}`,
      label: labels[language],
      role: 'button',
      action: { type: 'voice', action: { name: 'selectLanguage', language } },
      frame,
      face: centerFrame(frame, frame.width - BUTTON_GAP_DP / 2, CHIP_HEIGHT_DP),
      radius: CHIP_HEIGHT_DP / 2,
      style: isSelected ? 'accent' : 'character',
      content: { type: 'text', text: labels[language], size: 13, isBold: true },
      isSelected,
    };
  });
}

function describeAction(
  name: VoiceActionName,
  { uiLanguage }: Appearance,
): Pick<Button, 'id' | 'label' | 'role' | 'action'> {
  return {
    id: `voice:${name}`,
    label: voiceStrings[uiLanguage].actions[name],
    role: 'button',
    action: { type: 'voice', action: { name } },
  };
}

function describeSideButton(
  frame: Frame,
  icon: IconName,
): Pick<Button, 'frame' | 'face' | 'radius' | 'style' | 'content'> {
  return {
    frame,
    face: centerFrame(frame, BUTTON_HEIGHT_DP, BUTTON_HEIGHT_DP),
    radius: SIDE_BUTTON_RADIUS_DP,
    style: 'function',
    content: { type: 'icon', icon, size: 22 },
  };
}

function createRoundButton(
  name: VoiceActionName,
  icon: IconName,
  row: Frame,
  appearance: Appearance,
): Button {
  const size = Math.min(MAX_ROUND_BUTTON_SIZE_DP, Math.round(row.height * 0.7));
  return {
    ...describeAction(name, appearance),
    frame: centerFrame(row, row.height, row.height),
    face: centerFrame(row, size, size),
    radius: size / 2,
    style: 'accent',
    content: { type: 'icon', icon, size: Math.round(size * 0.42) },
  };
}

function createTextButtons(
  names: VoiceActionName[],
  area: Frame,
  appearance: Appearance,
): Button[] {
  const group = centerFrame(
    area,
    Math.min(area.width, names.length * MAX_TEXT_BUTTON_WIDTH_DP),
    BUTTON_HEIGHT_DP,
  );
  return names.map((name, index) => {
    const action = describeAction(name, appearance);
    const frame = getGridCell(group, index, names.length);
    return {
      ...action,
      frame,
      face: insetFrame(frame, BUTTON_GAP_DP / 2, 0),
      radius: BUTTON_HEIGHT_DP / 2,
      style: index === 0 ? 'accent' : 'character',
      content: { type: 'text', text: action.label, size: 14, isBold: true },
    };
  });
}

/**
 * Returns the buttons for `names` between Cancel and backspace. Two buttons take
 * the width of backspace. The iOS next-keyboard key, which belongs at the bottom
 * left, moves Cancel to the right; no iOS state has two buttons.
 */
export function createControlButtons(
  row: Frame,
  names: VoiceActionName[],
  needsNextKeyboardKey: boolean,
  appearance: Appearance,
): Button[] {
  const sideWidth = BUTTON_HEIGHT_DP + BUTTON_GAP_DP;
  const leftFrame = { ...row, width: sideWidth };
  const rightFrame = { ...leftFrame, x: row.x + row.width - sideWidth };
  const cancelButton: Button = {
    ...describeAction('cancel', appearance),
    ...describeSideButton(
      needsNextKeyboardKey ? rightFrame : leftFrame,
      'close',
    ),
  };
  if (names.length > 1) {
    const area = { ...row, x: row.x + sideWidth, width: row.width - sideWidth };
    return [cancelButton, ...createTextButtons(names, area, appearance)];
  }
  const icon = ROUND_BUTTON_ICONS[names[0]];
  const mainButtons = icon
    ? [createRoundButton(names[0], icon, row, appearance)]
    : createTextButtons(names, insetFrame(row, sideWidth, 0), appearance);
  if (needsNextKeyboardKey) {
    const nextKeyboardButton: Button = {
      ...describeNextKeyboardKey(appearance),
      ...describeSideButton(leftFrame, 'globe-outline'),
    };
    return [nextKeyboardButton, ...mainButtons, cancelButton];
  }
  const backspaceButton: Button = {
    id: 'backspace',
    label: appearance.strings.backspace,
    role: 'button',
    action: { type: 'backspace' },
    ...describeSideButton(rightFrame, 'backspace-outline'),
  };
  return [cancelButton, ...mainButtons, backspaceButton];
}

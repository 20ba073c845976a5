import type { Page } from 'playwright-core';

import type { UiLanguage } from '../../../src/engine/settings';
import { aboutStrings } from '../../../src/localization/aboutStrings';
import { settingsStrings } from '../../../src/localization/settingsStrings';
import { voiceStrings } from '../../../src/localization/voiceStrings';
import type { PhoneOptions } from '../../browser/browser';
import { openTab } from '../../browser/phoneActions';
import { LANDSCAPE, SELECTED_STATUS, type Scene } from '../scene';

type Strings = (typeof voiceStrings &
  typeof settingsStrings &
  typeof aboutStrings)[UiLanguage];

const ANDROID_AFTER_SETUP: PhoneOptions = {
  inputMethodStatus: SELECTED_STATUS,
};
const IOS_AFTER_SETUP: PhoneOptions = {
  ...ANDROID_AFTER_SETUP,
  platform: 'ios',
};

/** A scene that presses the buttons named by `getPath`, then scrolls to the end if asked. */
function createScene(
  name: string,
  options: PhoneOptions,
  getPath: (strings: Strings) => string[] = () => [],
  isScrolledToEnd: boolean = false,
): Scene {
  return {
    name,
    options,
    async preparePage(page, uiLanguage) {
      await openTab(page, 'Settings');
      for (const label of getPath({
        ...voiceStrings[uiLanguage],
        ...settingsStrings[uiLanguage],
        ...aboutStrings[uiLanguage],
      })) {
        await page.getByRole('button', { name: label }).last().click();
      }
      if (isScrolledToEnd) {
        await scrollToEnd(page);
      }
    },
  };
}

async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, 100_000);
}

export const SCENES: Scene[] = [
  createScene('list', ANDROID_AFTER_SETUP),
  createScene('list-end', ANDROID_AFTER_SETUP, () => [], true),
  createScene('list-setup', {}),
  createScene('list-ios', IOS_AFTER_SETUP, () => [], true),
  createScene('voice-language', ANDROID_AFTER_SETUP, strings => [
    strings.languageLabel,
  ]),
  createScene('clear-words', ANDROID_AFTER_SETUP, strings => [
    strings.clearWords,
  ]),
  createScene('clear-words-ios', IOS_AFTER_SETUP, strings => [
    strings.clearWords,
  ]),
  createScene('words-cleared', ANDROID_AFTER_SETUP, strings => [
    strings.clearWords,
    strings.clear,
  ]),
  createScene('layout', ANDROID_AFTER_SETUP, strings => [strings.layout]),
  createScene(
    'layout-changed',
    {
      ...ANDROID_AFTER_SETUP,
      settings: {
        olChikiArrangement: 'phonetic',
        keyboardHeight: 'tall',
        oneHandedMode: 'right',
        highContrast: true,
      },
    },
    strings => [strings.layout],
    true,
  ),
  createScene(
    'layout-landscape',
    { ...ANDROID_AFTER_SETUP, ...LANDSCAPE },
    strings => [strings.layout],
  ),
  createScene('about', ANDROID_AFTER_SETUP, strings => [
    strings.aboutAndPrivacy,
  ]),
  createScene(
    'about-end',
    ANDROID_AFTER_SETUP,
    strings => [strings.aboutAndPrivacy],
    true,
  ),
  createScene('credits', ANDROID_AFTER_SETUP, strings => [
    strings.aboutAndPrivacy,
    strings.credits,
  ]),
  createScene('license', ANDROID_AFTER_SETUP, strings => [
    strings.aboutAndPrivacy,
    strings.credits,
    'Noto Sans Ol Chiki',
  ]),
];

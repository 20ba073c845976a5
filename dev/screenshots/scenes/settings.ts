import type { Page } from 'playwright-core';

import type { UiLanguage } from '../../../src/engine/settings';
import { aboutStrings } from '../../../src/localization/aboutStrings';
import { settingsStrings } from '../../../src/localization/settingsStrings';
import { voiceStrings } from '../../../src/localization/voiceStrings';
import type { PhoneOptions } from '../../browser/browser';
import { openTab } from '../../browser/phoneActions';
import type { Scene } from '../scene';

type Strings = (typeof voiceStrings &
  typeof settingsStrings &
  typeof aboutStrings)[UiLanguage];

const READY: PhoneOptions = {
  inputMethodStatus: { isEnabled: true, isSelected: true },
};
const IOS: PhoneOptions = { ...READY, platform: 'ios' };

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
    async prepare(page, uiLanguage) {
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
  createScene('list', READY),
  createScene('list-end', READY, () => [], true),
  createScene('list-setup', {}),
  createScene('list-ios', IOS, () => [], true),
  createScene('voice-language', READY, strings => [strings.languageLabel]),
  createScene('clear-words', READY, strings => [strings.clearWords]),
  createScene('clear-words-ios', IOS, strings => [strings.clearWords]),
  createScene('words-cleared', READY, strings => [
    strings.clearWords,
    strings.clear,
  ]),
  createScene('layout', READY, strings => [strings.layout]),
  createScene(
    'layout-changed',
    {
      ...READY,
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
    { ...READY, width: 740, height: 360 },
    strings => [strings.layout],
  ),
  createScene('about', READY, strings => [strings.aboutAndPrivacy]),
  createScene('about-end', READY, strings => [strings.aboutAndPrivacy], true),
  createScene('credits', READY, strings => [
    strings.aboutAndPrivacy,
    strings.credits,
  ]),
  createScene('license', READY, strings => [
    strings.aboutAndPrivacy,
    strings.credits,
    'Noto Sans Ol Chiki',
  ]),
];

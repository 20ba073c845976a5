import type { Page } from 'playwright-core';

import type { PhoneOptions } from '../../browser/browser';
import { getKey, holdKey, tapKey } from '../../browser/phoneActions';
import { LANDSCAPE, SELECTED_STATUS, type Scene } from '../scene';

const LONG_PRESS_DURATION_MS = 500;
const TABLET = { width: 800, height: 1100 };
const WORD_PREFIX_KEYS = ['key:ᱡ', 'key:ᱚ', 'key:ᱦ'];

/** A node id to tap, or a node to hold, and then to release or not. */
type Step = string | { hold: string; isReleased?: boolean };

async function runStep(page: Page, step: Step): Promise<void> {
  if (typeof step === 'string') {
    await tapKey(getKey(page, step));
    return;
  }
  await holdKey(getKey(page, step.hold));
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  if (step.isReleased) {
    await page.mouse.up();
  }
}

function createScene(
  name: string,
  steps: Step[],
  options: PhoneOptions = {},
): Scene {
  return {
    name,
    options: {
      inputMethodStatus: SELECTED_STATUS,
      ...options,
    },
    async preparePage(page) {
      await page.getByRole('textbox').focus();
      for (const step of steps) {
        await runStep(page, step);
      }
    },
  };
}

const OPEN_MENU: Step = { hold: 'globe', isReleased: true };

export const SCENES: Scene[] = [
  createScene('ol-chiki', WORD_PREFIX_KEYS),
  createScene(
    'long-words',
    [...'ᱦᱤᱡᱩᱜᱼᱟᱠ'].map(text => `key:${text}`),
  ),
  createScene('variants', [{ hold: 'key:ᱟ' }]),
  createScene('key-preview', ['globe', { hold: 'key:f' }]),
  createScene('phonetic', WORD_PREFIX_KEYS, {
    settings: { olChikiArrangement: 'phonetic' },
  }),
  createScene('english', ['globe', 'key:t', 'key:o', 'key:m', 'key:o']),
  createScene('accents', ['globe', { hold: 'key:o' }]),
  createScene('roman', [OPEN_MENU, 'popup:roman', 'key:j', 'key:o', 'key:h']),
  createScene('numerals', ['page:numerals']),
  createScene('symbols', ['globe', 'page:symbols']),
  createScene('more-symbols', ['globe', 'page:symbols', 'page:moreSymbols']),
  createScene('layout-menu', [OPEN_MENU]),
  createScene('remove-word', [
    ...WORD_PREFIX_KEYS,
    { hold: 'candidate:0', isReleased: true },
  ]),
  createScene('emoji', ['emoji']),
  createScene('emoji-skin-tones', [
    'emoji',
    'category:people',
    { hold: 'emoji:👍' },
  ]),
  createScene('emoji-no-recents', ['emoji', 'category:recent']),
  createScene('password', [], { fieldKind: 'password' }),
  createScene('email', [], { fieldKind: 'email' }),
  createScene('phone', [], { fieldKind: 'phone' }),
  createScene('ios', WORD_PREFIX_KEYS, { platform: 'ios' }),
  createScene('one-handed-short', WORD_PREFIX_KEYS, {
    settings: { oneHandedMode: 'right', keyboardHeight: 'short' },
  }),
  createScene('high-contrast', WORD_PREFIX_KEYS, {
    settings: { highContrast: true },
  }),
  createScene('high-contrast-menu', ['globe', OPEN_MENU], {
    settings: { highContrast: true, keyboardHeight: 'tall' },
  }),
  createScene('landscape', WORD_PREFIX_KEYS, LANDSCAPE),
  createScene('landscape-emoji', ['emoji'], LANDSCAPE),
  createScene('landscape-menu', [OPEN_MENU], LANDSCAPE),
  createScene('landscape-variants', [{ hold: 'key:ᱨ' }], LANDSCAPE),
  createScene('tablet', WORD_PREFIX_KEYS, TABLET),
  createScene('tablet-emoji', ['emoji'], TABLET),
  createScene('tablet-menu', ['globe', OPEN_MENU], TABLET),
];

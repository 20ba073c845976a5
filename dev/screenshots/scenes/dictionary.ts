import type { Page } from 'playwright-core';

import type { UiLanguage } from '../../../src/engine/settings';
import { dictionaryStrings } from '../../../src/localization/dictionaryStrings';
import { getKey, openTab, tapKey } from '../../browser/phoneActions';
import { LANDSCAPE, type Scene } from '../scene';

const DICTIONARY_CHUNK = '**/bundledDictionary*';

async function enterQuery(page: Page, query: string): Promise<void> {
  await openTab(page, 'Dictionary');
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').blur();
}

async function openEntry(page: Page, headword: string): Promise<void> {
  await enterQuery(page, headword);
  await page
    .getByRole('button', { name: `${headword},` })
    .first()
    .click();
}

async function openKeyboard(page: Page, language: UiLanguage): Promise<void> {
  await enterQuery(page, '');
  await page.getByLabel(dictionaryStrings[language].showKeyboard).click();
}

export const SCENES: Scene[] = [
  { name: 'empty', preparePage: page => enterQuery(page, '') },
  { name: 'ol-chiki-results', preparePage: page => enterQuery(page, 'ᱫᱟ') },
  { name: 'english-results', preparePage: page => enterQuery(page, 'bamboo') },
  { name: 'no-results', preparePage: page => enterQuery(page, 'xqzv') },
  {
    name: 'in-app-keyboard',
    async preparePage(page, language) {
      await openKeyboard(page, language);
      await tapKey(getKey(page, 'key:ᱥ'));
      await tapKey(getKey(page, 'key:ᱮ'));
    },
  },
  {
    name: 'entry-copied',
    async preparePage(page, language) {
      await openEntry(page, 'ᱫᱟᱜ');
      await page.getByLabel(dictionaryStrings[language].copyWord).click();
    },
  },
  {
    name: 'entry-unconfirmed',
    preparePage: page => openEntry(page, 'ᱯᱷᱚᱠᱯᱷᱚᱠ'),
  },
  {
    name: 'entry-end',
    async preparePage(page, language) {
      await openEntry(page, 'ᱞᱟᱹᱜᱤᱫ');
      await page
        .getByText(dictionaryStrings[language].modelLabelledNotice)
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'recent-lookups',
    async preparePage(page) {
      for (const headword of ['ᱚᱲᱟᱜ', 'ᱥᱟᱹᱜᱩᱱ ᱫᱟᱨᱟᱢ', 'ᱡᱚᱦᱟᱨ']) {
        await openEntry(page, headword);
      }
      await enterQuery(page, '');
    },
  },
  {
    name: 'in-app-keyboard-landscape',
    options: LANDSCAPE,
    async preparePage(page, language) {
      await openKeyboard(page, language);
      await tapKey(getKey(page, 'key:ᱥ'));
    },
  },
  { name: 'in-app-keyboard-empty', preparePage: openKeyboard },
  {
    name: 'loading',
    async preparePage(page) {
      await page.route(DICTIONARY_CHUNK, () => {});
      await openTab(page, 'Dictionary');
    },
  },
  {
    name: 'load-failed',
    async preparePage(page) {
      await page.route(DICTIONARY_CHUNK, route => route.abort());
      await openTab(page, 'Dictionary');
    },
  },
];

import type { Page } from 'playwright-core';

import type { UiLanguage } from '../../../src/engine/settings';
import { dictionaryStrings } from '../../../src/localization/dictionaryStrings';
import { getKey, openTab, tapKey } from '../../browser/phoneActions';
import type { Scene } from '../scene';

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
  { name: 'empty', prepare: page => enterQuery(page, '') },
  { name: 'ol-chiki-results', prepare: page => enterQuery(page, 'ᱫᱟ') },
  { name: 'english-results', prepare: page => enterQuery(page, 'bamboo') },
  { name: 'no-results', prepare: page => enterQuery(page, 'xqzv') },
  {
    name: 'in-app-keyboard',
    async prepare(page, language) {
      await openKeyboard(page, language);
      await tapKey(getKey(page, 'key:ᱥ'));
      await tapKey(getKey(page, 'key:ᱮ'));
    },
  },
  {
    name: 'entry-copied',
    async prepare(page, language) {
      await openEntry(page, 'ᱫᱟᱜ');
      await page.getByLabel(dictionaryStrings[language].copyWord).click();
    },
  },
  { name: 'entry-unconfirmed', prepare: page => openEntry(page, 'ᱯᱷᱚᱠᱯᱷᱚᱠ') },
  {
    name: 'entry-end',
    async prepare(page, language) {
      await openEntry(page, 'ᱞᱟᱹᱜᱤᱫ');
      await page
        .getByText(dictionaryStrings[language].modelLabelledNotice)
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'recent-lookups',
    async prepare(page) {
      for (const headword of ['ᱚᱲᱟᱜ', 'ᱥᱟᱹᱜᱩᱱ ᱫᱟᱨᱟᱢ', 'ᱡᱚᱦᱟᱨ']) {
        await openEntry(page, headword);
      }
      await enterQuery(page, '');
    },
  },
  {
    name: 'in-app-keyboard-landscape',
    options: { width: 740, height: 360 },
    async prepare(page, language) {
      await openKeyboard(page, language);
      await tapKey(getKey(page, 'key:ᱥ'));
    },
  },
  { name: 'in-app-keyboard-empty', prepare: openKeyboard },
  {
    name: 'loading',
    async prepare(page) {
      await page.route(DICTIONARY_CHUNK, () => {});
      await openTab(page, 'Dictionary');
    },
  },
  {
    name: 'load-failed',
    async prepare(page) {
      await page.route(DICTIONARY_CHUNK, route => route.abort());
      await openTab(page, 'Dictionary');
    },
  },
];

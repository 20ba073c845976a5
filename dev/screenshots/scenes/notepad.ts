import type { Page } from 'playwright-core';

import type { UiLanguage } from '../../../src/engine/settings';
import { notepadStrings } from '../../../src/localization/notepadStrings';
import { MAX_NOTE_CHARACTER_COUNT } from '../../../src/services/notes/noteDraft';
import type { PhoneOptions } from '../../browser/browser';
import { dragNoteLeft, swipeNoteAway } from '../../browser/noteActions';
import { getButton, openTab } from '../../browser/phoneActions';
import { createSampleNotes } from '../../sampleNotes';
import { LANDSCAPE, SELECTED_STATUS, type Scene } from '../scene';

type Strings = (typeof notepadStrings)[UiLanguage];

const SAMPLE_NOTE_STORE = { notes: JSON.stringify(createSampleNotes()) };
const NO_NOTES: PhoneOptions = {
  inputMethodStatus: SELECTED_STATUS,
};
const WITH_NOTES: PhoneOptions = {
  ...NO_NOTES,
  storedValues: { notes: SAMPLE_NOTE_STORE, notesBackup: SAMPLE_NOTE_STORE },
};

function createScene(
  name: string,
  options: PhoneOptions,
  preparePage?: (page: Page, strings: Strings) => Promise<void>,
): Scene {
  return {
    name,
    options,
    async preparePage(page, uiLanguage) {
      await openTab(page, 'Notepad');
      await preparePage?.(page, notepadStrings[uiLanguage]);
    },
  };
}

async function writeNote(
  page: Page,
  strings: Strings,
  text: string,
): Promise<void> {
  await getButton(page, strings.newNote).click();
  await page.getByRole('textbox', { name: strings.noteText }).fill(text);
}

function fillStorage(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.preview.device.stores.notes.isFull = true;
  });
}

export const SCENES: Scene[] = [
  createScene('empty', NO_NOTES),
  createScene('list', WITH_NOTES),
  createScene('search', WITH_NOTES, page =>
    page.getByRole('searchbox').fill('ᱠᱟᱹᱢᱤ'),
  ),
  createScene('no-match', WITH_NOTES, page =>
    page.getByRole('searchbox').fill('ᱛᱟᱹᱨᱩᱵ'),
  ),
  createScene('swiping', WITH_NOTES, page =>
    dragNoteLeft(getButton(page, /^ᱦᱟᱴ/), 150),
  ),
  createScene('undo', WITH_NOTES, async page => {
    await swipeNoteAway(getButton(page, /^ᱦᱟᱴ/));
    await swipeNoteAway(getButton(page, /^Call/));
  }),
  createScene('recovered', {
    ...NO_NOTES,
    storedValues: { notes: { notes: '[{"id' }, notesBackup: SAMPLE_NOTE_STORE },
  }),
  createScene('list-save-failed', WITH_NOTES, async page => {
    await fillStorage(page);
    await swipeNoteAway(getButton(page, /^ᱦᱟᱴ/));
  }),
  createScene('editor-new', {}, (page, strings) =>
    getButton(page, strings.newNote).click(),
  ),
  createScene('editor-typing', NO_NOTES, (page, strings) =>
    writeNote(page, strings, 'ᱥᱟᱹᱜᱩᱱ ᱥᱮᱛᱟᱜ\nᱡᱚ'),
  ),
  createScene(
    'editor-landscape',
    { ...NO_NOTES, ...LANDSCAPE },
    (page, strings) => writeNote(page, strings, 'ᱥᱟᱹᱜᱩᱱ ᱥᱮᱛᱟᱜ'),
  ),
  createScene('editor-copied', WITH_NOTES, async (page, strings) => {
    await getButton(page, /^ᱥᱟᱹᱜᱩᱱ/).click();
    await getButton(page, strings.copy).click();
  }),
  createScene('editor-delete', WITH_NOTES, async (page, strings) => {
    await getButton(page, /^ᱥᱟᱹᱜᱩᱱ/).click();
    await getButton(page, strings.delete).click();
  }),
  createScene('editor-limit', NO_NOTES, (page, strings) =>
    writeNote(page, strings, 'ᱡᱚᱦᱟᱨ '.repeat(MAX_NOTE_CHARACTER_COUNT / 5)),
  ),
  createScene('editor-save-failed', NO_NOTES, async (page, strings) => {
    await fillStorage(page);
    await writeNote(page, strings, 'ᱡᱚᱦᱟᱨ');
    await getButton(page, strings.retry).waitFor();
  }),
];

import type { Locator, Page } from 'playwright-core';

import type { UiLanguage } from '../../../src/engine/settings';
import { notepadStrings } from '../../../src/localization/notepadStrings';
import { MAX_NOTE_CHARACTER_COUNT } from '../../../src/services/notes/noteDraft';
import type { PhoneOptions } from '../../browser/browser';
import { dragNoteLeft, swipeNoteAway } from '../../browser/noteActions';
import { openTab } from '../../browser/phoneActions';
import { createSampleNotes } from '../../sampleNotes';
import type { Scene } from '../scene';

type Strings = (typeof notepadStrings)[UiLanguage];

const NOTES = { notes: JSON.stringify(createSampleNotes()) };
const NO_NOTES: PhoneOptions = {
  inputMethodStatus: { isEnabled: true, isSelected: true },
};
const WITH_NOTES: PhoneOptions = {
  ...NO_NOTES,
  storedValues: { notes: NOTES, notesBackup: NOTES },
};

function createScene(
  name: string,
  options: PhoneOptions,
  prepare?: (page: Page, strings: Strings) => Promise<void>,
): Scene {
  return {
    name,
    options,
    async prepare(page, uiLanguage) {
      await openTab(page, 'Notepad');
      await prepare?.(page, notepadStrings[uiLanguage]);
    },
  };
}

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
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
    storedValues: { notes: { notes: '[{"id' }, notesBackup: NOTES },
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
    { ...NO_NOTES, width: 740, height: 360 },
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

import type { Page } from 'playwright-core';

import { notepadStrings } from '../../../src/localization/notepadStrings';
import { openTab } from '../../browser/phoneActions';
import type { Scene } from '../scene';

/** Gives Home a setup status that throws when it is rendered. */
async function causeRenderFailure(page: Page): Promise<void> {
  await page.evaluate(`window.preview.device.inputMethodStatus.setValue({
    get isEnabled() { throw new Error('Simulated rendering failure'); },
  })`);
}

export const SCENES: Scene[] = [
  { name: 'notes-saved', preparePage: causeRenderFailure },
  {
    name: 'notes-unsaved',
    async preparePage(page, uiLanguage) {
      const { newNote, noteText } = notepadStrings[uiLanguage];
      await page.evaluate('window.preview.device.stores.notes.isFull = true');
      await openTab(page, 'Notepad');
      await page.getByRole('button', { name: newNote }).click();
      await page.getByRole('textbox', { name: noteText }).fill('ᱡᱚᱦᱟᱨ');
      await causeRenderFailure(page);
    },
  },
];

import { dragNoteLeft, swipeNoteAway } from '../../dev/browser/noteActions';
import {
  getButton,
  getKey,
  openTab,
  tapKey,
} from '../../dev/browser/phoneActions';
import { createSampleNotes } from '../../dev/sampleNotes';
import { pauseClock, setUpPhone } from './phoneFixture';

const startPhone = setUpPhone();
const SAMPLE_NOTE_STORE = { notes: JSON.stringify(createSampleNotes()) };
const WITH_NOTES = {
  storedValues: { notes: SAMPLE_NOTE_STORE, notesBackup: SAMPLE_NOTE_STORE },
};

async function openNotepad(options) {
  const page = await startPhone(options);
  await openTab(page, 'Notepad');
  return page;
}

async function openNewNote(options = {}) {
  const page = await openNotepad(options);
  await getButton(page, 'New note').click();
  return { page, field: page.getByRole('textbox', { name: 'Note text' }) };
}

it('keeps a note typed on the keyboard when the app is closed at once', async () => {
  const { page } = await openNewNote({ isPersistent: true });
  for (const letter of 'ᱡᱚᱦᱟᱨ') {
    await tapKey(getKey(page, `key:${letter}`));
  }
  await page.reload();
  await openTab(page, 'Notepad');
  expect(
    await page.getByRole('button', { name: /^ᱡᱚᱦᱟᱨ/ }).innerText(),
  ).toContain('ᱡᱚᱦᱟᱨ');
});

it('keeps the field and the counts above the keyboard on a small phone', async () => {
  const { page, field } = await openNewNote({ width: 320, height: 568 });
  await field.fill('ᱚᱞ\n'.repeat(40));
  const keyboardTop = (await getKey(page, 'emoji').boundingBox()).y;
  for (const element of [field, page.getByText(/^40 words/)]) {
    const { y, height } = await element.boundingBox();
    expect(y + height).toBeLessThanOrEqual(keyboardTop);
  }
});

it('leaves the field three lines above a landscape keyboard', async () => {
  const { page, field } = await openNewNote({ width: 740, height: 360 });
  await getKey(page, 'emoji').waitFor();
  await getButton(page, 'Set up').waitFor({ state: 'hidden' });
  expect((await field.boundingBox()).height).toBeGreaterThanOrEqual(90);
});

it('cuts a long paste in the middle of a note, and keeps both ends', async () => {
  const { page, field } = await openNewNote();
  await field.fill('start end');
  for (let index = 0; index < 'end'.length; index++) {
    await page.keyboard.press('ArrowLeft');
  }
  await page.keyboard.insertText('ᱡᱚᱦᱟᱨ '.repeat(17_000));
  const text = await field.inputValue();
  expect([text.slice(0, 11), text.slice(-3), text.length]).toEqual([
    'start ᱡᱚᱦᱟᱨ',
    'end',
    100_000,
  ]);
});

it('deletes a note with a swipe, and restores it with Undo', async () => {
  const page = await openNotepad(WITH_NOTES);
  const row = getButton(page, /^Class 3/);
  await row.hover();
  await pauseClock(page);
  await swipeNoteAway(row);
  await getButton(page, 'Undo').click();
  expect((await row.boundingBox()).x).toBeGreaterThanOrEqual(0);
});

it('neither deletes nor opens a note after a short swipe', async () => {
  const page = await openNotepad(WITH_NOTES);
  const row = getButton(page, /^Class 3/);
  await dragNoteLeft(row, 40);
  await page.mouse.up();
  await row.click({ trial: true });
  expect(await getButton(page, 'Undo').count()).toBe(0);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { openTab, pressButton, renderApp } from '../../support/renderApp';
import { openNotepad } from './notepadFixture';

async function writeNewNote(text) {
  const device = await renderApp();
  await openTab('Notepad');
  await pressButton('New note');
  fireEvent.changeText(screen.getByLabelText('Note text'), text);
  return device;
}

it('counts words and characters', async () => {
  await writeNewNote('ᱠᱟᱹᱢᱤ 🇮🇳');
  expect(screen.getByText('1 word · 7 characters')).toBeOnTheScreen();
});

it('disables Share for a blank note', async () => {
  await writeNewNote(' \n');
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it('discards a blank note on leaving', async () => {
  await writeNewNote(' \n');
  await pressButton('Back');
  expect(screen.getByText('No notes yet — tap New note')).toBeOnTheScreen();
});

it('saves on leaving, before the autosave delay', async () => {
  const device = await writeNewNote('ᱡᱚᱦᱟᱨ');
  await pressButton('Back');
  expect(device.stores.notes.getString('notes')).toContain('ᱡᱚᱦᱟᱨ');
});

it('copies the text', async () => {
  const device = await writeNewNote('ᱡᱚᱦᱟᱨ');
  await pressButton('Copy');
  expect(device.copiedTexts).toEqual(['ᱡᱚᱦᱟᱨ']);
});

it('reports a copy that fails', async () => {
  const device = await writeNewNote('ᱡᱚᱦᱟᱨ');
  device.services.clipboard.copyText = () => {
    throw new Error('No clipboard');
  };
  await pressButton('Copy');
  expect(screen.getByText('Couldn’t copy')).toBeOnTheScreen();
});

it('announces the character limit to a screen reader', async () => {
  await writeNewNote('ᱚ'.repeat(100_001));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('holds up to'),
  );
});

it('hides the keyboard for the Delete dialog', async () => {
  await writeNewNote('ᱡᱚᱦᱟᱨ');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('Delete');
  expect(dismiss).toHaveBeenCalled();
});

it('reports a share sheet that fails to open', async () => {
  const device = await writeNewNote('ᱡᱚᱦᱟᱨ');
  device.services.share.shareText = () =>
    Promise.reject(new Error('No share target'));
  await pressButton('Share');
  expect(screen.getByText(/Couldn’t share/)).toBeOnTheScreen();
});

it('shows a notice at the character limit', async () => {
  await writeNewNote('ᱚ'.repeat(100_001));
  expect(screen.getByText(/holds up to 1,00,000 characters/)).toBeOnTheScreen();
});

it('shows a failed save until Retry succeeds', async () => {
  const device = await writeNewNote('ᱡᱚᱦᱟᱨ');
  device.stores.notes.isFull = true;
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  device.stores.notes.isFull = false;
  await pressButton('Retry');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('keeps the note if Delete is cancelled', async () => {
  const device = await openNotepad();
  await pressButton(/^Class 3/);
  await pressButton('Delete');
  await pressButton('Cancel');
  expect(device.stores.notes.getString('notes')).toContain('Class 3');
});

it('does not change the date of a note that is only read', async () => {
  const device = await openNotepad();
  const storedJson = device.stores.notes.getString('notes');
  await pressButton(/^Class 3/);
  await pressButton('Back');
  expect(device.stores.notes.getString('notes')).toBe(storedJson);
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSampleNotes } from '../../../dev/sampleNotes';
import { pressButton } from '../../support/renderApp';
import { openNotepad } from './notepadFixture';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 5, 10, 9, 40) }));

function queryRow(name) {
  return screen.queryByRole('button', { name });
}

function deleteWithScreenReader(name) {
  fireEvent(queryRow(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

function searchNotes(query) {
  fireEvent.changeText(screen.getByLabelText('Search notes'), query);
}

it('shows a title, a preview and a date for each note', async () => {
  await openNotepad();
  expect(queryRow('ᱦᱟᱴ 🛒, ᱪᱟᱣᱞᱮ, ᱫᱟᱹᱞ, ᱵᱩᱞᱩᱝ, Yesterday')).toBeOnTheScreen();
});

it('updates the dates when the app returns on a later day', async () => {
  const device = await openNotepad();
  jest.setSystemTime(new Date(2026, 5, 11, 8));
  act(() => device.isForeground.setValue(true));
  expect(queryRow(/^ᱦᱟᱴ.*9 Jun$/)).toBeOnTheScreen();
});

it('lists only the notes that match the search', async () => {
  await openNotepad();
  searchNotes('ᱠᱟᱹᱢᱤ');
  expect(queryRow(/^Class 3/)).toBeOnTheScreen();
  expect(queryRow(/^ᱦᱟᱴ/)).toBeNull();
});

it('leads from a search with no match back to all notes', async () => {
  await openNotepad();
  searchNotes('zebra');
  expect(screen.getByText('No notes found')).toBeOnTheScreen();
  await pressButton('Show all notes');
  expect(queryRow(/^ᱦᱟᱴ/)).toBeOnTheScreen();
});

it('undoes the chosen one of two deletes', async () => {
  await openNotepad();
  deleteWithScreenReader(/^ᱦᱟᱴ/);
  deleteWithScreenReader(/^Class 3/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]);
  expect(queryRow(/^ᱦᱟᱴ/)).toBeOnTheScreen();
  expect(queryRow(/^Class 3/)).toBeNull();
});

it('removes Undo after 5 s', async () => {
  await openNotepad();
  deleteWithScreenReader(/^ᱦᱟᱴ/);
  act(() => jest.advanceTimersByTime(5000));
  expect(queryRow('Undo')).toBeNull();
});

it('shares all notes as one text, also during a search', async () => {
  const device = await openNotepad();
  searchNotes('Class');
  await pressButton('Share all notes');
  expect(device.sharedTexts[0].split('\n\n———\n\n')).toEqual(
    createSampleNotes().map(note => note.body),
  );
});

it('reports a recovery until it is dismissed', async () => {
  await openNotepad('[{"id');
  expect(screen.getByText(/notes file was damaged/)).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.queryByText(/notes file was damaged/)).toBeNull();
});

it('gives the results the height of the title while the keyboard is open', async () => {
  const device = await openNotepad();
  fireEvent(screen.getByLabelText('Search notes'), 'focus');
  act(() => device.isSystemKeyboardVisible.setValue(true));
  expect(screen.queryByRole('heading', { name: 'Notepad' })).toBeNull();
});

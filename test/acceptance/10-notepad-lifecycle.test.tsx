import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../support/renderApp';

it('creates, lists, edits, shares and deletes a note', async () => {
  const device = await renderApp();
  await openTab('Notepad');
  expect(screen.getByText('No notes yet — tap New note')).toBeOnTheScreen();

  await pressButton('New note');
  fireEvent.changeText(screen.getByLabelText('Note text'), 'ᱡᱚᱦᱟᱨ');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /^ᱡᱚᱦᱟᱨ/ })).toBeOnTheScreen();

  await pressButton(/^ᱡᱚᱦᱟᱨ/);
  fireEvent.changeText(screen.getByLabelText('Note text'), 'ᱡᱚᱦᱟᱨ ᱜᱮ');
  await pressButton('Share');
  expect(device.sharedTexts).toEqual(['ᱡᱚᱦᱟᱨ ᱜᱮ']);

  await pressButton('Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  expect(screen.getByText('No notes yet — tap New note')).toBeOnTheScreen();
});

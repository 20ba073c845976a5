import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/renderApp';
import { openScreenState } from '../support/screenStates';

afterEach(() => jest.restoreAllMocks());

/** Presses one button twice, the second time during the transition. */
async function pressTwice(name) {
  const button = screen.getAllByRole('button', { name }).at(-1);
  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));
  await act(async () => jest.advanceTimersByTime(1000));
}

it('goes back one screen for a double tap on Back', async () => {
  await openScreenState('about');
  await pressTwice('Back');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

it.each([
  ['New note', 'New note'],
  ['a note', /^Class 3/],
])('opens one editor for a double tap on %s', async (_, name) => {
  await openScreenState('note list');
  await pressTwice(name);
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Notepad' })).toBeOnTheScreen();
});

it('opens one entry for a double tap on a word of an example', async () => {
  await openScreenState('dictionary entry');
  const word = screen
    .getAllByRole('button', { name: /^[ᱚ-ᱽ]+, /, disabled: false })
    .at(-1);
  await pressTwice(word.props.accessibilityLabel);
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'ᱫᱟᱜ' })).toBeOnTheScreen();
});

it('offers one Undo for a double tap on Delete', async () => {
  await openScreenState('delete dialog');
  await pressTwice('Delete');
  expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(1);
});

it('opens one share sheet for a double tap on Share', async () => {
  const { services } = await openScreenState('note list');
  const shareText = jest
    .spyOn(services.share, 'shareText')
    .mockReturnValue(new Promise(() => {}));
  await pressTwice('Share all notes');
  expect(shareText).toHaveBeenCalledTimes(1);
});

it('shares again after the share sheet has closed', async () => {
  const device = await openScreenState('note list');
  await pressTwice('Share all notes');
  expect(device.sharedTexts).toHaveLength(2);
});

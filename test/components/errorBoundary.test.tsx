import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { openTab, pressButton, renderApp } from '../support/renderApp';

/** Home subscribes to the input method while it renders. */
async function renderAppWithFailure() {
  const device = createFakeDevice();
  const subscribe = jest
    .spyOn(device.services.inputMethod, 'subscribe')
    .mockImplementation(() => {
      throw new Error('native module missing');
    });
  await renderApp(device);
  return subscribe;
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a rendering failure shows the error screen', async () => {
  await renderAppWithFailure();

  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeOnTheScreen();
});

test('Try again renders the app once the cause is gone', async () => {
  const subscribe = await renderAppWithFailure();
  subscribe.mockRestore();

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

describe('a failure while a note is unsaved', () => {
  async function failWhileTyping(isStoreFull) {
    const device = await renderApp();
    device.stores.notes.isFull = isStoreFull;
    await openTab('Notepad');
    await pressButton('New note');
    fireEvent.changeText(screen.getByLabelText('Note text'), 'ᱡᱚᱦᱟᱨ');
    await act(async () =>
      device.inputMethodStatus.setValue({
        get isEnabled() {
          throw new Error('Simulated rendering failure');
        },
      }),
    );
    return device;
  }

  test('saves the note before the autosave delay', async () => {
    const device = await failWhileTyping(false);
    expect(device.stores.notes.getString('notes')).toContain('ᱡᱚᱦᱟᱨ');
  });

  test('calls the notes safe only once Retry has saved them', async () => {
    const device = await failWhileTyping(true);
    expect(screen.queryByText('Your notes are safe.')).toBeNull();
    device.stores.notes.isFull = false;
    await pressButton('Retry');
    expect(screen.getByText('Your notes are safe.')).toBeOnTheScreen();
  });
});

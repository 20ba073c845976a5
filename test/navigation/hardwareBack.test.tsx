import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openTab } from '../support/renderApp';
import { openScreenState } from '../support/screenStates';

let backHandlers = [];

beforeEach(() => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      backHandlers.unshift(handler);
      return {
        remove() {
          backHandlers = backHandlers.filter(other => other !== handler);
        },
      };
    });
});
afterEach(() => jest.restoreAllMocks());

/** Calls the handlers as Android does, latest first. Returns false if the app would close. */
async function pressBack() {
  let isHandled;
  await act(async () => {
    isHandled = backHandlers.some(handler => handler());
  });
  return isHandled;
}

it('closes the app from Home', async () => {
  await openScreenState('Home');
  expect(await pressBack()).toBe(false);
});

it('leads from another tab to Home', async () => {
  await openScreenState('settings');
  await pressBack();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('pops the stack of the selected tab', async () => {
  await openScreenState('about');
  await pressBack();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('leaves the stack of a hidden tab alone', async () => {
  await openScreenState('about');
  await openTab('Notepad');
  await pressBack();
  await openTab('Settings');
  expect(screen.getByRole('heading', { name: 'About' })).toBeOnTheScreen();
});

it('asks before it leaves a lesson', async () => {
  await openScreenState('tracing');
  await pressBack();
  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { openTab, pressButton, renderApp } from '../support/renderApp';

test('offline, an English gloss lists its Ol Chiki headword, whose detail opens', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch');
  await renderApp(createFakeDevice({ speech: { isOnline: false } }));
  await openTab('Dictionary');

  fireEvent.changeText(screen.getByRole('searchbox'), 'water');
  await pressButton(/^ᱫᱟᱜ, dak’, water/);

  expect(screen.getByRole('heading', { name: 'ᱫᱟᱜ' })).toBeOnTheScreen();
  expect(screen.getByText('noun')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy word' })).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

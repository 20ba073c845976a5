import { act, fireEvent, screen } from '@testing-library/react-native';

import { searchDictionary } from '../../../dev/headless/dictionary';
import { readDictionaryTable } from '../../../scripts/dictionary/dictionaryTable';
import { BUNDLED_DICTIONARY } from '../../../src/services/dictionary/bundledDictionary';
import {
  openTab,
  pressButton,
  renderApp,
  tapKey,
} from '../../support/renderApp';

const ROW_NAME = /^[ᱚ-ᱽ ]+, /;

async function openDictionary() {
  const device = await renderApp();
  await openTab('Dictionary');
  return device;
}

async function enterQuery(query) {
  await act(async () =>
    fireEvent.changeText(screen.getByRole('searchbox'), query),
  );
}

async function openEntry(headword) {
  await enterQuery(headword);
  await pressButton(new RegExp(`^${headword}, `));
}

async function lookUpAndReturn(headword) {
  await openEntry(headword);
  await pressButton('Back');
  await enterQuery('');
}

function listRowHeadwords() {
  return screen
    .queryAllByRole('button', { name: ROW_NAME })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

test('an empty query without lookups shows "Search a word"', async () => {
  await openDictionary();

  expect(screen.getByText('Search a word')).toBeOnTheScreen();
});

test('a suggested query fills the search', async () => {
  await openDictionary();

  await pressButton('baha');

  expect(listRowHeadwords()[0]).toBe('ᱵᱟᱦᱟ');
});

test('a query without a match shows "No entry found"', async () => {
  await openDictionary();

  await enterQuery('xqzv');

  expect(screen.getByText('No entry found')).toBeOnTheScreen();
});

test('the list renders the first rows of searchDictionary, in its order', async () => {
  await openDictionary();

  await enterQuery('ᱫ');

  expect(listRowHeadwords()).toEqual(
    searchDictionary('ᱫ')
      .slice(0, 10)
      .map(entry => entry.headword),
  );
});

test('the in-app keyboard types into the search', async () => {
  await openDictionary();
  await pressButton('Show Ol Chiki keyboard');

  [...'ᱫᱟᱜ'].forEach(letter => tapKey(`key:${letter}`));

  expect(listRowHeadwords()[0]).toBe('ᱫᱟᱜ');
});

test('focusing the field closes the in-app keyboard', async () => {
  await openDictionary();
  await pressButton('Show Ol Chiki keyboard');

  fireEvent(screen.getByRole('searchbox'), 'focus');

  expect(screen.queryByTestId('key:space')).toBeNull();
});

test('Copy word copies the headword and confirms it', async () => {
  const device = await openDictionary();
  await openEntry('ᱫᱟᱜ');

  await pressButton('Copy word');

  expect(device.copiedTexts).toEqual(['ᱫᱟᱜ']);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a word of the example opens its own entry', async () => {
  const [{ id, example }] = searchDictionary('ᱫᱟᱜ');
  const word = BUNDLED_DICTIONARY.glossPhrase(example).find(
    ({ entryId }) => entryId !== id,
  );
  await openDictionary();
  await openEntry(id);

  await pressButton(`${word.text}, ${word.gloss}`);

  expect(screen.getByRole('heading', { name: word.entryId })).toBeOnTheScreen();
});

test('an unconfirmed spelling is explained', async () => {
  const { headword } = readDictionaryTable().find(
    entry => !entry.isSpellingConfirmed,
  );
  await openDictionary();

  await openEntry(headword);

  expect(screen.getByText(/converted from Roman letters/)).toBeOnTheScreen();
});

test('a model-labelled sense is disclosed', async () => {
  await openDictionary();

  await openEntry('ᱦᱚᱱᱚᱛ');

  expect(screen.getByText(/written by an AI model/)).toBeOnTheScreen();
});

test('an empty query lists the recent lookups, latest first', async () => {
  await openDictionary();

  await lookUpAndReturn('ᱫᱟᱜ');
  await lookUpAndReturn('ᱥᱮᱛᱟ');

  expect(listRowHeadwords()).toEqual(['ᱥᱮᱛᱟ', 'ᱫᱟᱜ']);
});

test('Clear empties the recent lookups', async () => {
  await openDictionary();
  await lookUpAndReturn('ᱫᱟᱜ');

  await pressButton('Clear recent lookups');

  expect(screen.getByText('Search a word')).toBeOnTheScreen();
});

test('a failed Clear is reported and keeps the lookups', async () => {
  const device = await openDictionary();
  await lookUpAndReturn('ᱫᱟᱜ');
  device.stores.app.isFull = true;

  await pressButton('Clear recent lookups');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(listRowHeadwords()).toEqual(['ᱫᱟᱜ']);
});

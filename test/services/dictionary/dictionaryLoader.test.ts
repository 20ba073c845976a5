import { createDictionaryLoader } from '../../../src/services/dictionary/dictionaryLoader';

const dictionary = {};

test('the state is loading until the dictionary arrives', async () => {
  const { state } = createDictionaryLoader(async () => dictionary);
  expect(state.getValue()).toEqual({ status: 'loading' });

  await new Promise(setImmediate);

  expect(state.getValue()).toEqual({ status: 'ready', dictionary });
});

test('a failed load can be retried', async () => {
  const loadDictionary = jest
    .fn()
    .mockRejectedValueOnce(new Error('Out of memory'))
    .mockResolvedValue(dictionary);
  const { state, retryLoad } = createDictionaryLoader(loadDictionary);
  await new Promise(setImmediate);
  expect(state.getValue()).toEqual({ status: 'failed' });

  await retryLoad();

  expect(state.getValue()).toEqual({ status: 'ready', dictionary });
});

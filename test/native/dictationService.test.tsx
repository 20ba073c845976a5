import { Linking } from 'react-native';

import { createDictationService } from '../../src/native/dictationService';

it('reports the launch URL to the first subscriber only', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('app://launch');
  const { subscribeToUrls } = createDictationService({}, {});
  const listener = jest.fn();
  subscribeToUrls(listener);
  subscribeToUrls(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([['app://launch']]);
});

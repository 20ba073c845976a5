import { createVoiceDriver } from '../support/voiceDriver';

jest.useFakeTimers();

test('offline, the mic shows the message and no recording starts', async () => {
  const driver = createVoiceDriver({ isOnline: false });

  await driver.tapButton('mic');

  expect(driver.getStatusText()).toBe(
    'Voice input needs an internet connection',
  );
  expect(driver.speech.startedLanguageTags).toEqual([]);
});

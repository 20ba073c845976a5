import { replaceScripts } from '../../../dev/fakes/fakeSpeech';
import { createVoiceDriver } from '../../support/voiceDriver';

jest.useFakeTimers();

async function dictateText(text, settings) {
  const driver = createVoiceDriver(
    { scripts: replaceScripts({ partials: [text], final: text }) },
    { settings },
  );
  await driver.startListening();
  await driver.stopListening();
  return driver;
}

describe('the inserted text', () => {
  test.each(['johar', 'जोहार', 'জহার', 'ᱡᱚᱦᱟᱨ'])(
    'Santali recognized as %s is written in Ol Chiki',
    async text => {
      const driver = await dictateText(text, { voiceLanguage: 'sat' });

      expect(driver.getText()).toBe('ᱡᱚᱦᱟᱨ');
    },
  );

  test.each([
    ['hi', 'नमस्ते'],
    ['en', 'good morning'],
    ['bn', 'নমস্কার'],
    ['or', 'ନମସ୍କାର'],
  ])('%s is inserted as recognized', async (voiceLanguage, text) => {
    const driver = await dictateText(text, { voiceLanguage });

    expect(driver.getText()).toBe(text);
  });

  test('English is written in Ol Chiki when Settings asks for it', async () => {
    const driver = await dictateText('Ol Chiki', {
      voiceLanguage: 'en',
      transliterateVoice: true,
    });

    expect(driver.getText()).toBe('ᱚᱞ ᱪᱤᱠᱤ');
  });

  test('it is NFC', async () => {
    const driver = await dictateText('cafe\u0301', { voiceLanguage: 'en' });

    expect(driver.getText()).toBe('caf\u00e9');
  });

  test('a space separates it from the previous word', async () => {
    const driver = await dictateText('hello', { voiceLanguage: 'en' });

    await driver.startListening();
    await driver.stopListening();

    expect(driver.getText()).toBe('hello hello');
  });

  test('the keys return after it', async () => {
    const driver = await dictateText('hello', { voiceLanguage: 'en' });

    expect(driver.hasNode('space')).toBe(true);
  });

  test('none of it is learned', async () => {
    const driver = await dictateText('ᱯᱷᱩᱞᱴᱩᱥᱤ ᱯᱷᱩᱞᱴᱩᱥᱤ', {
      voiceLanguage: 'sat',
    });

    driver.hideKeyboard();

    expect(driver.host.stores.learning.writeLog).toEqual([]);
  });
});

describe('while listening', () => {
  test('the partial transcript shows, and nothing is inserted yet', async () => {
    const driver = createVoiceDriver({}, { settings: { voiceLanguage: 'hi' } });

    await driver.startListening();

    expect(driver.getStatusText()).toBe('आप Listening…');
    expect(driver.getText()).toBe('');
  });

  test('a long transcript shows its end', async () => {
    const partials = [`${'word '.repeat(50)}last`];
    const driver = createVoiceDriver(
      { scripts: replaceScripts({ partials }) },
      { settings: { voiceLanguage: 'en' } },
    );

    await driver.startListening();

    expect(driver.getStatusText()).toMatch(/^…(word ){8}last/);
  });

  test('Cancel stops recording and inserts nothing', async () => {
    const driver = createVoiceDriver();
    await driver.startListening();

    await driver.tapButton('voice:cancel');

    expect(driver.speech.isRecording).toBe(false);
    expect(driver.getText()).toBe('');
  });
});

describe('the language', () => {
  function getSelectedChipIds(driver) {
    return driver
      .getNodes()
      .filter(node => node.isSelected)
      .map(node => node.id);
  }

  test('Santali falls back to Bengali, then Hindi', async () => {
    const driver = createVoiceDriver({
      scripts: { 'hi-IN': { partials: [] } },
    });

    await driver.startListening();

    expect(driver.speech.startedLanguageTags).toEqual([
      'sat-IN',
      'bn-IN',
      'hi-IN',
    ]);
  });

  test('a later dictation starts with the fallback that worked', async () => {
    const driver = createVoiceDriver();
    await driver.startListening();
    await driver.stopListening();

    await driver.startListening();

    expect(driver.speech.startedLanguageTags).toEqual([
      'sat-IN',
      'bn-IN',
      'bn-IN',
    ]);
  });

  test.each([
    [[], ['sat-IN', 'bn-IN']],
    [['ᱡᱚᱦᱟᱨ'], ['sat-IN']],
  ])(
    'a generic error after the partial results %j has tried %j',
    async (partials, expectedTags) => {
      const driver = createVoiceDriver({
        scripts: {
          'sat-IN': { partials, error: 'failed' },
          'bn-IN': { partials: [], error: 'failed' },
        },
      });

      await driver.startListening();

      expect(driver.speech.startedLanguageTags).toEqual(expectedTags);
    },
  );

  test('Santali through a fallback is labelled approximate', async () => {
    const driver = createVoiceDriver();

    await driver.startListening();

    expect(driver.getStatusText()).toContain('approximate');
  });

  test('Santali that the recognizer writes in Ol Chiki is not labelled approximate', async () => {
    const driver = createVoiceDriver({
      scripts: { 'sat-IN': { partials: ['ᱡᱚᱦᱟᱨ'] } },
    });

    await driver.startListening();

    expect(driver.getStatusText()).toBe('ᱡᱚᱦᱟᱨ Listening…');
  });

  test('a chip restarts recognition in its language', async () => {
    const driver = createVoiceDriver({}, { settings: { voiceLanguage: 'hi' } });
    await driver.startListening();

    await driver.tapButton('voice:or');

    expect(driver.speech.startedLanguageTags).toEqual(['hi-IN', 'or-IN']);
  });

  test('the last chip is remembered after a restart', async () => {
    const driver = createVoiceDriver();
    await driver.startListening();
    await driver.tapButton('voice:bn');

    driver.restartKeyboard();
    await driver.startListening();

    expect(getSelectedChipIds(driver)).toEqual(['voice:bn']);
  });

  test('a later change of the default in Settings overrides the chip', async () => {
    const driver = createVoiceDriver();
    await driver.startListening();
    await driver.tapButton('voice:bn');
    await driver.tapButton('voice:cancel');

    driver.updateSettings({ voiceLanguage: 'en' });
    await driver.startListening();

    expect(getSelectedChipIds(driver)).toEqual(['voice:en']);
  });
});

import { getKey, holdKey, tapKey } from '../../dev/browser/phoneActions';
import { SPEECH_STEP_INTERVAL_MS } from '../../dev/fakes/fakeSpeech';
import { pauseClock, setUpPhone } from './phoneFixture';

const STATUS_BAR_HEIGHT_DP = 24;
const startPhone = setUpPhone();

async function focusTestField(options = {}) {
  const page = await startPhone(options);
  const field = page.getByRole('textbox', { name: 'Try it here' });
  await field.click();
  return { page, field };
}

function getKeyboardButton(page, name) {
  return page
    .getByTestId('keyboard')
    .getByRole('button', { name, exact: true });
}

async function tapKeys(page, characters) {
  for (const character of characters) {
    await tapKey(getKey(page, `key:${character}`));
  }
}

test('a suggestion completes a Santali word, and the globe switches to English', async () => {
  const { page, field } = await focusTestField();

  await tapKeys(page, 'ᱡᱚᱦ');
  await tapKey(getKeyboardButton(page, 'ᱡᱚᱦᱟᱨ'));
  await tapKey(getKey(page, 'globe'));
  await tapKeys(page, 'friend');

  expect(await field.inputValue()).toBe('ᱡᱚᱦᱟᱨ friend');
});

test('the test field is whole above a landscape keyboard', async () => {
  const { page, field } = await focusTestField({ width: 740, height: 360 });
  await tapKeys(page, 'ᱡᱚᱦ');
  const fieldBox = await field.boundingBox();
  const keyboardBox = await page.getByTestId('keyboard').boundingBox();
  expect(fieldBox.y).toBeGreaterThanOrEqual(STATUS_BAR_HEIGHT_DP);
  expect(fieldBox.y + fieldBox.height).toBeLessThanOrEqual(keyboardBox.y);
});

test('a long press on a letter types it with a mark', async () => {
  const { page, field } = await focusTestField();

  await holdKey(getKey(page, 'key:ᱟ'));
  await page
    .getByTestId(/^key:popup/)
    .first()
    .waitFor();
  await page.mouse.up();

  expect(await field.inputValue()).toBe('ᱟᱹ');
});

test('dictation inserts the recognized text', async () => {
  const { page, field } = await focusTestField({
    settings: { voiceLanguage: 'en' },
  });

  await tapKey(getKey(page, 'mic'));
  await pauseClock(page);
  await tapKey(getKeyboardButton(page, 'Continue'));
  await tapKey(getKeyboardButton(page, 'Stop'));
  await page.clock.runFor(SPEECH_STEP_INTERVAL_MS);
  await getKey(page, 'space').waitFor();

  expect(await field.inputValue()).toBe('I am learning Ol Chiki');
});

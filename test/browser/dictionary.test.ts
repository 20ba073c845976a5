import { getKey, openTab, tapKey } from '../../dev/browser/phoneActions';
import { setUpPhone } from './phoneFixture';

const startPhone = setUpPhone();

function getRow(page, headword) {
  return page.getByRole('button', { name: new RegExp(`^${headword}, `) });
}

test('before setup, a learner types a word on the in-app keyboard, copies it and finds it in Recent', async () => {
  const page = await startPhone();
  await openTab(page, 'Dictionary');
  await page.getByLabel('Show Ol Chiki keyboard').click();
  for (const letter of 'ᱫᱟᱨ') {
    await tapKey(getKey(page, `key:${letter}`));
  }

  await getRow(page, 'ᱫᱟᱨᱮ').click();
  await page.getByLabel('Copy word').click();
  await page.getByLabel('Back', { exact: true }).click();
  await page.getByLabel('Clear search').click();

  await page.getByRole('heading', { name: 'Recent' }).waitFor();
  expect(await getRow(page, 'ᱫᱟᱨᱮ').count()).toBe(1);
  expect(await page.evaluate('window.preview.device.copiedTexts')).toEqual([
    'ᱫᱟᱨᱮ',
  ]);
});

test('in landscape, a result is visible beside the in-app keyboard', async () => {
  const page = await startPhone({ width: 740, height: 360 });
  await openTab(page, 'Dictionary');
  await page.getByLabel('Show Ol Chiki keyboard').click();
  for (const letter of 'ᱫᱟᱜ') {
    await tapKey(getKey(page, `key:${letter}`));
  }
  const row = await getRow(page, 'ᱫᱟᱜ').boundingBox();
  const keyboard = await page.getByTestId('keyboard').boundingBox();
  expect(row.x + row.width).toBeLessThanOrEqual(keyboard.x);
});

test('a new query scrolls the list back to its first row', async () => {
  const page = await startPhone();
  await openTab(page, 'Dictionary');
  await page.getByRole('searchbox').fill('ᱫ');
  await page
    .getByRole('button', { name: /^ᱫ.*, / })
    .nth(9)
    .scrollIntoViewIfNeeded();

  await page.getByRole('searchbox').fill('water');

  const searchBounds = await page.getByRole('searchbox').boundingBox();
  await page.getByRole('button', { name: /^ᱯᱟᱹᱱᱤ, / }).waitFor();
  expect((await getRow(page, 'ᱫᱟᱜ').boundingBox()).y).toBeGreaterThan(
    searchBounds.y,
  );
});

test('the dictionary is not loaded until its tab opens', async () => {
  const page = await startPhone();
  const hasLoaded = () =>
    page.evaluate(
      "performance.getEntriesByType('resource').some(entry => entry.name.includes('bundledDictionary'))",
    );
  expect(await hasLoaded()).toBe(false);

  await openTab(page, 'Dictionary');
  await page.getByRole('searchbox').waitFor();

  expect(await hasLoaded()).toBe(true);
});

test('a failed load shows a message and Try again', async () => {
  const page = await startPhone();
  await page.route('**/bundledDictionary*', route => route.abort());

  await openTab(page, 'Dictionary');

  await page.getByText('Couldn’t open the dictionary').waitFor();
  expect(await page.getByLabel('Try again').isVisible()).toBe(true);
});

import { getKey, openTab, tapKey } from '../../dev/browser/phoneActions';
import { setUpPhone } from './phoneFixture';

const startPhone = setUpPhone();

async function openLayoutScreen() {
  const page = await startPhone();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Layout and size' }).click();
  return page;
}

it('types on the preview', async () => {
  const page = await openLayoutScreen();
  for (const letter of 'ᱫᱟᱨᱮ') {
    await tapKey(getKey(page, `key:${letter}`));
  }
  expect(await page.getByText(/^ᱫᱟᱨᱮ$/).innerText()).toBe('ᱫᱟᱨᱮ');
});

it('gives the system keyboard the arrangement that was chosen', async () => {
  const page = await openLayoutScreen();
  await page.getByRole('radio', { name: 'Like QWERTY' }).click();
  await openTab(page, 'Notepad');
  await page.getByRole('button', { name: 'New note' }).click();
  const getKeyTop = async letter =>
    (await getKey(page, `key:${letter}`).boundingBox()).y;
  expect(await getKeyTop('ᱚ')).toBe(await getKeyTop('ᱯ'));
});

it('keeps the language after a restart', async () => {
  const page = await startPhone({ isPersistent: true });
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'ᱥᱟᱱᱛᱟᱲᱤ' }).click();
  await page.reload();
  await openTab(page, 'Notepad');
  expect(await page.getByRole('button', { name: 'ᱱᱟᱶᱟ ᱚᱞ' }).isEnabled()).toBe(
    true,
  );
});

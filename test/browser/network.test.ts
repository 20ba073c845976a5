import { openTab } from '../../dev/browser/phoneActions';
import { setUpPhone } from './phoneFixture';

const startPhone = setUpPhone();

test('no tab requests anything but the files of the preview', async () => {
  const page = await startPhone();

  for (const tabName of [
    'Dictionary',
    'Notepad',
    'Learn',
    'Settings',
    'Home',
  ]) {
    await openTab(page, tabName);
  }
  await page.getByRole('textbox', { name: 'Try it here' }).fill('ᱡᱚᱦᱟᱨ');
  const requestUrls = await page.evaluate(
    "performance.getEntriesByType('resource').map(entry => entry.name)",
  );

  expect(new Set(requestUrls.map(url => new URL(url).origin))).toEqual(
    new Set([new URL(page.url()).origin]),
  );
});

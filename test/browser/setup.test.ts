import { setUpPhone } from './phoneFixture';

const startPhone = setUpPhone();

describe.each([
  ['android', 'Choose input method'],
  ['ios', 'Open the keyboard'],
])('on %s', (platform, selectLabel) => {
  it('keeps a finished setup after a restart', async () => {
    const page = await startPhone({ platform, isPersistent: true });
    const heading = page.getByRole('heading', { name: /our keyboard/ });
    await page.getByLabel('Enable in system settings').click();
    await page.getByLabel(selectLabel).click();
    await page.getByLabel('Learn the alphabet').waitFor();
    await page.reload();
    expect(await heading.innerText()).toBe('Your keyboard is ready');
  });
});

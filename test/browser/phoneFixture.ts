import { launchBrowser, openPhone } from '../../dev/browser/browser';

/** `pauseAt` needs a time that the page has not reached yet. */
const PAUSE_OFFSET_MS = 60 * 60 * 1000;

/** From now on, the page's new timers fire only during `page.clock.runFor`. */
export function pauseClock(page) {
  return page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
}

/** Shares one browser across a test file, and fails any test whose page throws or uses an unknown twrnc class. */
export function setUpPhone() {
  let browser;
  let pageErrors = [];

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    const errors = pageErrors;
    pageErrors = [];
    expect(errors).toEqual([]);
  });
  afterAll(() => browser.close());

  return async function startPhone(options = {}) {
    const page = await openPhone(browser, process.env.PREVIEW_URL, options);
    page.on('pageerror', error => pageErrors.push(error.message));
    page.on('console', message => {
      if (message.text().includes('unknown or invalid utility')) {
        pageErrors.push(message.text());
      }
    });
    return page;
  };
}

import type { Locator, Page } from 'playwright-core';

import type { TabName } from '../../src/navigation/routes';

const TAB_NAMES: TabName[] = [
  'Home',
  'Dictionary',
  'Notepad',
  'Learn',
  'Settings',
];

/** Opens a tab, in either interface language. */
export async function openTab(page: Page, tabName: TabName): Promise<void> {
  await page.getByRole('tab').nth(TAB_NAMES.indexOf(tabName)).click();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the visible keyboard's accessibility node with the engine's id `nodeId`. */
export function getKey(page: Page, nodeId: string): Locator {
  return page.getByTestId(`key:${nodeId}`).filter({ visible: true });
}

/** Presses the pointer on a key and leaves it down. */
export async function holdKey(key: Locator): Promise<void> {
  // `force`, because the in-app keyboard's touch layer covers its nodes.
  await key.waitFor();
  await key.hover({ force: true });
  await key.page().mouse.down();
}

export async function tapKey(key: Locator): Promise<void> {
  await key.waitFor();
  await key.click({ force: true });
}

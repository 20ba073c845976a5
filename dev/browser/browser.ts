import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';

import {
  createPhoneQuery,
  type PreviewOptions,
} from '../preview/previewOptions';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 15000;

export interface PhoneOptions extends PreviewOptions {
  width?: number;
  height?: number;
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Opens the app on a new fake device, in a page of the phone's size. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  { width = 360, height = 740, ...options }: PhoneOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width, height },
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(previewUrl + createPhoneQuery(options));
  await page.getByRole('tablist').waitFor();
  return page;
}

/**
 * Captures every scene in every variant into `build/screenshots/`, with contact
 * sheets. Usage: npm run screenshots -- [feature…] [--variant regex] [--scene regex]
 */
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import {
  launchBrowser,
  openPhone,
  type PhoneOptions,
} from '../browser/browser';
import { startPreviewServer } from '../browser/previewServer';
import { writeContactSheet } from './contactSheet';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const SCENES_PER_SHEET = 10;
const SETTLE_DELAY_MS = 200;

const NARROW = { width: 320, height: 640 };
const WIDE = { width: 412, height: 860 };
const SANTALI = { settings: { uiLanguage: 'sat' } } as const;

const VARIANTS: Record<string, PhoneOptions> = {
  'light-en-360': {},
  'dark-en-412': { ...WIDE, isDeviceDark: true },
  'light-sat-412': { ...WIDE, ...SANTALI },
  'dark-sat-320': { ...NARROW, ...SANTALI, isDeviceDark: true },
  'light-en-320-large': { ...NARROW, fontScale: 1.3 },
  'dark-sat-320-large': {
    ...NARROW,
    ...SANTALI,
    isDeviceDark: true,
    fontScale: 1.3,
  },
};

async function captureScene(
  browser: Browser,
  url: string,
  scene: Scene,
  variant: PhoneOptions,
  filePath: string,
): Promise<Buffer> {
  const settings = { ...variant.settings, ...scene.options?.settings };
  const page = await openPhone(browser, url, {
    ...variant,
    ...scene.options,
    settings,
  });
  page.on('pageerror', error => console.error(`${filePath}: ${error.stack}`));
  try {
    await scene.prepare?.(page, settings.uiLanguage ?? 'en');
  } catch (error) {
    console.error(`${filePath}: ${error}`);
    process.exitCode = 1;
  }
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const image = await page.screenshot({ path: filePath });
  await page.close();
  return image;
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', default: '' },
      scene: { type: 'string', default: '' },
    },
  });
  const features =
    positionals.length > 0
      ? positionals
      : readdirSync(SCENE_DIRECTORY).map(file => path.parse(file).name);
  const variants = Object.entries(VARIANTS).filter(([name]) =>
    name.match(values.variant),
  );
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const feature of features) {
      const allScenes: Scene[] = require(path.join(
        SCENE_DIRECTORY,
        feature,
      )).SCENES;
      const scenes = allScenes.filter(({ name }) => name.match(values.scene));
      mkdirSync(path.join(OUTPUT_DIRECTORY, feature), { recursive: true });
      for (const [variantName, variant] of variants) {
        for (let start = 0; start < scenes.length; start += SCENES_PER_SHEET) {
          const images: Buffer[] = [];
          for (const scene of scenes.slice(start, start + SCENES_PER_SHEET)) {
            const filePath = path.join(
              OUTPUT_DIRECTORY,
              feature,
              `${scene.name}-${variantName}.png`,
            );
            images.push(
              await captureScene(browser, server.url, scene, variant, filePath),
            );
          }
          const sheetPath = path.join(
            OUTPUT_DIRECTORY,
            `${feature}-${variantName}-${start / SCENES_PER_SHEET + 1}.png`,
          );
          await writeContactSheet(sheetPath, images);
          console.log(sheetPath);
        }
      }
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

captureScreenshots();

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

/** The scenes of one contact sheet. */
interface Sheet {
  feature: string;
  variantName: string;
  sheetNumber: number;
  scenes: Scene[];
}

function listSheets(
  feature: string,
  variantPattern: string,
  scenePattern: string,
): Sheet[] {
  const allScenes: Scene[] = require(path.join(
    SCENE_DIRECTORY,
    feature,
  )).SCENES;
  const scenes = allScenes.filter(({ name }) => name.match(scenePattern));
  const sheetCount = Math.ceil(scenes.length / SCENES_PER_SHEET);
  return Object.keys(VARIANTS)
    .filter(variantName => variantName.match(variantPattern))
    .flatMap(variantName =>
      Array.from({ length: sheetCount }, (_, index) => ({
        feature,
        variantName,
        sheetNumber: index + 1,
        scenes: scenes.slice(
          index * SCENES_PER_SHEET,
          (index + 1) * SCENES_PER_SHEET,
        ),
      })),
    );
}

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
    await scene.preparePage?.(page, settings.uiLanguage ?? 'en');
  } catch (error) {
    console.error(`${filePath}: ${error}`);
    process.exitCode = 1;
  }
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const image = await page.screenshot({ path: filePath });
  await page.close();
  return image;
}

async function captureSheet(
  browser: Browser,
  url: string,
  { feature, variantName, sheetNumber, scenes }: Sheet,
): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, feature);
  mkdirSync(directory, { recursive: true });
  const images: Buffer[] = [];
  for (const scene of scenes) {
    const filePath = path.join(directory, `${scene.name}-${variantName}.png`);
    images.push(
      await captureScene(browser, url, scene, VARIANTS[variantName], filePath),
    );
  }
  const sheetPath = path.join(
    OUTPUT_DIRECTORY,
    `${feature}-${variantName}-${sheetNumber}.png`,
  );
  await writeContactSheet(sheetPath, images);
  console.log(sheetPath);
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
  const sheets = features.flatMap(feature =>
    listSheets(feature, values.variant, values.scene),
  );
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const sheet of sheets) {
      await captureSheet(browser, server.url, sheet);
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

captureScreenshots();

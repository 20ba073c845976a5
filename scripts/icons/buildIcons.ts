/** Writes the app icon and the launch artwork for both platforms. The outputs are committed. */
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/styles/tokens';
import { writeOutputFile } from '../build/writeOutputFile';
import {
  createForegroundDrawable,
  createIconSvg,
  createMonochromeDrawable,
  type IconShape,
} from './iconArtwork';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/SantaliKeyboard/Images.xcassets';

const PLAY_STORE_ICON_SIZE_PX = 512;
const IOS_ICON_SIZE_PX = 1024;
const LAUNCH_IMAGE_SIZE_PT = 112;
const LAUNCH_IMAGE_SCALES = [2, 3];
const LAUNCHER_ICON_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

function writeProjectFile(
  relativePath: string,
  content: string | Uint8Array,
): void {
  writeOutputFile(path.join(PROJECT_DIRECTORY, relativePath), content);
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  writeProjectFile(
    relativePath,
    await image.png({ compressionLevel: 9 }).toBuffer(),
  );
}

function renderIcon(shape: IconShape, sizePx: number): Sharp {
  return sharp(Buffer.from(createIconSvg(shape))).resize(sizePx, sizePx);
}

function writeCatalogContents(assetName: string, contents: object): void {
  const info = { author: 'xcode', version: 1 };
  writeProjectFile(
    path.join(IOS_CATALOG, assetName, 'Contents.json'),
    JSON.stringify({ ...contents, info }, null, 2) + '\n',
  );
}

function createCatalogColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map(
    index => `0x${hexColor.slice(index, index + 2)}`,
  );
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, sizePx] of Object.entries(LAUNCHER_ICON_SIZES_PX)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(
      `${directory}/ic_launcher.png`,
      renderIcon('rounded', sizePx),
    );
    await writePng(
      `${directory}/ic_launcher_round.png`,
      renderIcon('circle', sizePx),
    );
  }
  const directory = `${ANDROID_RESOURCES}/drawable`;
  writeProjectFile(
    `${directory}/ic_launcher_foreground.xml`,
    createForegroundDrawable(),
  );
  writeProjectFile(
    `${directory}/ic_launcher_monochrome.xml`,
    createMonochromeDrawable(),
  );
}

/** Xcode derives every size from this one. The App Store rejects an alpha channel. */
async function writeIosIcon(): Promise<void> {
  const filename = 'AppIcon.png';
  await writePng(
    `${IOS_CATALOG}/AppIcon.appiconset/${filename}`,
    renderIcon('square', IOS_ICON_SIZE_PX).removeAlpha(),
  );
  const size = `${IOS_ICON_SIZE_PX}x${IOS_ICON_SIZE_PX}`;
  writeCatalogContents('AppIcon.appiconset', {
    images: [{ filename, idiom: 'universal', platform: 'ios', size }],
  });
}

async function writeIosLaunchScreen(): Promise<void> {
  const images = [];
  for (const scale of LAUNCH_IMAGE_SCALES) {
    const filename = `LaunchImage@${scale}x.png`;
    await writePng(
      `${IOS_CATALOG}/LaunchImage.imageset/${filename}`,
      renderIcon('rounded', LAUNCH_IMAGE_SIZE_PT * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeCatalogContents('LaunchImage.imageset', { images });
  writeCatalogContents('LaunchBackground.colorset', {
    colors: [
      createCatalogColor(LIGHT_COLORS.background),
      {
        ...createCatalogColor(DARK_COLORS.background),
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ],
  });
}

async function buildIcons(): Promise<void> {
  writeProjectFile('assets/icon/icon.svg', createIconSvg('rounded'));
  await writePng(
    'assets/icon/playStoreIcon.png',
    renderIcon('square', PLAY_STORE_ICON_SIZE_PX),
  );
  await writeAndroidIcons();
  writeCatalogContents('.', {});
  await writeIosIcon();
  await writeIosLaunchScreen();
}

buildIcons();

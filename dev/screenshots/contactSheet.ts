import sharp from 'sharp';

const GAP_PX = 12;
const MAX_SHEET_WIDTH_PX = 1900;
const BACKGROUND_COLOR = '#94A3B8';

/** Writes `images` in rows, from left to right. */
export async function writeContactSheet(
  filePath: string,
  images: Buffer[],
): Promise<void> {
  const sizes = await Promise.all(images.map(image => sharp(image).metadata()));
  const cellWidth = Math.max(...sizes.map(({ width }) => width)) + GAP_PX;
  const cellHeight = Math.max(...sizes.map(({ height }) => height)) + GAP_PX;
  const columnCount = Math.min(
    images.length,
    Math.floor(MAX_SHEET_WIDTH_PX / cellWidth),
  );
  const create = {
    width: columnCount * cellWidth + GAP_PX,
    height: Math.ceil(images.length / columnCount) * cellHeight + GAP_PX,
    channels: 3,
    background: BACKGROUND_COLOR,
  } as const;
  const cells = images.map((input, index) => ({
    input,
    left: GAP_PX + (index % columnCount) * cellWidth,
    top: GAP_PX + Math.floor(index / columnCount) * cellHeight,
  }));
  await sharp({ create }).composite(cells).toFile(filePath);
}

import { createFrame } from '../drawing/frames';
import type { Environment, Frame } from '../protocol';
import type { Settings } from '../settings';

export interface Geometry {
  /** The whole keyboard. Its height is the same for every layout and panel. */
  bounds: Frame;
  strip: Frame;
  /** The area of the key caps. The outer keys' touch targets extend past it. */
  keys: Frame;
  /** `keys` with its padding. */
  keysTouchArea: Frame;
  /** The space beside a one-handed keyboard; null at full width. */
  gutter: Frame | null;
  /** Half the gap between two key caps. */
  keyInset: { x: number; y: number };
  /** Multiplies the size of key labels. */
  labelScale: number;
}

const FORM_FACTORS = {
  phone: { stripHeight: 44, keysHeight: 230, insetX: 2, insetY: 3, scale: 1 },
  landscapePhone: {
    stripHeight: 38,
    keysHeight: 160,
    insetX: 3,
    insetY: 2,
    scale: 0.9,
  },
  tablet: {
    stripHeight: 52,
    keysHeight: 290,
    insetX: 4,
    insetY: 4,
    scale: 1.2,
  },
};

const HEIGHT_SCALES = { short: 0.88, medium: 1, tall: 1.14 };
const MIN_TABLET_SIZE_DP = 600;
/** The keys leave the rest of a short screen to the text field. */
const MAX_KEYS_SHARE_OF_SCREEN = 0.52;
const MAX_KEYS_WIDTH_DP = 960;
const ONE_HANDED_WIDTH_SHARE = 0.85;
const MAX_ONE_HANDED_WIDTH_DP = 420;
const SIDE_PADDING_DP = 2;
const BOTTOM_PADDING_DP = 4;

export function createGeometry(
  environment: Environment,
  keyboardHeight: Settings['keyboardHeight'],
  oneHandedMode: Settings['oneHandedMode'],
): Geometry {
  const width = Math.round(environment.width);
  const formFactor = FORM_FACTORS[getFormFactor(environment)];
  const { stripHeight } = formFactor;
  const keysHeight = Math.round(
    Math.min(
      formFactor.keysHeight * HEIGHT_SCALES[keyboardHeight],
      environment.screenHeight * MAX_KEYS_SHARE_OF_SCREEN,
    ),
  );
  const height = stripHeight + keysHeight + BOTTOM_PADDING_DP;

  const areaWidth =
    oneHandedMode === 'off'
      ? width
      : Math.round(
          Math.min(width * ONE_HANDED_WIDTH_SHARE, MAX_ONE_HANDED_WIDTH_DP),
        );
  const areaX = oneHandedMode === 'right' ? width - areaWidth : 0;
  const gutterX = oneHandedMode === 'right' ? 0 : areaWidth;
  const keysWidth = Math.min(
    areaWidth - 2 * SIDE_PADDING_DP,
    MAX_KEYS_WIDTH_DP,
  );
  const keysX = areaX + (areaWidth - keysWidth) / 2;

  return {
    bounds: createFrame(0, 0, width, height),
    strip: createFrame(keysX, 0, keysWidth, stripHeight),
    keys: createFrame(keysX, stripHeight, keysWidth, keysHeight),
    keysTouchArea: createFrame(
      areaX,
      stripHeight,
      areaWidth,
      height - stripHeight,
    ),
    gutter:
      oneHandedMode === 'off'
        ? null
        : createFrame(gutterX, stripHeight, width - areaWidth, keysHeight),
    keyInset: { x: formFactor.insetX, y: formFactor.insetY },
    labelScale: formFactor.scale,
  };
}

function getFormFactor({
  width,
  screenWidth,
  screenHeight,
}: Environment): keyof typeof FORM_FACTORS {
  if (Math.min(screenWidth, screenHeight) >= MIN_TABLET_SIZE_DP) {
    // The iPad's floating keyboard is as narrow as a phone's.
    return width >= MIN_TABLET_SIZE_DP ? 'tablet' : 'phone';
  }
  return screenWidth > screenHeight ? 'landscapePhone' : 'phone';
}

export function scaleLabel(size: number, geometry: Geometry): number {
  return Math.round(size * geometry.labelScale);
}

/** Design tokens. Plain data, shared by twrnc and the keyboard engine. */

export const LIGHT_COLORS = {
  background: '#EFF6FF',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E5E7EB',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryTint: '#DBEAFE',
  /** `primary` on `primaryTint` is below 4.5:1 in the light theme. */
  onPrimaryTint: '#1D4ED8',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  banner: '#2563EB',
  onBanner: '#FFFFFF',
  controlTrack: '#7C8AA0',
  inverseSurface: '#111827',
  onInverseSurface: '#F1F5F9',
  inversePrimary: '#93C5FD',
  scrim: '#0B122080',
  keyboardBackground: '#D4E4F7',
  characterKey: '#FFFFFF',
  functionKey: '#B4CBEA',
  pressedKey: '#9DB9E0',
  keyShadow: '#11182733',
  keySecondaryLabel: '#475160',
  fadedKeyLabel: '#6B7585',
  popup: '#FFFFFF',
  highContrastBackground: '#FFFFFF',
  highContrastKey: '#000000',
  highContrastLabel: '#FFFFFF',
  highContrastAccent: '#FDE047',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0B1220',
  surface: '#172033',
  surfaceMuted: '#222E45',
  border: '#27344B',
  text: '#F1F5F9',
  textSecondary: '#9AA8BD',
  primary: '#7CB1FF',
  onPrimary: '#0B1220',
  primaryTint: '#1E3356',
  onPrimaryTint: '#7CB1FF',
  success: '#6EE7B7',
  successTint: '#12382F',
  warning: '#FCD34D',
  warningTint: '#3D3012',
  error: '#FCA5A5',
  errorTint: '#451A1A',
  banner: '#1E40AF',
  onBanner: '#FFFFFF',
  controlTrack: '#64748B',
  inverseSurface: '#E2E8F0',
  onInverseSurface: '#0B1220',
  inversePrimary: '#1D4ED8',
  scrim: '#000000A6',
  keyboardBackground: '#111A2B',
  characterKey: '#2B3952',
  functionKey: '#1C2840',
  pressedKey: '#46597C',
  keyShadow: '#00000059',
  keySecondaryLabel: '#A9B6C9',
  fadedKeyLabel: '#9AA8BD',
  popup: '#35466A',
  highContrastBackground: '#000000',
  highContrastKey: '#FFFFFF',
  highContrastLabel: '#000000',
  highContrastAccent: '#FDE047',
};

/** Corner radii, in dp. */
export const RADII = { card: 16, button: 14, tile: 12, key: 7 };

export const MIN_TOUCH_TARGET_DP = 48;

/**
 * Each name is both the file name, which Android resolves, and the PostScript
 * name, which iOS resolves. Never combine one with `fontWeight`.
 */
export const FONT_FAMILIES = {
  olChiki: 'NotoSansOlChiki-Regular',
  olChikiBold: 'NotoSansOlChiki-Bold',
  icon: 'Ionicons',
};

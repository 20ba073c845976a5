import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../styles/tokens';

/** `flat` lies directly on the background, and `popup` on a popup's card. */
export type ButtonStyle =
  | 'character'
  | 'function'
  | 'accent'
  | 'pressed'
  | 'disabled'
  | 'flat'
  | 'popup';

export interface ButtonColors {
  /** Null draws no key cap. */
  fill: string | null;
  label: string;
  secondaryLabel: string;
  /** The base letter of a mark key. */
  fadedLabel: string;
}

export interface Palette {
  isDark: boolean;
  background: string;
  /** Text on `background`. */
  text: string;
  secondaryText: string;
  divider: string;
  shadow: string;
  scrim: string;
  popup: string;
  buttons: Record<ButtonStyle, ButtonColors>;
}

export function createPalette(
  isDark: boolean,
  isHighContrast: boolean,
): Palette {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return isHighContrast
    ? createHighContrastPalette(colors, isDark)
    : createStandardPalette(colors, isDark);
}

function createButtonColors(
  fill: string | null,
  label: string,
  secondaryLabel: string = label,
  fadedLabel: string = secondaryLabel,
): ButtonColors {
  return { fill, label, secondaryLabel, fadedLabel };
}

function createStandardPalette(colors: Colors, isDark: boolean): Palette {
  const { text, keySecondaryLabel } = colors;
  return {
    isDark,
    background: colors.keyboardBackground,
    text,
    secondaryText: keySecondaryLabel,
    divider: isDark ? colors.characterKey : colors.functionKey,
    shadow: colors.keyShadow,
    scrim: colors.scrim,
    popup: colors.popup,
    buttons: {
      character: createButtonColors(
        colors.characterKey,
        text,
        keySecondaryLabel,
        colors.fadedKeyLabel,
      ),
      function: createButtonColors(colors.functionKey, text, keySecondaryLabel),
      accent: createButtonColors(colors.primary, colors.onPrimary),
      pressed: createButtonColors(colors.pressedKey, text),
      disabled: createButtonColors(null, keySecondaryLabel),
      flat: createButtonColors(null, text, keySecondaryLabel),
      popup: createButtonColors(null, text, keySecondaryLabel),
    },
  };
}

function createHighContrastPalette(colors: Colors, isDark: boolean): Palette {
  // High-contrast keys invert the theme, so their faded labels do too.
  const { fadedKeyLabel } = isDark ? LIGHT_COLORS : DARK_COLORS;
  const { highContrastKey, highContrastLabel } = colors;
  const key = createButtonColors(
    highContrastKey,
    highContrastLabel,
    highContrastLabel,
    fadedKeyLabel,
  );
  const accent = createButtonColors(
    colors.highContrastAccent,
    LIGHT_COLORS.highContrastKey,
  );
  return {
    isDark,
    background: colors.highContrastBackground,
    text: highContrastKey,
    secondaryText: highContrastKey,
    divider: highContrastKey,
    shadow: highContrastKey,
    scrim: colors.scrim,
    popup: highContrastKey,
    buttons: {
      character: key,
      function: key,
      accent,
      pressed: accent,
      disabled: createButtonColors(null, colors.keySecondaryLabel),
      flat: createButtonColors(null, highContrastKey),
      popup: { ...key, fill: null },
    },
  };
}

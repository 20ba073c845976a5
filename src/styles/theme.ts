import { create, type TailwindFn } from 'twrnc';

import { DARK_COLORS, LIGHT_COLORS, RADII, type Colors } from './tokens';

export interface Theme {
  /** Each colour token is a class suffix (`bg-surface`), and so is each radius (`rounded-card`). */
  tw: TailwindFn;
  colors: Colors;
  isDark: boolean;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  const borderRadius = Object.fromEntries(
    Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
  );
  const tw = create({ theme: { extend: { colors, borderRadius } } });
  return { tw, colors, isDark };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

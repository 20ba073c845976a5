import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import ICON_CODE_POINTS from '../styles/iconCodePoints.json';
import { FONT_FAMILIES, type ColorName } from '../styles/tokens';

export type IconName = keyof typeof ICON_CODE_POINTS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative Ionicons glyph. The control around it carries the label. */
export function Icon({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const style = {
    fontFamily: FONT_FAMILIES.icon,
    fontSize: size,
    color: colors[color],
  };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
}

import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { hasOlChiki } from '../language/olChiki';
import { preventBreakBeforeMucaad } from '../localization/lineBreaks';
import type { ColorName } from '../styles/tokens';
import { getFontStyle } from '../styles/typography';

const LINE_HEIGHT_RATIO = 1.4;

const VARIANTS = {
  title: { size: 28, isBold: true, color: 'text' },
  heading: { size: 18, isBold: true, color: 'text' },
  body: { size: 16, isBold: false, color: 'text' },
  secondary: { size: 14, isBold: false, color: 'textSecondary' },
} as const;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** `size`, `isBold` and `color` override the variant. */
  size?: number;
  isBold?: boolean;
  color?: ColorName;
}

/** Themed text. It uses the bundled font when its own strings contain Ol Chiki. */
export function AppText({
  variant = 'body',
  size = VARIANTS[variant].size,
  isBold = VARIANTS[variant].isBold,
  color = VARIANTS[variant].color,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isOlChiki = Children.toArray(children).some(
    child => typeof child === 'string' && hasOlChiki(child),
  );
  const sizeAndColor = {
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
    color: colors[color],
  };
  return (
    <Text
      {...textProps}
      style={[sizeAndColor, getFontStyle(isOlChiki, isBold), style]}
    >
      {Children.map(children, child =>
        typeof child === 'string' ? preventBreakBeforeMucaad(child) : child,
      )}
    </Text>
  );
}

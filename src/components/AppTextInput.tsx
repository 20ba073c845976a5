import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { getFontStyle } from '../styles/typography';

const INPUT_STYLE = {
  ...getFontStyle(true, false),
  fontSize: 18,
};

/** A themed text field in the bundled font, which also covers Latin. */
export function AppTextInput({
  style,
  ...inputProps
}: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[INPUT_STYLE, { color: colors.text }, style]}
    />
  );
}

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { CARD_SHADOW } from '../styles/shadows';

/** A rounded surface without padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      {...viewProps}
      style={[tw`bg-surface rounded-card`, CARD_SHADOW, style]}
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';

export function Divider(): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-border`} />;
}

import type { StackNavigationOptions } from '@react-navigation/stack';

import { useTheme } from '../context/ThemeContext';
import { useReducedMotion } from '../hooks/useReducedMotion';

/** The `screenOptions` of every stack. Screens draw their own headers. */
export function useStackOptions(): StackNavigationOptions {
  const { tw } = useTheme();
  return {
    headerShown: false,
    cardStyle: tw`flex-1 bg-background`,
    animation: useReducedMotion() ? 'none' : 'default',
  };
}

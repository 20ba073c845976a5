import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSystemKeyboardVisible } from './useIsSystemKeyboardVisible';

/** Returns the bottom safe-area inset, or 0 while the system keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsSystemKeyboardVisible() ? 0 : bottom;
}

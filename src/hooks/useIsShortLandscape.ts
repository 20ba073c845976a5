import { useWindowDimensions } from 'react-native';

import { useIsCompact } from './useIsCompact';

/** Returns whether a screen must place its parts side by side, as on a phone in landscape. */
export function useIsShortLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsCompact() && width > height;
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_DP = 700;

/** Returns whether a screen must save height: a short window, or large text. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT_DP;
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_DP = 700;

/** Returns whether a step needs smaller artwork to fit: a short screen, or large text. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT_DP;
}

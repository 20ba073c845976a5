import { AccessibilityInfo } from 'react-native';

import { createServiceHook } from '../context/PlatformContext';
import { createObservable } from '../services/observable';
import { useObservable } from './useObservable';

/** One native query and one listener serve every animated component. */
const useReducedMotionSetting = createServiceHook(() => {
  const isReduced = createObservable(false);
  AccessibilityInfo.isReduceMotionEnabled().then(isReduced.setValue);
  AccessibilityInfo.addEventListener('reduceMotionChanged', isReduced.setValue);
  return isReduced;
});

/** Returns the system's reduced-motion setting, and re-renders when it changes. */
export function useReducedMotion(): boolean {
  return useObservable(useReducedMotionSetting());
}

import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns the system's reduced-motion setting, and re-renders when it changes. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) {
        setIsReduced(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}

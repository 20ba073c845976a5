import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useReducedMotion } from '../hooks/useReducedMotion';

const DURATION_MS = 160;
const RISE_DP = 12;

/** Fades and raises its content once, on mount. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [RISE_DP, 0],
  });
  return (
    <Animated.View
      {...viewProps}
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    />
  );
}

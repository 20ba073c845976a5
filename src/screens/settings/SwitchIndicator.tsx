import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const THUMB_TRAVEL_DP = 20;
const DURATION_MS = 120;

/** The picture of a switch. The row around it is the control, with a larger target than a native switch. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { tw } = useTheme();
  const isMotionReduced = useReducedMotion();
  const thumbOffset = isOn ? THUMB_TRAVEL_DP : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: isMotionReduced ? 0 : DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, thumbOffset, translateX]);

  return (
    <View
      style={tw`w-12 p-[3px] rounded-full bg-${
        isOn ? 'primary' : 'controlTrack'
      }`}
    >
      <Animated.View
        style={[
          tw`w-5.5 h-5.5 rounded-full bg-onPrimary`,
          { transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

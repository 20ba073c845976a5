import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';

interface ScreenProps extends PropsWithChildren {
  /** Set it where no tab bar or footer of the screen's own clears the home bar. */
  hasBottomInset?: boolean;
}

/** The page: its background, the safe area, and a readable width on tablets. */
export function Screen({
  hasBottomInset = false,
  children,
}: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const padding = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: hasBottomInset ? bottom : 0,
  };
  return (
    <View style={[tw`flex-1 items-center bg-background`, padding]}>
      <View style={tw`flex-1 w-full max-w-180`}>{children}</View>
    </View>
  );
}

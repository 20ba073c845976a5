import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsShortLandscape } from '../../hooks/useIsShortLandscape';

interface KeyboardDockProps extends PropsWithChildren {
  /** The in-app keyboard, or false while it is closed. */
  keyboard: ReactNode;
}

/** Places the keyboard under `children`, or beside them where it would leave them no height. */
export function KeyboardDock({
  keyboard,
  children,
}: KeyboardDockProps): ReactElement {
  const { tw } = useTheme();
  const isBeside = useIsShortLandscape();
  return (
    <View style={tw.style('flex-1', isBeside && 'flex-row')}>
      <View style={tw`flex-1`}>{children}</View>
      {keyboard && (
        <View style={isBeside && tw`w-1/2 justify-end`}>{keyboard}</View>
      )}
    </View>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

interface ScreenTitleProps extends PropsWithChildren {
  title: string;
}

/** The large title of a tab. `children` are actions at its end. */
export function ScreenTitle({
  title,
  children,
}: ScreenTitleProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center min-h-15 pl-4 pr-2 pt-2 pb-1`}>
      <AppText role="heading" variant="title" style={tw`flex-1`}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

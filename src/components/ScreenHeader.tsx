import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useStrings } from '../context/UiLanguageContext';
import { commonStrings } from '../localization/commonStrings';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  onBack: () => void;
  title?: string;
}

/** The bar of a pushed screen. `children` are actions at its end. */
export function ScreenHeader({
  onBack,
  title,
  children,
}: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(commonStrings);
  return (
    <View style={tw`flex-row items-center pl-1 pr-4 py-2`}>
      <IconButton icon="arrow-back" label={strings.back} onPress={onBack} />
      <View style={tw`flex-1`}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

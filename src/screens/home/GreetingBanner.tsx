import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { LETTERS } from '../../language/olChiki';
import { commonStrings } from '../../localization/commonStrings';
import { GREETING, homeStrings } from '../../localization/homeStrings';

export function GreetingBanner(): ReactElement {
  const { tw } = useTheme();
  const { appName } = useStrings(commonStrings);
  const { tagline } = useStrings(homeStrings);
  return (
    <View style={tw`overflow-hidden px-5 py-4 rounded-[20px] bg-banner`}>
      <AppText
        aria-hidden
        allowFontScaling={false}
        size={170}
        isBold
        color="onBanner"
        style={tw`absolute -right-3 -top-9 opacity-10`}
      >
        {LETTERS[0]}
      </AppText>
      <AppText size={38} isBold color="onBanner">
        {GREETING}
      </AppText>
      <AppText role="heading" variant="heading" color="onBanner">
        {appName}
      </AppText>
      <AppText size={14} color="onBanner">
        {tagline}
      </AppText>
    </View>
  );
}

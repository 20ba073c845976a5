import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePlatform } from '../context/PlatformContext';
import { useStrings } from '../context/UiLanguageContext';
import { useSetupStatus } from '../hooks/useSetupStatus';
import { commonStrings } from '../localization/commonStrings';
import type { RootNavigation } from '../navigation/routes';
import { NoticeStrip } from './NoticeStrip';

/** An amber strip that leads to Home while the keyboard's setup is unfinished. */
export function SetupStrip({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { platform } = usePlatform();
  const navigation = useNavigation<RootNavigation>();
  const strings = useStrings(commonStrings);
  const status = useSetupStatus();
  // iOS reveals the selected keyboard only while a field of this app has focus.
  const isFinished =
    platform === 'ios' ? status?.isEnabled : status?.isSelected;
  if (!status || isFinished) {
    return null;
  }
  return (
    <NoticeStrip
      message={strings.setupUnfinished}
      action={{
        label: strings.finishSetup,
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
      }}
      style={style}
    />
  );
}

import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyboardDock } from '../../components/keyboard/KeyboardDock';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useIsShortLandscape } from '../../hooks/useIsShortLandscape';
import { settingsStrings } from '../../localization/settingsStrings';
import { LayoutPreview } from './LayoutPreview';
import type { SettingsScreenProps } from './routes';
import {
  SettingSegments,
  type SegmentedSettingName,
  type SettingSegmentsProps,
} from './SettingSegments';
import { SwitchRow } from './SwitchRow';

/** In a lower portrait window a fixed preview would leave no room for the options, so it scrolls with them. */
const MIN_FIXED_PREVIEW_WINDOW_HEIGHT_DP = 640;

function LabeledSegments<Name extends SegmentedSettingName>(
  props: SettingSegmentsProps<Name>,
): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1`}>
      <AppText aria-hidden variant="secondary" isBold>
        {props.label}
      </AppText>
      <SettingSegments {...props} />
    </View>
  );
}

export function KeyboardLayoutScreen({
  navigation,
}: SettingsScreenProps<'KeyboardLayout'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(settingsStrings);
  const { height } = useWindowDimensions();
  const isPreviewFixed =
    useIsShortLandscape() || height >= MIN_FIXED_PREVIEW_WINDOW_HEIGHT_DP;
  return (
    <Screen>
      <KeyboardDock keyboard={isPreviewFixed && <LayoutPreview />}>
        <ScreenHeader title={strings.layout} onBack={navigation.goBack} />
        <ScrollView persistentScrollbar>
          <Card style={tw`mx-4 mb-3`}>
            <SwitchRow
              settingName="highContrast"
              icon="contrast"
              label={strings.highContrast}
            />
            <Divider />
            <View style={tw`gap-2 px-4 py-3`}>
              <LabeledSegments
                settingName="olChikiArrangement"
                label={strings.arrangement}
                labels={strings.arrangements}
              />
              <LabeledSegments
                settingName="keyboardHeight"
                label={strings.height}
                labels={strings.heights}
              />
              <LabeledSegments
                settingName="oneHandedMode"
                label={strings.oneHandedMode}
                labels={strings.oneHandedModes}
              />
            </View>
          </Card>
          {!isPreviewFixed && <LayoutPreview />}
        </ScrollView>
      </KeyboardDock>
    </Screen>
  );
}

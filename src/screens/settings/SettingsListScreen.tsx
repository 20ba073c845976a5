import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionTitle } from '../../components/SectionTitle';
import { SetupStrip } from '../../components/SetupStrip';
import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useSettings } from '../../hooks/useSettings';
import { aboutStrings } from '../../localization/aboutStrings';
import { commonStrings } from '../../localization/commonStrings';
import { settingsStrings } from '../../localization/settingsStrings';
import { ClearWordsRow } from './ClearWordsRow';
import { PreferenceRow } from './PreferenceRow';
import type { SettingsScreenProps } from './routes';
import { SettingSegments } from './SettingSegments';
import { SwitchRow } from './SwitchRow';
import { VoiceLanguageRow } from './VoiceLanguageRow';

export function SettingsListScreen({
  navigation,
}: SettingsScreenProps<'SettingsList'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(settingsStrings);
  const { tabs, interfaceLanguage } = useStrings(commonStrings);
  const { aboutAndPrivacy } = useStrings(aboutStrings);
  const { olChikiArrangement, keyboardHeight } = useSettings();
  const isIos = usePlatform().platform === 'ios';
  const fullAccessDetail = isIos ? strings.needsFullAccess : undefined;
  return (
    <Screen>
      <ScreenTitle title={tabs.Settings} />
      <ScrollView contentContainerStyle={tw`px-4 pb-6`}>
        <SetupStrip style={tw`mt-1`} />

        <SectionTitle title={interfaceLanguage} />
        <Card style={tw`p-2`}>
          <LanguageSwitch />
        </Card>

        <SectionTitle title={strings.theme} />
        <Card style={tw`p-2`}>
          <SettingSegments
            settingName="theme"
            label={strings.theme}
            labels={strings.themes}
          />
        </Card>

        <SectionTitle title={strings.keyboard} />
        <Card>
          <PreferenceRow
            icon="keypad"
            label={strings.layout}
            detail={`${strings.arrangements[olChikiArrangement]} · ${strings.heights[keyboardHeight]}`}
            onPress={() => navigation.navigate('KeyboardLayout')}
          />
          <Divider />
          <SwitchRow
            settingName="keySound"
            icon="volume-high"
            label={strings.keySound}
            detail={fullAccessDetail}
          />
          <Divider />
          <SwitchRow
            settingName="vibration"
            icon="phone-portrait"
            label={strings.vibration}
            detail={fullAccessDetail}
          />
          <Divider />
          <SwitchRow
            settingName="prediction"
            icon="sparkles"
            label={strings.prediction}
            detail={strings.predictionHint}
          />
          <Divider />
          <ClearWordsRow />
        </Card>
        {isIos && (
          <AppText variant="secondary" style={tw`px-1 pt-2`}>
            {strings.fullAccessNote}
          </AppText>
        )}

        <SectionTitle title={strings.voice} />
        <Card>
          <VoiceLanguageRow />
          <Divider />
          <SwitchRow
            settingName="transliterateVoice"
            icon="language"
            label={strings.transliterateVoice}
            detail={strings.transliterateVoiceHint}
          />
        </Card>

        <Card style={tw`mt-6`}>
          <PreferenceRow
            icon="information-circle"
            label={aboutAndPrivacy}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}

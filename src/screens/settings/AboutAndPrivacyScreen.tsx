import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { aboutStrings } from '../../localization/aboutStrings';
import { commonStrings } from '../../localization/commonStrings';
import { PreferenceRow } from './PreferenceRow';
import type { SettingsScreenProps } from './routes';

interface PrivacyPointProps {
  icon: IconName;
  title: string;
  text: string;
}

function PrivacyPoint({ icon, title, text }: PrivacyPointProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-3`}>
      <IconTile icon={icon} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText isBold>{title}</AppText>
        <AppText variant="secondary">{text}</AppText>
      </View>
    </View>
  );
}

export function AboutAndPrivacyScreen({
  navigation,
}: SettingsScreenProps<'About'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(aboutStrings);
  const { appName } = useStrings(commonStrings);
  const { privacyPoints } = strings;
  return (
    <Screen>
      <ScreenHeader title={strings.about} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={tw`px-4 pb-6`}>
        <Card style={tw`gap-3 p-4`}>
          <View style={tw`flex-row items-center gap-4`}>
            <View
              aria-hidden
              style={tw`w-16 h-16 items-center justify-center rounded-card bg-primary`}
            >
              <AppText
                size={38}
                isBold
                color="onPrimary"
                allowFontScaling={false}
              >
                ᱚ
              </AppText>
            </View>
            <View style={tw`flex-1`}>
              <AppText variant="heading">{appName}</AppText>
              <AppText variant="secondary">{strings.version(version)}</AppText>
            </View>
          </View>
          <AppText variant="secondary">{strings.tagline}</AppText>
        </Card>

        <SectionTitle title={strings.privacy} />
        <Card style={tw`gap-4 p-4`}>
          <PrivacyPoint icon="shield-checkmark" {...privacyPoints.typing} />
          <PrivacyPoint icon="sparkles" {...privacyPoints.learning} />
          <PrivacyPoint icon="mic" {...privacyPoints.voice} />
          <PrivacyPoint icon="cloud-offline" {...privacyPoints.backup} />
        </Card>

        <SectionTitle title={strings.translation} />
        <Card style={tw`p-4`}>
          <AppText variant="secondary">{strings.translationNote}</AppText>
        </Card>

        <Card style={tw`mt-6`}>
          <PreferenceRow
            icon="heart"
            label={strings.credits}
            onPress={() => navigation.navigate('Credits')}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}

import { Fragment, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { aboutStrings } from '../../localization/aboutStrings';
import { CREDIT_GROUPS, getCredits } from '../../services/settings/credits';
import { PreferenceRow } from './PreferenceRow';
import type { SettingsScreenProps } from './routes';

export function CreditsScreen({
  navigation,
}: SettingsScreenProps<'Credits'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(aboutStrings);
  return (
    <Screen>
      <ScreenHeader title={strings.credits} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={tw`px-4 pb-6`}>
        <AppText color="textSecondary">{strings.creditsIntroduction}</AppText>
        {CREDIT_GROUPS.map(group => (
          <Fragment key={group}>
            <SectionTitle title={strings.creditGroups[group]} />
            <Card>
              {getCredits(group).map((credit, index) => (
                <Fragment key={credit.name}>
                  {index > 0 && <Divider />}
                  <PreferenceRow
                    label={credit.name}
                    detail={`${credit.author} · ${credit.license}`}
                    onPress={() => navigation.navigate('License', { credit })}
                  />
                </Fragment>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollView>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../context/ThemeContext';
import { getLicenseParagraphs } from '../../services/settings/credits';
import type { SettingsScreenProps } from './routes';

/** One credit with its licence, which stays in the language that it was granted in. */
export function LicenseScreen({
  navigation,
  route,
}: SettingsScreenProps<'License'>): ReactElement {
  const { tw } = useTheme();
  const { credit } = route.params;
  return (
    <Screen>
      <ScreenHeader title={credit.name} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={tw`gap-3 px-4 pb-6`}>
        <Card style={tw`items-start gap-2 p-4`}>
          <AppText isBold>{credit.author}</AppText>
          <AppText selectable variant="secondary">
            {credit.source}
          </AppText>
          <Badge label={credit.license} />
        </Card>
        <Card style={tw`gap-3 p-4`}>
          {getLicenseParagraphs(credit).map((paragraph, index) => (
            <AppText key={index} selectable size={14}>
              {paragraph}
            </AppText>
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}

import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { useTheme } from '../../context/ThemeContext';
import { useUiLanguage } from '../../context/UiLanguageContext';
import { formatNumber } from '../../localization/numbers';

export function SenseList({ senses }: { senses: string[] }): ReactElement {
  const { tw } = useTheme();
  const language = useUiLanguage();
  return (
    <Card>
      {senses.map((sense, index) => (
        <Fragment key={sense}>
          {index > 0 && <Divider />}
          <View style={tw`flex-row gap-3 px-4 py-3`}>
            <AppText isBold color="primary">
              {formatNumber(index + 1, language)}
            </AppText>
            <AppText selectable style={tw`flex-1`}>
              {sense}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

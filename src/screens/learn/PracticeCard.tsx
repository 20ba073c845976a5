import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { lessonStrings } from '../../localization/lessonStrings';
import { AudioTile } from './AudioTile';
import { Glyph } from './Glyph';

export function PracticeCard({ texts }: { texts: string[] }): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  return (
    <Card style={tw`self-stretch gap-2 p-4`}>
      <AppText role="heading" isBold>
        {strings.toPractise}
      </AppText>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {texts.map(text => (
          <AudioTile key={text} text={text} style={tw`flex-row gap-2 px-3`}>
            <Glyph text={text} size={28} />
          </AudioTile>
        ))}
      </View>
    </Card>
  );
}

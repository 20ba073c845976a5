import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { lessonStrings } from '../../localization/lessonStrings';

interface CardFrameProps extends PropsWithChildren {
  badge?: string;
}

/** The full-height card that introduces a symbol or a word. */
export function CardFrame({ badge, children }: CardFrameProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  return (
    <Card style={tw`flex-1 mx-4`}>
      <ScrollView
        contentContainerStyle={tw`grow items-center justify-center gap-3 p-4`}
      >
        {badge !== undefined && <Badge label={badge} />}
        {children}
        <AppText variant="secondary" size={12}>
          {strings.synthesizedVoice}
        </AppText>
      </ScrollView>
    </Card>
  );
}

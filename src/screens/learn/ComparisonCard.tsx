import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { useStrings, useUiLanguage } from '../../context/UiLanguageContext';
import { lessonStrings } from '../../localization/lessonStrings';
import {
  getLatinText,
  getSymbolName,
} from '../../services/lessons/symbolLabels';
import { AudioTile } from './AudioTile';
import { CardFrame } from './CardFrame';
import { Glyph } from './Glyph';
import { useAutoPlay } from './useAutoPlay';

/** Shows two look-alike letters side by side. */
export function ComparisonCard({ letters }: { letters: string }): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const language = useUiLanguage();
  useAutoPlay(letters);

  return (
    <CardFrame badge={strings.badges.comparison}>
      <View style={tw`self-stretch flex-row gap-3`}>
        {[...letters].map(letter => (
          <AudioTile key={letter} text={letter} style={tw`flex-1 gap-1 pb-4`}>
            <Glyph text={letter} size={104} color="primary" />
            <AppText variant="heading">
              {getSymbolName(letter, language)}
            </AppText>
            <AppText color="textSecondary">{`“${getLatinText(
              letter,
            )}”`}</AppText>
          </AudioTile>
        ))}
      </View>
      <AppText color="textSecondary" style={tw`text-center`}>
        {strings.comparisonHint}
      </AppText>
    </CardFrame>
  );
}

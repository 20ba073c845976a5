import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { LETTERS } from '../../language/olChiki';
import { courseStrings } from '../../localization/lessonStrings';

interface AlphabetCardProps {
  learnedCount: number;
  onOpenChart: () => void;
}

export function AlphabetCard({
  learnedCount,
  onOpenChart,
}: AlphabetCardProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(courseStrings);
  const countText = strings.letterCount(learnedCount, LETTERS.length);
  return (
    <Card style={tw`px-4 pt-1 pb-4`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <AppText isBold style={tw`py-2`}>
          {countText}
        </AppText>
        <Touchable
          aria-label={strings.alphabetChart}
          onPress={onOpenChart}
          style={tw`flex-row items-center max-w-full`}
        >
          <AppText size={14} isBold color="primary" style={tw`shrink`}>
            {strings.alphabetChart}
          </AppText>
          <Icon name="chevron-forward" size={18} color="primary" />
        </Touchable>
      </View>
      <ProgressBar
        label={countText}
        value={learnedCount}
        maxValue={LETTERS.length}
      />
    </Card>
  );
}

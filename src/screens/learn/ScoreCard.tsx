import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { courseStrings, lessonStrings } from '../../localization/lessonStrings';
import {
  MAX_SCORE,
  PASSING_SCORE,
} from '../../services/lessons/progressService';

/** The score that earns each star. */
const STAR_SCORES = [PASSING_SCORE, 80, MAX_SCORE];

interface ScoreCardProps {
  score: number;
  bestScore: number;
}

export function ScoreCard({ score, bestScore }: ScoreCardProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const courseTexts = useStrings(courseStrings);
  return (
    <Card
      style={tw`self-stretch flex-row flex-wrap items-center justify-between gap-2 px-4 py-3`}
    >
      <View>
        <AppText variant="heading" size={24}>
          {strings.score(score)}
        </AppText>
        <AppText variant="secondary">
          {courseTexts.bestScore(bestScore)}
        </AppText>
      </View>
      <View style={tw`flex-row gap-1`}>
        {STAR_SCORES.map(starScore => (
          <Icon
            key={starScore}
            name={score >= starScore ? 'star' : 'star-outline'}
            size={32}
            color={score >= starScore ? 'primary' : 'controlTrack'}
          />
        ))}
      </View>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FadeIn } from '../../components/FadeIn';
import { Icon } from '../../components/Icon';
import { TONES } from '../../components/tones';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { lessonStrings } from '../../localization/lessonStrings';
import { getExerciseSubject } from '../../services/lessons/clips';
import { findSymbol, findPracticeWord } from '../../services/lessons/course';
import type { Exercise } from '../../services/lessons/courseSchema';
import {
  getDisplayText,
  getLatinText,
} from '../../services/lessons/symbolLabels';
import { StepFooter } from './StepFooter';
import { useAutoPlay } from './useAutoPlay';
import { useGuardedPress } from './useGuardedPress';

const MAX_FEEDBACK_SCALE = 1.3;

interface FeedbackPanelProps {
  exercise: Exercise;
  isCorrect: boolean;
  onContinue: () => void;
}

/** Restates what the exercise taught: "ᱞ as in ᱚᱞ", "ᱛᱤ · hand" or "᱓ · 3". */
function useExplanation(exercise: Exercise): string {
  const strings = useStrings(lessonStrings);
  const subject = getExerciseSubject(exercise);
  if (exercise.variant === 'gap') {
    return strings.asIn(getDisplayText(exercise.answer), subject);
  }
  const exampleWord = findSymbol(subject)?.exampleWord;
  if (exampleWord) {
    return strings.asIn(getDisplayText(subject), exampleWord);
  }
  return `${getDisplayText(subject)} · ${
    findPracticeWord(subject)?.meaning ?? getLatinText(subject)
  }`;
}

export function FeedbackPanel({
  exercise,
  isCorrect,
  onContinue,
}: FeedbackPanelProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const guardPress = useGuardedPress();
  const explanation = useExplanation(exercise);
  const { background, foreground } = isCorrect ? TONES.success : TONES.warning;
  const mistakeTitle =
    exercise.type === 'build' ? strings.almost : strings.incorrect;
  const title = isCorrect ? strings.correct : mistakeTitle;
  const textProps = {
    color: foreground,
    maxFontSizeMultiplier: MAX_FEEDBACK_SCALE,
  };

  useAutoPlay(getExerciseSubject(exercise), isCorrect);
  useAnnouncement(`${title} ${explanation}`);

  return (
    <FadeIn>
      <StepFooter background={background}>
        <View style={tw`flex-row items-center gap-2`}>
          <Icon
            name={isCorrect ? 'checkmark-circle' : 'refresh-circle'}
            size={32}
            color={foreground}
          />
          <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2`}>
            <AppText variant="heading" size={20} {...textProps}>
              {title}
            </AppText>
            <AppText size={20} {...textProps}>
              {explanation}
            </AppText>
          </View>
        </View>
        <Button
          variant={isCorrect ? 'success' : 'primary'}
          icon="arrow-forward"
          label={strings.continue}
          onPress={guardPress(onContinue)}
        />
      </StepFooter>
    </FadeIn>
  );
}

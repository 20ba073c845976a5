import {
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { lessonStrings } from '../../localization/lessonStrings';
import { getPromptText } from '../../services/lessons/clips';
import type { QuestionStep } from '../../services/lessons/session';
import { getLatinText } from '../../services/lessons/symbolLabels';
import { QuestionPrompt } from './QuestionPrompt';
import { StepTitle } from './StepTitle';
import { useAutoPlay } from './useAutoPlay';

interface QuestionLayoutProps extends PropsWithChildren {
  step: QuestionStep;
  isAnswered: boolean;
}

/** The title and the prompt of a question, above `children`, where it is answered. */
export function QuestionLayout({
  step,
  isAnswered,
  children,
}: QuestionLayoutProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const { exercise, isScored } = step;
  const title =
    exercise.variant === 'sound'
      ? strings.soundQuestion(getLatinText(exercise.prompt))
      : strings.questions[exercise.variant];
  useAutoPlay(getPromptText(exercise));

  /** On a small screen the keyboard or the feedback would cover the answer. */
  function revealAnswer(): void {
    if (isAnswered || exercise.type === 'build') {
      scrollView.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      onLayout={revealAnswer}
      onContentSizeChange={revealAnswer}
      contentContainerStyle={tw`gap-3 px-4 pb-3`}
    >
      <View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
        <StepTitle title={title} />
        {!isScored && <Badge tone="warning" label={strings.secondTry} />}
      </View>
      <QuestionPrompt exercise={exercise} />
      {children}
    </ScrollView>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FadeIn } from '../../components/FadeIn';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { lessonStrings } from '../../localization/lessonStrings';
import type { RootScreenProps } from '../../navigation/routes';
import { getLesson } from '../../services/lessons/course';
import type { Lesson } from '../../services/lessons/courseSchema';
import {
  advanceSession,
  answerQuestion,
  createRetrySession,
  createSession,
  getCurrentStep,
  getScore,
  skipToQuestions,
} from '../../services/lessons/session';
import { LeaveDialog } from './LeaveDialog';
import { LessonResult } from './LessonResult';
import { StepView } from './StepView';
import { useProgressService } from './useLessonServices';

interface LessonPlayerProps {
  lesson: Lesson;
  navigation: RootScreenProps<'Lesson'>['navigation'];
}

function LessonPlayer({ lesson, navigation }: LessonPlayerProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const progressService = useProgressService();
  const [session, setSession] = useState(() => createSession(lesson));
  const step = getCurrentStep(session);

  function advanceStep(): void {
    const nextSession = advanceSession(session);
    if (!getCurrentStep(nextSession)) {
      progressService.recordAttempt(lesson.id, getScore(nextSession));
    }
    setSession(nextSession);
  }

  return (
    <Screen>
      <View style={tw`flex-row items-center gap-1 px-1 py-1`}>
        <IconButton
          icon="close"
          label={strings.leaveLesson}
          color="textSecondary"
          onPress={navigation.goBack}
        />
        <View style={tw`flex-1 mr-3`}>
          <ProgressBar
            label={strings.lessonProgress}
            value={session.stepIndex + (session.answer ? 1 : 0)}
            maxValue={session.steps.length}
          />
        </View>
        {step && step.type !== 'question' && (
          <IconButton
            icon="play-skip-forward-outline"
            label={strings.skipToQuestions}
            color="textSecondary"
            onPress={() => setSession(skipToQuestions)}
          />
        )}
      </View>
      <FadeIn key={session.stepIndex} style={tw`flex-1`}>
        {step ? (
          <StepView
            lesson={lesson}
            step={step}
            answer={session.answer}
            onAnswer={answer =>
              setSession(current => answerQuestion(current, answer))
            }
            onContinue={advanceStep}
          />
        ) : (
          <LessonResult
            lesson={lesson}
            session={session}
            onRetry={() => setSession(createRetrySession(lesson, session))}
            onOpenLesson={lessonId => navigation.setParams({ lessonId })}
            onStartWriting={() => navigation.replace('NoteEditor', {})}
          />
        )}
      </FadeIn>
      <LeaveDialog
        isEnabled={
          step !== null && (session.stepIndex > 0 || session.answer !== null)
        }
      />
    </Screen>
  );
}

export function LessonScreen({
  route,
  navigation,
}: RootScreenProps<'Lesson'>): ReactElement {
  const { lessonId } = route.params;
  return (
    <LessonPlayer
      key={lessonId}
      lesson={getLesson(lessonId)}
      navigation={navigation}
    />
  );
}

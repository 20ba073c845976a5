import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useObservable } from '../../hooks/useObservable';
import { VOWELS } from '../../language/olChiki';
import { lessonStrings } from '../../localization/lessonStrings';
import { getCourse } from '../../services/lessons/course';
import type { Lesson } from '../../services/lessons/courseSchema';
import { PASSING_SCORE } from '../../services/lessons/progressService';
import { getScore, type Session } from '../../services/lessons/session';
import { PracticeCard } from './PracticeCard';
import { ResultEmblem, type Outcome } from './ResultEmblem';
import { ScoreCard } from './ScoreCard';
import { StepFooter } from './StepFooter';
import { UnsavedNotice } from './UnsavedNotice';
import { useChime } from './useAutoPlay';
import { useGuardedPress } from './useGuardedPress';
import { useProgressService } from './useLessonServices';

const MAX_RING_SYMBOL_COUNT = 6;

interface LessonResultProps {
  lesson: Lesson;
  session: Session;
  onRetry: () => void;
  onOpenLesson: (lessonId: string) => void;
  onStartWriting: () => void;
}

export function LessonResult({
  lesson,
  session,
  onRetry,
  onOpenLesson,
  onStartWriting,
}: LessonResultProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const guardPress = useGuardedPress();
  const isCompact = useIsCompact();
  const { status, bestScore } = useObservable(useProgressService().progress)[
    lesson.order - 1
  ];
  const nextLesson: Lesson | undefined = getCourse().lessons[lesson.order];
  const score = getScore(session);
  const isPassed = score >= PASSING_SCORE;
  const isCompleted = status === 'completed';
  const passedOutcome = nextLesson ? 'passed' : 'courseCompleted';
  const outcome: Outcome = isPassed ? passedOutcome : 'failed';
  const message = {
    failed: isCompleted
      ? strings.stillCompletedMessage
      : strings.failedMessage(PASSING_SCORE),
    passed: strings.passedMessage,
    courseCompleted: strings.courseCompletedMessage,
  }[outcome];
  const ringSymbols = lesson.letters.length > 0 ? lesson.letters : [...VOWELS];
  useChime(isPassed);

  return (
    <>
      <ScrollView
        contentContainerStyle={tw`grow items-center justify-center gap-3 px-4 pb-2`}
      >
        <UnsavedNotice />
        <ResultEmblem
          outcome={outcome}
          symbols={isPassed ? ringSymbols.slice(0, MAX_RING_SYMBOL_COUNT) : []}
        />
        <View>
          <AppText
            role="heading"
            variant="title"
            size={isCompact ? 22 : 28}
            style={tw`text-center`}
          >
            {strings.outcomeTitles[outcome]}
          </AppText>
          <AppText color="textSecondary" style={tw`text-center`}>
            {message}
          </AppText>
        </View>
        <ScoreCard score={score} bestScore={bestScore} />
        {session.missedTexts.length > 0 && (
          <PracticeCard texts={session.missedTexts} />
        )}
      </ScrollView>
      <StepFooter>
        <View style={tw`flex-row flex-wrap gap-3`}>
          <Button
            variant={isPassed ? 'tinted' : 'primary'}
            icon="refresh"
            label={strings.retry}
            onPress={guardPress(onRetry)}
            style={tw`grow max-w-full`}
          />
          {nextLesson && (
            <Button
              variant={isPassed ? 'primary' : 'tinted'}
              icon={isCompleted ? 'arrow-forward' : 'lock-closed'}
              label={strings.nextLesson}
              isDisabled={!isCompleted}
              onPress={guardPress(() => onOpenLesson(nextLesson.id))}
              style={tw`grow max-w-full`}
            />
          )}
          {outcome === 'courseCompleted' && (
            <Button
              icon="create"
              label={strings.startWriting}
              onPress={guardPress(onStartWriting)}
              style={tw`grow max-w-full`}
            />
          )}
        </View>
      </StepFooter>
    </>
  );
}

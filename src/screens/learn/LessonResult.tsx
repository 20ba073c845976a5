import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useStrings } from '../../context/LocalizationContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useObservable } from '../../hooks/useObservable';
import { VOWELS } from '../../language/olChiki';
import { courseStrings, lessonStrings } from '../../localization/lessonStrings';
import { getCourse } from '../../services/lessons/course';
import type { Lesson } from '../../services/lessons/courseSchema';
import {
  MAX_SCORE,
  PASSING_SCORE,
} from '../../services/lessons/progressService';
import { getScore, type Session } from '../../services/lessons/session';
import { AudioTile } from './AudioTile';
import { Glyph } from './Glyph';
import { ResultEmblem, type Outcome } from './ResultEmblem';
import { StepFooter } from './StepFooter';
import { UnsavedNotice } from './UnsavedNotice';
import { useGuardedPress } from './useGuardedPress';
import { useAutoPlay, useProgressService } from './useLessonServices';

/** The score that earns each star. */
const STAR_SCORES = [PASSING_SCORE, 80, MAX_SCORE];
const MAX_RING_SYMBOL_COUNT = 6;

interface LessonResultProps {
  lesson: Lesson;
  session: Session;
  onRetry: () => void;
  onOpenLesson: (lessonId: string) => void;
  onStartWriting: () => void;
}

function ScoreCard({
  score,
  bestScore,
}: {
  score: number;
  bestScore: number;
}): ReactElement {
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

function PracticeCard({ texts }: { texts: string[] }): ReactElement {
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
  useAutoPlay('', isPassed);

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

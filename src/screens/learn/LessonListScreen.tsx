import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { NoticeStrip } from '../../components/NoticeStrip';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Touchable } from '../../components/Touchable';
import { useStrings } from '../../context/LocalizationContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useObservable } from '../../hooks/useObservable';
import { LETTERS } from '../../language/olChiki';
import { commonStrings } from '../../localization/commonStrings';
import { courseStrings } from '../../localization/lessonStrings';
import { getCourse } from '../../services/lessons/course';
import type { Lesson } from '../../services/lessons/courseSchema';
import {
  countLearnedLetters,
  PASSING_SCORE,
} from '../../services/lessons/progressService';
import type { LearnScreenProps } from './learnRoutes';
import { LessonRow } from './LessonRow';
import { UnsavedNotice } from './UnsavedNotice';
import { useProgressService } from './useLessonServices';

/** The list scrolls until the next lesson ends within this fraction of the window's height. */
const VISIBLE_HEIGHT_FRACTION = 0.65;

interface AlphabetCardProps {
  learnedCount: number;
  onOpenChart: () => void;
}

function AlphabetCard({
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

function ResetButton(): ReactElement {
  const strings = useStrings(courseStrings);
  const { saveFailed } = useStrings(commonStrings);
  const showToast = useToast();
  const progressService = useProgressService();
  const isUntouched = useObservable(progressService.progress).every(
    ({ attempts }) => attempts === 0,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function resetProgress(): void {
    setIsConfirming(false);
    try {
      progressService.resetProgress();
      showToast(strings.resetDone);
    } catch {
      showToast(saveFailed);
    }
  }

  return (
    <>
      {!isUntouched && (
        <Button
          variant="plain"
          icon="refresh"
          label={strings.resetProgress}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={strings.resetTitle}
        message={strings.resetMessage}
        confirmLabel={strings.reset}
        onConfirm={resetProgress}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function LessonListScreen({
  navigation,
}: LearnScreenProps<'LessonList'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(courseStrings);
  const { tabs } = useStrings(commonStrings);
  const showToast = useToast();
  const progress = useObservable(useProgressService().progress);
  const visibleHeight = useWindowDimensions().height * VISIBLE_HEIGHT_FRACTION;
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const revealedLessonId = useRef<string | null>(null);

  /** Scrolls once for each new next lesson, so the list otherwise keeps its position. */
  function revealLesson(
    lessonId: string,
    { y, height }: LayoutRectangle,
  ): void {
    if (revealedLessonId.current !== lessonId) {
      revealedLessonId.current = lessonId;
      scrollView.current?.scrollTo({
        y: Math.max(y + height - visibleHeight, 0),
        animated: false,
      });
    }
  }

  function openLesson({ id, order }: Lesson): void {
    if (progress[order - 1].status === 'locked') {
      showToast(strings.lockedHint(PASSING_SCORE, order - 1));
    } else {
      navigation.navigate('Lesson', { lessonId: id });
    }
  }

  return (
    <Screen>
      <ScreenTitle title={tabs.Learn} />
      <ScrollView
        ref={scrollView}
        contentContainerStyle={tw`gap-3 px-4 pt-1 pb-4`}
      >
        <UnsavedNotice />
        {progress.every(({ status }) => status === 'completed') && (
          <NoticeStrip
            tone="success"
            icon="trophy"
            message={strings.courseCompleted}
          />
        )}
        <AlphabetCard
          learnedCount={countLearnedLetters(progress)}
          onOpenChart={() => navigation.navigate('AlphabetChart')}
        />
        {/* A change of status remounts a row, which reports its layout again. */}
        {getCourse().lessons.map((lesson, index) => (
          <LessonRow
            key={`${lesson.id} ${progress[index].status}`}
            onLayout={
              progress[index].status === 'available'
                ? ({ nativeEvent }) =>
                    revealLesson(lesson.id, nativeEvent.layout)
                : undefined
            }
            lesson={lesson}
            progress={progress[index]}
            onPress={() => openLesson(lesson)}
          />
        ))}
        <ResetButton />
        <AppText variant="secondary" style={tw`text-center`}>
          {strings.voiceNotice}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

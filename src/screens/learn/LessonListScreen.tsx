import { useRef, type ComponentRef, type ReactElement } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  type LayoutRectangle,
} from 'react-native';

import { AppText } from '../../components/AppText';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { commonStrings } from '../../localization/commonStrings';
import { courseStrings } from '../../localization/lessonStrings';
import { getCourse } from '../../services/lessons/course';
import type { Lesson } from '../../services/lessons/courseSchema';
import {
  countLearnedLetters,
  PASSING_SCORE,
} from '../../services/lessons/progressService';
import { AlphabetCard } from './AlphabetCard';
import { ResetButton } from './ResetButton';
import { LessonRow } from './LessonRow';
import type { LearnScreenProps } from './routes';
import { UnsavedNotice } from './UnsavedNotice';
import { useProgressService } from './useLessonServices';

/** The list scrolls until the next lesson ends within this fraction of the window's height. */
const VISIBLE_HEIGHT_FRACTION = 0.65;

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

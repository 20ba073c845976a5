import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings, useUiLanguage } from '../../context/UiLanguageContext';
import { courseStrings } from '../../localization/lessonStrings';
import type { Lesson } from '../../services/lessons/courseSchema';
import type { LessonProgress } from '../../services/lessons/progressService';
import { getDisplayText } from '../../services/lessons/symbolLabels';
import { CARD_SHADOW } from '../../styles/shadows';

const STATUS_TILES = {
  locked: { icon: 'lock-closed', tone: 'muted' },
  available: { icon: 'play', tone: 'primary' },
  completed: { icon: 'checkmark', tone: 'success' },
} as const;

/** The preview is cut to about one line on a small phone. */
const MAX_PREVIEW_CHARACTER_COUNT = 10;

interface LessonRowProps extends Pick<ViewProps, 'onLayout'> {
  lesson: Lesson;
  progress: LessonProgress;
  onPress: () => void;
}

/** Returns the first symbols or words that `lesson` introduces. */
function getPreview(lesson: Lesson): string {
  const texts = lesson.introductions.map(({ type, text }) =>
    getDisplayText(type === 'finalSound' ? text.slice(-1) : text),
  );
  return texts
    .filter(
      (_, index) =>
        texts.slice(0, index + 1).join('').length <=
        MAX_PREVIEW_CHARACTER_COUNT,
    )
    .join(' ');
}

export function LessonRow({
  lesson,
  progress,
  onPress,
  onLayout,
}: LessonRowProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(courseStrings);
  const title = useUiLanguage() === 'sat' ? lesson.santaliTitle : lesson.title;
  const { status, bestScore, attempts } = progress;
  const isAvailable = status === 'available';
  const numberText = strings.lessonNumber(lesson.order);
  const statusText = strings.statuses[status];
  const scoreTexts = attempts > 0 ? [strings.bestScore(bestScore)] : [];
  return (
    <Touchable
      aria-label={[numberText, title, statusText, ...scoreTexts].join(', ')}
      onPress={onPress}
      onLayout={onLayout}
      style={[
        tw`flex-row flex-wrap items-center gap-3 px-3.5 py-2.5 rounded-card bg-surface border-2 border-${
          isAvailable ? 'primary' : 'surface'
        }`,
        CARD_SHADOW,
      ]}
    >
      <IconTile {...STATUS_TILES[status]} />
      <View style={tw`grow shrink basis-28`}>
        <AppText
          variant="heading"
          size={20}
          color={status === 'locked' ? 'textSecondary' : 'text'}
        >
          {getPreview(lesson)}
        </AppText>
        <AppText
          size={14}
          color={status === 'locked' ? 'textSecondary' : 'text'}
        >
          {title}
        </AppText>
        <AppText variant="secondary">{`${numberText} · ${
          scoreTexts[0] ?? statusText
        }`}</AppText>
      </View>
      {isAvailable && (
        <View style={tw`ml-auto px-4 py-2.5 rounded-button bg-primary`}>
          <AppText isBold color="onPrimary">
            {strings.start}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

import { memo, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings, useUiLanguage } from '../../context/UiLanguageContext';
import { hasOlChiki } from '../../language/olChiki';
import { formatRecentDate } from '../../localization/dates';
import { notepadStrings } from '../../localization/notepadStrings';
import type { Note } from '../../services/notes/note';
import { summarizeNote } from '../../services/notes/noteSummary';
import { HighlightedLine } from './HighlightedLine';

/** A shorter swipe springs back, so that scrolling deletes nothing by accident. */
const DELETE_SWIPE_DISTANCE_DP = 110;

interface NoteRowProps {
  note: Note;
  searchTerms: string[];
  todayStartMs: number;
  onOpen: (noteId: string) => void;
  onDelete: (noteId: string) => void;
}

/** A note in the list. A swipe to the left deletes it, and so does the screen reader's action. */
export const NoteRow = memo(function NoteRowView({
  note,
  searchTerms,
  todayStartMs,
  onOpen,
  onDelete,
}: NoteRowProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(notepadStrings);
  const language = useUiLanguage();
  const [isSwiping, setIsSwiping] = useState(false);
  const { title, preview } = summarizeNote(note, searchTerms);
  const date = formatRecentDate(
    new Date(note.updatedAt),
    new Date(todayStartMs),
    language,
  );

  function renderDeleteBackground(
    progress: Animated.AnimatedInterpolation<number>,
  ): ReactElement {
    const opacity = progress.interpolate({
      inputRange: [0, 0.15],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    });
    return (
      <Animated.View
        aria-hidden
        style={[
          tw`flex-1 flex-row items-center justify-end gap-2 mx-4 my-1.5 pr-5 rounded-card bg-error`,
          { opacity },
        ]}
      >
        <Icon name="trash" size={22} color="onPrimary" />
        <AppText isBold color="onPrimary">
          {strings.delete}
        </AppText>
      </Animated.View>
    );
  }

  return (
    <Swipeable
      rightThreshold={DELETE_SWIPE_DISTANCE_DP}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => onDelete(note.id)}
    >
      <Card style={tw`mx-4 my-1.5`}>
        <Touchable
          aria-label={[title, preview, date].filter(Boolean).join(', ')}
          accessibilityActions={[{ name: 'delete', label: strings.delete }]}
          onAccessibilityAction={() => onDelete(note.id)}
          // Releasing a swipe that springs back is not a press.
          onPress={isSwiping ? undefined : () => onOpen(note.id)}
          style={tw`justify-center gap-0.5 px-4 py-3.5`}
        >
          <View style={tw`flex-row items-center gap-3`}>
            <HighlightedLine
              text={title}
              searchTerms={searchTerms}
              isBold
              size={18}
              style={tw`flex-1`}
            />
            <AppText variant="secondary" style={tw`max-w-1/2 text-right`}>
              {date}
            </AppText>
          </View>
          {preview !== '' && (
            <HighlightedLine
              text={preview}
              searchTerms={searchTerms}
              color="textSecondary"
              size={hasOlChiki(preview) ? 18 : 16}
            />
          )}
        </Touchable>
      </Card>
    </Swipeable>
  );
});

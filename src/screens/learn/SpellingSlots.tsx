import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { lessonStrings } from '../../localization/lessonStrings';
import type { Spelling } from '../../services/lessons/buildExercise';
import { Glyph } from './Glyph';

const SLOT_STYLES = {
  typed: { box: 'border-success bg-successTint', color: 'success' },
  current: { box: 'border-primary bg-surface', color: 'textSecondary' },
  // It looks like the highlighted key.
  highlighted: { box: 'border-primary bg-primary', color: 'onPrimary' },
  pending: { box: 'border-dashed border-controlTrack', color: 'textSecondary' },
} as const;

interface SpellingSlotsProps {
  answer: string;
  spelling: Spelling;
  /** Shows the characters that are still to be typed. */
  isAnswerShown: boolean;
}

/** One box for each character of the word being typed. */
export function SpellingSlots({
  answer,
  spelling,
  isAnswerShown,
}: SpellingSlotsProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const { typedLength, wrongCharacter } = spelling;
  useAnnouncement(wrongCharacter && strings.wrongKey);

  function getState(index: number): keyof typeof SLOT_STYLES {
    if (index === typedLength) {
      return wrongCharacter ? 'highlighted' : 'current';
    }
    return index < typedLength ? 'typed' : 'pending';
  }

  return (
    <View style={tw`items-center gap-2`}>
      <View
        accessible
        aria-label={strings.typedSoFar(answer.slice(0, typedLength))}
        style={tw`self-stretch flex-row justify-center gap-1`}
      >
        {[...answer].map((character, index) => {
          const state = getState(index);
          const { box, color } = SLOT_STYLES[state];
          const isShown =
            isAnswerShown || state === 'typed' || state === 'highlighted';
          return (
            <View
              key={index}
              style={tw`flex-1 max-w-16 h-15 justify-center rounded-tile border-2 ${box}`}
            >
              {isShown && (
                <Glyph
                  text={character}
                  size={answer.length > 5 ? 24 : 30}
                  color={color}
                />
              )}
            </View>
          );
        })}
      </View>
      {wrongCharacter && (
        <View style={tw`flex-row items-center gap-1`}>
          <Icon name="close-circle" size={20} color="error" />
          <AppText size={14} color="error" style={tw`shrink`}>
            {strings.wrongKey}
          </AppText>
        </View>
      )}
    </View>
  );
}

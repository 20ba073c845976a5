import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useUiLanguage } from '../../context/UiLanguageContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { getPracticeWord } from '../../services/lessons/course';
import type { Exercise } from '../../services/lessons/courseSchema';
import { getOptionLabel } from '../../services/lessons/symbolLabels';
import { CARD_SHADOW } from '../../styles/shadows';
import type { ColorName } from '../../styles/tokens';
import { CountDots } from './CountDots';
import { Glyph } from './Glyph';
import { useGuardedPress } from './useGuardedPress';

const OPTION_STYLES = {
  neutral: {
    background: 'surface',
    border: 'surface',
    color: 'text',
    icon: null,
  },
  correct: {
    background: 'successTint',
    border: 'success',
    color: 'success',
    icon: 'checkmark-circle',
  },
  wrong: {
    background: 'errorTint',
    border: 'error',
    color: 'error',
    icon: 'close-circle',
  },
} as const;

interface OptionContentProps {
  option: string;
  variant: Exercise['variant'];
  color: ColorName;
}

function OptionContent({
  option,
  variant,
  color,
}: OptionContentProps): ReactElement {
  const isCompact = useIsCompact();
  switch (variant) {
    case 'word':
      return (
        <Glyph
          text={getPracticeWord(option).picture}
          size={isCompact ? 44 : 56}
        />
      );
    case 'picture':
      return <Glyph text={option} size={28} maxSize={30} color={color} />;
    case 'digit':
      return (
        <>
          <AppText variant="heading" size={22} color={color}>
            {option}
          </AppText>
          <CountDots count={Number(option)} dotSize={16} />
        </>
      );
    default:
      return <Glyph text={option} size={isCompact ? 48 : 64} color={color} />;
  }
}

interface OptionGridProps {
  exercise: Exercise;
  /** Null until the question is answered. */
  chosenOption: string | null;
  onChoose: (option: string) => void;
}

export function OptionGrid({
  exercise,
  chosenOption,
  onChoose,
}: OptionGridProps): ReactElement {
  const { tw } = useTheme();
  const language = useUiLanguage();
  const heightClass = useIsCompact() ? 'min-h-21' : 'min-h-32';
  const guardPress = useGuardedPress();
  const { variant, options, answer } = exercise;

  function getState(option: string): keyof typeof OPTION_STYLES {
    if (chosenOption !== null && option === answer) {
      return 'correct';
    }
    return option === chosenOption ? 'wrong' : 'neutral';
  }

  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      {options.map(option => {
        const { background, border, color, icon } =
          OPTION_STYLES[getState(option)];
        return (
          <Touchable
            key={option}
            aria-label={getOptionLabel(exercise, option, language)}
            disabled={chosenOption !== null}
            onPress={guardPress(() => onChoose(option))}
            style={[
              tw`grow basis-2/5 ${heightClass} items-center justify-center p-1 rounded-card border-2 border-${border} bg-${background}`,
              CARD_SHADOW,
            ]}
          >
            <OptionContent option={option} variant={variant} color={color} />
            {icon && (
              <View style={tw`absolute top-1 right-1`}>
                <Icon name={icon} color={color} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

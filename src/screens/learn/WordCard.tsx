import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { romanize } from '../../language/transliteration/romanize';
import { lessonStrings } from '../../localization/lessonStrings';
import { getPracticeWord } from '../../services/lessons/course';
import { CardFrame } from './CardFrame';
import { Glyph } from './Glyph';
import { ListenButton } from './ListenButton';
import { useAutoPlay } from './useAutoPlay';

interface WordCardProps {
  text: string;
  /** Explains the checked consonant that ends the word. */
  isFinalSoundShown: boolean;
}

export function WordCard({
  text,
  isFinalSoundShown,
}: WordCardProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const isCompact = useIsCompact();
  const word = getPracticeWord(text);
  const finalLetter = isFinalSoundShown ? text.slice(-1) : undefined;
  useAutoPlay(text);

  return (
    <CardFrame
      badge={finalLetter ? strings.badges.finalSound : strings.badges.word}
    >
      <Glyph text={word.picture} size={isCompact ? 64 : 96} />
      <Glyph text={text} size={52} emphasizedText={finalLetter} />
      <AppText role="heading" variant="heading" size={20}>{`${romanize(
        text,
      )} · ${word.meaning}`}</AppText>
      {finalLetter && (
        <AppText color="textSecondary" style={tw`text-center`}>
          {strings.finalSound(finalLetter)}
        </AppText>
      )}
      <ListenButton text={text} />
    </CardFrame>
  );
}

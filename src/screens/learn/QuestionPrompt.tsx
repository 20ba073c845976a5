import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { useUiLanguage } from '../../context/UiLanguageContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { romanize } from '../../language/transliteration/romanize';
import { getPromptText } from '../../services/lessons/clips';
import { findPracticeWord, getSymbol } from '../../services/lessons/course';
import type { Exercise } from '../../services/lessons/courseSchema';
import { getSymbolName } from '../../services/lessons/symbolLabels';
import { CountDots } from './CountDots';
import { Glyph } from './Glyph';
import { ListenButton } from './ListenButton';

const GAP = '__';

interface PromptProps {
  exercise: Exercise;
}

interface CaptionedPictureProps {
  picture: string | null | undefined;
  /** Ol Chiki text. Null while it is what the question asks for. */
  text: string | null;
  caption: string;
}

function CaptionedPicture({
  picture,
  text,
  caption,
}: CaptionedPictureProps): ReactElement {
  const { tw } = useTheme();
  const isCompact = useIsCompact();
  const textSize = isCompact ? 26 : 32;
  return (
    <View style={tw`flex-row items-center gap-3 max-w-full`}>
      {picture && <Glyph text={picture} size={isCompact ? 40 : 52} />}
      <View style={tw`shrink items-start`}>
        {text !== null && (
          <Glyph text={text} size={textSize} maxSize={textSize} />
        )}
        {caption !== '' && (
          <AppText variant={text === null ? 'heading' : 'secondary'}>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Whatever the clip says is also shown, so no question depends on hearing. */
function PromptContent({ exercise }: PromptProps): ReactElement {
  const { variant, prompt, answer } = exercise;
  const language = useUiLanguage();
  const isCompact = useIsCompact();
  const glyphSize = isCompact ? 48 : 64;
  const word = findPracticeWord(prompt);
  const wordProps = {
    picture: word?.picture,
    caption: [romanize(prompt), word?.meaning].filter(Boolean).join(' · '),
  };
  switch (variant) {
    case 'shape':
    case 'digit':
      return <Glyph text={prompt} size={glyphSize} color="primary" />;
    case 'word':
      return <Glyph text={prompt} size={48} color="primary" />;
    case 'count':
      return (
        <View accessible role="img" aria-label={prompt}>
          <CountDots count={Number(prompt)} dotSize={28} />
        </View>
      );
    case 'sound': {
      const { shapePicture, equivalents } = getSymbol(prompt);
      const name = language === 'en' ? [getSymbolName(prompt, language)] : [];
      return (
        <CaptionedPicture
          picture={shapePicture}
          text={null}
          caption={[...name, ...equivalents].join(' · ')}
        />
      );
    }
    case 'gap':
      return (
        <CaptionedPicture
          {...wordProps}
          text={prompt.replaceAll(answer, GAP)}
        />
      );
    case 'copy':
      return <CaptionedPicture {...wordProps} text={prompt} />;
    case 'picture':
    case 'recall':
      return <CaptionedPicture {...wordProps} text={null} />;
  }
}

export function QuestionPrompt({ exercise }: PromptProps): ReactElement {
  const { tw } = useTheme();
  const isCompact = useIsCompact();
  const spokenText = getPromptText(exercise);
  return (
    <Card
      style={tw`flex-row items-center gap-2 px-4 py-2 ${
        isCompact ? 'min-h-20' : 'min-h-26'
      }`}
    >
      <View style={tw`flex-1 ${spokenText ? 'items-start' : 'items-center'}`}>
        <PromptContent exercise={exercise} />
      </View>
      {spokenText !== '' && <ListenButton isIconOnly text={spokenText} />}
    </Card>
  );
}

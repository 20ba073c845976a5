import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useStrings, useUiLanguage } from '../../context/LocalizationContext';
import { useTheme } from '../../context/ThemeContext';
import { DIGITS } from '../../language/olChiki';
import { romanize } from '../../language/transliteration/romanize';
import { lessonStrings } from '../../localization/lessonStrings';
import { getWord } from '../../services/lessons/course';
import type { ScriptSymbol } from '../../services/lessons/courseSchema';
import { getLatinText, getName } from '../../services/lessons/symbolLabels';
import { AudioTile } from './AudioTile';
import { CardFrame } from './CardFrame';
import { CountDots } from './CountDots';
import { Glyph } from './Glyph';
import { ListenButton } from './ListenButton';
import { useIsCompact } from './useIsCompact';
import { useAutoPlay } from './useLessonServices';

interface SymbolCardProps {
  symbol: ScriptSymbol;
  badge?: string;
}

function ExampleWord({
  text,
  symbolText,
}: {
  text: string;
  symbolText: string;
}): ReactElement {
  const { tw } = useTheme();
  const word = getWord(text);
  return (
    <AudioTile text={text} style={tw`self-stretch flex-row gap-3 px-4 py-1`}>
      <Glyph text={word.picture} size={40} />
      <View style={tw`flex-1 items-start py-1`}>
        <Glyph text={text} size={26} emphasizedText={symbolText} />
        <AppText variant="secondary">{`${romanize(text)} · ${
          word.meaning
        }`}</AppText>
      </View>
    </AudioTile>
  );
}

export function SymbolCard({ symbol, badge }: SymbolCardProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const language = useUiLanguage();
  const isCompact = useIsCompact();
  const { text, kind, equivalents, shapePicture, exampleWord } = symbol;
  const hasSound = kind === 'letter' || kind === 'aspirate';
  const description = [
    hasSound && strings.soundsLike(getLatinText(text)),
    symbol.description?.[language],
  ]
    .filter(Boolean)
    .join(' ');
  const glyphSize = text.length > 1 || kind === 'mark' || isCompact ? 104 : 150;
  const nameSeparator =
    kind === 'mark' || kind === 'punctuation' ? '\n' : ' · ';
  useAutoPlay(text);

  return (
    <CardFrame badge={badge}>
      <View style={tw`flex-row items-center gap-4 -my-3`}>
        <Glyph text={text} size={glyphSize} color="primary" />
        {shapePicture && <Glyph text={shapePicture} size={48} />}
      </View>
      {kind === 'digit' && (
        <CountDots count={DIGITS.indexOf(text)} dotSize={28} />
      )}
      <View style={tw`items-center`}>
        <AppText
          role="heading"
          variant="heading"
          size={24}
          style={tw`text-center`}
        >
          {`${getName(text, 'sat')}${nameSeparator}${getName(text, 'en')}`}
        </AppText>
        {equivalents.length > 0 && (
          <AppText variant="secondary" size={18}>
            {equivalents.join('  ·  ')}
          </AppText>
        )}
      </View>
      {description !== '' && (
        <AppText color="textSecondary" style={tw`text-center`}>
          {description}
        </AppText>
      )}
      <ListenButton text={text} />
      {exampleWord && <ExampleWord text={exampleWord} symbolText={text} />}
    </CardFrame>
  );
}

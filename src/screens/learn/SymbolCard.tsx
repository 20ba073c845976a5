import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { useStrings, useUiLanguage } from '../../context/UiLanguageContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { DIGITS } from '../../language/olChiki';
import { romanize } from '../../language/transliteration/romanize';
import { lessonStrings } from '../../localization/lessonStrings';
import { getPracticeWord } from '../../services/lessons/course';
import type { ScriptSymbol } from '../../services/lessons/courseSchema';
import {
  getDisplayText,
  getLatinText,
  getSymbolName,
} from '../../services/lessons/symbolLabels';
import { AudioTile } from './AudioTile';
import { CardFrame } from './CardFrame';
import { CountDots } from './CountDots';
import { Glyph } from './Glyph';
import { ListenButton } from './ListenButton';
import { useAutoPlay } from './useAutoPlay';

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
  const word = getPracticeWord(text);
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

function SymbolName({ symbol }: { symbol: ScriptSymbol }): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const { text, kind, equivalents } = symbol;
  const hasLongName = kind === 'mark' || kind === 'punctuation';
  return (
    <View style={tw`shrink items-center`}>
      <AppText
        role="heading"
        variant="heading"
        size={hasLongName ? 20 : 24}
        style={tw`text-center`}
      >
        {[getSymbolName(text, 'sat'), getSymbolName(text, 'en')].join(
          hasLongName ? '\n' : ' · ',
        )}
      </AppText>
      {kind === 'letter' && (
        <AppText color="textSecondary" style={tw`text-center`}>
          {strings.soundsLike(getLatinText(text))}
        </AppText>
      )}
      {equivalents.length > 0 && (
        <AppText variant="secondary" size={18}>
          {equivalents.join('  ·  ')}
        </AppText>
      )}
    </View>
  );
}

/** Pictures and sounds come before the description, which a young child cannot read. */
export function SymbolCard({ symbol, badge }: SymbolCardProps): ReactElement {
  const { tw } = useTheme();
  const language = useUiLanguage();
  const isCompact = useIsCompact();
  const { text, kind, shapePicture, exampleWord, description } = symbol;
  const glyphSize = isCompact || getDisplayText(text).length > 1 ? 104 : 150;
  useAutoPlay(text);

  return (
    <CardFrame badge={badge}>
      <View style={tw`flex-row items-center gap-4 -my-4`}>
        <Glyph text={text} size={glyphSize} color="primary" />
        {shapePicture && <Glyph text={shapePicture} size={48} />}
      </View>
      {kind === 'digit' && (
        <CountDots count={DIGITS.indexOf(text)} dotSize={28} />
      )}
      <View
        style={tw`items-center gap-3 max-w-full ${
          isCompact ? 'flex-row' : 'flex-col'
        }`}
      >
        <SymbolName symbol={symbol} />
        <ListenButton text={text} isIconOnly={isCompact} />
      </View>
      {exampleWord && <ExampleWord text={exampleWord} symbolText={text} />}
      {description && (
        <AppText color="textSecondary" style={tw`text-center`}>
          {description[language]}
        </AppText>
      )}
    </CardFrame>
  );
}

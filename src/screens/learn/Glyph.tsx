import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { getMarkBaseLetter } from '../../engine/layout/layouts';
import type { ColorName } from '../../styles/tokens';

const DEFAULT_MAX_SIZE_DP = 34;

interface GlyphProps {
  /** A symbol, a word or an emoji. */
  text: string;
  size: number;
  /** The font scale enlarges `size` up to this value. */
  maxSize?: number;
  color?: ColorName;
  /** A part of `text` to underline in the primary colour. */
  emphasizedText?: string;
}

/** Text as artwork. A mark follows a faded base letter. */
export function Glyph({
  text,
  size,
  maxSize = DEFAULT_MAX_SIZE_DP,
  color,
  emphasizedText,
}: GlyphProps): ReactElement {
  const { tw } = useTheme();
  const baseLetter = getMarkBaseLetter(text);
  const parts = emphasizedText
    ? text.split(new RegExp(`(${emphasizedText})`))
    : [text];
  return (
    <AppText
      selectable={false}
      maxFontSizeMultiplier={Math.max(1, maxSize / size)}
      size={size}
      color={color}
      style={tw`text-center`}
    >
      {baseLetter && <Text style={tw`text-controlTrack`}>{baseLetter}</Text>}
      {parts.map((part, index) =>
        part === emphasizedText ? (
          <Text key={index} style={tw`text-primary underline`}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

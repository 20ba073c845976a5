import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { hasOlChiki } from '../../language/olChiki';
import { containsSearchTerm } from '../../services/notes/noteSearch';
import { getFontStyle } from '../../styles/typography';

interface HighlightedLineProps extends AppTextProps {
  text: string;
  searchTerms: string[];
}

/** One line of text, with a tint behind each word that matches the search. */
export function HighlightedLine({
  text,
  searchTerms,
  isBold = false,
  style,
  ...textProps
}: HighlightedLineProps): ReactElement {
  const { tw } = useTheme();
  const parts = searchTerms.length > 0 ? text.split(/( )/) : [text];
  return (
    <AppText
      {...textProps}
      numberOfLines={1}
      style={[getFontStyle(hasOlChiki(text), isBold), style]}
    >
      {parts.map((part, index) =>
        containsSearchTerm(part, searchTerms) ? (
          <Text key={index} style={tw`bg-primaryTint text-onPrimaryTint`}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

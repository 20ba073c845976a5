import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { dictionaryStrings } from '../../localization/dictionaryStrings';
import type { GlossedWord } from '../../services/dictionary/dictionary';

interface ExampleCardProps {
  words: GlossedWord[];
  currentEntryId: string;
  onOpenEntry: (entryId: string) => void;
}

/** A phrase with a gloss under each word. Each word but the current entry's opens its own. */
export function ExampleCard({
  words,
  currentEntryId,
  onOpenEntry,
}: ExampleCardProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  return (
    <Card style={tw`gap-2 p-3`}>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {words.map(({ text, gloss, entryId }, index) => {
          const isCurrent = entryId === currentEntryId;
          return (
            <Touchable
              key={index}
              aria-label={`${text}, ${gloss}`}
              disabled={isCurrent}
              onPress={() => onOpenEntry(entryId)}
              style={tw`max-w-full px-3 py-2 rounded-tile bg-${
                isCurrent ? 'primaryTint' : 'surfaceMuted'
              }`}
            >
              <AppText
                size={20}
                isBold={isCurrent}
                color={isCurrent ? 'onPrimaryTint' : 'text'}
              >
                {text}
              </AppText>
              <AppText
                variant="secondary"
                numberOfLines={2}
                color={isCurrent ? 'onPrimaryTint' : 'textSecondary'}
              >
                {gloss}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="secondary" size={13} style={tw`px-1`}>
        {strings.exampleHint}
      </AppText>
    </Card>
  );
}

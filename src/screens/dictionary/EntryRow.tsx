import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { dictionaryStrings } from '../../localization/dictionaryStrings';
import type { DictionaryEntry } from '../../services/dictionary/dictionaryEntry';
import {
  getMatchedLength,
  getSummary,
} from '../../services/dictionary/entryText';

const HEADWORD_SIZE = 20;

interface EntryRowProps {
  entry: DictionaryEntry;
  query: string;
  /** The first and last rows round the corners of the list's card. */
  isFirst: boolean;
  isLast: boolean;
  onOpenEntry: (entryId: string) => void;
}

export const EntryRow = memo(function EntryRowContent({
  entry,
  query,
  isFirst,
  isLast,
  onOpenEntry,
}: EntryRowProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  const { headword, romanized, isSpellingConfirmed } = entry;
  const matchedLength = getMatchedLength(headword, query);
  const summary = getSummary(entry, query);
  const labelParts = [headword, romanized, summary];
  if (!isSpellingConfirmed) {
    labelParts.push(strings.unconfirmedLabel);
  }
  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => onOpenEntry(entry.id)}
      style={tw.style(
        'flex-row items-center gap-2 px-4 py-3 bg-surface',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card',
      )}
    >
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
          <AppText size={HEADWORD_SIZE} isBold style={tw`shrink`}>
            <AppText size={HEADWORD_SIZE} isBold color="primary">
              {headword.slice(0, matchedLength)}
            </AppText>
            {headword.slice(matchedLength)}
          </AppText>
          <AppText variant="secondary" style={tw`shrink`}>
            {romanized}
          </AppText>
        </View>
        <AppText size={15} numberOfLines={2}>
          {summary}
        </AppText>
      </View>
      {!isSpellingConfirmed && (
        <Icon name="help-circle-outline" size={18} color="textSecondary" />
      )}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
});

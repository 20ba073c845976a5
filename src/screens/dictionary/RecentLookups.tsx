import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { commonStrings } from '../../localization/commonStrings';
import { dictionaryStrings } from '../../localization/dictionaryStrings';
import type { Dictionary } from '../../services/dictionary/dictionary';
import { EntryList } from './EntryList';
import { useRecentLookupService } from './useRecentLookupService';

/** One query of each kind: Ol Chiki, English and romanized. */
const SUGGESTED_QUERIES = ['ᱡᱚᱦᱟᱨ', 'water', 'baha'];

interface RecentLookupsProps {
  dictionary: Dictionary;
  onOpenEntry: (entryId: string) => void;
  onSearch: (query: string) => void;
}

/** The content for an empty query: recent lookups, or an invitation to search. */
export function RecentLookups({
  dictionary,
  onOpenEntry,
  onSearch,
}: RecentLookupsProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  const { saveFailed } = useStrings(commonStrings);
  const showToast = useToast();
  const service = useRecentLookupService();
  const lookups = useObservable(service.lookups);
  const entries = useMemo(
    () => dictionary.getEntries(lookups.map(lookup => lookup.entryId)),
    [dictionary, lookups],
  );

  function clearLookups(): void {
    try {
      service.clearLookups();
    } catch {
      showToast(saveFailed);
    }
  }

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="book-outline"
        title={strings.emptyTitle}
        message={strings.emptyMessage}
      >
        <View style={tw`flex-row flex-wrap justify-center gap-2`}>
          {SUGGESTED_QUERIES.map(query => (
            <Button
              key={query}
              variant="tinted"
              label={query}
              onPress={() => onSearch(query)}
            />
          ))}
        </View>
      </EmptyState>
    );
  }
  return (
    <EntryList
      entries={entries}
      query=""
      onOpenEntry={onOpenEntry}
      header={
        <View style={tw`flex-row items-center justify-between`}>
          <SectionTitle title={strings.recent} />
          <Touchable
            aria-label={strings.clearRecent}
            onPress={clearLookups}
            style={tw`shrink items-end justify-center pt-2 pl-4`}
          >
            <AppText size={14} isBold color="primary">
              {strings.clear}
            </AppText>
          </Touchable>
        </View>
      }
    />
  );
}

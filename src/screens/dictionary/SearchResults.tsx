import { useMemo, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { dictionaryStrings } from '../../localization/dictionaryStrings';
import type { Dictionary } from '../../services/dictionary/dictionary';
import { MAX_RESULT_COUNT } from '../../services/dictionary/sortedIndex';
import { EntryList } from './EntryList';

interface SearchResultsProps {
  dictionary: Dictionary;
  query: string;
  onOpenEntry: (entryId: string) => void;
}

export function SearchResults({
  dictionary,
  query,
  onOpenEntry,
}: SearchResultsProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  const entries = useMemo(
    () => dictionary.searchEntries(query),
    [dictionary, query],
  );
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={strings.noResultTitle}
        message={strings.noResultMessage}
      />
    );
  }
  return (
    <EntryList
      entries={entries}
      query={query}
      onOpenEntry={onOpenEntry}
      footer={
        entries.length === MAX_RESULT_COUNT ? (
          <AppText variant="secondary" style={tw`pt-4 text-center`}>
            {strings.moreResults}
          </AppText>
        ) : undefined
      }
    />
  );
}

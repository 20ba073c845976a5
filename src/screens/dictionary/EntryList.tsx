import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Divider } from '../../components/Divider';
import { useTheme } from '../../context/ThemeContext';
import type { DictionaryEntry } from '../../services/dictionary/dictionaryEntry';
import { EntryRow } from './EntryRow';

/** In screen heights. Every keystroke replaces the rows, so few are rendered ahead. */
const RENDER_WINDOW_SIZE = 5;

interface EntryListProps {
  entries: DictionaryEntry[];
  query: string;
  onOpenEntry: (entryId: string) => void;
  header?: ReactElement;
  footer?: ReactElement;
}

export function EntryList({
  entries,
  query,
  onOpenEntry,
  header,
  footer,
}: EntryListProps): ReactElement {
  const { tw } = useTheme();
  const list = useRef<FlatList<DictionaryEntry>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={list}
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => (
        <EntryRow
          entry={item}
          query={query}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onOpenEntry={onOpenEntry}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={tw`flex-1`}
      contentContainerStyle={tw`px-4 pb-4`}
    />
  );
}

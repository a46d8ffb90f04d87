import type { SearchEntry } from '@platetale/shared';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import { screenStyles } from '../Screen';
import { TabTitle } from '../TabTitle';

interface EntryListProps {
  title: string;
  actions: ReactNode;
  entries: SearchEntry[];
  renderEntry(entry: SearchEntry): ReactElement;
  fallback?: ReactElement;
}

export function EntryList({ title, actions, entries, renderEntry, fallback }: EntryListProps): ReactNode {
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.registration}
      renderItem={({ item }) => renderEntry(item)}
      windowSize={5}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={<TabTitle title={title}>{actions}</TabTitle>}
      ListEmptyComponent={fallback}
    />
  );
}

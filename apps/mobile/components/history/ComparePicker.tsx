import { COMPARISON_SIZE, type SearchEntry } from '@platetale/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../../hooks/useDeviceState';
import { getComparePath } from '../../lib/routes';
import { Button, TextButton } from '../Button';
import { screenStyles } from '../Screen';
import { EntryList } from './EntryList';
import { SelectableHistoryRow } from './HistoryRow';

export function ComparePicker({ entries, onClose }: { entries: SearchEntry[]; onClose(): void }): ReactNode {
  const today = useToday();
  const [selection, setSelection] = useState<string[]>([]);
  const { min, max } = COMPARISON_SIZE;

  function toggleSelection(registration: string): void {
    const others = selection.filter((selected) => selected !== registration);
    setSelection(others.length < selection.length ? others : [...selection, registration]);
  }

  function handleCompare(): void {
    router.navigate(getComparePath(selection));
    onClose();
  }

  return (
    <>
      <EntryList
        title="Compare"
        actions={<TextButton label="Cancel" onPress={onClose} />}
        entries={entries}
        renderEntry={(entry) => {
          const isSelected = selection.includes(entry.registration);
          return (
            <SelectableHistoryRow
              entry={entry}
              today={today}
              isSelected={isSelected}
              disabled={!isSelected && selection.length === max}
              onToggle={() => toggleSelection(entry.registration)}
            />
          );
        }}
      />
      <View style={screenStyles.footer}>
        <Button
          label={
            selection.length < min ? `Pick ${min} to ${max} vehicles` : `Compare ${selection.length} vehicles`
          }
          disabled={selection.length < min}
          onPress={handleCompare}
        />
      </View>
    </>
  );
}

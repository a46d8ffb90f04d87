import { formatCount, type SearchEntry } from '@platetale/shared';
import { useState, type ReactNode } from 'react';

import { useApp } from '../../hooks/useApp';
import { TextButton } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

export function ClearHistoryButton({ entries }: { entries: SearchEntry[] }): ReactNode {
  const { historyService } = useApp();
  const [isConfirming, setIsConfirming] = useState(false);
  const noteCount = entries.filter((entry) => entry.note).length;
  const notesText = noteCount > 0 ? ` and ${formatCount(noteCount, 'note')}` : '';
  return (
    <>
      <TextButton label="Clear All" color="muted" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Clear your history?"
          detail={`This deletes ${formatCount(entries.length, 'search', 'searches')}${notesText}, and the saved reports. Reminders and settings stay.`}
          confirmLabel="Clear All"
          onConfirm={historyService.clearHistory}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

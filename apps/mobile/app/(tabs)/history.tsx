import { COMPARISON_SIZE } from '@platetale/shared';
import { useState, type ReactNode } from 'react';

import { TextButton } from '../../components/Button';
import { ClearHistoryButton } from '../../components/history/ClearHistoryButton';
import { ComparePicker } from '../../components/history/ComparePicker';
import { EntryList } from '../../components/history/EntryList';
import { HistoryRow } from '../../components/history/HistoryRow';
import type { Message } from '../../components/MessageState';
import { StoredListFallback } from '../../components/StoredListFallback';
import { useToday } from '../../hooks/useDeviceState';
import { useHistory, usePrefetchNewestReports } from '../../hooks/useHistory';

const EMPTY_MESSAGE: Message = {
  icon: 'time-outline',
  title: 'No searches yet',
  detail: 'Every vehicle you check is kept here, ready to open or compare without signal.',
};

export default function HistoryScreen(): ReactNode {
  const history = useHistory();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const entries = history.data ?? [];
  usePrefetchNewestReports(history.data);

  if (isPicking) return <ComparePicker entries={entries} onClose={() => setIsPicking(false)} />;
  return (
    <EntryList
      title="History"
      actions={
        <>
          {entries.length >= COMPARISON_SIZE.min && (
            <TextButton label="Compare" onPress={() => setIsPicking(true)} />
          )}
          {entries.length > 0 && <ClearHistoryButton entries={entries} />}
        </>
      }
      entries={entries}
      renderEntry={(entry) => <HistoryRow entry={entry} today={today} />}
      fallback={<StoredListFallback query={history} emptyMessage={EMPTY_MESSAGE} />}
    />
  );
}

import type { Reminder } from '@platetale/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApp } from '../../hooks/useApp';
import { useToast } from '../../hooks/useToast';
import { buildCalendarFile } from '../../lib/reminders/calendarFile';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';

export function CalendarRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { fileSharer } = useApp();
  const share = useMutation({
    mutationFn: () =>
      fileSharer.shareCalendarEvent(`${reminder.registration}-${reminder.type}`, buildCalendarFile(reminder)),
    onError: useToast().showError,
  });
  return (
    <RowGroup>
      <ListRow
        icon="calendar-outline"
        iconColor="accent"
        title="Add to a calendar"
        detail="Share the saved reminder as a calendar file"
        onPress={() => share.mutate()}
      />
    </RowGroup>
  );
}

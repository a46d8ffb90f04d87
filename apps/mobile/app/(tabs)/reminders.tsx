import type { ReactNode } from 'react';

import type { Message } from '../../components/MessageState';
import { PermissionBanner } from '../../components/reminders/PermissionBanner';
import { ReminderCard } from '../../components/reminders/ReminderCard';
import { ScrollContent } from '../../components/Screen';
import { StoredListFallback } from '../../components/StoredListFallback';
import { TabTitle } from '../../components/TabTitle';
import { useReminders } from '../../hooks/useReminders';

const EMPTY_MESSAGE: Message = {
  icon: 'notifications-outline',
  title: 'No reminders yet',
  detail: 'Reminders are set from a report. Look up your vehicle, then tap Set Reminders.',
};

export default function RemindersScreen(): ReactNode {
  const query = useReminders();
  const reminders = [...(query.data ?? [])].sort((a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate));
  return (
    <ScrollContent>
      <TabTitle title="Reminders" />
      {reminders.length > 0 ? (
        <PermissionBanner />
      ) : (
        <StoredListFallback query={query} emptyMessage={EMPTY_MESSAGE} />
      )}
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
    </ScrollContent>
  );
}

import type { ReminderScheduler } from '@platetale/mobile/lib/reminders/reminderScheduler';
import type { PlannedNotification } from '@platetale/shared';

interface RecordedNotification extends PlannedNotification {
  id: string;
  registration: string;
}

export interface MemoryScheduler extends ReminderScheduler {
  /** Set to false to deny notification permission. */
  isPermissionGranted: boolean;
  /** What the system would hold. Empty it to imitate the system losing its notifications. */
  pending: RecordedNotification[];
  /** Imitates a tap on a notification for `registration`. */
  openNotification(registration: string): void;
}

export function createMemoryScheduler(): MemoryScheduler {
  const openListeners = new Set<(registration: string) => void>();
  let scheduleCount = 0;

  const scheduler: MemoryScheduler = {
    isPermissionGranted: true,
    pending: [],
    async schedule({ registration }, notifications) {
      scheduleCount += 1;
      // The time keeps an id distinct from those stored before a page reload.
      const id = `memory-notification-${Date.now()}-${scheduleCount}`;
      scheduler.pending.push(...notifications.map((notification) => ({ ...notification, id, registration })));
      return id;
    },
    async cancel(id) {
      scheduler.pending = scheduler.pending.filter((notification) => notification.id !== id);
    },
    requestPermission: async () => scheduler.isPermissionGranted,
    hasPermission: async () => scheduler.isPermissionGranted,
    listScheduled: async () => [...scheduler.pending],
    addOpenListener(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    openNotification: (registration) => openListeners.forEach((listener) => listener(registration)),
  };
  return scheduler;
}

import {
  limitNotifications,
  listUpcomingNotifications,
  type PlannedNotification,
  type Reminder,
} from '@platetale/shared';

import type { StoredValue } from '../storage/storedValue';
import type { ReminderScheduler, ScheduledNotification } from './reminderScheduler';

export interface SyncDependencies {
  storedReminders: StoredValue<Reminder[]>;
  scheduler: ReminderScheduler;
}

interface SyncStep {
  reminder: Reminder;
  notifications: PlannedNotification[];
  /** How many more notifications the system holds after this step. */
  countChange: number;
}

function upsertReminder(reminders: Reminder[], reminder: Reminder): Reminder[] {
  if (!reminders.some(({ id }) => id === reminder.id)) return [...reminders, reminder];
  return reminders.map((other) => (other.id === reminder.id ? reminder : other));
}

async function cancelOrphans(
  scheduler: ReminderScheduler,
  scheduled: ScheduledNotification[],
  reminders: Reminder[],
): Promise<void> {
  for (const id of new Set(scheduled.map((notification) => notification.id))) {
    if (!reminders.some((reminder) => reminder.scheduledNotificationId === id)) await scheduler.cancel(id);
  }
}

/** Lists the reminders to reschedule. Those that free slots come first, so the system's limit is never passed. */
function planSteps(
  reminders: Reminder[],
  scheduled: ScheduledNotification[],
  changed: Reminder | undefined,
): SyncStep[] {
  const upcomingLists = reminders.map((reminder) => listUpcomingNotifications(reminder, Date.now()));
  const allowedLists = limitNotifications(upcomingLists);
  const steps = reminders.flatMap((reminder, index) => {
    const notifications = allowedLists[index] ?? [];
    const scheduledKinds = scheduled
      .filter(({ id }) => id === reminder.scheduledNotificationId)
      .map(({ kind }) => kind);
    // Only upcoming notifications are compared: Android can deliver late, and a pending one must not be cancelled.
    const isOutdated = upcomingLists[index]?.some(
      (notification) => notifications.includes(notification) !== scheduledKinds.includes(notification.kind),
    );
    if (reminder !== changed && !isOutdated) return [];
    return { reminder, notifications, countChange: notifications.length - scheduledKinds.length };
  });
  return steps.sort((a, b) => a.countChange - b.countChange);
}

/** Schedules, then stores, then cancels. If it stops midway, the stored reminder still has its notifications. */
async function applyStep(
  { storedReminders, scheduler }: SyncDependencies,
  { reminder, notifications }: SyncStep,
): Promise<void> {
  const scheduledNotificationId =
    notifications.length > 0 ? await scheduler.schedule(reminder, notifications) : undefined;
  await storedReminders.update((reminders) =>
    upsertReminder(reminders, { ...reminder, scheduledNotificationId }),
  );
  if (reminder.scheduledNotificationId) await scheduler.cancel(reminder.scheduledNotificationId);
}

/**
 * Makes the system's notifications match the stored reminders. If `changed` is given, it is stored too; it must
 * carry its previous `scheduledNotificationId`. Callers must not run two of these at once.
 */
export async function syncNotifications(dependencies: SyncDependencies, changed?: Reminder): Promise<void> {
  const { storedReminders, scheduler } = dependencies;
  const stored = await storedReminders.read();
  const scheduled = await scheduler.listScheduled();
  await cancelOrphans(scheduler, scheduled, stored);

  if (!(await scheduler.hasPermission())) {
    if (changed) await applyStep(dependencies, { reminder: changed, notifications: [], countChange: 0 });
    return;
  }
  try {
    for (const step of planSteps(changed ? upsertReminder(stored, changed) : stored, scheduled, changed)) {
      await applyStep(dependencies, step);
    }
  } catch (error) {
    await cancelOrphans(scheduler, await scheduler.listScheduled(), await storedReminders.read());
    throw error;
  }
}

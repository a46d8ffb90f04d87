import type { PlannedNotification, Reminder } from '@platetale/shared';

export interface ScheduledNotification {
  /** The id that `schedule` returned. */
  id: string;
  kind: string;
}

export interface ReminderScheduler {
  /** Schedules all of `notifications` and resolves to one new id that covers them. */
  schedule(reminder: Reminder, notifications: PlannedNotification[]): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Prompts if the system allows it, and resolves to whether notifications may be shown. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Lists what the system still holds. */
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Calls `listener` for each tapped notification, including one that launched the app. Returns its remover. */
  addOpenListener(listener: (registration: string) => void): () => void;
}

import { addToDate, formatDate, toUkInstant, type IsoDate } from '../calendar';
import { formatRegistration } from '../registration';
import { getPlannedFireTime } from './fireTime';
import type { Reminder } from './reminder';

/** iOS keeps 64. The other four leave room to schedule a replacement before its predecessor is cancelled. */
const MAX_SCHEDULED_NOTIFICATIONS = 60;

export interface PlannedNotification {
  kind: 'lead' | 'last-day' | 'next-year';
  fireAtMs: number;
  title: string;
  body: string;
}

/** Returns the first anniversary of the due date whose notification is still ahead. */
function getNextAnniversary(reminder: Reminder, nowMs: number): IsoDate {
  let yearCount = 1;
  while (getPlannedFireTime(addToDate(reminder.dueDate, yearCount, 'year'), reminder) <= nowMs)
    yearCount += 1;
  return addToDate(reminder.dueDate, yearCount, 'year');
}

function listAllNotifications(reminder: Reminder, nowMs: number): PlannedNotification[] {
  const { type, dueDate, vehicleLabel } = reminder;
  const subject = `${formatRegistration(reminder.registration)}: ${type}`;
  const sentenceStart = `The ${type === 'MOT' ? 'MOT' : 'tax'} for your ${vehicleLabel}`;
  const nextDueDate = getNextAnniversary(reminder, nowMs);
  const lastCoveredDate = type === 'MOT' ? dueDate : addToDate(dueDate, -1, 'day');

  const lead: PlannedNotification = {
    kind: 'lead',
    fireAtMs: Date.parse(reminder.fireAt),
    title: `${subject} due ${formatDate(dueDate, 'short')}`,
    body: `${sentenceStart} is due on ${formatDate(dueDate)}.`,
  };
  const nextYear: PlannedNotification = {
    kind: 'next-year',
    fireAtMs: getPlannedFireTime(nextDueDate, reminder),
    title: `${subject} probably due`,
    body: `${sentenceStart} is probably due around ${formatDate(nextDueDate)}. Open PlateTale to check.`,
  };
  if (!reminder.notifyOnLastDay) return [lead, nextYear];

  const lastDay: PlannedNotification = {
    kind: 'last-day',
    fireAtMs: toUkInstant(lastCoveredDate, reminder.notifyTime),
    title: `${subject} ends today`,
    body: `${sentenceStart} runs out at the end of ${formatDate(lastCoveredDate)}.`,
  };
  if (lastDay.fireAtMs === lead.fireAtMs) return [lead, nextYear];
  return [lead, lastDay, nextYear].sort((a, b) => a.fireAtMs - b.fireAtMs);
}

/** Returns the reminder's notifications that are still ahead, soonest first. */
export function listUpcomingNotifications(reminder: Reminder, nowMs: number): PlannedNotification[] {
  return reminder.enabled
    ? listAllNotifications(reminder, nowMs).filter(({ fireAtMs }) => fireAtMs > nowMs)
    : [];
}

/** Trims each reminder's list to fit the system's limit. Every list's first entry outranks any second one. */
export function limitNotifications(lists: PlannedNotification[][]): PlannedNotification[][] {
  const allowed = new Set(
    lists
      .flatMap((list) => list.map((notification, rank) => ({ notification, rank })))
      .sort((a, b) => a.rank - b.rank || a.notification.fireAtMs - b.notification.fireAtMs)
      .slice(0, MAX_SCHEDULED_NOTIFICATIONS)
      .map(({ notification }) => notification),
  );
  return lists.map((list) => list.filter((notification) => allowed.has(notification)));
}

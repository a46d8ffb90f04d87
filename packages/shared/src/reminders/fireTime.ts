import { addToDate, toUkDate, toUkInstant, type IsoDate } from '../calendar';
import type { ReminderFields } from './reminder';

/** How far ahead "at once" is scheduled, so that the time is still in the future when the system gets it. */
export const IMMEDIATE_DELAY_MS = 10_000;

type Timing = Pick<ReminderFields, 'leadDays' | 'notifyTime'>;

/** Subtracts calendar days and then attaches the time, so that a clock change cannot shift it. */
export function getPlannedFireTime(dueDate: IsoDate, { leadDays, notifyTime }: Timing): number {
  return toUkInstant(addToDate(dueDate, -leadDays, 'day'), notifyTime);
}

/** Returns the lead notification's time in epoch milliseconds, for a `dueDate` of today or later. */
export function resolveFireTime(dueDate: IsoDate, timing: Timing, nowMs: number): number {
  const earliestMs = nowMs + IMMEDIATE_DELAY_MS;
  const plannedMs = getPlannedFireTime(dueDate, timing);
  if (plannedMs > nowMs) return Math.max(plannedMs, earliestMs);

  const today = toUkDate(nowMs);
  const fireDate = dueDate > today ? addToDate(today, 1, 'day') : today;
  return Math.max(toUkInstant(fireDate, timing.notifyTime), earliestMs);
}

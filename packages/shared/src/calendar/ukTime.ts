import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';

import { countDaysBetween, formatDate, MS_PER_HOUR, toUtcDate, type IsoDate } from './dates';

dayjs.extend(timezone);

/**
 * Returns the UK's UTC offset in milliseconds. This is the only call to `.tz()`: during British Summer Time,
 * Hermes cannot parse the locale string that the plugin builds, and on iOS it mislabels the "1" of "GMT+1" as
 * another field. The offset survives both faults when it is requested on the hour and rounded.
 */
function getUkOffsetMs(epochMs: number): number {
  const hourStartMs = Math.floor(epochMs / MS_PER_HOUR) * MS_PER_HOUR;
  return Math.round(dayjs(hourStartMs).tz('Europe/London').utcOffset() / 60) * MS_PER_HOUR;
}

export function toUkDate(epochMs: number): IsoDate {
  // The offset lookup is slow on phones, and the offset changes the date only in the last UTC hour of a day.
  const offsetMs = new Date(epochMs).getUTCHours() === 23 ? getUkOffsetMs(epochMs) : 0;
  return toUtcDate(epochMs + offsetMs);
}

/** Returns the UK wall-clock time, `HH:mm`. */
export function toUkTime(epochMs: number): string {
  return dayjs.utc(epochMs + getUkOffsetMs(epochMs)).format('HH:mm');
}

/**
 * Converts a UK `date` and `time` (`HH:mm`) to epoch milliseconds. A time in the spring gap moves an hour
 * later, and a repeated autumn time resolves to its first occurrence.
 */
export function toUkInstant(date: IsoDate, time: string): number {
  const wallClockMs = dayjs.utc(`${date}T${time}`).valueOf();
  return wallClockMs - getUkOffsetMs(wallClockMs - MS_PER_HOUR);
}

/** Formats an instant in UK time: "2 Jan 2027, 10:42". */
export function formatInstant(epochMs: number): string {
  return `${formatDate(toUkDate(epochMs), 'short')}, ${toUkTime(epochMs)}`;
}

/** Formats an instant relative to `today`: "today, 10:42", "yesterday, 18:03" or "2 Jan 2027, 10:42". */
export function formatRelativeInstant(epochMs: number, today: IsoDate): string {
  const dayName = ['today', 'yesterday'][countDaysBetween(toUkDate(epochMs), today)];
  return dayName ? `${dayName}, ${toUkTime(epochMs)}` : formatInstant(epochMs);
}

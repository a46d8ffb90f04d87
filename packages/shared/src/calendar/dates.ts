import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar date, `YYYY-MM-DD`. Such strings compare in date order. */
export type IsoDate = string;

export const DAYS_PER_YEAR = 365.25;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export function toUtcDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns `end - start` in whole days. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}

/** Adds calendar units. A day that the target month lacks becomes that month's last day. */
export function addToDate(date: IsoDate, amount: number, unit: 'day' | 'month' | 'year'): IsoDate {
  return toUtcDate(dayjs.utc(date).add(amount, unit).valueOf());
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

const DATE_FORMATS = {
  long: 'D MMMM YYYY',
  short: 'D MMM YYYY',
  weekday: 'dddd D MMMM YYYY',
  dayMonth: 'D MMM',
  monthYear: 'MMMM YYYY',
} as const;

export function formatDate(date: IsoDate, style: keyof typeof DATE_FORMATS = 'long'): string {
  return dayjs.utc(date).format(DATE_FORMATS[style]);
}

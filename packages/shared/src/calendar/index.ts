export { addToDate, countDaysBetween, DAYS_PER_YEAR, formatDate, getYear, MS_PER_DAY } from './dates';
export type { IsoDate } from './dates';
export * from './ukTime';

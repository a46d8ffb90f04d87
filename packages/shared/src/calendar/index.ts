export {
  addToDate,
  countDaysBetween,
  DAYS_PER_YEAR,
  formatDate,
  getYear,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from './dates';
export type { IsoDate } from './dates';
export * from './ukTime';

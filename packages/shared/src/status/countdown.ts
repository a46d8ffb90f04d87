import { countDaysBetween, type IsoDate } from '../calendar';
import { formatCount } from '../format';
import type { Tone } from '../model';

const CAUTION_THRESHOLD_DAYS = 30;

export type DueType = 'MOT' | 'Tax';

export interface Countdown {
  /** Negative when overdue. */
  daysLeft: number;
  /** "40 days left", "Expires today", "Due today" or "Overdue by 3 days". */
  text: string;
  tone: Tone;
}

export function getCountdown(type: DueType, dueDate: IsoDate, today: IsoDate): Countdown {
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft < 0) return { daysLeft, text: `Overdue by ${formatCount(-daysLeft, 'day')}`, tone: 'bad' };
  // An MOT expiry is the last covered day; a tax due date is the first uncovered day.
  if (daysLeft === 0)
    return { daysLeft, text: type === 'MOT' ? 'Expires today' : 'Due today', tone: 'caution' };
  return {
    daysLeft,
    text: `${formatCount(daysLeft, 'day')} left`,
    tone: daysLeft <= CAUTION_THRESHOLD_DAYS ? 'caution' : 'good',
  };
}

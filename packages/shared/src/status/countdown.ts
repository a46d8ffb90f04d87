import { countDaysBetween, formatDate, type IsoDate } from '../calendar';
import { formatCount } from '../format';
import type { Explanation, Tone } from '../model';

const CAUTION_THRESHOLD_DAYS = 30;

export const DUE_TYPES = ['MOT', 'Tax'] as const;
export type DueType = (typeof DUE_TYPES)[number];

export interface Countdown {
  today: IsoDate;
  dueDate: IsoDate;
  /** Negative when overdue. */
  daysLeft: number;
  /** "40 days left", "Expires today", "Due today" or "Overdue by 3 days". */
  text: string;
  tone: Tone;
}

function describeDaysLeft(type: DueType, daysLeft: number): Pick<Countdown, 'text' | 'tone'> {
  if (daysLeft < 0) return { text: `Overdue by ${formatCount(-daysLeft, 'day')}`, tone: 'bad' };
  // An MOT expiry is the last covered day; a tax due date is the first uncovered day.
  if (daysLeft === 0) return { text: type === 'MOT' ? 'Expires today' : 'Due today', tone: 'caution' };
  return {
    text: `${formatCount(daysLeft, 'day')} left`,
    tone: daysLeft <= CAUTION_THRESHOLD_DAYS ? 'caution' : 'good',
  };
}

export function getCountdown(type: DueType, dueDate: IsoDate, today: IsoDate): Countdown {
  const daysLeft = countDaysBetween(today, dueDate);
  return { today, dueDate, daysLeft, ...describeDaysLeft(type, daysLeft) };
}

export function explainCountdown({ today, dueDate, text, tone }: Countdown): Explanation {
  return {
    title: 'Days left',
    summary: 'Whole days from today to the due date, in UK time.',
    rows: [
      { label: 'Today', value: formatDate(today) },
      { label: 'Due date', value: formatDate(dueDate) },
      { label: 'Result', value: text, tone },
    ],
    notes: ['An MOT covers its expiry date until midnight. Tax runs out the night before its due date.'],
  };
}

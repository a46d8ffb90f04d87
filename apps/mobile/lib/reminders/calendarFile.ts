import { addToDate, formatDate, formatRegistration, type IsoDate, type Reminder } from '@platetale/shared';
import { createEvent, type DateArray } from 'ics';

function toDateArray(date: IsoDate): DateArray {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8))];
}

/** Builds an all-day iCalendar event on the due date, with an alarm at the reminder's fire time. */
export function buildCalendarFile(reminder: Reminder): string {
  const { registration, type, dueDate } = reminder;
  const title = `${formatRegistration(registration)}: ${type} due`;
  // ics escapes LF and CRLF, but not a lone CR.
  const vehicleLabel = reminder.vehicleLabel.replace(/\r\n?/g, '\n');
  const { error, value } = createEvent({
    productId: 'PlateTale',
    // With the same uid and a higher sequence, a second import updates the event instead of duplicating it.
    uid: `${registration}-${type}@platetale`,
    sequence: Math.floor(Date.now() / 60_000),
    title,
    description: `${vehicleLabel}\n${type} due on ${formatDate(dueDate, 'weekday')}`,
    start: toDateArray(dueDate),
    end: toDateArray(addToDate(dueDate, 1, 'day')),
    transp: 'TRANSPARENT',
    alarms: [{ action: 'display', description: title, trigger: Date.parse(reminder.fireAt) }],
  });
  if (!value) throw new Error('ics.createEvent rejected the reminder', { cause: error });
  return value;
}

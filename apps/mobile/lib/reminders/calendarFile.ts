import {
  addToDate,
  formatDate,
  formatRegistration,
  MS_PER_MINUTE,
  toUkDate,
  toUkTime,
  type Reminder,
} from '@platetale/shared';
import { generateIcsCalendar, type IcsDuration, type IcsEvent } from 'ts-ics';

/** Returns the wall-clock time from the start of the due date to the fire time. */
function getAlarmOffset({ dueDate, fireAt }: Reminder): IcsDuration {
  const fireAtMs = Date.parse(fireAt);
  const offsetMs = Date.parse(`${toUkDate(fireAtMs)}T${toUkTime(fireAtMs)}:00Z`) - Date.parse(dueDate);
  return { before: offsetMs < 0, minutes: Math.abs(offsetMs) / MS_PER_MINUTE };
}

/** Builds an all-day iCalendar event on the due date, with an alarm at the reminder's fire time. */
export function buildCalendarFile(reminder: Reminder): string {
  const { registration, type, dueDate } = reminder;
  const summary = `${formatRegistration(registration)}: ${type} due`;
  // ts-ics escapes LF but not CR.
  const vehicleLabel = reminder.vehicleLabel.replace(/\r\n?/g, '\n');
  const event: IcsEvent = {
    // With the same uid and a higher sequence, a second import updates the event instead of duplicating it.
    uid: `${registration}-${type}@platetale`,
    sequence: Math.floor(Date.now() / MS_PER_MINUTE),
    stamp: { date: new Date() },
    summary,
    description: `${vehicleLabel}\n${type} due on ${formatDate(dueDate, 'weekday')}`,
    start: { type: 'DATE', date: new Date(dueDate) },
    end: { type: 'DATE', date: new Date(addToDate(dueDate, 1, 'day')) },
    timeTransparent: 'TRANSPARENT',
    alarms: [
      {
        action: 'DISPLAY',
        description: summary,
        trigger: { type: 'relative', value: getAlarmOffset(reminder) },
      },
    ],
  };
  return generateIcsCalendar({ version: '2.0', prodId: '-//PlateTale//Reminders//EN', events: [event] });
}

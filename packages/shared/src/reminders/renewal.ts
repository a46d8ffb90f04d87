import { addToDate, countDaysBetween, toUkDate, type IsoDate } from '../calendar';
import type { VehicleReport } from '../model';
import { getProviderResults, isDifferentVehicle } from '../report';
import { getMotDueDate, type DueType } from '../status';
import { getPlannedFireTime, resolveFireTime } from './fireTime';
import type { Reminder } from './reminder';

const REFRESH_WINDOW_DAYS = 60;

export function getOfficialDueDate(
  report: VehicleReport,
  type: DueType,
  today: IsoDate,
): IsoDate | undefined {
  if (type === 'MOT') return getMotDueDate(report, today);
  return report.vehicle.taxStatus === 'Taxed' ? report.vehicle.taxDueDate : undefined;
}

/** Returns the first day on which a pass keeps the anniversary of `expiryDate`: a month less a day before. */
export function getEarliestTestDate(expiryDate: IsoDate): IsoDate {
  return addToDate(addToDate(expiryDate, -1, 'month'), 1, 'day');
}

/** True when the vehicle may have been renewed, so its record is worth refreshing. */
export function isAwaitingRenewal(reminder: Reminder, today: IsoDate): boolean {
  return reminder.followsPlate && countDaysBetween(today, reminder.dueDate) <= REFRESH_WINDOW_DAYS;
}

function getRenewedFireTime(reminder: Reminder, dueDate: IsoDate, nowMs: number): number {
  const plannedMs = getPlannedFireTime(dueDate, reminder);
  const probableDueDate = addToDate(reminder.dueDate, 1, 'year');
  // The "probably due" notification is this date's lead notification, so a second one is not sent.
  const wasAnnounced =
    getPlannedFireTime(probableDueDate, reminder) <= nowMs &&
    Math.abs(countDaysBetween(probableDueDate, dueDate)) <= REFRESH_WINDOW_DAYS;
  return wasAnnounced || dueDate < toUkDate(nowMs) ? plannedMs : resolveFireTime(dueDate, reminder, nowMs);
}

/** Returns `reminder` brought up to date with a newly fetched `report`, or the same object if nothing changed. */
export function followRenewal(reminder: Reminder, report: VehicleReport, nowMs: number): Reminder {
  if (!reminder.followsPlate) return reminder;
  if (reminder.vehicleIdentity && isDifferentVehicle(reminder.vehicleIdentity, getProviderResults(report))) {
    return { ...reminder, followsPlate: false };
  }

  const today = toUkDate(nowMs);
  const officialDueDate = getOfficialDueDate(report, reminder.type, today);
  const hasOwnDateAhead = reminder.dueDate !== reminder.officialDueDate && reminder.dueDate >= today;
  if (!officialDueDate || officialDueDate <= reminder.dueDate || hasOwnDateAhead) return reminder;

  const fireAt = new Date(getRenewedFireTime(reminder, officialDueDate, nowMs)).toISOString();
  return { ...reminder, dueDate: officialDueDate, officialDueDate, fireAt };
}

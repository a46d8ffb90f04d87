import { countDaysBetween, DAYS_PER_YEAR, formatDate, type IsoDate } from '../calendar';
import { roundToOneDecimal } from '../format';
import type { Explanation, Vehicle } from '../model';

/** Returns the date that age counts from: first use, or else 1 July of the year of manufacture. */
export function getAgeStartDate(vehicle: Vehicle): IsoDate | undefined {
  if (vehicle.firstUsedDate) return vehicle.firstUsedDate;
  return vehicle.manufactureYear ? `${vehicle.manufactureYear}-07-01` : undefined;
}

/** Returns the age on `date` in years, to one decimal and never negative. */
export function getAgeYears(vehicle: Vehicle, date: IsoDate): number | undefined {
  const startDate = getAgeStartDate(vehicle);
  if (!startDate) return undefined;
  return roundToOneDecimal(Math.max(0, countDaysBetween(startDate, date)) / DAYS_PER_YEAR);
}

export function formatAge(ageYears: number): string {
  return `${ageYears.toFixed(1)} years`;
}

export function explainAge(vehicle: Vehicle, today: IsoDate): Explanation {
  const startDate = getAgeStartDate(vehicle);
  const ageYears = getAgeYears(vehicle, today);
  return {
    title: 'Age',
    summary:
      'The time since it was first used. Without that date, we count from 1 July of the year it was made.',
    rows: [
      { label: 'Counted from', value: startDate ? formatDate(startDate) : 'Not recorded' },
      { label: 'Today', value: formatDate(today) },
      { label: 'Age', value: ageYears === undefined ? 'Not recorded' : formatAge(ageYears) },
    ],
  };
}

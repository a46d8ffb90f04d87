import { countDaysBetween, DAYS_PER_YEAR, type IsoDate } from '../calendar';
import { roundToOneDecimal } from '../format';
import type { Vehicle } from '../model';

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

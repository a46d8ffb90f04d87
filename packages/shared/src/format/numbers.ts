import type { DistanceUnit, Settings } from '../model';

export const KM_PER_MILE = 1.609344;

const integerFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

export function convertToMiles(distance: number, unit: DistanceUnit): number {
  return unit === 'km' ? distance / KM_PER_MILE : distance;
}

export function convertFromMiles(miles: number, unit: DistanceUnit): number {
  return unit === 'km' ? miles * KM_PER_MILE : miles;
}

export function roundToOneDecimal(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Rounds to a whole number and groups thousands: "91,840". */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Converts `miles` to `unit` and formats the number alone: "91,840". */
export function formatDistanceValue(miles: number, unit: DistanceUnit): string {
  return formatInteger(convertFromMiles(miles, unit));
}

/** Converts `miles` to `unit` and formats it: "91,840 mi". */
export function formatDistance(miles: number, unit: DistanceUnit): string {
  return `${formatDistanceValue(miles, unit)} ${unit}`;
}

export function formatPounds(pounds: number): string {
  return `£${formatInteger(pounds)}`;
}

/** Formats a count with its noun: "1 day", "2 advisories". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** The baseline is stored in whole miles. This undoes that rounding for a figure typed as round kilometres. */
export function getBaselineMiles({ baselineAnnualMiles, unit }: Settings): number {
  const roundFigureMiles = convertToMiles(
    Math.round(convertFromMiles(baselineAnnualMiles, unit) / 100) * 100,
    unit,
  );
  return Math.round(roundFigureMiles) === baselineAnnualMiles ? roundFigureMiles : baselineAnnualMiles;
}

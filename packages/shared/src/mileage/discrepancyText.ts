import { formatDate } from '../calendar';
import { formatDistance, formatInteger } from '../format';
import type { DistanceUnit } from '../model';
import type { Discrepancy } from './discrepancies';

export const DISCREPANCY_TITLE = 'Possible mileage discrepancy';

/** Describes what the record shows and the likely cause, without accusing anyone. */
export function describeDiscrepancy(
  { cause, reading, neighbour, isUnconfirmed }: Discrepancy,
  unit: DistanceUnit,
): string {
  const month = formatDate(reading.date, 'monthYear');
  const change = formatDistance(Math.abs(reading.miles - neighbour.miles), unit);
  switch (cause) {
    case 'retest-slip':
      return `Fell by ${change} at a retest in ${month}, most likely a typing slip.`;
    case 'wrong-unit':
      return `The ${formatInteger(reading.recordedValue)} ${reading.recordedUnit} recorded in ${month} fits once miles and km are swapped.`;
    case 'outlier':
      return `One reading, ${formatDistance(reading.miles, unit)} in ${month}, is out of line and was probably mistyped.`;
    case 'rollover':
      return `Fell by ${change} in ${month}, as a five-digit odometer does when it passes 99,999.`;
    case 'lasting-jump':
      return `Rose by ${change} in ${month}, too fast to have been driven, as after an odometer change.`;
    case 'lasting-drop':
      return isUnconfirmed
        ? `Fell by ${change} in ${month}, with no later reading yet to explain it.`
        : `Fell by ${change} in ${month} and carried on from the lower figure.`;
  }
}

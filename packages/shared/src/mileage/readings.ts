import { countDaysBetween, type IsoDate } from '../calendar';
import type { TestHistory } from '../history';
import type { DistanceUnit } from '../model';

/** The largest fall within one visit that counts as a retest slip. */
export const RETEST_TOLERANCE_MILES = 500;
const MAX_MILES_PER_DAY = 300;

export interface MileagePoint {
  date: IsoDate;
  miles: number;
}

export interface Reading extends MileagePoint {
  testId: string;
  visitIndex: number;
  recordedValue: number;
  recordedUnit: DistanceUnit;
}

/** Consecutive readings of one visit that agree. A tester often copies a wrong figure to the retest. */
export interface ReadingGroup {
  first: Reading;
  last: Reading;
  readings: Reading[];
}

/** Returns the dated readings, oldest first. */
export function listReadings(history: TestHistory): Reading[] {
  return history.visits.flatMap((visit, visitIndex) =>
    visit.tests.flatMap(({ id, date, miles, odometerValue = 0, odometerUnit = 'mi' }) =>
      miles === undefined
        ? []
        : { testId: id, date, miles, visitIndex, recordedValue: odometerValue, recordedUnit: odometerUnit },
    ),
  );
}

function agreesWith(previous: Reading, reading: Reading): boolean {
  if (previous.visitIndex !== reading.visitIndex) return false;
  const change = reading.miles - previous.miles;
  const maxRise = RETEST_TOLERANCE_MILES + MAX_MILES_PER_DAY * countDaysBetween(previous.date, reading.date);
  return change >= -RETEST_TOLERANCE_MILES && change <= maxRise;
}

export function groupReadings(readings: Reading[]): ReadingGroup[] {
  const groups: ReadingGroup[] = [];
  for (const reading of readings) {
    const group = groups.at(-1);
    if (group && agreesWith(group.last, reading)) {
      group.readings.push(reading);
      group.last = reading;
    } else {
      groups.push({ first: reading, last: reading, readings: [reading] });
    }
  }
  return groups;
}

import { countDaysBetween, DAYS_PER_YEAR } from '../calendar';
import { DEFAULT_SETTINGS } from '../model';
import type { MileagePoint, ReadingGroup } from './readings';

/** Rates are floored at this many miles a year, so that a rarely driven vehicle gives no extreme ratios. */
const MIN_ANNUAL_RATE = 1000;
const MIN_INTERVAL_DAYS = 90;
const NEIGHBOUR_INTERVAL_COUNT = 3;

/** Fixed, so that the user's baseline setting never changes a discrepancy. */
export const NATIONAL_ANNUAL_RATE = DEFAULT_SETTINGS.baselineAnnualMiles;
const NATIONAL_RATE_WEIGHT = 0.1;

const IMPOSSIBLE_RISE = { minMiles: 3000, minAnnualRate: 100_000, minUsualMultiple: 3 };

/** The groups of readings, oldest first, and the zero reading on the day of first use. */
export interface Timeline {
  origin?: MileagePoint;
  groups: ReadingGroup[];
}

export function getAnnualRate(start: MileagePoint, end: MileagePoint): number {
  return ((end.miles - start.miles) * DAYS_PER_YEAR) / Math.max(1, countDaysBetween(start.date, end.date));
}

/** Returns how many times larger the greater rate is than the lesser: 1 when they are equal. */
export function getRateRatio(rate: number, otherRate: number): number {
  const ratio = Math.max(rate, MIN_ANNUAL_RATE) / Math.max(otherRate, MIN_ANNUAL_RATE);
  return Math.max(ratio, 1 / ratio);
}

export function getPointBefore({ origin, groups }: Timeline, index: number): MileagePoint | undefined {
  return index === 0 ? origin : groups[index - 1]?.last;
}

/**
 * Returns the vehicle's usual annual rate around the group at `index`: the geometric mean of the nearby rising
 * intervals, excluding the group's own two. The weight halves with each step away from the group.
 */
export function getUsualRate(timeline: Timeline, index: number): number {
  let weightSum = NATIONAL_RATE_WEIGHT;
  let logSum = NATIONAL_RATE_WEIGHT * Math.log(NATIONAL_ANNUAL_RATE);
  for (let offset = 1; offset <= NEIGHBOUR_INTERVAL_COUNT; offset += 1) {
    for (const endIndex of [index - offset, index + 1 + offset]) {
      const start = getPointBefore(timeline, endIndex);
      const end = timeline.groups[endIndex]?.first;
      if (!start || !end || end.miles < start.miles) continue;
      if (countDaysBetween(start.date, end.date) < MIN_INTERVAL_DAYS) continue;
      const weight = 0.5 ** (offset - 1);
      weightSum += weight;
      // The cap stops a second wrong reading nearby from dominating the mean.
      const rate = Math.min(getAnnualRate(start, end), IMPOSSIBLE_RISE.minAnnualRate);
      logSum += weight * Math.log(Math.max(MIN_ANNUAL_RATE, rate));
    }
  }
  return Math.exp(logSum / weightSum);
}

export function isImpossibleRise(start: MileagePoint, end: MileagePoint, usualRate: number): boolean {
  const { minMiles, minAnnualRate, minUsualMultiple } = IMPOSSIBLE_RISE;
  return (
    end.miles - start.miles >= minMiles &&
    getAnnualRate(start, end) > Math.max(minAnnualRate, usualRate * minUsualMultiple)
  );
}

import { convertToMiles } from '../format';
import type { Tone, Vehicle } from '../model';
import { getAgeStartDate } from '../vehicle';
import { findOutlier } from './outliers';
import { getAnnualRate, getUsualRate, isImpossibleRise, type Timeline } from './rates';
import { groupReadings, type Reading, type ReadingGroup } from './readings';
import { findMislabelledRuns } from './unitErrors';

const ROLLOVER = { limit: 100_000, lastFirstUseDate: '1999-12-31', maxUsualMultiple: 3 };

const TONES = {
  'retest-slip': 'neutral',
  'wrong-unit': 'caution',
  outlier: 'caution',
  rollover: 'caution',
  'lasting-jump': 'caution',
  'lasting-drop': 'bad',
} as const satisfies Record<string, Tone>;

export interface Discrepancy {
  cause: keyof typeof TONES;
  tone: (typeof TONES)[keyof typeof TONES];
  /** The reading that is flagged. */
  reading: Reading;
  /** The reading that it is compared with: the one before it, or for a first reading the one after. */
  neighbour: Reading;
  /** Readings that charts and averages leave out. */
  excludedReadings: Reading[];
  /** True for a drop that no later reading confirms or corrects yet. */
  isUnconfirmed?: boolean;
}

export interface MileageRecord {
  /** The readings that are not set aside, oldest first. */
  acceptedReadings: Reading[];
  /** Oldest first. */
  discrepancies: Discrepancy[];
}

function createStepDiscrepancy(
  cause: Discrepancy['cause'],
  previous: Reading,
  reading: Reading,
): Discrepancy {
  return { cause, tone: TONES[cause], reading, neighbour: previous, excludedReadings: [] };
}

/** Removes `count` groups from `timeline` at `index` and returns the discrepancy that records the removal. */
function excludeGroups(
  timeline: Timeline,
  index: number,
  count: number,
  cause: Discrepancy['cause'],
): Discrepancy[] {
  const excludedReadings = timeline.groups.splice(index, count).flatMap((group) => group.readings);
  const neighbour = timeline.groups[index - 1]?.last ?? timeline.groups[index]?.first;
  const [reading] = excludedReadings;
  return reading && neighbour ? [{ cause, tone: TONES[cause], reading, neighbour, excludedReadings }] : [];
}

function excludeMislabelledRuns(timeline: Timeline): Discrepancy[] {
  return findMislabelledRuns(timeline).flatMap((run) => {
    const index = timeline.groups.findIndex((group) => group === run[0]);
    return excludeGroups(timeline, index, run.length, 'wrong-unit');
  });
}

function excludeOutliers(timeline: Timeline, step: 'fall' | 'rise'): Discrepancy[] {
  const discrepancies: Discrepancy[] = [];
  let index = 1;
  while (index < timeline.groups.length) {
    const outlier = findOutlier(timeline, index, step);
    if (outlier) discrepancies.push(...excludeGroups(timeline, outlier.index, 1, outlier.cause));
    else index += 1;
  }
  return discrepancies;
}

/** Returns the distance that the odometer lost at a lasting drop or a rollover, and otherwise 0. */
export function getLostMiles({ cause, reading, neighbour }: Discrepancy): number {
  if (cause === 'rollover') return convertToMiles(ROLLOVER.limit, reading.recordedUnit);
  return cause === 'lasting-drop' ? neighbour.miles - reading.miles : 0;
}

function isRollover(timeline: Timeline, previous: Reading, reading: Reading, usualRate: number): boolean {
  const { limit, lastFirstUseDate, maxUsualMultiple } = ROLLOVER;
  if (previous.recordedValue >= limit || (timeline.origin?.date ?? '') > lastFirstUseDate) return false;
  const unwrapped = {
    date: reading.date,
    miles: reading.miles + convertToMiles(limit, reading.recordedUnit),
  };
  return getAnnualRate(previous, unwrapped) <= usualRate * maxUsualMultiple;
}

/** Classifies the falls and impossible rises that no single wrong reading explains. */
function findLastingSteps(timeline: Timeline): Discrepancy[] {
  return timeline.groups.flatMap(({ first: reading }, index) => {
    const previous = timeline.groups[index - 1]?.last;
    if (!previous) return [];
    const usualRate = getUsualRate(timeline, index);
    if (reading.miles < previous.miles) {
      const cause = isRollover(timeline, previous, reading, usualRate) ? 'rollover' : 'lasting-drop';
      return {
        ...createStepDiscrepancy(cause, previous, reading),
        isUnconfirmed: index === timeline.groups.length - 1,
      };
    }
    return isImpossibleRise(previous, reading, usualRate)
      ? createStepDiscrepancy('lasting-jump', previous, reading)
      : [];
  });
}

function findRetestSlips({ readings }: ReadingGroup): Discrepancy[] {
  return readings.flatMap((reading, index) => {
    const previous = readings[index - 1];
    return previous && reading.miles < previous.miles
      ? createStepDiscrepancy('retest-slip', previous, reading)
      : [];
  });
}

/** Flags every fall and impossible rise in `readings` (oldest first) with its most likely cause. */
export function checkReadings(readings: Reading[], vehicle: Vehicle): MileageRecord {
  const startDate = getAgeStartDate(vehicle);
  const timeline: Timeline = {
    origin: startDate ? { date: startDate, miles: 0 } : undefined,
    groups: groupReadings(readings),
  };
  // Each step sees the timeline without the readings that earlier steps removed.
  const discrepancies = [
    ...excludeMislabelledRuns(timeline),
    ...excludeOutliers(timeline, 'fall'),
    ...excludeOutliers(timeline, 'rise'),
    ...findLastingSteps(timeline),
    ...timeline.groups.flatMap(findRetestSlips),
  ];
  return {
    acceptedReadings: timeline.groups.flatMap((group) => group.readings),
    discrepancies: discrepancies.sort((a, b) => a.reading.visitIndex - b.reading.visitIndex),
  };
}

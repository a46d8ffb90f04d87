import { countDaysBetween, getYear } from '../calendar';
import type { Discrepancy, MileageRecord } from './discrepancies';
import type { Reading } from './readings';

const LAST_YEAR_SPAN_DAYS = { min: 180, target: 365, max: 550 };
const TONE_RANKS = { neutral: 0, caution: 1, bad: 2 };

export interface YearMileage {
  year: number;
  /** Absent when no distance can be assigned to the year. */
  miles?: number;
  discrepancy?: Discrepancy;
}

export interface LastYearMileage {
  /** Scaled to 365 days. */
  miles: number;
  start: Reading;
  end: Reading;
}

/** Returns the discrepancy with the strongest tone, and among those the latest. */
export function selectWorstDiscrepancy(discrepancies: Discrepancy[]): Discrepancy | undefined {
  return [...discrepancies].sort((a, b) => TONE_RANKS[a.tone] - TONE_RANKS[b.tone]).at(-1);
}

/** Returns the accepted readings whose difference from the previous one is not a distance driven. */
export function listDiscontinuities({ discrepancies }: MileageRecord): Reading[] {
  return discrepancies
    .filter(({ cause }) => cause === 'lasting-drop' || cause === 'lasting-jump' || cause === 'rollover')
    .map(({ reading }) => reading);
}

function sumMilesByYear(record: MileageRecord): Map<number, number> {
  const discontinuities = new Set(listDiscontinuities(record));
  const milesByYear = new Map<number, number>();
  const measuredYears = new Set<number>();
  record.acceptedReadings.forEach((reading, index) => {
    const previous = record.acceptedReadings[index - 1];
    if (!previous || reading.miles < previous.miles || discontinuities.has(reading)) return;
    const year = getYear(reading.date);
    milesByYear.set(year, (milesByYear.get(year) ?? 0) + reading.miles - previous.miles);
    if (reading.visitIndex !== previous.visitIndex) measuredYears.add(year);
  });
  // The few miles between a failure and its retest would read as a year of no use.
  return new Map([...milesByYear].filter(([year]) => measuredYears.has(year)));
}

/** Assigns each rise to the year of its later reading. Returns consecutive years, oldest first. */
export function listMilesPerYear(record: MileageRecord): YearMileage[] {
  const milesByYear = sumMilesByYear(record);
  const years = [...milesByYear.keys(), ...record.discrepancies.map(({ reading }) => getYear(reading.date))];
  if (years.length === 0) return [];

  const firstYear = Math.min(...years);
  return Array.from({ length: Math.max(...years) - firstYear + 1 }, (_, offset) => {
    const year = firstYear + offset;
    const discrepancies = record.discrepancies.filter(({ reading }) => getYear(reading.date) === year);
    return { year, miles: milesByYear.get(year), discrepancy: selectWorstDiscrepancy(discrepancies) };
  });
}

export function getLastYearMileage(record: MileageRecord): LastYearMileage | undefined {
  const end = record.acceptedReadings.at(-1);
  if (!end) return undefined;

  const { min, target, max } = LAST_YEAR_SPAN_DAYS;
  const [closest] = record.acceptedReadings
    .map((start, index) => ({ start, index, dayCount: countDaysBetween(start.date, end.date) }))
    .filter(({ dayCount }) => dayCount >= min && dayCount <= max)
    .sort((a, b) => Math.abs(a.dayCount - target) - Math.abs(b.dayCount - target));
  if (!closest) return undefined;

  const { start, index, dayCount } = closest;
  const spannedReadings = record.acceptedReadings.slice(index + 1);
  if (listDiscontinuities(record).some((reading) => spannedReadings.includes(reading))) return undefined;
  return { miles: (Math.max(0, end.miles - start.miles) * target) / dayCount, start, end };
}

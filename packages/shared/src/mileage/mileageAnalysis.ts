import { formatDistance } from '../format';
import type { TestHistory } from '../history';
import type { AnalysisOptions, Tone, Vehicle } from '../model';
import { getAgeYears } from '../vehicle';
import {
  getLastYearMileage,
  listMilesPerYear,
  selectWorstDiscrepancy,
  type LastYearMileage,
  type YearMileage,
} from './annualMileage';
import { checkReadings, getLostMiles, type Discrepancy, type MileageRecord } from './discrepancies';
import { listReadings, type Reading } from './readings';

export const NOT_ENOUGH_DATA = 'Not enough data';
export const AVERAGE_PERCENT_RANGE = { min: 80, max: 120 };

export interface MileageComparison {
  actualMiles: number;
  expectedMiles: number;
  /** Actual ÷ expected, as a whole percentage. */
  percent: number;
  label: 'Low' | 'Average' | 'High';
  tone: Tone;
}

export interface MileageAnalysis extends MileageRecord {
  /** Every dated reading, oldest first. */
  readings: Reading[];
  /** The most recent reading that is not set aside. */
  latestReading?: Reading;
  /** The least distance covered, when the odometer has lost some to a lasting drop or a rollover. */
  minimumMiles?: number;
  worstDiscrepancy?: Discrepancy;
  lifetime?: MileageComparison;
  lastYear?: LastYearMileage & MileageComparison;
  years: YearMileage[];
  /** Lines that stop the lifetime comparison from misleading. */
  caveats: { text: string; tone: Tone }[];
}

function compareMileage(
  actualMiles: number,
  expectedMiles: number,
  isUnderstated = false,
): MileageComparison {
  const percent = Math.round((actualMiles * 100) / expectedMiles);
  const figures = { actualMiles, expectedMiles, percent };
  if (percent > AVERAGE_PERCENT_RANGE.max) return { ...figures, label: 'High', tone: 'caution' };
  const label = percent < AVERAGE_PERCENT_RANGE.min ? 'Low' : 'Average';
  return { ...figures, label, tone: isUnderstated ? 'neutral' : 'good' };
}

export function formatComparison({ label, percent }: MileageComparison): string {
  return `${label} · ${percent}%`;
}

function listCaveats(
  { readings, latestReading, minimumMiles, worstDiscrepancy, lifetime }: Omit<MileageAnalysis, 'caveats'>,
  vehicle: Vehicle,
  { unit, baselineAnnualMiles }: AnalysisOptions,
): MileageAnalysis['caveats'] {
  if (!latestReading) return [];
  const caveats: MileageAnalysis['caveats'] = [];
  if (minimumMiles && worstDiscrepancy) {
    const distance = formatDistance(minimumMiles, unit).replace(/mi$/, 'miles');
    caveats.push({ text: `At least ${distance} covered`, tone: worstDiscrepancy.tone });
  }
  if (latestReading !== readings.at(-1)) {
    caveats.push({ text: 'A later reading looks wrong and is left out.', tone: 'caution' });
  }
  const ageAtReading = getAgeYears(vehicle, latestReading.date);
  const labelAtReading =
    ageAtReading && compareMileage(latestReading.miles, ageAtReading * baselineAnnualMiles).label;
  if (labelAtReading && labelAtReading !== lifetime?.label) {
    caveats.push({
      text: `For its age on the day of that reading, this was ${labelAtReading}.`,
      tone: 'neutral',
    });
  }
  return caveats;
}

export function analyseMileage(
  history: TestHistory,
  vehicle: Vehicle,
  options: AnalysisOptions,
): MileageAnalysis {
  const { today, baselineAnnualMiles } = options;
  const readings = listReadings(history);
  const record = checkReadings(readings, vehicle);
  const latestReading = record.acceptedReadings.at(-1);
  const lostMiles = record.discrepancies.reduce((sum, discrepancy) => sum + getLostMiles(discrepancy), 0);
  const expectedMiles = Math.round((getAgeYears(vehicle, today) ?? 0) * baselineAnnualMiles);
  const lastYear = getLastYearMileage(record);

  const figures = {
    ...record,
    readings,
    latestReading,
    minimumMiles: latestReading && lostMiles > 0 ? latestReading.miles + lostMiles : undefined,
    worstDiscrepancy: selectWorstDiscrepancy(record.discrepancies),
    lifetime:
      latestReading && expectedMiles > 0
        ? compareMileage(latestReading.miles, expectedMiles, lostMiles > 0)
        : undefined,
    lastYear: lastYear && { ...lastYear, ...compareMileage(lastYear.miles, baselineAnnualMiles) },
    years: listMilesPerYear(record),
  };
  return { ...figures, caveats: listCaveats(figures, vehicle, options) };
}

import { countDaysBetween, DAYS_PER_YEAR, formatDate } from '../calendar';
import { formatDistance } from '../format';
import type { AnalysisOptions, LabelledValue, Tone, Vehicle } from '../model';
import { getAgeYears } from '../vehicle';
import type { MileageAnalysis } from './mileageAnalysis';

const PLAUSIBLE_USE = { minMultiple: 1 / 3, maxMultiple: 2 };
/** Adverts often round to the nearest thousand. */
const ROUNDING_MILES = 1000;

export interface AdvertCheck {
  verdict: 'below' | 'low' | 'in-line' | 'high';
  tone: Tone;
  title: string;
  detail: string;
  rows: LabelledValue[];
}

/** Returns the miles a year over the vehicle's life up to its latest reading. */
export function getLifetimeRate(
  { latestReading, minimumMiles }: MileageAnalysis,
  vehicle: Vehicle,
): number | undefined {
  const ageYears = latestReading && getAgeYears(vehicle, latestReading.date);
  return latestReading && ageYears && ageYears >= 1
    ? (minimumMiles ?? latestReading.miles) / ageYears
    : undefined;
}

function classifyIncrease(
  increase: number,
  expectedIncrease: number,
  { unit }: AnalysisOptions,
): Omit<AdvertCheck, 'rows'> {
  if (Math.round(increase) < 0) {
    const mayBeRounded = increase > -ROUNDING_MILES;
    const advice = mayBeRounded
      ? 'The advert may be rounded down, so check the dashboard.'
      : 'Ask the seller why.';
    return {
      verdict: 'below',
      tone: mayBeRounded ? 'caution' : 'bad',
      title: 'Below the last MOT reading',
      detail: `That is ${formatDistance(-increase, unit)} less than the MOT recorded. ${advice}`,
    };
  }
  const figures = `That is ${formatDistance(Math.max(0, increase), unit)} since the last MOT reading, where its own rate suggests about ${formatDistance(expectedIncrease, unit)}.`;
  if (increase < expectedIncrease * PLAUSIBLE_USE.minMultiple - ROUNDING_MILES / 2) {
    return {
      verdict: 'low',
      tone: 'caution',
      title: 'Lower than expected',
      detail: `${figures} Ask whether it has been standing.`,
    };
  }
  if (increase > expectedIncrease * PLAUSIBLE_USE.maxMultiple + ROUNDING_MILES) {
    return {
      verdict: 'high',
      tone: 'caution',
      title: 'Higher than expected',
      detail: `${figures} Ask how it has been used.`,
    };
  }
  return { verdict: 'in-line', tone: 'good', title: 'In line with its history', detail: figures };
}

/** Compares `advertisedMiles` with the last reading and the vehicle's own rate. Needs at least one reading. */
export function checkAdvertisedMileage(
  advertisedMiles: number,
  mileage: MileageAnalysis,
  vehicle: Vehicle,
  options: AnalysisOptions,
): AdvertCheck | undefined {
  const { latestReading, minimumMiles } = mileage;
  if (!latestReading) return undefined;

  const { today, unit } = options;
  const annualRate =
    mileage.lastYear?.miles ?? getLifetimeRate(mileage, vehicle) ?? options.baselineAnnualMiles;
  const expectedIncrease =
    (annualRate * Math.max(0, countDaysBetween(latestReading.date, today))) / DAYS_PER_YEAR;
  const result = classifyIncrease(advertisedMiles - latestReading.miles, expectedIncrease, options);
  const rows = [
    {
      label: `MOT on ${formatDate(latestReading.date, 'short')}`,
      value: formatDistance(latestReading.miles, unit),
    },
    { label: 'Its rate a year', value: formatDistance(annualRate, unit) },
    { label: 'Likely reading today', value: formatDistance(latestReading.miles + expectedIncrease, unit) },
  ];
  if (!minimumMiles) return { ...result, rows };

  const lostDistance = formatDistance(minimumMiles - latestReading.miles, unit);
  return {
    ...result,
    rows,
    tone: result.tone === 'good' ? 'caution' : result.tone,
    detail: `${result.detail} The odometer fell earlier, so the true total is at least ${lostDistance} higher.`,
  };
}

import { countDaysBetween, formatDate } from '../calendar';
import { formatCount, formatDistance } from '../format';
import {
  describeDiscrepancy,
  DISCREPANCY_TITLE,
  getAnnualRate,
  getLifetimeRate,
  listDiscontinuities,
  type Discrepancy,
} from '../mileage';
import type { FindingSeverity } from '../model';
import type { FindingContext, FindingDraft } from './context';

/** Multiples of the yearly baseline. */
const HEAVY_USE = { lifetimeNote: 1.5, lifetimeCaution: 2, period: 3 };
const MIN_HEAVY_PERIOD_DAYS = 180;
const HEAVY_USE_QUESTION = 'Was it a taxi, hire or company vehicle, and was it serviced on time?';

const SEVERITIES: Record<Discrepancy['tone'], FindingSeverity> = {
  bad: 'serious',
  caution: 'caution',
  neutral: 'note',
};

/** Gives one finding for each cause, described by its latest occurrence. */
export function findMileageDiscrepancies({ mileage, options }: FindingContext): FindingDraft[] {
  const latestByCause = new Map(mileage.discrepancies.map((discrepancy) => [discrepancy.cause, discrepancy]));
  return [...latestByCause.values()].map((latest) => {
    const occurrences = mileage.discrepancies.filter(({ cause }) => cause === latest.cause);
    const earlierText =
      occurrences.length > 1 ? ` (as at ${formatCount(occurrences.length - 1, 'earlier test')})` : '';
    return {
      kind: 'mileage-discrepancy',
      severity: SEVERITIES[latest.tone],
      title: DISCREPANCY_TITLE,
      detail: describeDiscrepancy(latest, options.unit).replace(/\.$/, `${earlierText}.`),
      sellerQuestion: latest.cause.startsWith('lasting')
        ? 'Was the instrument panel replaced, and do the service records show the true mileage?'
        : 'Do the service records confirm the mileage around that date?',
      testIds: occurrences.flatMap(({ reading, neighbour, excludedReadings }) =>
        [neighbour, reading, ...excludedReadings].map(({ testId }) => testId),
      ),
      date: latest.reading.date,
    };
  });
}

function formatAnnualRate(annualRate: number, { options }: FindingContext): string {
  const multiple = (annualRate / options.baselineAnnualMiles).toFixed(1);
  return `${formatDistance(annualRate, options.unit)} a year, ${multiple} times the average`;
}

function findHeavyPeriod(context: FindingContext): FindingDraft[] {
  const { mileage, options, recentFromDate } = context;
  const discontinuities = new Set(listDiscontinuities(mileage));
  const [heaviest] = mileage.acceptedReadings
    .flatMap((end, index) => {
      const start = mileage.acceptedReadings[index - 1];
      if (
        !start ||
        discontinuities.has(end) ||
        countDaysBetween(start.date, end.date) < MIN_HEAVY_PERIOD_DAYS
      )
        return [];
      return { start, end, annualRate: getAnnualRate(start, end) };
    })
    .sort((a, b) => b.annualRate - a.annualRate);
  if (!heaviest || heaviest.annualRate < options.baselineAnnualMiles * HEAVY_USE.period) return [];

  const { start, end, annualRate } = heaviest;
  return [
    {
      kind: 'heavy-use',
      severity: end.date >= recentFromDate ? 'caution' : 'note',
      title: 'A spell of heavy use',
      detail: `From ${formatDate(start.date, 'monthYear')} to ${formatDate(end.date, 'monthYear')} it averaged ${formatAnnualRate(annualRate, context)}.`,
      sellerQuestion: HEAVY_USE_QUESTION,
      testIds: [start.testId, end.testId],
      date: end.date,
    },
  ];
}

export function findHeavyUse(context: FindingContext): FindingDraft[] {
  const { latestReading } = context.mileage;
  const annualRate = getLifetimeRate(context.mileage, context.vehicle) ?? 0;
  const multiple = annualRate / context.options.baselineAnnualMiles;
  if (!latestReading || multiple < HEAVY_USE.lifetimeNote) return findHeavyPeriod(context);
  return [
    {
      kind: 'heavy-use',
      severity: multiple >= HEAVY_USE.lifetimeCaution ? 'caution' : 'note',
      title: 'Heavy use',
      detail: `Over its life it has averaged ${formatAnnualRate(annualRate, context)}.`,
      sellerQuestion: HEAVY_USE_QUESTION,
      testIds: [latestReading.testId],
      date: latestReading.date,
    },
  ];
}

import { countDaysBetween, formatDate } from '../calendar';
import { formatCount, formatDistance } from '../format';
import type { AnalysisOptions, DistanceUnit, Explanation, LabelledValue } from '../model';
import { formatAge } from '../vehicle';
import { describeDiscrepancy } from './discrepancyText';
import { AVERAGE_PERCENT_RANGE, formatComparison, type MileageAnalysis } from './mileageAnalysis';
import type { Reading } from './readings';

const LABEL_NOTE = `Under ${AVERAGE_PERCENT_RANGE.min}% is Low and over ${AVERAGE_PERCENT_RANGE.max}% is High. You can change the yearly average in Settings.`;

function toReadingRow(reading: Reading, unit: DistanceUnit): LabelledValue {
  return {
    label: `Reading on ${formatDate(reading.date, 'short')}`,
    value: formatDistance(reading.miles, unit),
  };
}

export function explainLifetimeMileage(
  mileage: MileageAnalysis,
  { unit, baselineAnnualMiles }: AnalysisOptions,
): Explanation {
  const { latestReading, lifetime, minimumMiles } = mileage;
  const heading = {
    title: 'Mileage against average',
    summary: "The latest MOT reading, compared with the vehicle's age multiplied by the yearly average.",
  };
  if (!latestReading || !lifetime)
    return { ...heading, rows: [], notes: ["This needs a reading and the vehicle's age."] };
  return {
    ...heading,
    rows: [
      { label: 'Age today', value: formatAge(lifetime.expectedMiles / baselineAnnualMiles) },
      { label: 'Yearly average', value: formatDistance(baselineAnnualMiles, unit) },
      { label: 'Expected', value: formatDistance(lifetime.expectedMiles, unit) },
      toReadingRow(latestReading, unit),
      { label: 'Reading ÷ expected', value: formatComparison(lifetime), tone: lifetime.tone },
    ],
    notes: minimumMiles
      ? [
          `The odometer has lost ${formatDistance(minimumMiles - latestReading.miles, unit)}, so the true total is at least ${formatDistance(minimumMiles, unit)}.`,
          LABEL_NOTE,
        ]
      : [LABEL_NOTE],
  };
}

export function explainLastYearMileage(
  { lastYear }: MileageAnalysis,
  { unit }: AnalysisOptions,
): Explanation {
  const heading = {
    title: 'Last 12 months',
    summary: 'The latest reading minus the one closest to a year before it, scaled to 365 days.',
  };
  if (!lastYear) {
    return {
      ...heading,
      rows: [],
      notes: ['This needs two readings 180 to 550 days apart, with no unexplained drop between them.'],
    };
  }
  return {
    ...heading,
    rows: [
      toReadingRow(lastYear.start, unit),
      toReadingRow(lastYear.end, unit),
      {
        label: 'Time between',
        value: formatCount(countDaysBetween(lastYear.start.date, lastYear.end.date), 'day'),
      },
      { label: 'Scaled to 365 days', value: formatDistance(lastYear.miles, unit) },
      { label: 'Yearly average', value: formatDistance(lastYear.expectedMiles, unit) },
      { label: 'Against the average', value: formatComparison(lastYear), tone: lastYear.tone },
    ],
    notes: [LABEL_NOTE],
  };
}

/** The bar chart as text. */
export function explainMilesPerYear(
  { years, discrepancies }: MileageAnalysis,
  unit: DistanceUnit,
): Explanation {
  return {
    title: unit === 'mi' ? 'Miles per year' : 'Kilometres per year',
    summary:
      'Each rise between two readings counts in the year of the later one. A year with no test has no bar, and its distance falls in the next.',
    rows: years.map(({ year, miles, discrepancy }) => {
      const missingText = discrepancy ? 'Left out' : 'No reading';
      return {
        label: String(year),
        value: miles === undefined ? missingText : formatDistance(miles, unit),
        tone: discrepancy?.tone,
      };
    }),
    notes: discrepancies.map((discrepancy) => describeDiscrepancy(discrepancy, unit)),
  };
}

/** The line chart as text. */
export function explainOdometerReadings(
  { readings, discrepancies }: MileageAnalysis,
  unit: DistanceUnit,
): Explanation {
  const tonesByReading = new Map(discrepancies.map(({ reading, tone }) => [reading, tone]));
  return {
    title: 'Odometer over time',
    summary:
      'Every MOT reading by date. The dashed line is what a vehicle of this age would show at the yearly average.',
    rows: readings.map((reading) => ({ ...toReadingRow(reading, unit), tone: tonesByReading.get(reading) })),
    notes: discrepancies.map((discrepancy) => describeDiscrepancy(discrepancy, unit)),
  };
}

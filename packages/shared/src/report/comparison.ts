import { formatCount, formatDistance, formatPounds } from '../format';
import { formatFailureRate } from '../history';
import { NOT_ENOUGH_DATA } from '../mileage';
import type { Tone, VehicleNote } from '../model';
import { formatAge, getAgeYears } from '../vehicle';
import type { ReportAnalysis } from './analysis';

export const COMPARISON_SIZE = { min: 2, max: 4 };

interface ComparisonCell {
  value: string;
  tone?: Tone;
}

export interface ComparisonRow {
  label: string;
  cells: ComparisonCell[];
}

type CellBuilder = (analysis: ReportAnalysis) => ComparisonCell;

const CANNOT_TELL: ComparisonCell = { value: 'Cannot tell', tone: 'neutral' };
const NOT_ENOUGH: ComparisonCell = { value: NOT_ENOUGH_DATA, tone: 'neutral' };

/** Wraps a builder whose figure comes from tests, so that a missing MOT half never reads as zero. */
function requireHistory(buildCell: CellBuilder): CellBuilder {
  return (analysis) =>
    analysis.history.available ? buildCell(analysis) : { value: 'Unavailable', tone: 'neutral' };
}

function countFindings(
  { findings, verdict }: ReportAnalysis,
  severity: 'serious' | 'caution',
): ComparisonCell {
  const count = findings.filter((finding) => finding.severity === severity).length;
  if (count > 0) return { value: String(count), tone: severity === 'serious' ? 'bad' : 'caution' };
  return verdict?.kind === 'cannot-judge' ? CANNOT_TELL : { value: 'None', tone: 'good' };
}

function describeMileageRecord({ mileage }: ReportAnalysis): ComparisonCell {
  const { worstDiscrepancy, readings } = mileage;
  if (!worstDiscrepancy) return readings.length < 2 ? NOT_ENOUGH : { value: 'Consistent' };
  const values = { bad: 'Went down', caution: 'Odd reading', neutral: 'Small slip' };
  return { value: values[worstDiscrepancy.tone], tone: worstDiscrepancy.tone };
}

function countLatestAdvisories({ history }: ReportAnalysis): ComparisonCell {
  if (!history.latestTest?.defectsPublished) return CANNOT_TELL;
  const count = history.latestTest.defects.filter((defect) => defect.type === 'Advisory').length;
  return { value: String(count), tone: count === 0 ? 'good' : undefined };
}

function describeMotLeft({ motStatus, history }: ReportAnalysis): ComparisonCell {
  const { countdown, label, tone } = motStatus;
  if (!countdown || countdown.daysLeft < 0) return { value: label, tone };
  const failureText = history.latestTest?.result === 'Failed' ? ', last test failed' : '';
  return {
    value: formatCount(countdown.daysLeft, 'day') + failureText,
    tone: tone === 'good' ? undefined : tone,
  };
}

const CELL_BUILDERS: Record<string, CellBuilder> = {
  'Serious findings': (analysis) => countFindings(analysis, 'serious'),
  Cautions: (analysis) => countFindings(analysis, 'caution'),
  'Mileage record': requireHistory(describeMileageRecord),
  Age: ({ vehicle, options }) => {
    const ageYears = getAgeYears(vehicle, options.today);
    return ageYears === undefined ? CANNOT_TELL : { value: formatAge(ageYears) };
  },
  'Latest mileage': requireHistory(({ mileage, options }) =>
    mileage.latestReading
      ? {
          value: formatDistance(mileage.latestReading.miles, options.unit),
          tone: mileage.minimumMiles ? mileage.worstDiscrepancy?.tone : undefined,
        }
      : NOT_ENOUGH,
  ),
  'Against average': requireHistory(({ mileage: { lifetime, minimumMiles } }) => {
    if (!lifetime) return NOT_ENOUGH;
    if (lifetime.label === 'High') return { value: 'High', tone: 'caution' };
    return minimumMiles ? CANNOT_TELL : { value: lifetime.label };
  }),
  'Failure rate': requireHistory(({ summary }) => ({
    value: formatFailureRate(summary),
    tone: summary.failurePercent === 0 ? 'good' : undefined,
  })),
  'Advisories at last test': requireHistory(countLatestAdvisories),
  'MOT left': describeMotLeft,
  'Yearly tax': ({ yearlyTax }) => (yearlyTax ? { value: yearlyTax.text } : CANNOT_TELL),
  'London ULEZ': ({ emissionZones }) => emissionZones?.london ?? CANNOT_TELL,
};

/** Builds one cell for each vehicle in each row. A vehicle with no `analysis` has no saved report. */
export function buildComparison(
  vehicles: { analysis?: ReportAnalysis; note?: VehicleNote }[],
): ComparisonRow[] {
  const rows = Object.entries(CELL_BUILDERS).map(([label, buildCell]): ComparisonRow => ({
    label,
    cells: vehicles.map(({ analysis }) =>
      analysis ? buildCell(analysis) : { value: 'No report', tone: 'neutral' },
    ),
  }));
  const priceCells = vehicles.map(({ note }): ComparisonCell =>
    note?.askingPricePounds
      ? { value: formatPounds(note.askingPricePounds) }
      : { value: 'Not noted', tone: 'neutral' },
  );
  return [...rows, { label: 'Asking price', cells: priceCells }];
}

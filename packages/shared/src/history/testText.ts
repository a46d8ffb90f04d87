import { formatDate } from '../calendar';
import { formatDistance, formatInteger } from '../format';
import type { Defect, DistanceUnit, LabelledValue } from '../model';
import { describeDefectCounts } from './defectGroups';
import type { HistoryTest } from './testHistory';

export function formatTestDate(test: HistoryTest): string {
  return test.date ? formatDate(test.date) : 'Date not recorded';
}

/** Returns a test's one-line summary: "82,100 mi · Retest · 2 advisories". */
export function describeTest(test: HistoryTest, unit: DistanceUnit): string {
  if (test.isExtension) return 'COVID-19 extension, not tested';
  const reading = test.miles === undefined ? 'No mileage reading' : formatDistance(test.miles, unit);
  return [reading, test.isRetest && 'Retest', describeDefectCounts(test.defects)].filter(Boolean).join(' · ');
}

/** Returns the text that stands in place of an empty defect list. */
export function describeEmptyDefectList(test: HistoryTest): string {
  return test.defectsPublished ? 'No defects recorded' : 'Northern Ireland does not publish defects';
}

export function formatDefectText(defect: Defect): string {
  return defect.text || 'Not recorded';
}

function describeOdometer(test: HistoryTest, unit: DistanceUnit): string {
  const { miles, odometerValue = 0, odometerUnit = 'mi' } = test;
  if (miles === undefined) return test.odometerResultType === 'Unreadable' ? 'Unreadable' : 'Not recorded';
  const recordedText =
    odometerUnit === unit ? '' : ` (recorded as ${formatInteger(odometerValue)} ${odometerUnit})`;
  return formatDistance(miles, unit) + recordedText;
}

export function listTestFacts(test: HistoryTest, unit: DistanceUnit): LabelledValue[] {
  const missingExpiryText = test.result === 'Failed' ? 'No certificate issued' : 'Not recorded';
  return [
    { label: 'Odometer', value: describeOdometer(test, unit) },
    { label: 'Expiry date', value: test.expiryDate ? formatDate(test.expiryDate) : missingExpiryText },
    {
      label: 'Test number',
      value: test.testNumber?.replace(/^(\d{4})(\d{4})(\d{4})$/, '$1 $2 $3') ?? 'Not recorded',
    },
  ];
}

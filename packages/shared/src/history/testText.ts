import { formatDate } from '../calendar';
import { formatDistance } from '../format';
import type { DistanceUnit } from '../model';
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

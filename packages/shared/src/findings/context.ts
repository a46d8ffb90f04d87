import type { IsoDate } from '../calendar';
import { SYSTEM_LABELS, type DefectLog, type LoggedDefect } from '../defects';
import { formatList } from '../format';
import type { TestHistory } from '../history';
import type { MileageAnalysis } from '../mileage';
import type { AnalysisOptions, Finding, Vehicle } from '../model';

export interface FindingInputs {
  vehicle: Vehicle;
  history: TestHistory;
  defectLog: DefectLog;
  mileage: MileageAnalysis;
  options: AnalysisOptions;
}

export interface FindingContext extends FindingInputs {
  /** Evidence on or after this date is recent. */
  recentFromDate: IsoDate;
}

/** A finding before it is given its id. */
export type FindingDraft = Omit<Finding, 'id'>;

/** A finding about defects, with the items behind it. Later rules do not report those items again. */
export interface DefectFinding extends Omit<FindingDraft, 'testIds' | 'date'> {
  items: LoggedDefect[];
}

/** `items` holds the defects that no earlier rule has reported, oldest first. */
export type DefectRule = (items: LoggedDefect[], context: FindingContext) => DefectFinding[];

/** True for bulbs, wipers and the like, which cost little and say nothing about the vehicle. */
export function isTrivialItem({ system, component = '', isInspectionRemark }: LoggedDefect): boolean {
  return (
    isInspectionRemark || system === 'lights' || ['wipers', 'washers', 'number plate'].includes(component)
  );
}

/** True for parts that wear out in normal use and are replaced whole. */
export function isWearItem({ component }: LoggedDefect): boolean {
  return component === 'tyre' || component === 'brake pads';
}

export function isRecentItem(item: LoggedDefect, { recentFromDate }: FindingContext): boolean {
  return item.test.date >= recentFromDate;
}

/** Leaves out trivial items, and wear items that were replaced years ago. */
export function selectRelevantItems(items: LoggedDefect[], context: FindingContext): LoggedDefect[] {
  return items.filter((item) => !isTrivialItem(item) && (!isWearItem(item) || isRecentItem(item, context)));
}

export function formatSystems(items: LoggedDefect[]): string {
  const labels = Object.entries(SYSTEM_LABELS).filter(([system]) =>
    items.some((item) => item.system === system),
  );
  return formatList(labels.map(([, label]) => label.toLowerCase()));
}

export function formatComponents(items: LoggedDefect[]): string {
  return formatList([...new Set(items.map((item) => item.component ?? 'other item'))]);
}

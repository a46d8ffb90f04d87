import { isFailureReason, type DatedTest, type TestHistory } from '../history';
import type { Defect } from '../model';
import { classifyDefect, type DefectClass } from './classification';

export interface LoggedDefect extends DefectClass {
  defect: Defect;
  test: DatedTest;
  visitIndex: number;
  causedFailure: boolean;
}

/** The classified defects of each visit, in the order of `TestHistory.visits`. */
export type DefectLog = LoggedDefect[][];

export function buildDefectLog(history: TestHistory): DefectLog {
  const classesByText = new Map<string, DefectClass>();
  return history.visits.map((visit, visitIndex) =>
    visit.tests.flatMap((test) =>
      test.defects.map((defect) => {
        const defectClass = classesByText.get(defect.text) ?? classifyDefect(defect.text);
        classesByText.set(defect.text, defectClass);
        return {
          defect,
          test,
          visitIndex,
          causedFailure: test.result === 'Failed' && isFailureReason(defect),
          ...defectClass,
        };
      }),
    ),
  );
}

function arePositionsCompatible(position: string | undefined, otherPosition: string | undefined): boolean {
  return !position || !otherPosition || position === otherPosition;
}

/** True for the same fault in the same position. "Front" matches "Nearside Front". */
export function isSameItem(item: LoggedDefect, otherItem: LoggedDefect): boolean {
  return (
    item.faultKey !== '' &&
    item.faultKey === otherItem.faultKey &&
    arePositionsCompatible(item.side, otherItem.side) &&
    arePositionsCompatible(item.axle, otherItem.axle)
  );
}

/** Returns up to `maxCount` advisories for `item` at the unbroken run of visits before its own, newest first. */
export function listEarlierAdvisories(
  log: DefectLog,
  item: LoggedDefect,
  maxCount = Infinity,
): LoggedDefect[] {
  const advisories: LoggedDefect[] = [];
  for (let visitIndex = item.visitIndex - 1; advisories.length < maxCount; visitIndex -= 1) {
    const advisory = log[visitIndex]?.find((other) => !other.causedFailure && isSameItem(item, other));
    if (!advisory) break;
    advisories.push(advisory);
  }
  return advisories;
}

import { getYear } from '../calendar';
import { formatItemYears, listEarlierAdvisories, type LoggedDefect } from '../defects';
import { isDangerousDefect } from '../history';
import {
  formatComponents,
  formatSystems,
  isRecentItem,
  selectRelevantItems,
  type DefectFinding,
  type FindingContext,
} from './context';
import { isUnresolvedItem } from './unresolvedFailure';

/** Failures of one system further apart than this are separate repairs, not a pattern. */
const MAX_REPEAT_INTERVAL_YEARS = 5;

function getSeverityByRecency(items: LoggedDefect[], context: FindingContext): DefectFinding['severity'] {
  return items.some((item) => isRecentItem(item, context)) ? 'caution' : 'note';
}

function isStructuralCorrosion(item: LoggedDefect): boolean {
  return item.system === 'structure' && item.isCorrosion;
}

export function findStructuralCorrosion(
  unreportedItems: LoggedDefect[],
  context: FindingContext,
): DefectFinding[] {
  if (!unreportedItems.some(isStructuralCorrosion)) return [];

  const items = context.defectLog.flat().filter(isStructuralCorrosion);
  const failures = items.filter((item) => item.causedFailure);
  const failureText = failures.length > 0 ? `, and failed the test in ${formatItemYears(failures)}` : '';
  return [
    {
      kind: 'structural-corrosion',
      severity: getSeverityByRecency(items, context),
      title: 'Corrosion of the structure',
      detail: `Rust on the ${formatComponents(items)} was listed in ${formatItemYears(items)}${failureText}.`,
      sellerQuestion: 'Has the rust been welded or treated, and can I see underneath?',
      items,
    },
  ];
}

/** Returns the latest run of `failures` (oldest first) in which no two are further apart than the limit. */
function selectLatestRun(failures: LoggedDefect[]): LoggedDefect[] {
  const startIndex = failures.findLastIndex((item, index) => {
    const previous = failures[index - 1];
    return !previous || getYear(item.test.date) - getYear(previous.test.date) > MAX_REPEAT_INTERVAL_YEARS;
  });
  return failures.slice(startIndex);
}

function describeRepeatedFailure(items: LoggedDefect[], { defectLog }: FindingContext): string {
  const failureText = `It failed on the ${formatComponents(items)} in ${formatItemYears(items)}`;
  const dangerousItems = items.filter((item) => isDangerousDefect(item.defect));
  if (dangerousItems.length > 0)
    return `${failureText}, with a dangerous defect in ${formatItemYears(dangerousItems)}.`;
  const advisories = items.flatMap((item) => listEarlierAdvisories(defectLog, item, 1));
  return advisories.length > 0
    ? `${failureText}, and had been advised in ${formatItemYears(advisories)}.`
    : `${failureText}.`;
}

export function findRepeatedFailures(
  unreportedItems: LoggedDefect[],
  context: FindingContext,
): DefectFinding[] {
  // An unresolved failure has its own finding, but leaving it out here would understate the count.
  const unresolvedItems = context.defectLog.at(-1)?.filter((item) => isUnresolvedItem(item, context)) ?? [];
  const failures = selectRelevantItems([...unreportedItems, ...unresolvedItems], context).filter(
    (item) => item.causedFailure && item.system !== 'other' && !isStructuralCorrosion(item),
  );
  return [...new Set(failures.map((item) => item.system))].flatMap((system): DefectFinding[] => {
    const items = selectLatestRun(failures.filter((item) => item.system === system));
    const visitCount = new Set(items.map((item) => item.visitIndex)).size;
    if (visitCount < 2) return [];
    return [
      {
        kind: 'repeated-failure',
        severity: getSeverityByRecency(items, context),
        title: `Failed on ${formatSystems(items)} at ${visitCount} visits`,
        detail: describeRepeatedFailure(items, context),
        sellerQuestion: `What work has been done on the ${formatSystems(items)}, and are there receipts?`,
        items,
      },
    ];
  });
}

export function findDangerousDefects(
  unreportedItems: LoggedDefect[],
  context: FindingContext,
): DefectFinding[] {
  const items = selectRelevantItems(unreportedItems, context).filter((item) =>
    isDangerousDefect(item.defect),
  );
  if (items.length === 0) return [];
  return [
    {
      kind: 'dangerous-defect',
      severity: getSeverityByRecency(items, context),
      title: `Dangerous ${items.length === 1 ? 'defect' : 'defects'} in ${formatItemYears(items)}`,
      detail: `A tester marked the ${formatComponents(items)} as dangerous.`,
      sellerQuestion: 'Who repaired it, and is there a receipt?',
      items,
    },
  ];
}

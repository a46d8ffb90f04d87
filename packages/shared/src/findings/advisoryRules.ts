import { formatItemYears, listEarlierAdvisories, type DefectSystem, type LoggedDefect } from '../defects';
import { formatCount, formatList } from '../format';
import {
  formatComponents,
  formatSystems,
  isRecentItem,
  isTrivialItem,
  isWearItem,
  selectRelevantItems,
  type DefectFinding,
  type FindingContext,
} from './context';

const SAFETY_CRITICAL_SYSTEMS: DefectSystem[] = ['brakes', 'tyres', 'suspension', 'steering', 'structure'];

function isSafetyCritical(item: LoggedDefect): boolean {
  return SAFETY_CRITICAL_SYSTEMS.includes(item.system);
}

function selectLatestAdvisories(items: LoggedDefect[], { history }: FindingContext): LoggedDefect[] {
  return items.filter(
    ({ test, defect }) =>
      test === history.latestTest && (defect.type === 'Advisory' || defect.type === 'Minor'),
  );
}

export function findAdvisoriesThatFailed(
  unreportedItems: LoggedDefect[],
  context: FindingContext,
): DefectFinding[] {
  const failures = selectRelevantItems(unreportedItems, context).filter(
    (item) => item.causedFailure && listEarlierAdvisories(context.defectLog, item, 1).length > 0,
  );
  if (failures.length === 0) return [];
  return [
    {
      kind: 'advisory-became-failure',
      severity: failures.some((item) => isRecentItem(item, context) && !isWearItem(item))
        ? 'caution'
        : 'note',
      title: 'An advisory became a failure',
      detail: `It failed on the ${formatComponents(failures)} in ${formatItemYears(failures)}, after an advisory at the visit before.`,
      sellerQuestion: 'Is it serviced between MOTs, and can I see the service history?',
      items: [...failures, ...failures.flatMap((item) => listEarlierAdvisories(context.defectLog, item, 1))],
    },
  ];
}

export function findRecurringAdvisories(
  unreportedItems: LoggedDefect[],
  context: FindingContext,
): DefectFinding[] {
  const runs = selectLatestAdvisories(unreportedItems, context)
    .filter((item) => !isTrivialItem(item))
    .map((item) => [item, ...listEarlierAdvisories(context.defectLog, item)])
    .filter((run) => run.length > 1);
  if (runs.length === 0) return [];

  const items = runs.flat();
  const shortestRunLength = Math.min(...runs.map((run) => run.length));
  const qualifier = runs.some((run) => run.length > shortestRunLength) ? ' or more' : '';
  return [
    {
      kind: 'recurring-advisory',
      severity: items.some((item) => isSafetyCritical(item) && !isWearItem(item)) ? 'caution' : 'note',
      title:
        runs.length === 1 ? 'An advisory keeps coming back' : `${runs.length} advisories keep coming back`,
      detail: `Testers listed the ${formatComponents(items)} at each of the last ${shortestRunLength}${qualifier} visits.`,
      sellerQuestion: 'Why has this not been put right, and what would it cost?',
      items,
    },
  ];
}

export function findLatestAdvisories(
  unreportedItems: LoggedDefect[],
  context: FindingContext,
): DefectFinding[] {
  const items = selectLatestAdvisories(unreportedItems, context);
  if (items.length === 0) return [];

  const totalCount = selectLatestAdvisories(context.defectLog.at(-1) ?? [], context).length;
  const prefix = items.length < totalCount ? 'other ' : '';
  const minorCount = items.filter((item) => item.defect.type === 'Minor').length;
  const advisoryCount = items.length - minorCount;
  const counts = [
    ...(advisoryCount > 0 ? [formatCount(advisoryCount, `${prefix}advisory`, `${prefix}advisories`)] : []),
    ...(minorCount > 0 ? [formatCount(minorCount, `${prefix}minor defect`)] : []),
  ];
  return [
    {
      kind: 'latest-advisories',
      severity: items.some(isSafetyCritical) ? 'caution' : 'note',
      title: `${formatList(counts)} at the last test`,
      detail: `Listed under ${formatSystems(items)}.`,
      sellerQuestion: 'Has any of this been repaired since the test?',
      items,
    },
  ];
}

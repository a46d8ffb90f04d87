import { formatDate } from '../calendar';
import type { LoggedDefect } from '../defects';
import { isDangerousDefect } from '../history';
import { formatSystems, type FindingContext, type FindingDraft } from './context';

/** True for a reason for failure at the last visit, when that visit has not ended in a pass. */
export function isUnresolvedItem(item: LoggedDefect, { history }: FindingContext): boolean {
  return (
    history.latestTest?.result === 'Failed' &&
    item.causedFailure &&
    item.visitIndex === history.visits.length - 1
  );
}

export function findUnresolvedFailure({ history, defectLog }: FindingContext): FindingDraft[] {
  const { latestTest } = history;
  if (latestTest?.result !== 'Failed') return [];

  const reasons = defectLog.at(-1)?.filter((item) => item.test === latestTest && item.causedFailure) ?? [];
  const reasonText = reasons.length > 0 ? ` (${formatSystems(reasons)})` : '';
  return [
    {
      kind: 'unresolved-failure',
      severity: 'serious',
      title: latestTest.defects.some(isDangerousDefect)
        ? 'Failed its latest MOT with a dangerous defect'
        : 'Failed its latest MOT',
      detail: `It failed on ${formatDate(latestTest.date)}${reasonText} and no pass is recorded since.`,
      sellerQuestion: 'Has it been repaired, and will you get a new MOT before the sale?',
      testIds: [latestTest.id],
      date: latestTest.date,
    },
  ];
}

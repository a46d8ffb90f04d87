import { addToDate } from '../calendar';
import type { Finding, FindingSeverity } from '../model';
import { findAdvisoriesThatFailed, findLatestAdvisories, findRecurringAdvisories } from './advisoryRules';
import type { DefectRule, FindingContext, FindingDraft, FindingInputs } from './context';
import { findDangerousDefects, findRepeatedFailures, findStructuralCorrosion } from './failureRules';
import { findMotGaps } from './gapRules';
import { findHeavyUse, findMileageDiscrepancies } from './mileageRules';
import { findExportMarker, findOutstandingRecall, findRecentLogbook } from './recordRules';
import { findUnresolvedFailure, isUnresolvedItem } from './unresolvedFailure';

const RECENT_YEARS = 3;
const SEVERITY_RANKS: Record<FindingSeverity, number> = { serious: 0, caution: 1, note: 2 };

/** In order of precedence: a defect is reported by the first rule that takes it. */
const DEFECT_RULES: DefectRule[] = [
  findStructuralCorrosion,
  findRepeatedFailures,
  findDangerousDefects,
  findAdvisoriesThatFailed,
  findRecurringAdvisories,
  findLatestAdvisories,
];

function applyDefectRules(context: FindingContext): FindingDraft[] {
  const unreportedItems = new Set(
    context.defectLog.flat().filter((item) => !isUnresolvedItem(item, context)),
  );
  const drafts: FindingDraft[] = [];
  for (const applyRule of DEFECT_RULES) {
    for (const { items, ...finding } of applyRule([...unreportedItems], context)) {
      for (const item of items) unreportedItems.delete(item);
      const dates = items.map((item) => item.test.date).sort();
      drafts.push({ ...finding, testIds: items.map((item) => item.test.id), date: dates.at(-1) });
    }
  }
  return drafts;
}

const RULES = [
  findUnresolvedFailure,
  findMileageDiscrepancies,
  findOutstandingRecall,
  findExportMarker,
  applyDefectRules,
  findHeavyUse,
  findMotGaps,
  findRecentLogbook,
];

/** Most vehicles have advisories at their last test, so those come after every other caution. */
function getRank({ kind, severity }: FindingDraft): number {
  return SEVERITY_RANKS[severity] + (kind === 'latest-advisories' && severity === 'caution' ? 0.5 : 0);
}

/** Returns the findings by severity, and within one severity the most recent first. */
export function collectFindings(inputs: FindingInputs): Finding[] {
  const { today } = inputs.options;
  const context = { ...inputs, recentFromDate: addToDate(today, -RECENT_YEARS, 'year') };
  return RULES.flatMap((applyRule) => applyRule(context))
    .sort((a, b) => getRank(a) - getRank(b) || Date.parse(b.date ?? today) - Date.parse(a.date ?? today))
    .map((draft, index) => {
      const linkedIds = new Set(draft.testIds);
      const testIds = inputs.history.tests.map((test) => test.id).filter((id) => linkedIds.has(id));
      return { ...draft, id: `${draft.kind}-${index}`, testIds };
    });
}

import { getYear } from '../calendar';
import { formatList } from '../format';
import { getDefectTag, type TestHistory } from '../history';
import type { Defect } from '../model';
import { defectSystem } from './classification';
import { SYSTEM_LABELS } from './components';
import { isSameItem, type DefectLog, type LoggedDefect } from './defectLog';
import { explainTerms } from './glossary';

/** Formats the distinct years of `items`, oldest first: "2021, 2022 and 2025". */
export function formatItemYears(items: LoggedDefect[]): string {
  return formatList([...new Set(items.map((item) => String(getYear(item.test.date))))].sort());
}

function describeRetest(item: LoggedDefect, history: TestHistory, log: DefectLog): string | undefined {
  const visitTests = history.visits[item.visitIndex]?.tests;
  const retest = visitTests?.[visitTests.indexOf(item.test) + 1];
  if (!retest?.defectsPublished) return undefined;
  const isStillListed = log[item.visitIndex]?.some(
    (other) => other.test === retest && isSameItem(item, other),
  );
  return isStillListed ? 'Still listed at the retest' : 'Not listed at the retest';
}

function describeOtherVisits(item: LoggedDefect, log: DefectLog): string {
  const matches = log
    .flat()
    .filter((other) => other.visitIndex !== item.visitIndex && isSameItem(item, other));
  return matches.length > 0 ? `Also listed in ${formatItemYears(matches)}` : 'Listed at no other visit';
}

/** Returns what Test Detail prints beneath a defect: its tag, system and recurrence, then its terms explained. */
export function describeDefectContext(
  defect: Defect,
  history: TestHistory,
  log: DefectLog,
): { facts: string; terms: string } {
  const item = log.flat().find((candidate) => candidate.defect.id === defect.id);
  const facts = [
    getDefectTag(defect),
    SYSTEM_LABELS[defectSystem(defect.text)],
    item && describeRetest(item, history, log),
    item && describeOtherVisits(item, log),
  ];
  return { facts: facts.filter(Boolean).join(' · '), terms: explainTerms(defect.text).join(' ') };
}

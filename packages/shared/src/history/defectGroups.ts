import { formatCount } from '../format';
import type { Defect } from '../model';

export type DefectGroupName = 'Dangerous' | 'Major' | 'Minor' | 'Advisory' | 'Other';

export interface DefectGroup {
  name: DefectGroupName;
  defects: Defect[];
}

const DEFAULT_ORDER: DefectGroupName[] = ['Dangerous', 'Major', 'Minor', 'Advisory', 'Other'];
const UNGRADED_FAILURE_ORDER: DefectGroupName[] = ['Dangerous', 'Major', 'Other', 'Minor', 'Advisory'];

const DEFECT_TYPES: Record<
  Defect['type'],
  { group: DefectGroupName; nouns: [string, string]; tag?: string }
> = {
  Dangerous: { group: 'Dangerous', nouns: ['dangerous', 'dangerous'] },
  Major: { group: 'Major', nouns: ['major', 'major'] },
  Fail: { group: 'Other', nouns: ['fault', 'faults'], tag: 'Reason for failure' },
  PRS: { group: 'Other', nouns: ['repaired', 'repaired'], tag: 'Repaired during the test' },
  Minor: { group: 'Minor', nouns: ['minor', 'minor'] },
  Advisory: { group: 'Advisory', nouns: ['advisory', 'advisories'] },
  UserEntered: { group: 'Other', nouns: ['note', 'notes'], tag: "Tester's note" },
};

export function isDangerousDefect(defect: Defect): boolean {
  return defect.dangerous || defect.type === 'Dangerous';
}

/** True for the types that fail a test. Before May 2018 an advisory could be dangerous without failing it. */
export function isFailureReason({ type }: Defect): boolean {
  return type === 'Dangerous' || type === 'Major' || type === 'Fail' || type === 'PRS';
}

function getDisplayType(defect: Defect): Defect['type'] {
  return isDangerousDefect(defect) ? 'Dangerous' : defect.type;
}

/** Returns the label that tells the ungraded types apart, such as "Repaired during the test". */
export function getDefectTag(defect: Defect): string | undefined {
  return DEFECT_TYPES[defect.type].tag;
}

/** Returns the non-empty groups in display order. */
export function groupDefects(defects: Defect[]): DefectGroup[] {
  const selectGroup = (name: DefectGroupName): Defect[] =>
    defects.filter((defect) => DEFECT_TYPES[getDisplayType(defect)].group === name);
  const order = selectGroup('Other').some(isFailureReason) ? UNGRADED_FAILURE_ORDER : DEFAULT_ORDER;
  return order
    .map((name) => ({ name, defects: selectGroup(name) }))
    .filter((group) => group.defects.length > 0);
}

/** Returns "1 major, 2 advisories", or an empty string when there are no defects. */
export function describeDefectCounts(defects: Defect[]): string {
  return Object.entries(DEFECT_TYPES)
    .flatMap(([type, { nouns }]) => {
      const count = defects.filter((defect) => getDisplayType(defect) === type).length;
      return count > 0 ? [formatCount(count, ...nouns)] : [];
    })
    .join(', ');
}

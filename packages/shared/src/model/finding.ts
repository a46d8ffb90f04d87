import type { IsoDate } from '../calendar';

export type FindingSeverity = 'serious' | 'caution' | 'note';

export type FindingKind =
  | 'mileage-discrepancy'
  | 'heavy-use'
  | 'unresolved-failure'
  | 'outstanding-recall'
  | 'export-marker'
  | 'dangerous-defect'
  | 'structural-corrosion'
  | 'repeated-failure'
  | 'recurring-advisory'
  | 'advisory-became-failure'
  | 'latest-advisories'
  | 'mot-gap'
  | 'recent-logbook';

export interface Finding {
  /** Unique in its report. */
  id: string;
  kind: FindingKind;
  severity: FindingSeverity;
  title: string;
  /** One plain sentence. */
  detail: string;
  sellerQuestion: string;
  /** Ids of the tests behind the finding, newest first. */
  testIds: string[];
  /** Date of the latest evidence. Absent for a current state, such as a recall. */
  date?: IsoDate;
}

import type { TestHistory } from '../history';
import type { Finding, FindingSeverity, Tone } from '../model';

export const UNCHECKED_RISKS_NOTE =
  'PlateTale cannot see outstanding finance, theft or insurance write-offs.';

export const SEVERITY_STYLES: Record<FindingSeverity, { label: string; tone: Tone }> = {
  serious: { label: 'Serious', tone: 'bad' },
  caution: { label: 'Caution', tone: 'caution' },
  note: { label: 'Note', tone: 'neutral' },
};

/** What to say beside, or in place of, the findings. */
export interface HistoryVerdict {
  kind: 'clean' | 'cannot-judge';
  title: string;
  detail: string;
}

function describeMissingEvidence(history: TestHistory): Omit<HistoryVerdict, 'kind'> | undefined {
  if (!history.available) {
    return { title: 'Unavailable', detail: 'We cannot tell, because the MOT history could not be fetched.' };
  }
  if (!history.latestTest) {
    const reason = history.tests.length > 0 ? 'its tests have no dates' : 'it has no MOT tests on record';
    return { title: 'No history to judge', detail: `We cannot tell, because ${reason}.` };
  }
  const unpublishedCount = history.tests.filter((test) => !test.defectsPublished).length;
  if (unpublishedCount === 0) return undefined;
  const scope = unpublishedCount === history.tests.length ? 'its tests' : `${unpublishedCount} of its tests`;
  return {
    title: 'Defects not published',
    detail: `We cannot tell what ${scope} found, because Northern Ireland does not publish defects.`,
  };
}

/** Missing data is never an all-clear. Returns `undefined` when there are findings and no data is missing. */
export function getHistoryVerdict(history: TestHistory, findings: Finding[]): HistoryVerdict | undefined {
  const missingEvidence = describeMissingEvidence(history);
  if (missingEvidence) return { kind: 'cannot-judge', ...missingEvidence };
  if (findings.length > 0) return undefined;
  return { kind: 'clean', title: 'Nothing of concern in its MOT history', detail: UNCHECKED_RISKS_NOTE };
}

import type { DefectSystem, DueType } from '@platetale/shared';

/** Where a report was opened from. A search is recorded in History, and History always refreshes. */
export type ReportOrigin = 'search' | 'history';

export function getReportPath(registration: string, origin?: ReportOrigin): string {
  return `/vehicle/${encodeURIComponent(registration)}${origin ? `?from=${origin}` : ''}`;
}

export function getFindingsPath(registration: string): string {
  return `${getReportPath(registration)}/findings`;
}

export function getTestPath(registration: string, testId: string): string {
  return `${getReportPath(registration)}/mot/${testId}`;
}

export function getSystemPath(registration: string, system: DefectSystem): string {
  return `${getReportPath(registration)}/system/${system}`;
}

export function getReminderPath(registration: string, type?: DueType): string {
  return `/reminder/${encodeURIComponent(registration)}${type ? `?type=${type}` : ''}`;
}

export function getComparePath(registrations: string[]): string {
  return `/compare?plates=${registrations.map(encodeURIComponent).join(',')}`;
}

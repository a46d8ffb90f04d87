import { countDaysBetween, formatDate } from '../calendar';
import type { FindingContext, FindingDraft } from './context';

const RECENT_LOGBOOK_DAYS = 90;
/** A logbook issued this soon after first registration is the vehicle's first. */
const FIRST_LOGBOOK_DAYS = 60;

export function findOutstandingRecall({ vehicle }: FindingContext): FindingDraft[] {
  if (vehicle.recallStatus !== 'Outstanding') return [];
  return [
    {
      kind: 'outstanding-recall',
      severity: 'serious',
      title: 'Outstanding safety recall',
      detail: 'The manufacturer has recalled this vehicle and the repair is not recorded as done.',
      sellerQuestion: 'Will you have a dealer do the recall work before the sale?',
      testIds: [],
    },
  ];
}

export function findExportMarker({ vehicle }: FindingContext): FindingDraft[] {
  if (!vehicle.markedForExport) return [];
  return [
    {
      kind: 'export-marker',
      severity: 'serious',
      title: 'Marked for export',
      detail: 'DVLA has been told that this vehicle is leaving, or has left, the UK.',
      sellerQuestion: 'Why is it marked for export, and do you have a current V5C logbook?',
      testIds: [],
    },
  ];
}

export function findRecentLogbook({ vehicle, options }: FindingContext): FindingDraft[] {
  const { v5cIssuedDate, firstRegistrationMonth } = vehicle;
  if (!v5cIssuedDate || countDaysBetween(v5cIssuedDate, options.today) > RECENT_LOGBOOK_DAYS) return [];
  const registrationDate = firstRegistrationMonth ? `${firstRegistrationMonth}-01` : vehicle.firstUsedDate;
  if (registrationDate && countDaysBetween(registrationDate, v5cIssuedDate) <= FIRST_LOGBOOK_DAYS) return [];
  return [
    {
      kind: 'recent-logbook',
      severity: 'note',
      title: 'Logbook issued recently',
      detail: `The V5C dates from ${formatDate(v5cIssuedDate)}, which can mean a new keeper, a new address or a replacement.`,
      sellerQuestion: 'How long have you owned it, and why are you selling?',
      testIds: [],
      date: v5cIssuedDate,
    },
  ];
}

import { formatDate, type IsoDate } from '../calendar';
import type { ExternalLink, Vehicle, VehicleReport } from '../model';
import { getCountdown } from './countdown';
import { describeLastKnown, MAY_BE_RENEWED_NOTE, type DueStatus, type StatusDates } from './dueStatus';

const TAX_CHECK_LINK: ExternalLink = {
  label: 'Check on GOV.UK',
  url: 'https://www.gov.uk/check-vehicle-tax',
};
const TAX_PAYMENT_LINK: ExternalLink = { label: 'Tax it on GOV.UK', url: 'https://www.gov.uk/vehicle-tax' };
const NOT_TRANSFERABLE_NOTE = 'Tax does not pass to a buyer.';

function getTaxLabel(vehicle: Vehicle): string {
  if (vehicle.notTaxedForRoadUse) return 'Not Taxed for on Road Use';
  return vehicle.taxStatus === 'Unknown' ? 'No details' : vehicle.taxStatus;
}

function describeUnavailableReason({ vehicle, providers }: VehicleReport, fetchedDate?: IsoDate): string {
  if (fetchedDate) {
    const dueDate = vehicle.taxStatus === 'Taxed' ? vehicle.taxDueDate : undefined;
    const dueText = dueDate ? `, due ${formatDate(dueDate, 'short')}` : '';
    return describeLastKnown(getTaxLabel(vehicle) + dueText, fetchedDate);
  }
  return providers?.tax.outcome === 'not-configured'
    ? 'PlateTale has no access to tax records at present.'
    : 'The tax service did not answer.';
}

function describeTaxed(dueDate: IsoDate | undefined, { today, fetchedDate }: StatusDates): DueStatus {
  if (!dueDate) return { label: 'Taxed', tone: 'good', details: ['No due date is recorded.'] };
  const countdown = getCountdown('Tax', dueDate, today);
  const dateText = formatDate(dueDate, 'short');
  if (countdown.daysLeft > 0)
    return { label: 'Taxed', tone: countdown.tone, countdown, details: [`Due ${dateText}`] };

  const details = [countdown.daysLeft === 0 ? `Due ${dateText}` : `Was due ${dateText}`];
  if (fetchedDate && fetchedDate <= dueDate && fetchedDate < today) details.push(MAY_BE_RENEWED_NOTE);
  return { label: 'Due', tone: countdown.tone, countdown, details, link: TAX_PAYMENT_LINK };
}

function describeTaxRecord(report: VehicleReport, dates: StatusDates): DueStatus {
  const { vehicle } = report;
  if (!report.taxAvailable) {
    const details = [describeUnavailableReason(report, dates.fetchedDate)];
    return { label: 'Unavailable', tone: 'neutral', details, link: TAX_CHECK_LINK };
  }
  const label = getTaxLabel(vehicle);
  switch (vehicle.taxStatus) {
    case 'Taxed':
      return describeTaxed(vehicle.taxDueDate, dates);
    case 'SORN':
      return { label, tone: 'caution', details: ['Declared off the road.'], link: TAX_PAYMENT_LINK };
    case 'Unknown':
      return { label, tone: 'neutral', details: ['DVLA gave no tax status.'], link: TAX_CHECK_LINK };
    case 'Untaxed': {
      if (vehicle.notTaxedForRoadUse) return { label, tone: 'neutral', details: [] };
      const details = vehicle.taxDueDate ? [`Was due ${formatDate(vehicle.taxDueDate, 'short')}`] : [];
      return { label, tone: 'bad', details, link: TAX_PAYMENT_LINK };
    }
  }
}

export function describeTaxStatus(report: VehicleReport, dates: StatusDates): DueStatus {
  const status = describeTaxRecord(report, dates);
  return { ...status, details: [...status.details, NOT_TRANSFERABLE_NOTE] };
}

import { formatDate, type IsoDate } from '../calendar';
import { isDangerousDefect, type DatedTest, type TestHistory } from '../history';
import type { ExternalLink, VehicleReport } from '../model';
import { getCountdown } from './countdown';
import { describeLastKnown, MAY_BE_RENEWED_NOTE, type DueStatus, type StatusDates } from './dueStatus';
import { getMotDueDate, getMotExpiryDate, resolveMotStatus } from './motDates';

const MOT_GUIDE_LINK: ExternalLink = { label: 'Getting an MOT', url: 'https://www.gov.uk/getting-an-mot' };
const HISTORIC_LINK: ExternalLink = { label: 'Exemption rules', url: 'https://www.gov.uk/historic-vehicles' };

function describeUnavailable(dueDate: IsoDate | undefined, fetchedDate: IsoDate | undefined): DueStatus {
  const lastKnownValue = dueDate ? `due ${formatDate(dueDate, 'short')}` : 'no MOT date';
  return {
    label: 'Unavailable',
    tone: 'neutral',
    details: [
      fetchedDate ? describeLastKnown(lastKnownValue, fetchedDate) : 'The MOT service did not answer.',
    ],
  };
}

function describeDueDate(
  dueDate: IsoDate,
  isFirstTest: boolean,
  { today, fetchedDate }: StatusDates,
): DueStatus {
  // A first MOT has no certificate to expire, so its last day reads "Due today", as tax does.
  const countdown = getCountdown(isFirstTest ? 'Tax' : 'MOT', dueDate, today);
  const dateText = formatDate(dueDate, 'short');
  if (countdown.daysLeft >= 0) {
    return {
      label: isFirstTest ? 'Not yet due' : 'Valid',
      tone: countdown.tone,
      countdown,
      details: [isFirstTest ? `First MOT due ${dateText}` : `Expires ${dateText}`],
    };
  }
  const details = [isFirstTest ? `First MOT was due ${dateText}` : `Expired ${dateText}`];
  if (fetchedDate && fetchedDate <= dueDate) details.push(MAY_BE_RENEWED_NOTE);
  return { label: isFirstTest ? 'No MOT' : 'Expired', tone: 'bad', countdown, details, link: MOT_GUIDE_LINK };
}

/** A failure does not cancel a running certificate, but the card must not look like an all-clear. */
function addFailureWarning(status: DueStatus, failedTest: DatedTest): DueStatus {
  const isDangerous = failedTest.defects.some(isDangerousDefect);
  const failureText = `Failed its latest test on ${formatDate(failedTest.date, 'short')}`;
  return {
    ...status,
    tone: isDangerous ? 'bad' : 'caution',
    details: [...status.details, isDangerous ? `${failureText} with a dangerous defect.` : `${failureText}.`],
  };
}

export function describeMotStatus(
  report: VehicleReport,
  history: TestHistory,
  dates: StatusDates,
): DueStatus {
  const { vehicle, tests } = report;
  const dueDate = getMotDueDate(report, dates.today);
  if (!report.motAvailable) return describeUnavailable(dueDate, dates.fetchedDate);

  const motStatus = resolveMotStatus(vehicle, tests, dates.today);
  if (motStatus === 'NotRequired') {
    const details = ['Most vehicles over 40 years old need no MOT.'];
    return { label: 'May be exempt', tone: 'neutral', details, link: HISTORIC_LINK };
  }
  if (!dueDate && motStatus === 'Expired') {
    return {
      label: 'No valid MOT',
      tone: 'bad',
      details: ['No expiry date is recorded.'],
      link: MOT_GUIDE_LINK,
    };
  }
  if (!dueDate && motStatus === 'NoDetails') {
    return { label: 'No details', tone: 'neutral', details: ['No MOT date is on record.'] };
  }

  const status: DueStatus = dueDate
    ? describeDueDate(dueDate, getMotExpiryDate(vehicle, tests) === undefined, dates)
    : { label: 'Valid', tone: 'good', details: ['No expiry date is recorded.'] };
  const { latestTest } = history;
  return motStatus === 'Valid' && latestTest?.result === 'Failed'
    ? addFailureWarning(status, latestTest)
    : status;
}

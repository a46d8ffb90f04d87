import { addToDate, countDaysBetween, DAYS_PER_YEAR, formatDate, type IsoDate } from '../calendar';
import { formatCount } from '../format';
import type { DatedTest } from '../history';
import { mayBeMotExempt } from '../status';
import type { FindingContext, FindingDraft } from './context';
import { applyLawfulExtension } from './motExtensions';

const MIN_GAP_DAYS = 183;

/** Northern Ireland's records begin in 2017, so a gap that ends there by this date may hide earlier tests. */
const NORTHERN_IRELAND_RECORDS_COMPLETE_DATE = '2018-12-31';

interface Gap {
  startDate: IsoDate;
  endDate: IsoDate;
  previousPass: DatedTest;
  /** Absent when the gap is still open. */
  nextPass?: DatedTest;
}

function mayFollowUnrecordedTests(previousPass: DatedTest, nextPass: DatedTest): boolean {
  return (
    previousPass.source !== 'NorthernIreland' &&
    nextPass.source === 'NorthernIreland' &&
    nextPass.date <= NORTHERN_IRELAND_RECORDS_COMPLETE_DATE
  );
}

function listGaps({ history, vehicle, options }: FindingContext): Gap[] {
  const passes = history.visits.flatMap((visit) => visit.tests).filter((test) => test.result === 'Passed');
  // A saved report says nothing about tests after it was fetched.
  const fetchedDate = vehicle.fetchedAt?.slice(0, 10) ?? options.today;
  const knownUntilDate = fetchedDate < options.today ? fetchedDate : options.today;

  return passes.flatMap((previousPass, index) => {
    const nextPass = passes[index + 1];
    const endDate = nextPass?.date ?? knownUntilDate;
    if (!nextPass && history.latestTest?.result === 'Failed') return [];
    if (nextPass && mayFollowUnrecordedTests(previousPass, nextPass)) return [];

    const expiryDate = previousPass.expiryDate ?? addToDate(previousPass.date, 1, 'year');
    const isNorthernIreland = [previousPass, nextPass].some((test) => test?.source === 'NorthernIreland');
    const startDate = applyLawfulExtension(expiryDate, vehicle, isNorthernIreland);
    const isLongGap =
      countDaysBetween(startDate, endDate) >= MIN_GAP_DAYS && !mayBeMotExempt(vehicle, endDate);
    return isLongGap ? { startDate, endDate, previousPass, nextPass } : [];
  });
}

/** Gives one finding for all gaps, described by the latest. */
export function findMotGaps(context: FindingContext): FindingDraft[] {
  const gaps = listGaps(context);
  const latestGap = gaps.at(-1);
  if (!latestGap) return [];

  const { startDate, endDate, nextPass } = latestGap;
  const monthCount = Math.floor((countDaysBetween(startDate, endDate) * 12) / DAYS_PER_YEAR);
  const duration = monthCount > 24 ? `over ${Math.floor(monthCount / 12)} years` : `${monthCount} months`;
  const startMonth = formatDate(startDate, 'monthYear');
  const period = nextPass
    ? `from ${startMonth} to ${formatDate(endDate, 'monthYear')}`
    : `since ${startMonth}`;
  const earlierText = gaps.length > 1 ? `, after ${formatCount(gaps.length - 1, 'earlier gap')}` : '';
  return [
    {
      kind: 'mot-gap',
      severity: endDate >= context.recentFromDate ? 'caution' : 'note',
      title: `No MOT for ${duration}`,
      detail: `No certificate is on record ${period}${earlierText}.`,
      sellerQuestion: 'Was it off the road during that time, and why?',
      testIds: gaps.flatMap((gap) =>
        gap.nextPass ? [gap.previousPass.id, gap.nextPass.id] : gap.previousPass.id,
      ),
      date: endDate,
    },
  ];
}

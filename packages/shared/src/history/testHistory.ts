import { countDaysBetween, toUkDate, type IsoDate } from '../calendar';
import { convertToMiles } from '../format';
import type { MotTest, VehicleReport } from '../model';

const RETEST_WINDOW_DAYS = 60;
const EXTENSION_TEXT = /covid.{0,30}extension/i;

export interface HistoryTest extends MotTest {
  /** The UK date of `completedDate`. */
  date?: IsoDate;
  /** The reading in unrounded miles. Absent unless the odometer was read and is above 0. */
  miles?: number;
  /** True for a COVID-19 extension, which is listed as a pass but is neither a reading nor a visit. */
  isExtension: boolean;
  isRetest: boolean;
  /** False for Northern Ireland, where an empty `defects` says nothing about the vehicle. */
  defectsPublished: boolean;
}

export interface DatedTest extends HistoryTest {
  date: IsoDate;
}

/** A test with its retests: a failure and what follows it within 60 days, up to a pass. */
interface Visit {
  /** The date of the first test. */
  date: IsoDate;
  /** Oldest first. */
  tests: [DatedTest, ...DatedTest[]];
}

export interface TestHistory {
  /** False when the MOT provider gave no answer and no tests are saved. */
  available: boolean;
  /** Every test, newest first. */
  tests: HistoryTest[];
  /** Oldest first. Extensions and undated tests belong to no visit. */
  visits: Visit[];
  /** The last test of the last visit. */
  latestTest?: DatedTest;
}

function toHistoryTest(test: MotTest): HistoryTest {
  const { odometerValue = 0, odometerUnit = 'mi' } = test;
  const isExtension = test.result === 'Passed' && test.defects.some(({ text }) => EXTENSION_TEXT.test(text));
  const hasReading = !isExtension && test.odometerResultType === 'Read' && odometerValue > 0;
  return {
    ...test,
    date: test.completedDate ? toUkDate(Date.parse(test.completedDate)) : undefined,
    miles: hasReading ? convertToMiles(odometerValue, odometerUnit) : undefined,
    isExtension,
    isRetest: false,
    defectsPublished: test.source !== 'NorthernIreland' || test.defects.length > 0,
  };
}

function belongsToVisit(test: HistoryTest): test is DatedTest {
  return test.date !== undefined && !test.isExtension;
}

function continuesVisit(visit: Visit, test: DatedTest): boolean {
  const awaitsPass = visit.tests.at(-1)?.result === 'Failed';
  return awaitsPass && countDaysBetween(visit.date, test.date) <= RETEST_WINDOW_DAYS;
}

/** Derives each test's UK date and reading once, and groups the tests into visits. */
export function buildTestHistory(report: VehicleReport): TestHistory {
  const tests = report.tests.map(toHistoryTest);
  const visits: Visit[] = [];
  for (const test of tests.filter(belongsToVisit).reverse()) {
    const currentVisit = visits.at(-1);
    if (currentVisit && continuesVisit(currentVisit, test)) {
      test.isRetest = true;
      currentVisit.tests.push(test);
    } else {
      visits.push({ date: test.date, tests: [test] });
    }
  }
  return {
    available: report.motAvailable || tests.length > 0,
    tests,
    visits,
    latestTest: visits.at(-1)?.tests.at(-1),
  };
}

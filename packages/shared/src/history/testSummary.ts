import { formatCount, formatInteger, roundToOneDecimal } from '../format';
import type { Explanation } from '../model';
import type { TestHistory } from './testHistory';

export interface TestSummary {
  testCount: number;
  passCount: number;
  failureCount: number;
  /** To one decimal. Absent when there are no tests. */
  failurePercent?: number;
  visitCount: number;
  firstTimePassCount: number;
}

export function summariseTests({ tests, visits }: TestHistory): TestSummary {
  const failureCount = tests.filter((test) => test.result === 'Failed').length;
  return {
    testCount: tests.length,
    passCount: tests.length - failureCount,
    failureCount,
    failurePercent: tests.length > 0 ? roundToOneDecimal((failureCount * 100) / tests.length) : undefined,
    visitCount: visits.length,
    firstTimePassCount: visits.filter((visit) => visit.tests[0].result === 'Passed').length,
  };
}

export function formatFailureRate({ failurePercent }: TestSummary): string {
  return failurePercent === undefined ? '—' : `${failurePercent.toFixed(1)}%`;
}

export function describeFirstTimePasses({ firstTimePassCount, visitCount }: TestSummary): string {
  return `Passed first time in ${firstTimePassCount} of ${formatCount(visitCount, 'visit')}`;
}

export function explainFailureRate(summary: TestSummary): Explanation {
  return {
    title: 'Failure rate',
    summary: 'Failures divided by all tests. A failure and the retest that follows it both count.',
    rows: [
      { label: 'Failures', value: formatInteger(summary.failureCount) },
      { label: 'All tests', value: formatInteger(summary.testCount) },
      { label: 'Failure rate', value: formatFailureRate(summary) },
      { label: 'Visits', value: formatInteger(summary.visitCount) },
      { label: 'Visits passed first time', value: formatInteger(summary.firstTimePassCount) },
    ],
    notes: [
      'A visit is a test with its retests in the next 60 days.',
      'A fault repaired during the test, even a bulb, is recorded as a failure and a pass.',
    ],
  };
}

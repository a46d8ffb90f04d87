import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  describeEmptyDefectList,
  formatFailureRate,
  getAgeYears,
  groupDefects,
  listTestFacts,
  vehicleReportSchema,
} from '../src';
import { buildAnalysis, buildDefect, buildFailure, buildPass, buildReport, TODAY } from './builders';

describe('the report model', () => {
  it('parses a body with only the required fields', () => {
    const vehicle = {
      registration: 'AB12CDE',
      make: 'FORD',
      model: 'FOCUS',
      taxStatus: 'Taxed',
      motStatus: 'Valid',
    };
    const test = {
      completedDate: '2024-06-01T10:00:00Z',
      result: 'Passed',
      odometerResultType: 'Read',
      defects: [],
    };
    expect(vehicleReportSchema.parse({ vehicle, tests: [test] })).toMatchObject({
      motAvailable: true,
      taxAvailable: true,
      tests: [{ id: '20240601100000-passed' }],
    });
  });

  it('sorts newest first in any input order, with the failure earlier on a tie and undated tests last', () => {
    const tests = [
      buildPass('2026-06-10', 4),
      buildFailure('2026-06-10', 3),
      buildPass('2025-06-10', 2),
      buildPass('2020-01-01', 1, { completedDate: undefined }),
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(tests, { minLength: 4 }), (shuffled) => {
        expect(buildReport({ tests: shuffled }).tests.map((test) => test.odometerValue)).toEqual([
          4, 3, 2, 1,
        ]);
      }),
    );
  });

  it('gives identical tests distinct ids', () => {
    const { tests } = buildReport({ tests: [buildFailure('2026-06-10', 1), buildFailure('2026-06-10', 1)] });
    expect(tests[0].id).not.toBe(tests[1].id);
  });
});

describe('test counts', () => {
  it('counts a same-day failure and pass as two tests and one visit', () => {
    const { summary } = buildAnalysis({
      tests: [buildPass('2025-06-10', 1), buildFailure('2026-06-10', 2), buildPass('2026-06-10', 2)],
    });
    expect(summary).toEqual({
      testCount: 3,
      passCount: 2,
      failureCount: 1,
      failurePercent: 33.3,
      visitCount: 2,
      firstTimePassCount: 1,
    });
  });

  it('shows a dash for the failure rate with no tests', () => {
    expect(formatFailureRate(buildAnalysis({}).summary)).toBe('—');
  });

  it.each([
    ['2026-03-02', 1],
    ['2026-03-03', 2],
  ])('counts a failure on 1 January and a pass on %s as %i visits', (passDate, expected) => {
    expect(
      buildAnalysis({ tests: [buildFailure('2026-01-01', 1), buildPass(passDate, 2)] }).summary.visitCount,
    ).toBe(expected);
  });

  it('counts a COVID-19 extension as a pass but not as a visit or a reading', () => {
    const defects = [buildDefect('Advisory', 'COVID-19 6 MONTH EXTENSION')];
    const { summary, mileage } = buildAnalysis({ tests: [buildPass('2020-05-01', 5, { defects })] });
    expect([summary.passCount, summary.visitCount, mileage.readings.length]).toEqual([1, 0, 0]);
  });
});

describe('test detail', () => {
  const listGroupNames = (...defects) => groupDefects(defects).map((group) => group.name);
  const buildHistoryTest = (overrides) =>
    buildAnalysis({ tests: [buildPass('2026-06-10', 80_467, overrides)] }).history.tests[0];

  it('groups a defect flagged dangerous under Dangerous whatever its type', () => {
    expect(listGroupNames(buildDefect('Advisory', 'a', { dangerous: true }))).toEqual(['Dangerous']);
  });

  it.each([
    ['Fail', ['Other', 'Minor']],
    ['PRS', ['Other', 'Minor']],
    ['UserEntered', ['Minor', 'Other']],
  ])('orders the groups when Other holds a %s', (type, expected) => {
    expect(listGroupNames(buildDefect('Minor', 'a'), buildDefect(type, 'b'))).toEqual(expected);
  });

  it.each([
    ['GreatBritain', 'No defects recorded'],
    ['NorthernIreland', 'Northern Ireland does not publish defects'],
  ])('describes an empty defect list from %s', (source, expected) => {
    expect(describeEmptyDefectList(buildHistoryTest({ source }))).toBe(expected);
  });

  it('also shows a reading as recorded when the units differ', () => {
    expect(listTestFacts(buildHistoryTest({ odometerUnit: 'km' }), 'mi')[0].value).toBe(
      '50,000 mi (recorded as 80,467 km)',
    );
  });
});

it.each([
  [{ firstUsedDate: '2022-01-08' }, 5],
  [{ manufactureYear: 2020 }, 6.5],
  [{ manufactureYear: 2027 }, 0],
  [{}, undefined],
])('gives %j the age %s', (vehicle, expected) => {
  expect(getAgeYears(vehicle, TODAY)).toBe(expected);
});

import { describe, expect, it } from 'vitest';

import { analyseReport, applyRefresh, isReportFresh, MS_PER_DAY } from '../src';
import { buildPass, buildReport, NOW_MS, OPTIONS } from './builders';

const FOUND = { outcome: 'found', make: 'FORD', firstUseYear: 2015 };
const tests = [buildPass('2026-06-10', 70_000)];
const saved = applyRefresh(
  undefined,
  buildReport({ vehicle: { co2Gkm: 120 }, tests, providers: { mot: FOUND, tax: FOUND } }),
  NOW_MS - 6 * MS_PER_DAY,
);

function buildReportWithoutTax(outcome) {
  const vehicle = { taxStatus: 'Unknown', taxDueDate: undefined };
  return buildReport({
    vehicle,
    tests,
    taxAvailable: outcome === 'no-record',
    providers: { mot: FOUND, tax: { outcome, make: undefined } },
  });
}

describe.each(['failed', 'throttled', 'no-record'])('a refresh whose half is %s', (outcome) => {
  it('keeps the saved tests and takes the new tax', () => {
    const vehicle = { model: undefined, taxDueDate: '2028-01-01' };
    const fetched = buildReport({
      vehicle,
      motAvailable: outcome === 'no-record',
      providers: { mot: { outcome }, tax: FOUND },
    });
    expect(applyRefresh(saved, fetched, NOW_MS)).toMatchObject({
      report: { tests, vehicle: { model: 'FOCUS', taxDueDate: '2028-01-01' } },
      motFetchedAt: saved.motFetchedAt,
    });
  });

  it('shows the last known tax with its date', () => {
    const { taxStatus } = analyseReport(applyRefresh(saved, buildReportWithoutTax(outcome), NOW_MS), OPTIONS);
    expect([taxStatus.label, taxStatus.details[0]]).toEqual([
      'Unavailable',
      'Last known: Taxed, due 1 Jun 2027. Checked 2 Jan 2027.',
    ]);
  });

  it("remembers the saved half's make", () => {
    expect(applyRefresh(saved, buildReportWithoutTax(outcome), NOW_MS).report.providers.tax).toEqual({
      ...FOUND,
      outcome,
    });
  });
});

it.each([{ make: 'AUDI' }, { firstUseYear: 2020 }])(
  'replaces the whole report when a provider now gives %j',
  (change) => {
    const fetched = buildReport({
      motAvailable: false,
      providers: { mot: { outcome: 'failed' }, tax: { ...FOUND, ...change } },
    });
    expect(applyRefresh(saved, fetched, NOW_MS)).toMatchObject({
      report: { tests: [] },
      previousVehicleLabel: 'Ford Focus',
    });
  },
);

it('does not treat two providers that spell the make differently as two vehicles', () => {
  const motOnly = applyRefresh(undefined, buildReportWithoutTax('failed'), NOW_MS);
  const fetched = buildReport({ tests, providers: { mot: FOUND, tax: { ...FOUND, make: 'FORD MOTOR CO' } } });
  expect(applyRefresh(motOnly, fetched, NOW_MS).previousVehicleLabel).toBeUndefined();
});

it.each([
  ['not-configured', MS_PER_DAY - 1, true],
  ['not-configured', MS_PER_DAY, false],
  ['failed', 0, false],
  ['no-record', -1, false],
])('with tax %s and an age of %i ms, is fresh: %s', (outcome, ageMs, expected) => {
  expect(isReportFresh(applyRefresh(undefined, buildReportWithoutTax(outcome), NOW_MS), NOW_MS + ageMs)).toBe(
    expected,
  );
});

import { describe, expect, it } from 'vitest';

import { listFindings } from '../src';
import { buildAnalysis, buildDefect, buildFailure, buildPass, buildVehicle, OPTIONS } from './builders';

/** Builds a visit each June from 2018 to 2026. `defectsByYear` maps a year to its `[type, text]` pairs. */
function buildHistory(defectsByYear = {}, annualMiles = 7000) {
  return Array.from({ length: 9 }, (_, index) => {
    const year = 2018 + index;
    const miles = (index + 3) * annualMiles;
    const defects = (defectsByYear[year] ?? []).map(([type, text]) => buildDefect(type, text));
    const advisories = defects.filter((defect) => defect.type === 'Advisory');
    const pass = buildPass(`${year}-06-12`, miles, { defects: advisories });
    return advisories.length === defects.length
      ? pass
      : [buildFailure(`${year}-06-10`, miles, { defects }), pass];
  }).flat();
}

function listGrades(tests, vehicle) {
  return listFindings({ vehicle: buildVehicle(vehicle), tests }, OPTIONS).map(
    ({ severity, kind }) => `${severity} ${kind}`,
  );
}

const PIPE_ADVISORY = ['Advisory', 'Rear Brake pipe corroded'];
const PIPE_FAILURE = ['Major', 'Rear Brake pipe badly corroded'];
const BULB_FAILURE = ['Major', 'Stop lamp not working'];
const TYRE_FAILURE = ['Dangerous', 'Front Tyre tread below the limit'];
const RUST_FAILURE = ['Major', 'Rear Sub-frame corroded and weakened'];

describe('findings about defects', () => {
  it.each([
    ['blown bulbs', { 2025: [BULB_FAILURE], 2026: [BULB_FAILURE] }, []],
    ['tyres replaced years ago', { 2019: [TYRE_FAILURE], 2021: [TYRE_FAILURE] }, []],
    ['one repaired failure', { 2026: [PIPE_FAILURE] }, []],
    ['two failures eight years apart', { 2018: [PIPE_FAILURE], 2026: [PIPE_FAILURE] }, []],
    ['a recent dangerous defect', { 2026: [TYRE_FAILURE] }, ['caution dangerous-defect']],
    [
      'a system that failed again recently',
      { 2022: [PIPE_FAILURE], 2025: [PIPE_FAILURE] },
      ['caution repeated-failure'],
    ],
    [
      'a system that failed twice long ago',
      { 2019: [PIPE_FAILURE], 2020: [PIPE_FAILURE] },
      ['note repeated-failure'],
    ],
    [
      'structural rust at two visits as one cause',
      { 2025: [RUST_FAILURE], 2026: [RUST_FAILURE] },
      ['caution structural-corrosion'],
    ],
    [
      'an advisory that became a failure',
      { 2025: [PIPE_ADVISORY], 2026: [PIPE_FAILURE] },
      ['caution advisory-became-failure'],
    ],
    [
      'a recurring advisory only once',
      { 2025: [PIPE_ADVISORY], 2026: [PIPE_ADVISORY] },
      ['caution recurring-advisory'],
    ],
    [
      'an advisory on a failure and its retest as not recurring',
      { 2026: [PIPE_ADVISORY, BULB_FAILURE] },
      ['caution latest-advisories'],
    ],
  ])('reports %s', (_name, defectsByYear, expected) => {
    expect(listGrades(buildHistory(defectsByYear))).toEqual(expected);
  });

  it('reports an unresolved dangerous failure as one serious finding', () => {
    const failure = buildFailure('2026-12-01', 80_000, { defects: [buildDefect(...TYRE_FAILURE)] });
    expect(listGrades([...buildHistory(), failure])).toEqual(['serious unresolved-failure']);
  });

  it('counts an unresolved failure towards a repeated one', () => {
    const failure = buildFailure('2026-12-01', 80_000, { defects: [buildDefect(...PIPE_FAILURE)] });
    const { findings } = buildAnalysis({
      tests: [...buildHistory({ 2022: [PIPE_FAILURE], 2023: [PIPE_FAILURE] }), failure],
    });
    expect(findings[1]).toMatchObject({ severity: 'caution', title: 'Failed on brakes at 3 visits' });
  });

  it('does not report unresolved rust as a repeated structure failure too', () => {
    const tests = buildHistory({
      2024: [['Major', 'Chassis cracked']],
      2025: [['Advisory', 'Rear Sub-frame corroded']],
    });
    const failure = buildFailure('2026-12-01', 80_000, { defects: [buildDefect(...RUST_FAILURE)] });
    expect(listGrades([...tests, failure])).toEqual([
      'serious unresolved-failure',
      'caution structural-corrosion',
    ]);
  });

  it('links a finding to its tests, newest first', () => {
    const [finding] = buildAnalysis({
      tests: buildHistory({ 2022: [PIPE_FAILURE], 2025: [PIPE_FAILURE] }),
    }).findings;
    expect(finding.testIds).toEqual(['20250610100000-failed', '20220610100000-failed']);
  });
});

describe('findings about the record', () => {
  it.each([
    [{ recallStatus: 'Outstanding' }, ['serious outstanding-recall']],
    [{ recallStatus: 'NoneFound' }, []],
    [{ markedForExport: true }, ['serious export-marker']],
    [{ v5cIssuedDate: '2026-10-10' }, ['note recent-logbook']],
    [{ v5cIssuedDate: '2026-10-09' }, []],
    [{ v5cIssuedDate: '2026-12-05', firstRegistrationMonth: '2026-12' }, []],
  ])('reports %j', (vehicle, expected) => {
    expect(listGrades(buildHistory(), vehicle)).toEqual(expected);
  });

  it.each([
    [10_000, []],
    [12_000, ['note heavy-use']],
    [20_000, ['caution heavy-use']],
  ])('grades %i miles a year', (annualMiles, expected) => {
    expect(listGrades(buildHistory({}, annualMiles))).toEqual(expected);
  });

  it('sorts by severity and then by recency', () => {
    const tests = buildHistory({ 2024: [RUST_FAILURE], 2026: [TYRE_FAILURE] });
    expect(listGrades(tests, { markedForExport: true, v5cIssuedDate: '2027-01-01' })).toEqual([
      'serious export-marker',
      'caution dangerous-defect',
      'caution structural-corrosion',
      'note recent-logbook',
    ]);
  });
});

describe('gaps', () => {
  it.each([
    ['a missed year', 'GreatBritain', '2022-06-01', '2024-06-01', true],
    ['the 2020 extension', 'GreatBritain', '2019-06-01', '2021-01-15', false],
    ['an expiry after the 2020 extension ended', 'GreatBritain', '2019-08-05', '2021-03-20', true],
    ["Northern Ireland's 2020 exemption", 'NorthernIreland', '2019-09-01', '2021-09-01', false],
    ['a Temporary Exemption Certificate', 'NorthernIreland', '2023-09-01', '2025-09-01', false],
  ])('judges %s', (_name, source, firstDate, secondDate, expected) => {
    const tests = [buildPass(firstDate, 10_000, { source }), buildPass(secondDate, 20_000, { source })];
    const { findings } = buildAnalysis(
      { vehicle: { firstUsedDate: '2017-09-01' }, tests },
      { today: secondDate },
    );
    expect(findings.some(({ kind }) => kind === 'mot-gap')).toBe(expected);
  });

  it('infers no gap from the age of a saved report', () => {
    expect(listGrades([buildPass('2024-06-01', 60_000)], { fetchedAt: '2025-01-01T10:00:00.000Z' })).toEqual(
      [],
    );
  });
});

it.each([
  ['a clean history', { tests: buildHistory() }, 'clean'],
  ['no tests', {}, 'cannot-judge'],
  ['an unavailable MOT half', { motAvailable: false }, 'cannot-judge'],
  [
    'unpublished defects',
    { tests: [buildPass('2026-06-01', 70_000, { source: 'NorthernIreland' })] },
    'cannot-judge',
  ],
])('gives the verdict for %s', (_name, reportParts, expected) => {
  expect(buildAnalysis(reportParts).verdict.kind).toBe(expected);
});

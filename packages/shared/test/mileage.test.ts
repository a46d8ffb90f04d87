import { describe, expect, it } from 'vitest';

import { buildOdometerChart, checkAdvertisedMileage, explainLifetimeMileage } from '../src';
import { buildAnalysis, buildAnnualTests, buildFailure, buildPass, OPTIONS } from './builders';

const analyseReadings = (entries) => buildAnalysis({ tests: buildAnnualTests(entries) });

describe('mileage against average', () => {
  const getMileage = (miles, date = '2027-01-01') =>
    buildAnalysis({ vehicle: { firstUsedDate: '2022-01-08' }, tests: [buildPass(date, miles)] }).mileage;

  it.each([
    [29_230, 'Low', 79],
    [29_600, 'Average', 80],
    [44_400, 'Average', 120],
    [50_000, 'High', 135],
  ])('labels %i miles at 5.0 years %s', (miles, label, percent) => {
    expect(getMileage(miles).lifetime).toMatchObject({ expectedMiles: 37_000, label, percent });
  });

  it("says when the age on the reading's date gives another label", () => {
    expect(getMileage(37_000, '2025-01-08').caveats[0].text).toBe(
      'For its age on the day of that reading, this was High.',
    );
  });

  it('gives the least distance covered after a lasting drop, and no green label', () => {
    const { mileage } = analyseReadings([56_000, 63_000, 70_000, 50_000, 57_000]);
    expect(mileage.caveats[0]).toEqual({ text: 'At least 77,000 miles covered', tone: 'bad' });
    expect(mileage.lifetime.tone).toBe('neutral');
  });

  it('ignores zero and unreadable odometers', () => {
    expect(
      analyseReadings([40_000, 0, [5, { odometerResultType: 'Unreadable' }]]).mileage.readings,
    ).toHaveLength(1);
  });

  it("explains the figure with the vehicle's own numbers", () => {
    const { rows } = explainLifetimeMileage(getMileage(50_000), OPTIONS);
    expect(rows.map((row) => row.value)).toEqual([
      '5.0 years',
      '7,400 mi',
      '37,000 mi',
      '50,000 mi',
      'High · 135%',
    ]);
  });
});

describe('last-year mileage', () => {
  it.each([
    ['2025-12-13', undefined],
    ['2025-12-12', 7300],
    ['2025-06-10', 3600],
    ['2024-12-07', 2389],
    ['2024-12-06', undefined],
  ])('scales 3,600 miles from %s to %s', (startDate, expected) => {
    const { lastYear } = buildAnalysis({
      tests: [buildPass(startDate, 50_000), buildPass('2026-06-10', 53_600)],
    }).mileage;
    expect(lastYear && Math.round(lastYear.miles)).toBe(expected);
  });

  it('is absent across a lasting drop', () => {
    expect(analyseReadings([56_000, 63_000, 70_000, 50_000]).mileage.lastYear).toBeUndefined();
  });
});

describe('the charts', () => {
  const listBars = ({ mileage }) => mileage.years.map(({ year, miles }) => [year, miles]);

  it('gives no bar to a year with no test or with only a retest', () => {
    const tests = [
      buildFailure('2022-06-01', 30_000),
      buildPass('2022-06-02', 30_004),
      buildPass('2023-06-01', 37_004),
      buildPass('2025-06-01', 51_004),
    ];
    expect(listBars(buildAnalysis({ tests }))).toEqual([
      [2023, 7000],
      [2024, undefined],
      [2025, 14_000],
    ]);
  });

  it('does not draw the rebound from a mistyped reading', () => {
    expect(listBars(analyseReadings([56_000, 63_000, 7000, 77_000]))).toEqual([
      [2024, 7000],
      [2025, undefined],
      [2026, 14_000],
    ]);
  });

  it('spaces the line chart by true time', () => {
    const { mileage, vehicle } = buildAnalysis({
      tests: [
        buildPass('2021-01-01', 30_000),
        buildPass('2022-01-01', 37_000),
        buildPass('2024-12-31', 58_000),
      ],
    });
    expect(buildOdometerChart(mileage, vehicle, OPTIONS).points.map((point) => point.position)).toEqual([
      0, 0.25, 1,
    ]);
  });
});

it.each([
  [60_000, 'below', 'bad'],
  [70_000, 'below', 'caution'],
  [70_500, 'low', 'caution'],
  [74_500, 'in-line', 'good'],
  [90_000, 'high', 'caution'],
])('judges an advertised %i miles as %s', (advertisedMiles, verdict, tone) => {
  const { mileage, vehicle } = analyseReadings([56_400, 63_400, 70_400]);
  expect(checkAdvertisedMileage(advertisedMiles, mileage, vehicle, OPTIONS)).toMatchObject({ verdict, tone });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildAnalysis, buildAnnualTests, buildFailure, buildPass } from './builders';

const KM = { odometerUnit: 'km' };

function analyseReadings(entries, firstUsedDate = `${2024 - entries.length}-06-10`) {
  return buildAnalysis({ vehicle: { firstUsedDate }, tests: buildAnnualTests(entries) });
}

const listFlags = ({ mileage }) =>
  mileage.discrepancies.map(({ cause, reading }) => `${cause} ${reading.recordedValue}`);
const listSeverities = ({ findings }) =>
  findings.filter(({ kind }) => kind === 'mileage-discrepancy').map(({ severity }) => severity);

describe('causes', () => {
  it.each([
    [
      'a drop that later readings carry on from',
      [21_000, 28_000, 35_000, 20_000, 27_000],
      ['lasting-drop 20000'],
    ],
    ['a drop smaller than one year of use', [24_000, 32_000, 40_000, 38_000, 46_000], ['lasting-drop 38000']],
    ['a drop with no later reading', [40_000, 38_000], ['lasting-drop 38000']],
    ['a spike', [21_000, 28_000, 85_000, 42_000, 49_000], ['outlier 85000']],
    ['a dip', [21_000, 28_000, 15_000, 42_000, 49_000], ['outlier 15000']],
    ['a digit added to the first reading', [210_000, 28_000, 35_000], ['outlier 210000']],
    ['a digit added to the last reading', [21_000, 28_000, 350_000], ['outlier 350000']],
    [
      'two separate typing errors',
      [21_000, 2800, 35_000, 42_000, 490_000, 56_000],
      ['outlier 2800', 'outlier 490000'],
    ],
    ['miles labelled km', [21_000, 28_000, [35_000, KM], 42_000], ['wrong-unit 35000']],
    ['miles labelled km at the last test', [21_000, 28_000, [35_000, KM]], ['wrong-unit 35000']],
    [
      'miles labelled km for two years',
      [21_000, 28_000, [35_000, KM], [42_000, KM], 49_000],
      ['wrong-unit 35000'],
    ],
    ['km labelled miles', [21_000, 28_000, 56_327, 42_000, 49_000], ['wrong-unit 56327']],
    ['an impossible rise that lasts', [21_000, 28_000, 35_000, 290_000, 297_000], ['lasting-jump 290000']],
    ['an import converted from km to miles', [[33_800, KM], [45_000, KM], 35_000, 42_000], []],
    ['a change to taxi use', [21_000, 28_000, 35_000, 80_000, 126_000], []],
    ['an unused year', [21_000, 28_000, 28_000, 35_000], []],
  ])('classifies %s', (_name, entries, expected) => {
    expect(listFlags(analyseReadings(entries))).toEqual(expected);
  });

  it.each([
    ['1975-01-01', 'rollover 1200'],
    ['2012-01-01', 'lasting-drop 1200'],
  ])('classifies a wrap past 99,999 on a car from %s', (firstUsedDate, expected) => {
    expect(listFlags(analyseReadings([94_000, 96_500, 98_900, 1200, 3600], firstUsedDate))).toEqual([
      expected,
    ]);
  });

  it.each([
    [69_500, 'note'],
    [69_499, 'caution'],
  ])('grades a retest at %i after a failure at 70,000 as %s', (retestMiles, expected) => {
    const tests = [
      buildPass('2024-06-01', 63_000),
      buildFailure('2025-06-01', 70_000),
      buildPass('2025-06-03', retestMiles),
      buildPass('2026-06-01', 77_000),
    ];
    expect(listSeverities(buildAnalysis({ tests }))).toEqual([expected]);
  });
});

describe('faults planted in generated histories', () => {
  const historyArbitrary = fc
    .tuple(
      fc.integer({ min: 4000, max: 12_000 }),
      fc.array(fc.integer({ min: 70, max: 130 }), { minLength: 6, maxLength: 14 }),
    )
    .map(([annualRate, percentages]) => {
      let miles = annualRate * 2;
      return percentages.map((percentage) => (miles += Math.round((annualRate * percentage) / 100)));
    });
  const indexArbitrary = fc.integer({ min: 2, max: 4 });

  it('flags nothing in a rising history', () => {
    fc.assert(
      fc.property(historyArbitrary, (readings) => {
        expect(listFlags(analyseReadings(readings))).toEqual([]);
      }),
    );
  });

  it('grades every rollback serious', () => {
    fc.assert(
      fc.property(
        historyArbitrary,
        indexArbitrary,
        fc.integer({ min: 5000, max: 13_000 }),
        (readings, faultIndex, dropMiles) => {
          const removedMiles = readings[faultIndex] - readings[faultIndex - 1] + dropMiles;
          const planted = readings.map((miles, index) =>
            index >= faultIndex ? miles - removedMiles : miles,
          );
          expect(listSeverities(analyseReadings(planted))).toEqual(['serious']);
        },
      ),
    );
  });

  it.each([
    ['spike', (miles) => miles + 30_000],
    ['added digit', (miles) => miles * 10 + 4],
    ['lost digit', (miles) => Math.floor(miles / 10)],
    ['wrong unit label', (miles) => [miles, KM]],
  ])('grades every %s a caution', (_name, corruptReading) => {
    fc.assert(
      fc.property(historyArbitrary, indexArbitrary, (readings, faultIndex) => {
        const planted = readings.map((miles, index) =>
          index === faultIndex ? corruptReading(miles) : miles,
        );
        expect(listSeverities(analyseReadings(planted))).toEqual(['caution']);
      }),
    );
  });

  it('flags any history with a fall and never draws a negative year', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 999_999 }), { maxLength: 15 }), (readings) => {
        const { mileage } = analyseReadings(readings);
        fc.pre(readings.some((miles, index) => miles < readings[index - 1]));
        expect(mileage.discrepancies).not.toEqual([]);
        expect(mileage.years.filter(({ miles }) => miles < 0)).toEqual([]);
      }),
    );
  });
});

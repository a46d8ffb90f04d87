import { describe, expect, it } from 'vitest';

import { buildComparison } from '../src';
import { buildAnalysis, buildAnnualTests, buildPass } from './builders';

describe('against similar cars', () => {
  const tests = [buildPass('2026-06-14', 50_000)];
  const listSentences = (reportParts) =>
    buildAnalysis({ tests, ...reportParts }).similarCars.map(({ sentence }) => sentence);

  it('compares by the age at the test, rounded down, and by the first word of the model', () => {
    expect(listSentences({ vehicle: { make: 'VOLKSWAGEN', model: 'GOLF MATCH TDI' } })).toEqual([
      'At its last reading it was in the lowest quarter of 10-year-old cars.',
      'A 2015 Volkswagen Golf fails 18.2% of MOTs at the first attempt.',
    ]);
  });

  it.each([
    ['a van', { vehicle: { typeApproval: 'N1' } }],
    ['a motorcycle', { vehicle: { wheelplan: '2 WHEEL' } }],
    ['an unknown class', { vehicle: { model: 'TRANSIT', wheelplan: '2 AXLE RIGID BODY' } }],
    ['a car older than the figures', { vehicle: { firstUsedDate: '1990-01-01' } }],
    [
      'a car in Northern Ireland',
      { tests: [buildPass('2026-06-14', 50_000, { source: 'NorthernIreland' })] },
    ],
  ])('shows nothing for %s', (_name, reportParts) => {
    expect(listSentences(reportParts)).toEqual([]);
  });

  it('does not rank an odometer that has gone back', () => {
    expect(listSentences({ tests: buildAnnualTests([63_000, 70_000, 40_000, 47_000]) }).join()).not.toContain(
      'reading',
    );
  });
});

describe('comparing vehicles', () => {
  const getCells = (vehicle) =>
    Object.fromEntries(buildComparison([vehicle]).map(({ label, cells }) => [label, cells[0].value]));

  it('never shows a missing MOT half as zero', () => {
    expect(getCells({ analysis: buildAnalysis({ motAvailable: false }) })).toMatchObject({
      'Serious findings': 'Cannot tell',
      'Failure rate': 'Unavailable',
      'Advisories at last test': 'Unavailable',
    });
  });

  it('cannot count advisories that are not published', () => {
    const analysis = buildAnalysis({
      tests: [buildPass('2026-06-14', 50_000, { source: 'NorthernIreland' })],
    });
    expect(getCells({ analysis })['Advisories at last test']).toBe('Cannot tell');
  });

  it('keeps the price when the report is missing', () => {
    expect(getCells({ note: { askingPricePounds: 4995 } })).toMatchObject({
      Age: 'No report',
      'Asking price': '£4,995',
    });
  });
});

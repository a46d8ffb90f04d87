import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { estimateYearlyTax } from '../src';
import { buildVehicle, TODAY } from './builders';

const DATE_IN_2025_26 = '2026-03-31';

function estimateTax(firstRegistrationDate, overrides = {}, today = TODAY) {
  return estimateYearlyTax(
    buildVehicle({ typeApproval: 'M1', firstRegistrationDate, engineCc: 1600, co2Gkm: 150, ...overrides }),
    today,
  );
}

describe('CO2 bands', () => {
  it.each([
    [1, 100, 20, 20],
    [101, 110, 20, 20],
    [111, 120, 35, 35],
    [121, 130, 165, 170],
    [131, 140, 195, 200],
    [141, 150, 215, 225],
    [151, 165, 265, 275],
    [166, 175, 315, 325],
    [176, 185, 345, 360],
    [186, 200, 395, 410],
    [201, 225, 430, 445],
    [226, 255, 735, 760],
    [256, 600, 760, 790],
  ])('charges %i to %i g/km £%i in 2025/26 and £%i in 2026/27', (minGkm, maxGkm, ...expected) => {
    for (const co2Gkm of [minGkm, maxGkm]) {
      expect(
        [DATE_IN_2025_26, '2026-04-01'].map(
          (today) => estimateTax('2010-01-01', { co2Gkm }, today).maxPounds,
        ),
      ).toEqual(expected);
    }
  });

  it('never charges less for more CO2', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 400 }), (co2Gkm) => {
        expect(estimateTax('2010-01-01', { co2Gkm: co2Gkm + 1 }).minPounds).toBeGreaterThanOrEqual(
          estimateTax('2010-01-01', { co2Gkm }).minPounds,
        );
      }),
    );
  });
});

const ELECTRIC = { fuelType: 'ELECTRICITY', co2Gkm: undefined };
const SUPPLEMENT = { supplementEndDate: '2030-01-01' };

it.each([
  ['2001-02-28', { engineCc: 1549 }, 'About £230'],
  ['2001-02-28', { engineCc: 1550 }, 'About £375'],
  ['2001-02-28', { engineCc: undefined }, '£230 to £375'],
  ['2001-03-01', {}, 'About £225'],
  ['2006-03-22', { co2Gkm: 226 }, 'About £445'],
  ['2006-03-23', { co2Gkm: 226 }, 'About £760'],
  [undefined, { co2Gkm: 260, firstRegistrationMonth: '2006-03' }, '£445 to £790'],
  ['2010-01-01', { co2Gkm: 0 }, '£20 to £790'],
  ['2017-03-31', {}, 'About £225'],
  ['2017-04-01', {}, 'About £200'],
  [undefined, { firstRegistrationMonth: '2017-03', manufactureYear: 2017 }, 'About £225'],
  ['2022-01-01', { supplementEndDate: TODAY }, 'About £640'],
  ['2022-01-01', { supplementEndDate: '2027-01-07' }, 'About £200'],
  ['2022-01-01', { taxStatus: 'Unknown' }, '£200 to £640'],
  ['2022-01-01', { fuelType: 'HYBRID ELECTRIC', ...SUPPLEMENT }, 'About £640'],
  ['2017-03-31', ELECTRIC, 'About £20'],
  ['2017-04-01', ELECTRIC, 'About £200'],
  ['2025-03-31', { ...ELECTRIC, ...SUPPLEMENT }, 'About £200'],
  ['2025-04-01', { ...ELECTRIC, ...SUPPLEMENT }, '£200 to £640'],
  ['2026-03-31', { ...ELECTRIC, ...SUPPLEMENT }, '£200 to £640'],
  ['2026-04-01', { ...ELECTRIC, ...SUPPLEMENT }, 'About £640'],
  ['2015-01-01', { typeApproval: 'N1' }, undefined],
  ['2015-01-01', { typeApproval: 'L3' }, undefined],
  ['2015-01-01', { typeApproval: undefined, model: 'TRANSIT', wheelplan: '2 AXLE RIGID BODY' }, undefined],
  ['1998-01-01', { typeApproval: undefined, model: 'ESCORT', wheelplan: '2 AXLE RIGID BODY' }, 'About £375'],
  [undefined, { manufactureYear: 2017 }, undefined],
])('estimates a car registered %s with %j as %s', (registrationDate, overrides, expected) => {
  expect(estimateTax(registrationDate, overrides)?.text).toBe(expected);
});

it.each([
  ['2000-01-01', { engineCc: 1549 }, 220],
  ['2000-01-01', { engineCc: 1550 }, 360],
  ['2022-01-01', {}, 195],
  ['2022-01-01', SUPPLEMENT, 620],
])('charges a car registered %s with %j £%i in 2025/26', (registrationDate, overrides, expected) => {
  expect(estimateTax(registrationDate, overrides, DATE_IN_2025_26).maxPounds).toBe(expected);
});

it.each([
  ['2026-03-31', { manufactureYear: 1984 }, true],
  ['2026-03-31', { manufactureYear: 1985 }, false],
  ['2026-04-01', { manufactureYear: 1985 }, true],
  ['2027-03-31', { manufactureYear: 1986 }, false],
  ['2027-04-01', { manufactureYear: 1986 }, true],
  ['2026-04-01', { firstRegistrationDate: '1986-01-07' }, true],
  ['2026-04-01', { firstRegistrationDate: '1986-01-08' }, false],
])('on %s, treats %j as historic: %s', (today, overrides, expected) => {
  expect(estimateTax('1987-06-01', overrides, today).maxPounds === 0).toBe(expected);
});

it.each([
  ['2027-03-31', 'About £200'],
  ['2027-04-01', 'About £200 in 2026/27'],
])('on %s, labels the figure "%s"', (today, expected) => {
  expect(estimateTax('2018-01-01', {}, today).text).toBe(expected);
});

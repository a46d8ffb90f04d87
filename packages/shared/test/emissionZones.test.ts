import { expect, it } from 'vitest';

import { addToDate, assessEmissionZones } from '../src';
import { buildVehicle, TODAY } from './builders';

const assessZones = (overrides) =>
  assessEmissionZones(
    buildVehicle({ typeApproval: 'M1', firstRegistrationDate: '2005-01-01', ...overrides }),
    TODAY,
  );

it.each([
  ['M1', 'PETROL', '2006-01-01', 'Likely charged', 'Likely meets it'],
  ['M1', 'DIESEL', '2015-09-01', 'Likely charged', 'Likely meets it'],
  ['M1', 'ELECTRIC DIESEL', '2015-09-01', 'Likely charged', 'Likely meets it'],
  ['M1', 'HYBRID ELECTRIC', '2006-01-01', 'Likely charged', 'Likely meets it if petrol'],
  ['M1', 'HYBRID ELECTRIC', '2015-09-01', 'Likely meets it if petrol', 'Likely meets it'],
  ['N1', 'PETROL', '2006-01-01', 'Likely charged', 'Cannot tell'],
  ['N1', 'PETROL', '2007-01-01', 'Cannot tell', 'Likely meets it'],
  ['N1', 'DIESEL', '2015-09-01', 'Likely charged', 'Cannot tell'],
  ['N1', 'DIESEL', '2016-09-01', 'Cannot tell', 'Likely meets it'],
  ['L3', 'PETROL', '2007-07-01', 'Likely charged', 'Likely meets it'],
])('changes the result for %s %s on %s', (typeApproval, fuelType, edgeDate, ...expected) => {
  const dates = [addToDate(edgeDate, -1, 'day'), edgeDate];
  expect(
    dates.map(
      (firstRegistrationDate) => assessZones({ typeApproval, fuelType, firstRegistrationDate }).london.value,
    ),
  ).toEqual(expected);
});

it.each([
  [{ euroStatus: 'EURO3' }, 'Charged'],
  [{ euroStatus: 'Euro 4' }, 'Meets it'],
  [{ fuelType: 'DIESEL', euroStatus: 'Euro 5', firstRegistrationDate: '2016-01-01' }, 'Charged'],
  [{ fuelType: 'DIESEL', euroStatus: 'EURO 6 AD' }, 'Meets it'],
  [{ fuelType: 'DIESEL', euroStatus: 'EuroVI AG' }, 'Meets it'],
  [{ fuelType: 'DIESEL', euroStatus: 'Euro IV' }, 'Charged'],
  [{ typeApproval: 'L3', euroStatus: 'EURO2' }, 'Charged'],
  [{ typeApproval: 'L3', euroStatus: 'EURO3' }, 'Meets it'],
  [{ fuelType: 'ELECTRICITY' }, 'Meets it'],
  [{ fuelType: 'STEAM' }, 'Cannot tell'],
  [{ manufactureYear: 1985 }, 'May be exempt'],
  [{ typeApproval: undefined, model: 'TRANSIT' }, 'Likely charged, if this is a car'],
  [{ typeApproval: 'N3' }, undefined],
])('gives %j the London result %s', (overrides, expected) => {
  expect(assessZones(overrides)?.london.value).toBe(expected);
});

it.each([
  ['M1', ['Charged', 'Charged', 'Not restricted', 'Not restricted', 'Banned']],
  ['N1', ['Charged', 'Charged', 'Charged', 'Not restricted', 'Banned']],
  ['L3', ['Charged', 'Cannot tell', 'Not restricted', 'Not restricted', 'Not restricted']],
])("applies each zone's classes to a Euro 2 %s", (typeApproval, expected) => {
  expect(assessZones({ typeApproval, euroStatus: 'EURO2' }).explanation.rows.map((row) => row.value)).toEqual(
    expected,
  );
});

it.each([
  ['1997-01-08', 'May be exempt'],
  ['1997-01-09', 'Likely banned'],
])('gives a car first used on %s the Scottish result %s', (firstUsedDate, expected) => {
  expect(assessZones({ firstUsedDate }).explanation.rows.at(-1).value).toBe(expected);
});

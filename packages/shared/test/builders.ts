import { addToDate, normaliseReport } from '../src';

export const TODAY = '2027-01-08';

export function buildDefect(type, text, overrides = {}) {
  return { type, text, dangerous: type === 'Dangerous', ...overrides };
}

export function buildPass(date, odometerValue, overrides = {}) {
  return {
    completedDate: `${date}T10:00:00.000Z`,
    result: 'Passed',
    expiryDate: addToDate(addToDate(date, 1, 'year'), -1, 'day'),
    odometerValue,
    odometerUnit: 'mi',
    odometerResultType: 'Read',
    source: 'GreatBritain',
    defects: [],
    ...overrides,
  };
}

export function buildFailure(date, odometerValue, overrides = {}) {
  return buildPass(date, odometerValue, { result: 'Failed', expiryDate: undefined, ...overrides });
}

export function buildVehicle(overrides = {}) {
  return {
    registration: 'AB12CDE',
    make: 'FORD',
    model: 'FOCUS',
    fuelType: 'PETROL',
    firstUsedDate: '2015-06-15',
    taxStatus: 'Taxed',
    taxDueDate: '2027-06-01',
    motStatus: 'NoDetails',
    ...overrides,
  };
}

export function buildReport({ vehicle = {}, tests = [], ...overrides } = {}) {
  return normaliseReport({ vehicle: buildVehicle(vehicle), tests, ...overrides });
}

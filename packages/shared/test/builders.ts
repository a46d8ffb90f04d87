import { addToDate, analyseReport, applyRefresh, normaliseReport } from '../src';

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

export const NOW_MS = Date.parse(`${TODAY}T12:00:00Z`);
export const OPTIONS = { today: TODAY, baselineAnnualMiles: 7400, unit: 'mi' };

/** Builds one pass each June, ending in 2026. An entry is a reading, or `[reading, overrides]`. */
export function buildAnnualTests(entries) {
  return entries.map((entry, index) => {
    const [odometerValue, overrides] = [entry].flat();
    return buildPass(`${2027 - entries.length + index}-06-10`, odometerValue, overrides);
  });
}

export function buildAnalysis(reportParts, options = {}) {
  return analyseReport(applyRefresh(undefined, buildReport(reportParts), NOW_MS), { ...OPTIONS, ...options });
}

import { addToDate, DAYS_PER_YEAR, getYear, type IsoDate } from '@platetale/shared';

import type { SampleVehicle, SampleVisit } from './sampleVehicle';

export type JsonObject = Record<string, unknown>;

const GRADED_DEFECTS_START = '2018-05-20';
const RETEST = { delayDays: 2, extraDistance: 6 };
const DAYS_TESTED_BEFORE_EXPIRY = 5;

const FUEL_NAMES = {
  Petrol: { dvsa: 'Petrol', dvla: 'PETROL' },
  Diesel: { dvsa: 'Diesel', dvla: 'DIESEL' },
  Electric: { dvsa: 'Electric', dvla: 'ELECTRICITY' },
  Hybrid: { dvsa: 'Hybrid Electric (Clean)', dvla: 'HYBRID ELECTRIC' },
};

function getFirstUseDate({ firstUse }: SampleVehicle, today: IsoDate): IsoDate {
  return typeof firstUse === 'string'
    ? firstUse
    : addToDate(today, -Math.round(firstUse * DAYS_PER_YEAR), 'day');
}

function buildDefects(type: string, texts: string[] = [], dangerous = false): JsonObject[] {
  return texts.map((text) => ({ text, type, dangerous }));
}

/** Returns the visit's tests, newest first. */
function buildVisitTests(visit: SampleVisit, expiryDate: IsoDate): JsonObject[] {
  const date = addToDate(addToDate(expiryDate, -1, 'year'), -DAYS_TESTED_BEFORE_EXPIRY, 'day');
  const isGraded = date >= GRADED_DEFECTS_START;
  const advisories = buildDefects('ADVISORY', visit.advisories);
  const reasons = [
    ...buildDefects(isGraded ? 'DANGEROUS' : 'FAIL', visit.dangerous, true),
    ...buildDefects(isGraded ? 'MAJOR' : 'FAIL', visit.major),
    ...buildDefects('PRS', visit.repairedDuringTest),
  ];
  const pass = {
    completedDate: `${date}T10:24:00.000Z`,
    testResult: 'PASSED',
    expiryDate,
    odometerValue: String(visit.odometer),
    odometerUnit: visit.unit ?? 'MI',
    odometerResultType: 'READ',
    defects: advisories,
  };
  if (reasons.length === 0) return [pass];

  const failure = { ...pass, testResult: 'FAILED', expiryDate: null, defects: [...advisories, ...reasons] };
  if (visit.unresolved) return [failure];
  if (visit.repairedDuringTest) return [pass, failure];
  const completedDate = `${addToDate(date, RETEST.delayDays, 'day')}T14:05:00.000Z`;
  return [{ ...pass, completedDate, odometerValue: String(visit.odometer + RETEST.extraDistance) }, failure];
}

function buildTests(sample: SampleVehicle, today: IsoDate): JsonObject[] {
  const tests: JsonObject[] = [];
  let expiryDate = addToDate(today, sample.motDueInDays, 'day');
  for (const visit of [...sample.visits].reverse()) {
    tests.push(...buildVisitTests(visit, expiryDate));
    expiryDate = addToDate(expiryDate, -(visit.intervalMonths ?? 12), 'month');
  }
  const source = sample.testedInNorthernIreland
    ? { dataSource: 'DVA NI', defects: undefined }
    : { dataSource: 'DVSA' };
  return tests.map((test, index) => ({
    ...test,
    ...source,
    motTestNumber: String(482_177_301_956 + index * 1_370_459_213),
  }));
}

export function buildDvsaReply(sample: SampleVehicle, today: IsoDate): JsonObject {
  const firstUsedDate = getFirstUseDate(sample, today);
  const common = {
    registration: sample.registration,
    make: sample.make,
    model: sample.model,
    fuelType: FUEL_NAMES[sample.fuel].dvsa,
    primaryColour: sample.colour,
    registrationDate: firstUsedDate,
    manufactureDate: firstUsedDate,
    hasOutstandingRecall: sample.hasOutstandingRecall ? 'Yes' : 'Unknown',
  };
  return sample.visits.length > 0
    ? {
        ...common,
        firstUsedDate,
        engineSize: sample.engineCc?.toString(),
        motTests: buildTests(sample, today),
      }
    : {
        ...common,
        manufactureYear: String(getYear(firstUsedDate)),
        motTestDueDate: addToDate(today, sample.motDueInDays, 'day'),
      };
}

export function buildDvlaReply(sample: SampleVehicle, today: IsoDate): JsonObject {
  const firstUsedDate = getFirstUseDate(sample, today);
  const offsetToday = (dayCount: number | undefined): IsoDate | undefined =>
    dayCount === undefined ? undefined : addToDate(today, dayCount, 'day');
  const motExpiryDate = buildTests(sample, today).find((test) => test.expiryDate)?.expiryDate;
  const testedStatus = String(motExpiryDate) >= today ? 'Valid' : 'Not valid';
  return {
    registrationNumber: sample.registration,
    make: sample.make,
    colour: sample.colour.toUpperCase(),
    fuelType: FUEL_NAMES[sample.fuel].dvla,
    yearOfManufacture: getYear(firstUsedDate),
    monthOfFirstRegistration: firstUsedDate.slice(0, 7),
    engineCapacity: sample.engineCc,
    taxStatus: 'Taxed',
    taxDueDate: offsetToday(sample.taxDueInDays),
    artEndDate: offsetToday(sample.supplementEndsInDays),
    motStatus: motExpiryDate ? testedStatus : 'No details held by DVLA',
    motExpiryDate,
    typeApproval: 'M1',
    wheelplan: '2 AXLE RIGID BODY',
    markedForExport: false,
    dateOfLastV5CIssued: sample.logbookAgeDays ? offsetToday(-sample.logbookAgeDays) : firstUsedDate,
    ...sample.dvla,
  };
}

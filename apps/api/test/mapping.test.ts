import { analyseReport, applyRefresh, DEFAULT_SETTINGS, vehicleReportSchema } from '@platetale/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findSampleReply } from '../../../dev/providers/recordSource';
import { mapDvlaReply } from '../src/services/dvla/mapping';
import { mapDvsaReply } from '../src/services/dvsa/mapping';
import { mergeAnswers } from '../src/services/merge';

describe('DVSA', () => {
  const mapTest = (test) => mapDvsaReply({ motTests: [test] }).tests[0];

  it("reads a Northern Ireland failure in the delta file's spelling", () => {
    const test = {
      completedDate: '2021-05-04 09:30:00',
      motTestNumber: 123,
      dataSource: 'DVA_NI',
      testResult: 'FAILED',
      expiryDate: '1900-01-01',
      odometerValue: 20_100,
      odometerUnit: 'mi',
      odometerResultType: null,
      defects: null,
    };
    expect(mapTest(test)).toEqual({
      completedDate: '2021-05-04T09:30:00.000Z',
      testNumber: '123',
      source: 'NorthernIreland',
      result: 'Failed',
      odometerValue: 20_100,
      odometerUnit: 'mi',
      odometerResultType: 'Read',
      defects: [],
    });
  });

  it.each([
    ['PRS', 'PRS'],
    ['USER ENTERED', 'UserEntered'],
    ['A NEW TYPE', 'UserEntered'],
    ['constructor', 'UserEntered'],
    [null, 'UserEntered'],
  ])('keeps a defect of type %s', (type, expected) => {
    expect(mapTest({ defects: [{ type, text: null }] }).defects).toEqual([
      { type: expected, text: '', dangerous: false },
    ]);
  });

  it('reads an untested vehicle', () => {
    const reply = {
      make: 'KIA',
      registrationDate: '2025-10-01',
      manufactureYear: '2025',
      motTestDueDate: '2028-09-30',
      hasOutstandingRecall: 'Yes',
    };
    expect(mapDvsaReply(reply)).toEqual({
      tests: [],
      vehicle: {
        make: 'KIA',
        firstUsedDate: '2025-10-01',
        firstRegistrationDate: '2025-10-01',
        manufactureYear: 2025,
        firstMotDueDate: '2028-09-30',
        recallStatus: 'Outstanding',
      },
    });
  });
});

describe('DVLA', () => {
  it.each([
    { motExpiryDate: '2027-05-01', wheelplan: '2 WHEEL', monthOfFirstRegistration: '2019-03' },
    {
      motExpiry: '2027-05-01',
      wheelPlan: '2 WHEEL',
      monthOfFirstRegistration: 3,
      yearOfFirstRegistration: 2019,
    },
  ])('reads the field names in %j', (fields) => {
    expect(mapDvlaReply({ registrationNumber: 'A1', ...fields })).toEqual({
      motExpiryDate: '2027-05-01',
      wheelplan: '2 WHEEL',
      firstRegistrationMonth: '2019-03',
    });
  });

  it('carries the further facts, and 0 g/km as a value', () => {
    const reply = {
      taxStatus: 'Not Taxed for on Road Use',
      co2Emissions: 0,
      markedForExport: true,
      dateOfLastV5CIssued: '2026-01-02',
      typeApproval: 'M1',
      artEndDate: '2029-01-31',
    };
    expect(mapDvlaReply(reply)).toEqual({
      taxStatus: 'Untaxed',
      notTaxedForRoadUse: true,
      co2Gkm: 0,
      markedForExport: true,
      v5cIssuedDate: '2026-01-02',
      typeApproval: 'M1',
      supplementEndDate: '2029-01-31',
    });
  });
});

describe('generated malformed replies', () => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, '2026-02-30', '0000-01-01', '9999-12-31T23:59:59Z', '1e30', '-5'),
  );

  /** Replaces any of `object`'s fields with arbitrary values, except those that `fixedFields` supplies. */
  function corruptFields(object, fixedFields) {
    const fields = Object.entries(object).map(([key, value]) => [
      key,
      fc.oneof(fc.constant(value), valueArbitrary),
    ]);
    return fc.record({ ...Object.fromEntries(fields), ...fixedFields });
  }

  it('never throws on arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (json) => {
        expect(() => [mapDvsaReply(json), mapDvlaReply(json)]).not.toThrow();
      }),
    );
  });

  it('loses no test or defect, and gives a body that the app can analyse', () => {
    const dvsaReply = findSampleReply('dvsa', 'AB12CDE');
    const tests = dvsaReply.motTests.map((test) =>
      corruptFields(test, { defects: fc.tuple(...test.defects.map((defect) => corruptFields(defect))) }),
    );
    const dvsaArbitrary = corruptFields(dvsaReply, { motTests: fc.tuple(...tests) });
    const dvlaArbitrary = corruptFields(findSampleReply('dvla', 'AB12CDE'), {
      registrationNumber: fc.constant('AB12CDE'),
    });
    const toAnswer = (record) => ({ outcome: 'found', record, fetchedAtMs: 0 });

    fc.assert(
      fc.property(dvsaArbitrary, dvlaArbitrary, (dvsa, dvla) => {
        const body = mergeAnswers('AB12CDE', {
          mot: toAnswer(mapDvsaReply(dvsa)),
          tax: toAnswer(mapDvlaReply(dvla)),
        });
        const report = vehicleReportSchema.parse(JSON.parse(JSON.stringify(body)));
        const { history } = analyseReport(applyRefresh(undefined, report, 0), {
          ...DEFAULT_SETTINGS,
          today: '2027-01-08',
        });
        expect([history.tests.length, history.tests.flatMap((test) => test.defects).length]).toEqual([6, 7]);
      }),
      { numRuns: 300 },
    );
  });
});

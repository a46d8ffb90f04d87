import { z } from 'zod';

import {
  createLenientArray,
  createLenientEnum,
  lenientBoolean,
  lenientDate,
  lenientDateTime,
  lenientInteger,
  lenientText,
  lenientYear,
  makeLenient,
} from '../../lib/lenientFields';

const defectSchema = z.object({
  text: lenientText,
  type: createLenientEnum({
    DANGEROUS: 'Dangerous',
    MAJOR: 'Major',
    MINOR: 'Minor',
    ADVISORY: 'Advisory',
    FAIL: 'Fail',
    PRS: 'PRS',
  }),
  dangerous: lenientBoolean,
});

const testSchema = z.object({
  motTestNumber: lenientText,
  completedDate: lenientDateTime,
  testResult: createLenientEnum({ PASSED: 'Passed', PASS: 'Passed', FAILED: 'Failed', FAIL: 'Failed' }),
  expiryDate: lenientDate,
  odometerValue: lenientInteger,
  odometerUnit: createLenientEnum({ MI: 'mi', KM: 'km' }),
  odometerResultType: createLenientEnum({
    READ: 'Read',
    UNREADABLE: 'Unreadable',
    'NO ODOMETER': 'NoOdometer',
  }),
  dataSource: createLenientEnum({ DVSA: 'GreatBritain', 'DVA NI': 'NorthernIreland', CVS: 'HeavyVehicle' }),
  defects: createLenientArray(defectSchema).catch([]),
});

/** Covers both of DVSA's shapes: a tested vehicle and one too new to have been tested. */
export const dvsaVehicleSchema = z
  .object({
    registration: lenientText,
    make: lenientText,
    model: lenientText,
    fuelType: lenientText,
    primaryColour: lenientText,
    registrationDate: lenientDate,
    manufactureDate: lenientDate,
    manufactureYear: lenientYear,
    firstUsedDate: lenientDate,
    engineSize: lenientInteger,
    motTestDueDate: lenientDate,
    hasOutstandingRecall: createLenientEnum({ YES: 'Outstanding', NO: 'Repaired', UNKNOWN: 'NoneFound' }),
    motTests: createLenientArray(testSchema),
  })
  .refine((reply) => reply.registration ?? reply.make ?? reply.motTests.length > 0);

export const dvsaErrorSchema = z.object({
  errorCode: makeLenient(z.string().regex(/^MOTH-[A-Z]{2}-\d{2}$/)),
  errorMessage: lenientText,
});

export const tokenReplySchema = z.object({ access_token: z.string().min(1), expires_in: lenientInteger });

export const tokenErrorSchema = z.object({ error: z.string().regex(/^[a-z_]{1,40}$/) });

export type DvsaTest = z.infer<typeof testSchema>;

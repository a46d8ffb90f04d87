import { getYear, type MotTestBody } from '@platetale/shared';

import type { MotRecord } from '../records';
import { dvsaVehicleSchema, type DvsaTest } from './replySchema';

/** An unknown result counts as a pass only when the test issued a certificate. */
function inferResult({ expiryDate, completedDate = '' }: DvsaTest): MotTestBody['result'] {
  return expiryDate && expiryDate > completedDate ? 'Passed' : 'Failed';
}

function mapTest(test: DvsaTest): MotTestBody {
  const result = test.testResult ?? inferResult(test);
  const hasValueAndUnit = test.odometerValue !== undefined && test.odometerUnit !== undefined;
  return {
    testNumber: test.motTestNumber,
    completedDate: test.completedDate,
    result,
    // Northern Ireland puts an expiry date, sometimes 1900-01-01, on failures too.
    expiryDate: result === 'Passed' ? test.expiryDate : undefined,
    odometerValue: test.odometerValue,
    odometerUnit: test.odometerUnit,
    odometerResultType: test.odometerResultType ?? (hasValueAndUnit ? 'Read' : 'NoOdometer'),
    source: test.dataSource,
    defects: test.defects.map(({ text = '', type, dangerous = false }) => ({
      text,
      type: type ?? 'UserEntered',
      dangerous: dangerous || type === 'Dangerous',
    })),
  };
}

/** Maps a DVSA 200 body. Returns `undefined` when `json` does not describe a vehicle. */
export function mapDvsaReply(json: unknown): MotRecord | undefined {
  const { data: reply } = dvsaVehicleSchema.safeParse(json);
  if (!reply) return undefined;
  return {
    vehicle: {
      make: reply.make,
      model: reply.model,
      colour: reply.primaryColour,
      fuelType: reply.fuelType,
      firstUsedDate: reply.firstUsedDate ?? reply.registrationDate,
      firstRegistrationDate: reply.registrationDate,
      manufactureYear:
        reply.manufactureYear ?? (reply.manufactureDate ? getYear(reply.manufactureDate) : undefined),
      engineCc: reply.engineSize || undefined,
      firstMotDueDate: reply.motTestDueDate,
      recallStatus: reply.hasOutstandingRecall,
    },
    tests: reply.motTests.map(mapTest),
  };
}

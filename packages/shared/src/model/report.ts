import { z } from 'zod';

import { motTestBodySchema, type MotTest, type MotTestBody } from './motTest';
import { vehicleSchema } from './vehicle';

const providerResultSchema = z.object({
  outcome: z.enum(['found', 'no-record', 'failed', 'throttled', 'not-configured']),
  /** This provider's own make and first-use year, which show when a plate has moved to another vehicle. */
  make: z.string().optional(),
  firstUseYear: z.int().optional(),
});

export const providersSchema = z.object({ mot: providerResultSchema, tax: providerResultSchema });

const reportBodySchema = z.object({
  vehicle: vehicleSchema,
  tests: z.array(motTestBodySchema),
  motAvailable: z.boolean().optional(),
  taxAvailable: z.boolean().optional(),
  providers: providersSchema.optional(),
});

export type ProviderResult = z.infer<typeof providerResultSchema>;
export type ProviderResults = z.infer<typeof providersSchema>;

/** The least that a `GET /vehicle/{reg}` body holds. */
export type ReportBody = z.infer<typeof reportBodySchema>;

export interface VehicleReport extends ReportBody {
  /** Newest first; undated tests last. */
  tests: MotTest[];
  motAvailable: boolean;
  taxAvailable: boolean;
}

/** Sorts newest first. On equal timestamps the failure is the earlier test. */
function sortTests(tests: MotTestBody[]): MotTestBody[] {
  return tests
    .map((test) => ({
      test,
      timestamp: test.completedDate ? Date.parse(test.completedDate) : Number.MIN_SAFE_INTEGER,
      passRank: Number(test.result === 'Passed'),
    }))
    .sort((a, b) => b.timestamp - a.timestamp || b.passRank - a.passRank)
    .map(({ test }) => test);
}

/** Derives ids from the time and result, because a test number can be missing. */
function assignIds(tests: MotTestBody[]): MotTest[] {
  const occurrenceCounts = new Map<string, number>();
  return tests.map((test) => {
    const timeDigits = test.completedDate?.replace(/\D/g, '').slice(0, 14) ?? 'undated';
    const baseId = `${timeDigits}-${test.result.toLowerCase()}`;
    const occurrence = (occurrenceCounts.get(baseId) ?? 0) + 1;
    occurrenceCounts.set(baseId, occurrence);
    const id = occurrence === 1 ? baseId : `${baseId}-${occurrence}`;
    return {
      ...test,
      id,
      defects: test.defects.map((defect, index) => ({ ...defect, id: `${id}.${index}` })),
    };
  });
}

/** Sorts the tests, assigns ids and defaults each missing availability flag to true. Idempotent. */
export function normaliseReport(body: ReportBody): VehicleReport {
  return {
    ...body,
    tests: assignIds(sortTests(body.tests)),
    motAvailable: body.motAvailable ?? true,
    taxAvailable: body.taxAvailable ?? true,
  };
}

export const vehicleReportSchema = reportBodySchema.transform(normaliseReport);

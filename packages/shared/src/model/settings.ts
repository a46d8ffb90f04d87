import { z } from 'zod';

export const BASELINE_MILES_RANGE = { minMiles: 500, maxMiles: 50_000 } as const;

export const distanceUnitSchema = z.enum(['mi', 'km']);

export const settingsSchema = z.object({
  unit: distanceUnitSchema,
  baselineAnnualMiles: z.int().min(BASELINE_MILES_RANGE.minMiles).max(BASELINE_MILES_RANGE.maxMiles),
  lastPlateReadAt: z.iso.datetime().optional(),
});

export type DistanceUnit = z.infer<typeof distanceUnitSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { unit: 'mi', baselineAnnualMiles: 7400 };

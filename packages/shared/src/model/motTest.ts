import { z } from 'zod';

import { distanceUnitSchema } from './settings';

const defectBodySchema = z.object({
  text: z.string(),
  type: z.enum(['Dangerous', 'Major', 'Minor', 'Advisory', 'Fail', 'PRS', 'UserEntered']),
  dangerous: z.boolean(),
});

export const motTestBodySchema = z.object({
  testNumber: z.string().optional(),
  /** Absent on some heavy-vehicle tests. */
  completedDate: z.iso.datetime().optional(),
  result: z.enum(['Passed', 'Failed']),
  expiryDate: z.iso.date().optional(),
  odometerValue: z.int().optional(),
  odometerUnit: distanceUnitSchema.optional(),
  odometerResultType: z.enum(['Read', 'Unreadable', 'NoOdometer']),
  source: z.enum(['GreatBritain', 'NorthernIreland', 'HeavyVehicle']).optional(),
  defects: z.array(defectBodySchema),
});

type DefectBody = z.infer<typeof defectBodySchema>;
export type MotTestBody = z.infer<typeof motTestBodySchema>;

export interface Defect extends DefectBody {
  id: string;
}

export interface MotTest extends MotTestBody {
  /** Unique in its report, URL-safe, and the same after a refresh. */
  id: string;
  defects: Defect[];
}

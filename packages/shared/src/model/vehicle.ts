import { z } from 'zod';

export const vehicleSchema = z.object({
  registration: z.string(),
  /** Make and model are as the provider spells them, usually in upper case. */
  make: z.string().optional(),
  model: z.string().optional(),
  colour: z.string().optional(),
  fuelType: z.string().optional(),
  firstUsedDate: z.iso.date().optional(),
  manufactureYear: z.int().optional(),
  engineCc: z.int().optional(),
  co2Gkm: z.int().optional(),
  euroStatus: z.string().optional(),
  wheelplan: z.string().optional(),
  taxStatus: z.enum(['Taxed', 'Untaxed', 'SORN', 'Unknown']),
  taxDueDate: z.iso.date().optional(),
  motStatus: z.enum(['Valid', 'Expired', 'NoDetails', 'NotRequired']),
  motExpiryDate: z.iso.date().optional(),
  fetchedAt: z.iso.datetime().optional(),

  /** DVSA's date of first registration. */
  firstRegistrationDate: z.iso.date().optional(),
  /** DVLA's month of first registration, `YYYY-MM`. */
  firstRegistrationMonth: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
    .optional(),
  firstMotDueDate: z.iso.date().optional(),
  /** Absent when DVSA's recall lookup failed. */
  recallStatus: z.enum(['Outstanding', 'Repaired', 'NoneFound']).optional(),
  markedForExport: z.boolean().optional(),
  v5cIssuedDate: z.iso.date().optional(),
  typeApproval: z.string().optional(),
  revenueWeightKg: z.int().optional(),
  /** Last day of the expensive-car tax supplement. */
  supplementEndDate: z.iso.date().optional(),
  /** True when an `Untaxed` status is DVLA's "Not Taxed for on Road Use". */
  notTaxedForRoadUse: z.boolean().optional(),
});

export type Vehicle = z.infer<typeof vehicleSchema>;

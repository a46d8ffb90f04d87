import { z } from 'zod';

import {
  createLenientEnum,
  lenientBoolean,
  lenientDate,
  lenientInteger,
  lenientText,
  lenientYear,
} from '../../lib/lenientFields';

export const dvlaVehicleSchema = z
  .object({
    registrationNumber: lenientText,
    make: lenientText,
    colour: lenientText,
    fuelType: lenientText,
    yearOfManufacture: lenientYear,
    engineCapacity: lenientInteger,
    co2Emissions: lenientInteger,
    euroStatus: lenientText,
    typeApproval: lenientText,
    revenueWeight: lenientInteger,
    markedForExport: lenientBoolean,
    dateOfLastV5CIssued: lenientDate,
    artEndDate: lenientDate,
    taxDueDate: lenientDate,
    taxStatus: createLenientEnum({
      TAXED: 'Taxed',
      UNTAXED: 'Untaxed',
      SORN: 'SORN',
      'NOT TAXED FOR ON ROAD USE': 'NotTaxedForRoadUse',
    }),
    motStatus: createLenientEnum({ VALID: 'Valid', 'NOT VALID': 'Expired' }),

    // DVLA has two sets of names for the following fields.
    motExpiryDate: lenientDate,
    motExpiry: lenientDate,
    wheelplan: lenientText,
    wheelPlan: lenientText,
    /** Either `YYYY-MM`, or 1 to 12 beside `yearOfFirstRegistration`. */
    monthOfFirstRegistration: lenientText,
    yearOfFirstRegistration: lenientYear,
  })
  .refine((reply) => reply.registrationNumber ?? reply.make ?? reply.taxStatus);

const errorListSchema = z.array(z.object({})).min(1);

/** The service's own error envelope. A gateway that does not know the URL sends another shape. */
export const dvlaErrorSchema = z.union([z.object({ errors: errorListSchema }), errorListSchema]);

export type DvlaVehicle = z.infer<typeof dvlaVehicleSchema>;

import type { TaxRecord } from '../records';
import { dvlaVehicleSchema, type DvlaVehicle } from './replySchema';

function mapRegistrationMonth(reply: DvlaVehicle): string | undefined {
  const { monthOfFirstRegistration: month = '', yearOfFirstRegistration: year } = reply;
  const yearAndMonth = month.length <= 2 ? `${year}-${month.padStart(2, '0')}` : month;
  return /^\d{4}-(0[1-9]|1[0-2])/.exec(yearAndMonth)?.[0];
}

/** Maps a DVLA 200 body. Returns `undefined` when `json` does not describe a vehicle. */
export function mapDvlaReply(json: unknown): TaxRecord | undefined {
  const { data: reply } = dvlaVehicleSchema.safeParse(json);
  if (!reply) return undefined;
  return {
    make: reply.make,
    colour: reply.colour,
    fuelType: reply.fuelType,
    manufactureYear: reply.yearOfManufacture,
    engineCc: reply.engineCapacity || undefined,
    co2Gkm: reply.co2Emissions,
    euroStatus: reply.euroStatus,
    wheelplan: reply.wheelplan ?? reply.wheelPlan,
    taxStatus: reply.taxStatus === 'NotTaxedForRoadUse' ? 'Untaxed' : reply.taxStatus,
    notTaxedForRoadUse: reply.taxStatus === 'NotTaxedForRoadUse' || undefined,
    taxDueDate: reply.taxDueDate,
    motStatus: reply.motStatus,
    motExpiryDate: reply.motExpiryDate ?? reply.motExpiry,
    firstRegistrationMonth: mapRegistrationMonth(reply),
    markedForExport: reply.markedForExport,
    v5cIssuedDate: reply.dateOfLastV5CIssued,
    typeApproval: reply.typeApproval,
    revenueWeightKg: reply.revenueWeight || undefined,
    supplementEndDate: reply.artEndDate,
  };
}

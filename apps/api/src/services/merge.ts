import {
  getMotExpiryDate,
  getYear,
  normaliseReport,
  resolveMotStatus,
  toUkDate,
  VEHICLE_NOT_FOUND_CODE,
  type ProviderResult,
  type Vehicle,
  type VehicleReport,
} from '@platetale/shared';

import { HttpError } from '../lib/errors';
import type { ProviderAnswer } from '../lib/providerCache';
import type { MotRecord, TaxRecord } from './records';

export interface ProviderAnswers {
  mot: ProviderAnswer<MotRecord>;
  tax: ProviderAnswer<TaxRecord>;
}

/** Chooses the error for a lookup in which neither provider found the vehicle. */
function createLookupError({ mot, tax }: ProviderAnswers): HttpError {
  const taxRulesOutVehicle = tax.outcome === 'no-record' || tax.outcome === 'not-configured';
  if (mot.outcome === 'no-record' && taxRulesOutVehicle) return new HttpError(VEHICLE_NOT_FOUND_CODE);
  const isThrottled = mot.outcome === 'throttled' || tax.outcome === 'throttled';
  return new HttpError(isThrottled ? 'PROVIDER_THROTTLED' : 'PROVIDER_UNAVAILABLE');
}

function mergeVehicles(registration: string, dvsa: Partial<Vehicle>, dvla: Partial<Vehicle>): Vehicle {
  return {
    registration,
    ...dvsa,
    ...dvla,
    make: dvla.make ?? dvsa.make,
    colour: dvla.colour ?? dvsa.colour,
    fuelType: dvla.fuelType ?? dvsa.fuelType,
    engineCc: dvla.engineCc ?? dvsa.engineCc,
    manufactureYear: dvla.manufactureYear ?? dvsa.manufactureYear,
    taxStatus: dvla.taxStatus ?? 'Unknown',
    motStatus: dvla.motStatus ?? 'NoDetails',
  };
}

function describeProvider(
  outcome: ProviderResult['outcome'],
  vehicle: Partial<Vehicle> = {},
): ProviderResult {
  const firstUse = vehicle.firstUsedDate ?? vehicle.firstRegistrationMonth;
  return { outcome, make: vehicle.make, firstUseYear: firstUse ? getYear(firstUse) : undefined };
}

/** Builds the report from both answers. Throws an `HttpError` when neither provider found the vehicle. */
export function mergeAnswers(registration: string, answers: ProviderAnswers): VehicleReport {
  const { mot, tax } = answers;
  if (!mot.record && !tax.record) throw createLookupError(answers);

  const fetchedAtMs = getOldestFetchTime(answers);
  const tests = mot.record?.tests ?? [];
  const vehicle = mergeVehicles(registration, mot.record?.vehicle ?? {}, tax.record ?? {});
  return normaliseReport({
    vehicle: {
      ...vehicle,
      motStatus: resolveMotStatus(vehicle, tests, toUkDate(fetchedAtMs)),
      motExpiryDate: getMotExpiryDate(vehicle, tests),
      fetchedAt: new Date(fetchedAtMs).toISOString(),
    },
    tests,
    motAvailable: mot.fetchedAtMs !== undefined,
    taxAvailable: tax.fetchedAtMs !== undefined,
    providers: {
      mot: describeProvider(mot.outcome, mot.record?.vehicle),
      tax: describeProvider(tax.outcome, tax.record),
    },
  });
}

export function getOldestFetchTime({ mot, tax }: ProviderAnswers): number {
  return Math.min(mot.fetchedAtMs ?? Infinity, tax.fetchedAtMs ?? Infinity);
}

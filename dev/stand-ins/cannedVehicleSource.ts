import { HttpError } from '@platetale/api/lib/errors';
import {
  createResponseError,
  LOOKUP_TIMEOUT_MS,
  LookupError,
  type VehicleSource,
} from '@platetale/mobile/lib/api/vehicleSource';

import { findSample, TIMEOUT_REGISTRATION } from '../samples';
import { buildSampleReport } from '../samples/sampleReport';

/** Answers from the sample vehicles with no server. `requests` records each registration asked for. */
export function createCannedVehicleSource(): VehicleSource & { requests: string[] } {
  const requests: string[] = [];
  return {
    requests,
    async fetchReport(registration) {
      requests.push(registration);
      if (registration === TIMEOUT_REGISTRATION) {
        await new Promise((resolve) => setTimeout(resolve, LOOKUP_TIMEOUT_MS));
        throw new LookupError('timeout');
      }
      const sample = findSample(registration);
      if (!sample) throw new LookupError('not-found');
      try {
        return buildSampleReport(sample);
      } catch (error) {
        throw error instanceof HttpError ? createResponseError(error.statusCode, error.body) : error;
      }
    },
  };
}

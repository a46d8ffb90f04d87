import { vehicleReportSchema } from '@platetale/shared';
import axios, { AxiosError, isAxiosError } from 'axios';

import { createResponseError, LOOKUP_TIMEOUT_MS, LookupError, type VehicleSource } from './vehicleSource';

function toLookupError(error: unknown): LookupError {
  if (!isAxiosError(error)) return new LookupError('outage');
  if (error.code === AxiosError.ETIMEDOUT) return new LookupError('timeout');
  // React Native can report a dropped connection as a response with status 0.
  return error.response?.status
    ? createResponseError(error.response.status, error.response.data)
    : new LookupError('offline');
}

export function createHttpVehicleSource(baseUrl: string | undefined): VehicleSource {
  if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  const client = axios.create({
    baseURL: baseUrl,
    timeout: LOOKUP_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  return {
    async fetchReport(registration) {
      try {
        const response = await client.get<unknown>(`/vehicle/${encodeURIComponent(registration)}`);
        return vehicleReportSchema.parse(response.data);
      } catch (error) {
        throw toLookupError(error);
      }
    },
  };
}

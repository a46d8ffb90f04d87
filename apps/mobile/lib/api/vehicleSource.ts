import { apiErrorBodySchema, VEHICLE_NOT_FOUND_CODE, type VehicleReport } from '@platetale/shared';

export const LOOKUP_TIMEOUT_MS = 15_000;

export type LookupErrorKind = 'not-found' | 'rate-limited' | 'timeout' | 'offline' | 'outage';

export class LookupError extends Error {
  readonly kind: LookupErrorKind;

  constructor(kind: LookupErrorKind) {
    super(`Vehicle lookup failed: ${kind}`);
    this.kind = kind;
  }
}

export interface VehicleSource {
  /** Looks up a normalised `registration`. Rejects with a `LookupError`. */
  fetchReport(registration: string): Promise<VehicleReport>;
}

/** Classifies a backend error reply. A 404 without the vehicle's code is a wrong URL, not a missing record. */
export function createResponseError(statusCode: number, body: unknown): LookupError {
  if (statusCode === 429) return new LookupError('rate-limited');
  const errorCode = apiErrorBodySchema.safeParse(body).data?.error.code;
  return new LookupError(errorCode === VEHICLE_NOT_FOUND_CODE ? 'not-found' : 'outage');
}

export function getLookupErrorKind(error: unknown): LookupErrorKind {
  return error instanceof LookupError ? error.kind : 'outage';
}

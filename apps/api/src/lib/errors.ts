import { VEHICLE_NOT_FOUND_CODE, type ApiErrorBody } from '@platetale/shared';

const API_ERRORS = {
  INVALID_REGISTRATION: { statusCode: 400, message: 'Enter a valid registration' },
  BAD_REQUEST: { statusCode: 400, message: 'The request is malformed' },
  [VEHICLE_NOT_FOUND_CODE]: { statusCode: 404, message: 'No record for this registration' },
  ROUTE_NOT_FOUND: { statusCode: 404, message: 'No such route' },
  CLIENT_RATE_LIMITED: { statusCode: 429, message: 'Too many checks, try again shortly' },
  PROVIDER_THROTTLED: { statusCode: 429, message: 'Too many checks, try again shortly' },
  INTERNAL_ERROR: { statusCode: 500, message: 'Internal server error' },
  PROVIDER_UNAVAILABLE: { statusCode: 503, message: 'Vehicle records are unavailable' },
} as const;

/** An error whose code and message are safe to send to a client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly body: ApiErrorBody;

  constructor(code: keyof typeof API_ERRORS) {
    const { statusCode, message } = API_ERRORS[code];
    super(message);
    this.statusCode = statusCode;
    this.body = { error: { code, message } };
  }
}

const THROTTLE_REASONS = ['rate-limited', 'queue-full', 'quota-exhausted'] as const;

export type ProviderFailureReason =
  | (typeof THROTTLE_REASONS)[number]
  | 'key-refused'
  | 'client-credentials-refused'
  | 'access-refused'
  | 'wrong-url'
  | 'http-error'
  | 'invalid-body'
  | 'oversized-body'
  | 'network-error'
  | 'timeout';

export interface ProviderFailureDetails {
  endpoint?: 'token' | 'vehicle';
  statusCode?: number;
  /** A code from a fixed vocabulary. Never provider prose, which can repeat the plate. */
  errorCode?: string;
}

/** A failed provider call. Every field is safe to log. */
export class ProviderError extends Error {
  readonly reason: ProviderFailureReason;
  readonly details: ProviderFailureDetails;

  constructor(reason: ProviderFailureReason, details: ProviderFailureDetails = {}) {
    super(`Provider call failed: ${reason}`);
    this.reason = reason;
    this.details = details;
  }

  get isThrottled(): boolean {
    return THROTTLE_REASONS.some((reason) => reason === this.reason);
  }
}

/** Returns an unexpected error's class and stack frames. Its message is omitted, since it can hold a plate. */
export function toLogFields(error: unknown): { errorName: string; stackFrames?: string[] } {
  if (!(error instanceof Error)) return { errorName: typeof error };
  const stackFrames = error.stack?.replace(error.message, '').match(/(?<=^ +at ).+$/gm) ?? [];
  return { errorName: error.name, stackFrames };
}

import { Agent, errors, request } from 'undici';

import { ProviderError, type ProviderFailureDetails } from './errors';

const MAX_RESPONSE_BYTES = 1024 * 1024;

const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES, keepAliveTimeout: 30_000 });

interface JsonRequest {
  endpoint: ProviderFailureDetails['endpoint'];
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface JsonResponse {
  statusCode: number;
  /** `undefined` when the body is not JSON. */
  json: unknown;
}

function toProviderError(error: unknown, { endpoint, signal }: JsonRequest): ProviderError {
  if (signal.aborted) return new ProviderError('timeout', { endpoint });
  if (error instanceof errors.ResponseExceededMaxSizeError) {
    return new ProviderError('oversized-body', { endpoint });
  }
  const errorCode = error instanceof Error && 'code' in error ? String(error.code) : undefined;
  return new ProviderError('network-error', { endpoint, errorCode });
}

function ignoreSyntaxError(error: unknown): undefined {
  if (!(error instanceof SyntaxError)) throw error;
}

/** Sends one request. Redirects are not followed, so a key only ever goes to the configured origin. */
export async function requestJson(url: string, options: JsonRequest): Promise<JsonResponse> {
  const { method, body, signal } = options;
  const headers = { accept: 'application/json', 'user-agent': 'PlateTale', ...options.headers };
  try {
    const response = await request(url, { method, headers, body, signal, dispatcher });
    return { statusCode: response.statusCode, json: await response.body.json().catch(ignoreSyntaxError) };
  } catch (error) {
    throw toProviderError(error, options);
  }
}

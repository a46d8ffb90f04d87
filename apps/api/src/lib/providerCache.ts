import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';

import { runWithDeadline, type Deadline } from './deadline';
import { ProviderError, toLogFields, type ProviderFailureReason } from './errors';

export const CACHE_TTL_MS = 15 * 60_000;
const MAX_CACHED_JSON_LENGTH = 12_000_000;
const MAX_CACHED_ENTRY_COUNT = 15_000;

/** The reasons that persist until an operator acts. They are logged as errors, the rest as warnings. */
const OPERATOR_MESSAGES: Partial<Record<ProviderFailureReason, string>> = {
  'key-refused': 'refused the API key',
  'client-credentials-refused': 'refused the client id or secret; the secret may have expired',
  'access-refused': 'refused access; check the key, the account and that this host is in the UK',
  'wrong-url': 'does not know the URL; check the base URL setting',
  'quota-exhausted': 'daily quota is used up',
};

export interface ProviderClient<TRecord> {
  name: 'DVSA' | 'DVLA';
  /** Resolves to `undefined` when the provider has no record. Rejects with a `ProviderError`. */
  fetchRecord(registration: string, deadline: Deadline): Promise<TRecord | undefined>;
}

export type ProviderAnswer<TRecord> =
  | { outcome: 'found'; record: TRecord; fetchedAtMs: number }
  | { outcome: 'no-record'; record?: undefined; fetchedAtMs: number }
  | { outcome: 'failed' | 'throttled' | 'not-configured'; record?: undefined; fetchedAtMs?: undefined };

export type ProviderLookup<TRecord> = (registration: string) => Promise<ProviderAnswer<TRecord>>;

function logFailure(logger: FastifyBaseLogger, provider: string, error: unknown): void {
  if (!(error instanceof ProviderError)) {
    logger.error({ provider, ...toLogFields(error) }, `${provider} lookup threw an unexpected error`);
    return;
  }
  const fields = { provider, reason: error.reason, ...error.details };
  const operatorMessage = OPERATOR_MESSAGES[error.reason];
  if (operatorMessage) logger.error(fields, `${provider} ${operatorMessage}`);
  else logger.warn(fields, `${provider} lookup failed: ${error.reason}`);
}

/** Wraps `client` with a deadline, a bounded cache that holds no failure, and sharing of calls in flight. */
export function createCachedLookup<TRecord>(
  client: ProviderClient<TRecord>,
  { logger, timeoutMs }: { logger: FastifyBaseLogger; timeoutMs: number },
): ProviderLookup<TRecord> {
  const cache = new LRUCache<string, ProviderAnswer<TRecord>>({
    ttl: CACHE_TTL_MS,
    max: MAX_CACHED_ENTRY_COUNT,
    maxSize: MAX_CACHED_JSON_LENGTH,
    sizeCalculation: (answer) => JSON.stringify(answer).length,
    // An entry evicted while its call is in flight must still answer the callers that wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(registration) {
      try {
        const record = await runWithDeadline(timeoutMs, (deadline) =>
          client.fetchRecord(registration, deadline),
        );
        const fetchedAtMs = Date.now();
        return record ? { outcome: 'found', record, fetchedAtMs } : { outcome: 'no-record', fetchedAtMs };
      } catch (error) {
        logFailure(logger, client.name, error);
        throw error;
      }
    },
  });

  return (registration) =>
    cache.forceFetch(registration).catch((error: unknown) => ({
      outcome: error instanceof ProviderError && error.isThrottled ? 'throttled' : 'failed',
    }));
}

import type { Config } from '../../config';
import { ProviderError, type ProviderFailureReason } from '../../lib/errors';
import { requestJson, type JsonResponse } from '../../lib/http';
import { createPacer } from '../../lib/pacer';
import type { ProviderClient } from '../../lib/providerCache';
import type { TaxRecord } from '../records';
import { mapDvlaReply } from './mapping';
import { dvlaErrorSchema } from './replySchema';

const REASONS_BY_STATUS: Record<number, ProviderFailureReason> = {
  200: 'invalid-body',
  401: 'key-refused',
  403: 'key-refused',
  404: 'wrong-url',
  429: 'rate-limited',
};

function readResponse({ statusCode, json }: JsonResponse): TaxRecord | undefined {
  const record = statusCode === 200 ? mapDvlaReply(json) : undefined;
  if (record) return record;
  if ([400, 404].includes(statusCode) && dvlaErrorSchema.safeParse(json).success) return undefined;
  throw new ProviderError(REASONS_BY_STATUS[statusCode] ?? 'http-error', { endpoint: 'vehicle', statusCode });
}

/** Creates the DVLA Vehicle Enquiry Service client. */
export function createDvlaClient(config: Config, apiKey: string): ProviderClient<TaxRecord> {
  const pacer = createPacer(config.DVLA_RATE_PER_SECOND);
  return {
    name: 'DVLA',
    async fetchRecord(registration, deadline) {
      await pacer.acquireSlot(deadline);
      const response = await requestJson(`${config.DVLA_BASE_URL}/vehicle-enquiry/v1/vehicles`, {
        endpoint: 'vehicle',
        method: 'POST',
        headers: { 'x-api-key': apiKey, 'content-type': 'application/json' },
        body: JSON.stringify({ registrationNumber: registration }),
        signal: deadline.signal,
      });
      return readResponse(response);
    },
  };
}

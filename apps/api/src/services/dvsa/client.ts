import type { Config } from '../../config';
import { createDailyQuota } from '../../lib/dailyQuota';
import type { Deadline } from '../../lib/deadline';
import { ProviderError, type ProviderFailureReason } from '../../lib/errors';
import { requestJson, type JsonResponse } from '../../lib/http';
import { createPacer } from '../../lib/pacer';
import type { ProviderClient } from '../../lib/providerCache';
import type { MotRecord } from '../records';
import { mapDvsaReply } from './mapping';
import { dvsaErrorSchema } from './replySchema';
import { createTokenSource } from './tokenSource';

const TOKEN_EXPIRED_CODE = 'MOTH-FB-02';
/** "No such vehicle" and "invalid registration". */
const NO_RECORD_CODES = ['MOTH-NF-01', 'MOTH-IV-03'];

const REASONS_BY_CODE: Record<string, ProviderFailureReason> = {
  'MOTH-FB-03': 'key-refused',
  'MOTH-RL-01': 'quota-exhausted',
  'MOTH-RL-02': 'rate-limited',
};

const REASONS_BY_STATUS: Record<number, ProviderFailureReason> = {
  200: 'invalid-body',
  401: 'access-refused',
  403: 'access-refused',
  404: 'wrong-url',
  429: 'rate-limited',
};

function isTokenRejected({ statusCode, json }: JsonResponse): boolean {
  return statusCode === 401 || dvsaErrorSchema.safeParse(json).data?.errorCode === TOKEN_EXPIRED_CODE;
}

/** DVSA documents its error codes but not their statuses, so the code decides first. */
function readResponse({ statusCode, json }: JsonResponse): MotRecord | undefined {
  const record = statusCode === 200 ? mapDvsaReply(json) : undefined;
  if (record) return record;

  const { errorCode, errorMessage } = dvsaErrorSchema.safeParse(json).data ?? {};
  const isNoRecord = errorCode
    ? NO_RECORD_CODES.includes(errorCode)
    : errorMessage !== undefined && [400, 404].includes(statusCode);
  if (isNoRecord) return undefined;

  const reason = REASONS_BY_CODE[errorCode ?? ''] ?? REASONS_BY_STATUS[statusCode] ?? 'http-error';
  throw new ProviderError(reason, { endpoint: 'vehicle', statusCode, errorCode });
}

/** Creates the DVSA MOT History API client. */
export function createDvsaClient(config: Config, tokenTimeoutMs: number): ProviderClient<MotRecord> {
  const tokenSource = createTokenSource(config, tokenTimeoutMs);
  const pacer = createPacer(config.DVSA_RATE_PER_SECOND);
  const dailyQuota = createDailyQuota(config.DVSA_DAILY_QUOTA);

  async function requestVehicle(registration: string, deadline: Deadline): Promise<JsonResponse> {
    // The token comes first: requests paced before it arrives would all leave together when it does.
    const token = await tokenSource.getToken();
    await pacer.acquireSlot(deadline);
    dailyQuota.consumeRequest();
    const response = await requestJson(
      `${config.DVSA_BASE_URL}/v1/trade/vehicles/registration/${registration}`,
      {
        endpoint: 'vehicle',
        method: 'GET',
        headers: { authorization: `Bearer ${token}`, 'x-api-key': config.DVSA_API_KEY },
        signal: deadline.signal,
      },
    );
    if (isTokenRejected(response)) tokenSource.invalidateToken(token);
    return response;
  }

  return {
    name: 'DVSA',
    async fetchRecord(registration, deadline) {
      const response = await requestVehicle(registration, deadline);
      return readResponse(
        isTokenRejected(response) ? await requestVehicle(registration, deadline) : response,
      );
    },
  };
}

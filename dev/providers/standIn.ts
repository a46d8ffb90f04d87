import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import formBody from '@fastify/formbody';
import Fastify, { type FastifyReply } from 'fastify';
import { TokenBucket } from 'limiter';

import { TEST_CREDENTIALS, TOKEN_PATH } from './credentials';
import { findSampleReply, type ProviderName, type RecordSource } from './recordSource';

type Endpoint = ProviderName | 'token';

export interface StandInOptions {
  findRecord?: RecordSource;
  latencyMs?: Partial<Record<Endpoint, number>>;
  /** Default true: DVSA's published limit of 15 requests a second with a burst of 10. */
  enforceDvsaRate?: boolean;
  /** Runs before each endpoint's handler. Returning true means that it has taken over the reply. */
  interceptRequest?: (endpoint: Endpoint, reply: FastifyReply) => boolean;
}

export interface ProviderStandIn {
  origin: string;
  callCounts: Record<Endpoint | 'dvsaThrottled', number>;
  expireTokens(): void;
  close(): Promise<void>;
}

function sendDvsaError(
  reply: FastifyReply,
  status: number,
  errorCode: string,
  errorMessage: string,
): FastifyReply {
  return reply.status(status).send({ errorCode, errorMessage, requestId: randomUUID() });
}

function sendDvlaError(reply: FastifyReply, status: number, title: string): FastifyReply {
  return reply.status(status).send({ errors: [{ status: String(status), code: String(status), title }] });
}

/** Starts a loopback server that speaks DVSA's and DVLA's protocols: token, keys, error bodies and rate limit. */
export async function startProviderStandIn(options: StandInOptions = {}): Promise<ProviderStandIn> {
  const { findRecord = findSampleReply, latencyMs = {}, enforceDvsaRate = true, interceptRequest } = options;
  const callCounts = { token: 0, dvsa: 0, dvla: 0, dvsaThrottled: 0 };
  const validAuthorizations = new Set<string>();
  const dvsaBucket = new TokenBucket({ bucketSize: 10, tokensPerInterval: 15, interval: 'second' });
  dvsaBucket.content = dvsaBucket.bucketSize;

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);

  const createHooks = (
    endpoint: Endpoint,
  ): Record<'preHandler' | 'onSend', (request: unknown, reply: FastifyReply) => Promise<void>> => ({
    async preHandler(_request, reply) {
      callCounts[endpoint] += 1;
      if (interceptRequest?.(endpoint, reply)) reply.hijack();
    },
    async onSend() {
      if (latencyMs[endpoint]) await sleep(latencyMs[endpoint]);
    },
  });

  app.post<{ Body: Record<string, string> }>(TOKEN_PATH, createHooks('token'), async ({ body }, reply) => {
    if (body.grant_type !== 'client_credentials' || !body.scope)
      return reply.status(400).send({ error: 'invalid_request' });
    if (
      body.client_id !== TEST_CREDENTIALS.DVSA_CLIENT_ID ||
      body.client_secret !== TEST_CREDENTIALS.DVSA_CLIENT_SECRET
    ) {
      return reply
        .status(401)
        .send({ error: 'invalid_client', error_description: 'Invalid client secret provided.' });
    }
    const token = `dev-token-${randomUUID()}`;
    validAuthorizations.add(`Bearer ${token}`);
    return { token_type: 'Bearer', expires_in: 1199, ext_expires_in: 1199, access_token: token };
  });

  app.get<{ Params: { registration: string } }>(
    '/v1/trade/vehicles/registration/:registration',
    createHooks('dvsa'),
    async ({ headers, params }, reply) => {
      if (headers['x-api-key'] !== TEST_CREDENTIALS.DVSA_API_KEY)
        return sendDvsaError(reply, 403, 'MOTH-FB-03', 'Unknown API key');
      if (!headers.authorization) return sendDvsaError(reply, 403, 'MOTH-FB-04', 'No token');
      if (!validAuthorizations.has(headers.authorization))
        return sendDvsaError(reply, 403, 'MOTH-FB-02', 'Token expired');

      const record =
        enforceDvsaRate && !dvsaBucket.tryRemoveTokens(1)
          ? 'throttled'
          : findRecord('dvsa', params.registration);
      if (record === 'no-record')
        return sendDvsaError(reply, 404, 'MOTH-NF-01', `No data found for ${params.registration}`);
      if (record === 'outage') return sendDvsaError(reply, 500, 'MOTH-UN-01', 'Unclassified failure');
      if (record !== 'throttled') return record;
      callCounts.dvsaThrottled += 1;
      return sendDvsaError(reply, 429, 'MOTH-RL-02', 'Too many requests');
    },
  );

  app.post<{ Body: { registrationNumber?: string } }>(
    '/vehicle-enquiry/v1/vehicles',
    createHooks('dvla'),
    async ({ headers, body }, reply) => {
      if (headers['x-api-key'] !== TEST_CREDENTIALS.DVLA_API_KEY)
        return reply.status(403).send({ message: 'Forbidden' });
      const { registrationNumber = '' } = body;
      if (!/^[A-Z0-9]{2,7}$/.test(registrationNumber)) return sendDvlaError(reply, 400, 'Bad Request');

      const record = findRecord('dvla', registrationNumber);
      if (record === 'no-record') return sendDvlaError(reply, 404, 'Vehicle Not Found');
      if (record === 'outage') return sendDvlaError(reply, 500, 'Internal Server Error');
      return record === 'throttled' ? reply.status(429).send({ message: 'Too Many Requests' }) : record;
    },
  );

  return {
    origin: await app.listen({ host: '127.0.0.1', port: 0 }),
    callCounts,
    expireTokens: () => validAuthorizations.clear(),
    close: () => app.close(),
  };
}

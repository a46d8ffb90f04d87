import { LRUCache } from 'lru-cache';

import type { Config } from '../../config';
import { ProviderError, type ProviderFailureReason } from '../../lib/errors';
import { requestJson } from '../../lib/http';
import { tokenErrorSchema, tokenReplySchema } from './replySchema';

const TOKEN_KEY = 'token';
const REFRESH_MARGIN_SECONDS = 60;
/** The shortest lifetime in DVSA's documentation, assumed when a reply omits `expires_in`. */
const DEFAULT_LIFETIME_SECONDS = 1199;

interface AccessToken {
  value: string;
  lifetimeSeconds: number;
}

export interface TokenSource {
  /** Returns the cached token. Simultaneous callers share one token request. */
  getToken(): Promise<string>;
  /** Discards `token` unless a newer one has already replaced it. */
  invalidateToken(token: string): void;
}

function classifyFailure(statusCode: number): ProviderFailureReason {
  if (statusCode === 200) return 'invalid-body';
  if (statusCode === 429) return 'rate-limited';
  return [400, 401, 403].includes(statusCode) ? 'client-credentials-refused' : 'http-error';
}

async function requestToken(config: Config, timeoutMs: number): Promise<AccessToken> {
  const { statusCode, json } = await requestJson(config.DVSA_TOKEN_URL, {
    endpoint: 'token',
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: config.DVSA_CLIENT_ID,
      client_secret: config.DVSA_CLIENT_SECRET,
      scope: config.DVSA_SCOPE,
    }).toString(),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const { data: reply } = tokenReplySchema.safeParse(json);
  if (statusCode === 200 && reply) {
    return { value: reply.access_token, lifetimeSeconds: reply.expires_in || DEFAULT_LIFETIME_SECONDS };
  }
  const errorCode = tokenErrorSchema.safeParse(json).data?.error;
  throw new ProviderError(classifyFailure(statusCode), { endpoint: 'token', statusCode, errorCode });
}

export function createTokenSource(config: Config, timeoutMs: number): TokenSource {
  const cache = new LRUCache<string, string>({
    max: 1,
    async fetchMethod(_key, _staleToken, { options }) {
      const { value, lifetimeSeconds } = await requestToken(config, timeoutMs);
      options.ttl = Math.max(lifetimeSeconds - REFRESH_MARGIN_SECONDS, lifetimeSeconds / 2) * 1000;
      return value;
    },
  });

  return {
    getToken: () => cache.forceFetch(TOKEN_KEY),
    invalidateToken(token) {
      if (cache.peek(TOKEN_KEY) === token) cache.delete(TOKEN_KEY);
    },
  };
}

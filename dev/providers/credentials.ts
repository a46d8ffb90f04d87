export const TOKEN_PATH = '/dev-tenant/oauth2/v2.0/token';

/** Accepted by the provider stand-in and by nothing else. */
export const TEST_CREDENTIALS = {
  DVSA_CLIENT_ID: 'dev-dvsa-client',
  DVSA_CLIENT_SECRET: 'dev-dvsa-secret',
  DVSA_API_KEY: 'dev-dvsa-key',
  DVLA_API_KEY: 'dev-dvla-key',
};

/** Returns the API settings that point every provider call at the stand-in on `origin`. */
export function buildStandInSettings(origin: string): Record<string, string> {
  return {
    ...TEST_CREDENTIALS,
    DVSA_TOKEN_URL: origin + TOKEN_PATH,
    DVSA_BASE_URL: origin,
    DVLA_BASE_URL: origin,
  };
}

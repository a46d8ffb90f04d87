import fc from 'fast-check';
import { expect, it } from 'vitest';

import { TEST_CREDENTIALS } from '../../../dev/providers/credentials';
import { toLogFields } from '../src/lib/errors';
import { startApi } from './harness';

const FAULTS = {
  timeout: () => {},
  'network-error': (response) => response.socket.resetAndDestroy(),
  'rate-limited': (response) => response.writeHead(429).end('{"message":"Too many for SK0"}'),
  'invalid-body': (response) => response.end('<html>SK0 \u0000'),
  'oversized-body': (response) => response.end(JSON.stringify({ make: 'X'.repeat(2_000_000) })),
  'http-error': (response) => response.writeHead(500).end('{"errorCode":"SK0","errorMessage":"SK0"}'),
};

it.each(Object.keys(FAULTS))('logs a DVLA %s and returns the MOT half', async (reason) => {
  const interceptRequest = (endpoint, reply) => {
    if (endpoint === 'dvla') FAULTS[reason](reply.raw);
    return endpoint === 'dvla';
  };
  const { getVehicle, logLines } = await startApi({ interceptRequest, providerTimeoutMs: 2000 });
  expect((await getVehicle('AB12CDE')).json()).toMatchObject({ motAvailable: true, taxAvailable: false });
  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([{ provider: 'DVLA', reason }]);
});

it.each([
  ['DVSA_API_KEY', 'DVSA refused the API key'],
  ['DVLA_API_KEY', 'DVLA refused the API key'],
  ['DVSA_CLIENT_SECRET', 'DVSA refused the client id or secret'],
])('logs a refused %s as an error, without its value', async (setting, expected) => {
  const { getVehicle, logLines } = await startApi({ settings: { [setting]: 'revoked-value' } });
  await getVehicle('AB12CDE');
  expect(JSON.parse(logLines[0])).toMatchObject({ level: 50, msg: expect.stringContaining(expected) });
  expect(logLines.join()).not.toContain('revoked-value');
});

it("leaves an unexpected error's message out of the log", () => {
  expect(JSON.stringify(toLogFields(new Error('No AB12CDE\n    at AB12CDE')))).not.toContain('AB12CDE');
});

it('gives no wrong half and logs no plate or secret in a soak of 400 lookups with random faults', async () => {
  const faultNames = fc.sample(fc.option(fc.constantFrom(...Object.keys(FAULTS)), { freq: 2 }), 1000);
  const { getVehicle, logLines, standIn } = await startApi({
    settings: { CLIENT_RATE_PER_MINUTE: '1000', DVSA_RATE_PER_SECOND: '1000', DVLA_RATE_PER_SECOND: '1000' },
    providerTimeoutMs: 400,
    enforceDvsaRate: false,
    findRecord: (provider, registration) =>
      provider === 'dvsa'
        ? { registration, model: registration }
        : { registrationNumber: registration, wheelplan: registration },
    interceptRequest(_endpoint, reply) {
      const faultName = faultNames.pop();
      FAULTS[faultName]?.(reply.raw);
      return Boolean(faultName);
    },
  });

  const statusCodes = new Set();
  async function checkLookup(registration) {
    const response = await getVehicle(registration);
    const { vehicle, motAvailable, taxAvailable } = response.json();
    statusCodes.add(response.statusCode);
    expect(vehicle?.model).toBe(motAvailable ? registration : undefined);
    expect(vehicle?.wheelplan).toBe(taxAvailable ? registration : undefined);
  }
  for (let batch = 0; batch < 10; batch += 1) {
    await Promise.all(Array.from({ length: 40 }, (_, index) => checkLookup(`SK${batch * 30 + index}`)));
    standIn.expireTokens();
  }

  expect([...statusCodes].sort()).toEqual([200, 429, 503]);
  expect(logLines.join()).not.toMatch(
    new RegExp(['SK\\d', 'dev-token', ...Object.values(TEST_CREDENTIALS)].join('|')),
  );
});
